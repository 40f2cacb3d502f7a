import type { Fund } from '@philanthropy/core/funds/schemas';
import { NAMED_SLICE_COUNT } from '@philanthropy/core/reports/breakdown';
import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { formatPeriod, getPreviousPeriod } from '@philanthropy/core/reports/periods';
import type { Report } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { FundGate } from '@/features/funds/fund-gate';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { BreakdownSection } from './breakdown-section';
import { GivingCharts } from './charts/giving-charts';
import { ExportButton } from './export/export-button';
import { PeriodPicker, selectPeriod, useSelectedPeriod } from './period-picker';
import { ReportFigures } from './report-figures';
import { OutcomesSection, PaidGrantsSection } from './report-sections';

/** A period without grants can still have returns and outcomes of earlier ones. */
function EmptyReport({ report }: { report: Report }): ReactNode {
  const previousPeriod = getPreviousPeriod(report);
  const hasOutcomes = report.outcome_count > 0;
  return (
    <>
      {(report.returned_minor > 0 || hasOutcomes) && <ReportFigures report={report} />}
      <EmptyState
        title="No grants in this period."
        message="A grant appears in the report of the day on which it was paid."
      >
        {report.previous.grant_count > 0 && (
          <Button
            label={`Show ${formatPeriod(previousPeriod)}`}
            onPress={() => selectPeriod(previousPeriod)}
          />
        )}
      </EmptyState>
      {hasOutcomes && <OutcomesSection report={report} />}
    </>
  );
}

function FullReport({ report }: { report: Report }): ReactNode {
  const { getCauseLabel } = useCauses();
  const regionRows = report.by_region.map((row) => ({ ...row, label: row.region }));
  const causeRows = report.by_cause.map((row) => ({ ...row, label: getCauseLabel(row.cause) }));
  return (
    <>
      <ReportFigures report={report} />
      <GivingCharts summary={report} currency={report.currency} />
      <BreakdownSection report={report} title="By region" rows={regionRows} />
      {causeRows.length > NAMED_SLICE_COUNT && (
        <BreakdownSection report={report} title="All causes" rows={causeRows} />
      )}
      <OutcomesSection report={report} />
      <PaidGrantsSection report={report} />
    </>
  );
}

function FundReports({ fund }: { fund: Fund }): ReactNode {
  const period = useSelectedPeriod();
  const query = useApiQuery(reportEndpoints.getReport, { fund_id: fund.id, ...period });
  return (
    <Screen
      isWide
      title="Reports"
      subtitle={fund.name}
      actions={<ExportButton report={query.data} />}
    >
      <PeriodPicker fundId={fund.id} period={period} />
      {/* The key keeps one period's grants from showing under another's totals while they load. */}
      <QueryView key={formatPeriod(period)} query={query}>
        {(report) =>
          report.grant_count > 0 ? <FullReport report={report} /> : <EmptyReport report={report} />
        }
      </QueryView>
    </Screen>
  );
}

export function ReportsScreen(): ReactNode {
  return <FundGate title="Reports">{(fund) => <FundReports fund={fund} />}</FundGate>;
}
