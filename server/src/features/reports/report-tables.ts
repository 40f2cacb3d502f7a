import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { Cause } from '@philanthropy/core/causes/endpoints';
import { formatAmount, formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import { formatShare } from '@philanthropy/core/money/share';
import { formatMetric } from '@philanthropy/core/outcomes/format-metric';
import { colorCauses } from '@philanthropy/core/reports/breakdown';
import { listIntervalLabels } from '@philanthropy/core/reports/periods';
import type { Report, ReportedGrant, ReportedOutcome } from '@philanthropy/core/reports/schemas';
import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { createHeading, type PdfBlock } from '../../documents/pdf-blocks';
import { createTable } from '../../documents/pdf-table';

const DAY_WIDTH = 66;
const AMOUNT_WIDTH = 80;

interface BreakdownRow {
  label: string;
  amount: Minor;
  color?: string;
}

function createBreakdown(report: Report, dimension: string, rows: BreakdownRow[]): PdfBlock[] {
  const largestAmount = Math.max(...rows.map((row) => row.amount));
  const table = createTable({
    rows,
    columns: [
      { header: dimension, width: 130, getValue: (row) => row.label },
      {
        header: '',
        getValue: () => '',
        getBar: ({ amount, color = LIGHT_PALETTE.accent }) => ({
          fraction: amount / largestAmount,
          color,
        }),
      },
      {
        header: 'Share',
        width: 50,
        align: 'right',
        getValue: (row) => formatShare(row.amount, report.total_minor),
      },
      {
        header: report.currency,
        width: AMOUNT_WIDTH,
        align: 'right',
        getValue: (row) => formatGroupedAmount(row.amount, report.currency),
      },
    ],
  });
  return [createHeading(`By ${dimension.toLowerCase()}`), table];
}

export function createBreakdowns(report: Report, causes: readonly Cause[]): PdfBlock[] {
  const intervalLabels = listIntervalLabels(report);
  const causeRows = colorCauses(report.by_cause).map(({ cause, total_minor, colorIndex }) => ({
    label: causes.find(({ slug }) => slug === cause)?.label ?? cause,
    amount: total_minor,
    color: LIGHT_PALETTE.charts[colorIndex],
  }));
  const intervalRows = report.by_interval.map((amount, index) => ({
    label: String(intervalLabels[index]),
    amount,
  }));
  const regionRows = report.by_region.map((row) => ({
    label: row.region,
    amount: row.total_minor,
  }));
  return [
    ...createBreakdown(report, 'Cause', causeRows),
    ...createBreakdown(report, report.quarter ? 'Month' : 'Quarter', intervalRows),
    ...createBreakdown(report, 'Region', regionRows),
  ];
}

export function createGrantTable(
  { currency, total_minor }: Report,
  grants: readonly (ReportedGrant & { purpose: string })[],
): PdfBlock {
  return createTable({
    rows: grants,
    columns: [
      { header: 'Paid', width: DAY_WIDTH, getValue: (grant) => formatDay(grant.paid_on) },
      {
        header: 'Recipient',
        getValue: (grant) => grant.nonprofit_name,
        getDetail: ({ purpose, returned_minor }) =>
          returned_minor > 0
            ? `${formatAmount(returned_minor, currency)} was returned. ${purpose}`
            : purpose,
      },
      { header: 'Cause', width: 76, getValue: (grant) => grant.cause_label },
      {
        header: currency,
        width: AMOUNT_WIDTH,
        align: 'right',
        getValue: (grant) => formatGroupedAmount(grant.amount_minor, currency),
      },
    ],
    totals: ['Total', '', '', formatGroupedAmount(total_minor, currency)],
    emptyText: 'No grants in this period.',
  });
}

export function createOutcomeTable(outcomes: readonly ReportedOutcome[]): PdfBlock {
  return createTable({
    rows: outcomes,
    columns: [
      { header: 'Reported', width: DAY_WIDTH, getValue: (row) => formatDay(row.reported_on) },
      { header: 'Recipient', width: 130, getValue: (row) => row.nonprofit_name },
      { header: 'Outcome', getValue: (row) => row.summary, getDetail: (row) => formatMetric(row) },
    ],
    emptyText: 'No outcomes were reported in this period.',
  });
}
