import { formatDay } from '@philanthropy/core/calendar/format-day';
import { formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import { sumMinor, toMinor, type Minor } from '@philanthropy/core/money/minor';
import type { StatementInput } from '@philanthropy/core/statements/endpoints';
import {
  createFigures,
  createHeading,
  createParagraph,
  type PdfBlock,
} from '../../documents/pdf-blocks';
import { createTable } from '../../documents/pdf-table';
import { renderPdf } from '../../documents/render-pdf';
import type { FileResponse } from '../../http/route';
import { getToday, type FundContext } from '../../services';
import { buildLetterhead } from '../organisation/build-letterhead';
import { getOrganisation } from '../organisation/queries';
import { LINE_LABELS, readStatement, type Statement, type StatementLine } from './read-statement';

function createSummaryTable({ fund, opening_minor, lines, closing_minor }: Statement): PdfBlock {
  const formatTotal = (amount: Minor): string => formatGroupedAmount(amount, fund.currency);
  const sumLines = (kind: StatementLine['kind']): Minor =>
    sumMinor(lines.filter((line) => line.kind === kind).map((line) => line.amount_minor));
  const changes = [
    { label: 'Contributions', amount: sumLines('contribution') },
    { label: 'Contributions reversed', amount: sumLines('reversal') },
    { label: 'Grants paid', amount: sumLines('grant') },
    { label: 'Payments returned', amount: sumLines('return') },
  ];
  return createTable({
    rows: [
      { label: 'Opening balance', amount: opening_minor },
      ...changes.filter((change) => change.amount !== 0),
    ],
    columns: [
      { header: 'Summary', getValue: (row) => row.label },
      { header: fund.currency, align: 'right', getValue: (row) => formatTotal(row.amount) },
    ],
    totals: ['Closing balance', formatTotal(closing_minor)],
  });
}

function createMovementTable({ fund, lines, closing_minor }: Statement): PdfBlock {
  const formatCell = (amount: Minor): string => formatGroupedAmount(amount, fund.currency);
  const amountColumn = { width: 82, align: 'right' } as const;
  return createTable<StatementLine>({
    rows: lines,
    columns: [
      { header: 'Date', width: 68, getValue: (line) => formatDay(line.day) },
      {
        header: 'Donor or recipient',
        getValue: (line) => line.party_name,
        getDetail: (line) => `${LINE_LABELS[line.kind]} · ${line.reference}`,
      },
      { ...amountColumn, header: 'Amount', getValue: (line) => formatCell(line.amount_minor) },
      { ...amountColumn, header: 'Balance', getValue: (line) => formatCell(line.balance_minor) },
    ],
    totals: ['', 'Closing balance', '', formatCell(closing_minor)],
    emptyText: 'No money moved in this period.',
  });
}

/** Explains why today's closing balance is higher than the balance in the app. */
function describeUnpaidGrants({ fund, closing_minor }: Statement): string {
  const unpaidText = formatGroupedAmount(fund.approved_minor, fund.currency);
  const balanceText = formatGroupedAmount(
    toMinor(closing_minor - fund.approved_minor),
    fund.currency,
  );
  return `Grants of ${unpaidText} are approved and not yet paid. After them, the balance is ${balanceText}.`;
}

export async function getStatementPdf(
  context: FundContext,
  input: StatementInput,
): Promise<FileResponse> {
  const { starts_on, ends_on } = input;
  const today = getToday(context);
  const statement = await readStatement(context, input);
  const organisation = await getOrganisation(context.db);
  const { name, currency, reference, approved_minor } = statement.fund;

  const closingText = `${currency} ${formatGroupedAmount(statement.closing_minor, currency)}`;
  const notes = [`Issued on ${formatDay(today)}. Movements are listed by their bank dates.`];
  if (ends_on >= today && approved_minor > 0) notes.push(describeUnpaidGrants(statement));

  const body = await renderPdf({
    ...buildLetterhead(organisation),
    eyebrow: 'Fund statement',
    title: name,
    subtitle: `${formatDay(starts_on)} to ${formatDay(ends_on)} · Reference ${reference}`,
    metadata: { title: 'Fund statement', author: organisation.legal_name },
    blocks: [
      createFigures([{ label: 'Closing balance', value: closingText }]),
      createSummaryTable(statement),
      createParagraph(notes.join(' '), { tone: 'muted' }),
      createHeading('Movements'),
      createMovementTable(statement),
    ],
  });
  return { fileName: `statement-${starts_on}-to-${ends_on}.pdf`, body };
}
