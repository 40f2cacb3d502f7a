import { pipeline, Readable } from 'node:stream';
import { formatPlainAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import { stringify } from 'csv-stringify';
import { streamText } from './stream-text';

export interface CsvAmount {
  decimalText: string;
}

export interface CsvColumn<Row> {
  header: string;
  getValue(row: Row): string | number | CsvAmount | null;
}

/** An amount that keeps all its decimals and stays a number in a spreadsheet: `-5.00`. */
export function toCsvAmount(amount: Minor, currency: string): CsvAmount {
  return { decimalText: formatPlainAmount(amount, currency) };
}

function castAmount(value: object) {
  return { value: (value as CsvAmount).decimalText, escape_formulas: false };
}

/** Streams UTF-8 with a BOM, which Excel needs for accents. Text that could be a formula is escaped. */
export function createCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: Iterable<Row> | AsyncIterable<Row>,
): Readable {
  async function* generateRecords() {
    yield columns.map((column) => column.header);
    for await (const row of rows) yield columns.map((column) => column.getValue(row));
  }

  const output = stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: { object: castAmount },
  });
  // A failure destroys `output`, which reports it to the reader.
  return streamText(
    pipeline(Readable.from(generateRecords()), output, () => {}).setEncoding('utf8'),
  );
}
