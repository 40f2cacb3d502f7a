import { MAX_IMPORT_ROWS, type ImportOptions } from '@philanthropy/core/imports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { detectDecimalSeparator } from '../cells/parse-amount-cell';
import { detectDateOrder } from '../cells/parse-day-cell';
import { FileError } from '../problems';
import { findSource, readDataRows, type Table } from './table';

/** A format stays undefined where no cell of its column settles it. */
export type ColumnFormats = Pick<ImportOptions, 'date_order' | 'decimal_separator'>;

/** The first pass: counts the rows, and decides the date and number format of the whole column. */
export async function surveyTable(
  table: Table,
  { date_order, decimal_separator }: ImportOptions,
): Promise<{ rowCount: number; formats: ColumnFormats }> {
  const dayIndex = (findSource(table, 'received_on') ?? findSource(table, 'paid_on'))?.column_index;
  const amountIndex = findSource(table, 'amount')?.column_index;
  const formats = { date_order, decimal_separator };
  let rowCount = 0;

  for await (const rows of readDataRows(table)) {
    rowCount += rows.length;
    if (rowCount > MAX_IMPORT_ROWS) {
      throw new FileError(
        `The file has more than ${formatCount(MAX_IMPORT_ROWS, 'row')}. Split it into parts.`,
      );
    }
    for (const { cells } of rows) {
      if (dayIndex !== undefined) formats.date_order ??= detectDateOrder(cells[dayIndex] ?? '');
      if (amountIndex !== undefined)
        formats.decimal_separator ??= detectDecimalSeparator(cells[amountIndex] ?? '');
    }
  }
  return { rowCount, formats };
}
