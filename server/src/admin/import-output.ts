import { describeProblemLocation } from '@philanthropy/core/imports/rules';
import type { ImportLayout, ImportProblem, ImportReport } from '@philanthropy/core/imports/schemas';
import { formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import { ZERO_MINOR } from '@philanthropy/core/money/minor';
import { formatCount } from '@philanthropy/core/text/format-count';

const FORMAT_FLAGS = {
  sheet: '--sheet NAME',
  header_row: '--header-row NUMBER',
  date_order: '--date-order dmy or --date-order mdy',
  decimal_separator: '--decimal-separator . or --decimal-separator ,',
};

function appendFlagHint({ message, option, field }: ImportProblem): string {
  if (!option) return message;
  if (option !== 'mappings') return `${message} (${FORMAT_FLAGS[option]})`;
  return `${message} (${field === 'fund_id' ? '--fund ID' : `--map ${field}=COLUMN or --set ${field}=VALUE`})`;
}

function listProblems({ problems, problem_count }: ImportReport): ImportProblem[] {
  const listed = problems.map((problem) => ({
    row: problem.row,
    column: problem.column,
    message: appendFlagHint(problem),
  }));
  const unlistedCount = problem_count - problems.length;
  if (unlistedCount === 0) return listed;
  return [
    ...listed,
    {
      row: null,
      column: null,
      message: `Not listed: ${formatCount(unlistedCount, 'more problem')}.`,
    },
  ];
}

export function formatJsonReport(report: ImportReport): string {
  const { rows, created, updated, unchanged, totals } = report;
  return JSON.stringify({
    rows,
    created,
    updated,
    unchanged,
    totals,
    problems: listProblems(report),
  });
}

function describeLayout({ sheet, header_row, sources, columns }: ImportLayout): string[] {
  const fieldLines = sources.map(({ field, column_index, value }) => {
    const column =
      column_index !== undefined && `column ${column_index + 1} (${columns[column_index]?.name})`;
    return `  ${field}: ${[column, value && `"${value}"`].filter(Boolean).join(', or else ')}`;
  });
  return [
    ...(sheet ? [`Sheet: ${sheet}`] : []),
    `Header row: ${header_row || 'none'}`,
    ...fieldLines,
  ];
}

function describeResult({ problem_count }: ImportReport, shouldCommit: boolean): string {
  if (problem_count > 0) return `${formatCount(problem_count, 'problem')}. Nothing was imported.`;
  return shouldCommit ? 'Imported.' : 'This was a dry run. Add --commit to import.';
}

export function formatTextReport(report: ImportReport, shouldCommit: boolean): string {
  const totalLines = Object.entries(report.totals).map(([currency, total]) => {
    const newTotal = formatGroupedAmount(report.created_totals[currency] ?? ZERO_MINOR, currency);
    return `Total: ${currency} ${formatGroupedAmount(total, currency)}, of which new: ${newTotal}`;
  });
  return [
    ...(report.layout ? describeLayout(report.layout) : []),
    `${formatCount(report.rows, 'row')}: ${report.created} new, ${report.updated} updated, ${report.unchanged} unchanged`,
    ...totalLines,
    ...listProblems(report).map(
      (problem) => `${describeProblemLocation(problem)}: ${problem.message}`,
    ),
    describeResult(report, shouldCommit),
  ].join('\n');
}
