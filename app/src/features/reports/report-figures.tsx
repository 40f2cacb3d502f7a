import { formatChange } from '@philanthropy/core/reports/breakdown';
import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { formatPeriod, getPreviousPeriod, isPeriodOver } from '@philanthropy/core/reports/periods';
import type { Report } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { DownloadButton } from '@/forms/download-button';
import { DEVICE_LOCALE, formatLocalDay } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { Figure } from '@/ui/figure';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CoverPanel } from './cover-panel';

const DOWNLOADS = [
  { label: 'PDF', endpoint: reportEndpoints.getReportPdf },
  { label: 'CSV', endpoint: reportEndpoints.getReportCsv },
];

function ReportDownloads({ report }: { report: Report }): ReactNode {
  const { fund_id, year, quarter } = report;
  return (
    <Row wrap justify="space-between" style={{ rowGap: 0 }}>
      <Text variant="small" tone="muted">
        As of {formatLocalDay(report.as_of)}
      </Text>
      <Row>
        {DOWNLOADS.map(({ label, endpoint }) => (
          <DownloadButton
            key={label}
            variant="plain"
            label={label}
            accessibleLabel={`Download ${label}`}
            endpoint={endpoint}
            input={{ fund_id, year, quarter }}
          />
        ))}
      </Row>
    </Row>
  );
}

export function ReportFigures({ report }: { report: Report }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { currency, total_minor, returned_minor, previous } = report;
  const previousLabel = formatPeriod(getPreviousPeriod(report));
  return (
    <CoverPanel
      primaryFigure={
        <Figure isPrimary label="Granted" value={formatAmount(total_minor, currency)} />
      }
      footer={<ReportDownloads report={report} />}
    >
      <Figure label="Grants paid" value={report.grant_count.toLocaleString(DEVICE_LOCALE)} />
      <Figure label="Nonprofits" value={report.nonprofit_count.toLocaleString(DEVICE_LOCALE)} />
      {previous.grant_count > 0 && (
        <Figure
          label={isPeriodOver(report) ? 'Change' : 'Change so far'}
          value={formatChange(report, DEVICE_LOCALE)}
          note={`${previousLabel}: ${formatAmount(previous.total_minor, currency)}`}
        />
      )}
      {returned_minor > 0 && (
        <Figure
          label="Returned"
          value={formatAmount(returned_minor, currency)}
          note="Came back to the fund"
        />
      )}
    </CoverPanel>
  );
}
