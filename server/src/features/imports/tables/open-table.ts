import { listMissingFields, type ImportKind } from '@philanthropy/core/imports/fields';
import type { ImportOptions } from '@philanthropy/core/imports/schemas';
import type { Inspection } from '../files/inspect-file';
import { readSample, type ByteSource, type TextSource } from '../files/read-rows';
import { FileError, getExcerpt, quoteText } from '../problems';
import { findHeader } from './find-header';
import { matchColumns } from './match-columns';
import type { Table } from './table';

const MAX_COLUMNS = 500;
const MAX_CONTROL_CHARACTER_SHARE = 0.03;

function isBinary(text: string): boolean {
  const controlCount = text.match(/[^\P{Cc}\t\r\n]/gu)?.length ?? 0;
  return controlCount > text.length * MAX_CONTROL_CHARACTER_SHARE;
}

async function readTable(
  source: TextSource,
  kind: ImportKind,
  options: ImportOptions,
): Promise<Table> {
  const text = await readSample(source);
  if (isBinary(text)) {
    throw new FileError(
      'This isn’t a text file or an xlsx workbook. Save it as CSV or xlsx, without a password.',
    );
  }
  const start = findHeader(text, kind, options);
  if (start.headers.length > MAX_COLUMNS)
    throw new FileError(`The file has more than ${MAX_COLUMNS} columns.`);
  return { source, sheets: [], ...start, ...matchColumns(kind, start.headers, options.mappings) };
}

/** Chooses the one sheet that lacks the fewest required fields. It never picks among equals. */
function chooseSheet(tables: Table[], kind: ImportKind): Table | undefined {
  const countMissingFields = (table: Table): number =>
    table.sampleRows.length === 0 ? Infinity : listMissingFields(kind, table.sources).length;
  const lowestCount = Math.min(...tables.map(countMissingFields));
  const [table, ...equalTables] = tables.filter(
    (candidate) => countMissingFields(candidate) === lowestCount,
  );
  if (!table || equalTables.length === 0) return table;

  const message = `Several sheets could hold the ${kind}. Choose one, and import each in turn.`;
  return {
    ...table,
    problems: [{ row: null, column: null, message, option: 'sheet' }, ...table.problems],
  };
}

export async function openTable(
  bytes: ByteSource,
  inspection: Inspection,
  kind: ImportKind,
  options: ImportOptions,
): Promise<Table> {
  if ('problem' in inspection) throw new FileError(inspection.problem);
  if ('encoding' in inspection)
    return readTable({ bytes, encoding: inspection.encoding }, kind, options);

  const sheets = inspection.sheets.map(({ name }) => getExcerpt(name));
  const tables: Table[] = [];
  for (const { name, bytes: sheetBytes } of inspection.sheets) {
    const sheet = getExcerpt(name);
    if (options.sheet && options.sheet.toLowerCase() !== sheet.toLowerCase()) continue;
    tables.push({
      ...(await readTable({ bytes: sheetBytes, encoding: 'utf-8' }, kind, options)),
      sheet,
      sheets,
    });
  }
  const table = chooseSheet(tables, kind);
  if (table) return table;
  throw new FileError(
    `There is no such sheet. The workbook has ${sheets.map(quoteText).join(', ')}.`,
    'sheet',
  );
}
