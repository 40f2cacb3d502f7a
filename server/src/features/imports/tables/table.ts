import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import type { FieldSource, ImportLayout } from '@philanthropy/core/imports/schemas';
import { isFilled, readRows, type SourceRow, type TextSource } from '../files/read-rows';
import { getExcerpt } from '../problems';
import type { TableStart } from './find-header';
import type { ColumnMatch } from './match-columns';

/** A text file, or one sheet of a workbook, whose columns are matched to fields. */
export interface Table extends TableStart, ColumnMatch {
  source: TextSource;
  sheet?: string;
  sheets: string[];
}

export function findSource(table: Table, field: ImportFieldName): FieldSource | undefined {
  return table.sources.find((source) => source.field === field);
}

export function getColumnName({ headers }: Table, index: number): string {
  return getExcerpt(headers[index] ?? '') || `Column ${index + 1}`;
}

/** Yields the rows below the header in batches. A header that each page repeats is left out. */
export async function* readDataRows({
  source,
  dialect,
  headerRow,
  headers,
}: Table): AsyncGenerator<SourceRow[]> {
  const isHeader = ({ cells }: SourceRow): boolean =>
    cells.length === headers.length && cells.every((cell, index) => cell === headers[index]);
  for await (const rows of readRows(source, dialect)) {
    yield rows.filter((row) => row.number > headerRow && !isHeader(row));
  }
}

export function describeLayout(table: Table): ImportLayout {
  const columns = table.headers.map((_, index) => ({
    name: getColumnName(table, index),
    example: getExcerpt(
      table.sampleRows.map(({ cells }) => cells[index] ?? '').find(isFilled) ?? '',
    ),
  }));
  const { sheet, sheets, sources } = table;
  return { sheet, sheets, header_row: table.headerRow, columns, sources };
}
