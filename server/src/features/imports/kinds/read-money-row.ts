import { createHash } from 'node:crypto';
import * as schema from '@philanthropy/core/api/schema';
import type { Day } from '@philanthropy/core/calendar/day';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import { getCurrencyDecimals } from '@philanthropy/core/money/currencies';
import type { Minor } from '@philanthropy/core/money/minor';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { requireCurrency } from '../cells/currency-units';
import { parseAmountCell, parseMinorAmountCell } from '../cells/parse-amount-cell';
import { parseDayCell } from '../cells/parse-day-cell';
import { createTextParser } from '../cells/parse-text-cell';
import type { ImportRun } from '../importer';
import { CellError, quoteText } from '../problems';
import type { RowReader } from '../tables/row-reader';
import { findSource } from '../tables/table';
import { createFundReader } from './read-fund';

export const MONEY_COLUMNS =
  'fund_id uuid, source_id text, amount_minor bigint, day date, party_hash text';

const parseSourceId = createTextParser(schema.line({ max: 200 }));

function readAmount(
  { table, formats }: ImportRun,
  row: RowReader,
  currency: string,
): Minor | undefined {
  row.readOptional('currency', (unit) => requireCurrency(unit, currency));
  if (!findSource(table, 'amount')) return row.readRequired('amount_minor', parseMinorAmountCell);

  // Software that separates cells with commas writes decimal points. So 1,500 in such a file has
  // one reading, unless the currency has three decimals.
  const isCommaGrouping = table.dialect.delimiter === ',' && getCurrencyDecimals(currency) < 3;
  return row.readRequired('amount', (text) => {
    const impliedSeparator = isCommaGrouping && /,\d{3}/.test(text) ? '.' : undefined;
    return parseAmountCell(text, currency, formats.decimal_separator ?? impliedSeparator);
  });
}

function parseBankDay({ formats, today }: ImportRun, dayField: string, text: string): Day {
  const day = parseDayCell(text, formats.date_order);
  if (checkBankDay(dayField, day, today))
    throw new CellError(`${quoteText(text)} is in the future.`);
  return day;
}

/** Reads the values of MONEY_COLUMNS. `partyName` is the donor or the recipient. */
type MoneyReader = (row: RowReader, partyName: string) => object;

export async function createMoneyReader(
  run: ImportRun,
  dayField: 'received_on' | 'paid_on',
): Promise<MoneyReader> {
  const readFund = await createFundReader(run);
  return (row, partyName) => {
    const fund = readFund(row);
    return {
      fund_id: fund?.id,
      source_id: row.readOptional('id', parseSourceId),
      amount_minor: fund && readAmount(run, row, fund.currency),
      day: row.readRequired(dayField, (text) => parseBankDay(run, dayField, text)),
      party_hash: createHash('sha256').update(normalizeForSearch(partyName)).digest('base64url'),
    };
  };
}
