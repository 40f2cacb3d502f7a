import type { Day } from '@philanthropy/core/calendar/day';
import type { Minor } from '@philanthropy/core/money/minor';
import type { StatementInput } from '@philanthropy/core/statements/endpoints';
import { createCsv, toCsvAmount } from '../../documents/csv';
import type { FileResponse } from '../../http/route';
import type { FundContext } from '../../services';
import { LINE_LABELS, readStatement } from './read-statement';

interface StatementRow {
  day: Day;
  label: string;
  reference?: string;
  party_name?: string;
  amount_minor?: Minor;
  balance_minor: Minor;
}

export async function getStatementCsv(
  context: FundContext,
  input: StatementInput,
): Promise<FileResponse> {
  const { starts_on, ends_on } = input;
  const { fund, opening_minor, lines, closing_minor } = await readStatement(context, input);
  const { currency } = fund;

  const body = createCsv<StatementRow>(
    [
      { header: 'Date', getValue: (row) => row.day },
      { header: 'Type', getValue: (row) => row.label },
      { header: 'Reference', getValue: (row) => row.reference ?? null },
      { header: 'Donor or recipient', getValue: (row) => row.party_name ?? null },
      {
        header: 'Amount',
        getValue: (row) => (row.amount_minor ? toCsvAmount(row.amount_minor, currency) : null),
      },
      { header: 'Balance', getValue: (row) => toCsvAmount(row.balance_minor, currency) },
      { header: 'Currency', getValue: () => currency },
    ],
    [
      { day: starts_on, label: 'Opening balance', balance_minor: opening_minor },
      ...lines.map((line) => ({ ...line, label: LINE_LABELS[line.kind] })),
      { day: ends_on, label: 'Closing balance', balance_minor: closing_minor },
    ],
  );
  return { fileName: `statement-${starts_on}-to-${ends_on}.csv`, body };
}
