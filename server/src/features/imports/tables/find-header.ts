import { IMPORT_FIELDS, type ImportKind } from '@philanthropy/core/imports/fields';
import { MAX_HEADER_ROW, type ImportOptions } from '@philanthropy/core/imports/schemas';
import Papa from 'papaparse';
import { hasContent, isFilled, parseRows, type Dialect, type SourceRow } from '../files/read-rows';
import { PUBLICATION_78 } from './header-aliases';
import { listHeaderKeys, toHeaderKey } from './match-columns';

const DELIMITERS = [',', ';', '\t', '|'];

export interface TableStart {
  dialect: Dialect;
  /** 0 for a file without a header. */
  headerRow: number;
  /** One for each column. They are empty where the file has none. */
  headers: string[];
  /** The first data rows. */
  sampleRows: SourceRow[];
  /** A row that looks like data, above a header that was found automatically. */
  skippedRecord?: SourceRow;
}

function countFilledCells({ cells }: SourceRow): number {
  return cells.filter(isFilled).length;
}

function hasDigit(cell = ''): boolean {
  return /\d/.test(cell);
}

/** A number, an amount or a numeric date. */
function isFigure(cell = ''): boolean {
  return hasDigit(cell) && !/\p{L}/u.test(cell);
}

function parseSample(text: string, dialect: Dialect): SourceRow[] {
  return parseRows(`${text}\n`, dialect)
    .rows.filter(hasContent)
    .slice(0, 2 * MAX_HEADER_ROW);
}

/** The first row that is not a title: titles fill fewer cells than the table below them. */
function findFirstTableRow(rows: SourceRow[]): SourceRow | undefined {
  const maxFilledCount = Math.max(...rows.map(countFilledCells));
  return rows.find((row) => countFilledCells(row) > maxFilledCount / 2);
}

/** One known header is weak evidence, since a title or a value can be the word "Name" or "Gift". */
function scoreHeader(row: SourceRow, isFirstTableRow: boolean, knownKeys: Set<string>): number {
  const matchCount = new Set(row.cells.map(toHeaderKey).filter((key) => knownKeys.has(key))).size;
  const figureCount = row.cells.filter(isFigure).length;
  return matchCount > figureCount && (matchCount > 1 || isFirstTableRow) ? matchCount : 0;
}

/** A row above the header with figures in the same columns as the first row below it. */
function findSkippedRecord(rows: SourceRow[], headerRow: number): SourceRow | undefined {
  const firstCells = rows.find((row) => row.number > headerRow)?.cells ?? [];
  const figureIndexes = firstCells.flatMap((cell, index) => (isFigure(cell) ? index : []));
  if (figureIndexes.length < 2) return undefined;
  return rows.find(
    ({ number, cells }) =>
      number < headerRow && figureIndexes.every((index) => isFigure(cells[index])),
  );
}

/** A header in unknown words has no digit, above a column in which every cell has one. */
function findUnknownHeader(rows: SourceRow[]): SourceRow | undefined {
  const candidate = findFirstTableRow(rows);
  if (!candidate || candidate.cells.some(hasDigit)) return undefined;
  const laterRows = rows.filter((row) => row.number > candidate.number);
  const isAboveDigits = candidate.cells.some(
    (cell, index) => isFilled(cell) && laterRows.every((row) => hasDigit(row.cells[index])),
  );
  return laterRows.length > 0 && isAboveDigits ? candidate : undefined;
}

/** Finds the delimiter and the header row in the start of a file. */
export function findHeader(text: string, kind: ImportKind, options: ImportOptions): TableStart {
  const knownKeys = new Set([
    ...IMPORT_FIELDS[kind].flatMap((field) => listHeaderKeys(kind, field)),
    ...(options.mappings ?? []).flatMap(({ column = '' }) =>
      /\D/.test(column) ? toHeaderKey(column) : [],
    ),
  ]);

  // Title rows mislead Papa Parse's guess, so a delimiter that reveals known headers overrides it.
  const guess = Papa.parse(text, {
    preview: 1,
    skipEmptyLines: 'greedy',
    delimitersToGuess: DELIMITERS,
  });
  let best = { delimiter: guess.meta.delimiter, score: 0, rowNumber: 0 };
  for (const delimiter of new Set([best.delimiter, ...DELIMITERS])) {
    const rows = parseSample(text, { delimiter, hasQuoting: true });
    const firstTableRow = findFirstTableRow(rows);
    for (const row of rows.filter(({ number }) => number <= MAX_HEADER_ROW)) {
      const score = scoreHeader(row, row === firstTableRow, knownKeys);
      if (score > best.score) best = { delimiter, score, rowNumber: row.number };
    }
  }

  if (best.score === 0 && !options.header_row && PUBLICATION_78.rowPattern.test(text)) {
    const dialect = { delimiter: '|', hasQuoting: false };
    return {
      dialect,
      headerRow: 0,
      headers: PUBLICATION_78.headers,
      sampleRows: parseSample(text, dialect),
    };
  }

  const dialect = { delimiter: best.delimiter, hasQuoting: true };
  const rows = parseSample(text, dialect);
  const foundRowNumber = best.score > 0 ? best.rowNumber : findUnknownHeader(rows)?.number;
  const headerRow = options.header_row ?? foundRowNumber ?? 0;
  const emptyHeaders = findFirstTableRow(rows)?.cells.map(() => '') ?? [];
  return {
    dialect,
    headerRow,
    headers: rows.find((row) => row.number === headerRow)?.cells ?? emptyHeaders,
    sampleRows: rows.filter((row) => row.number > headerRow),
    skippedRecord: options.header_row ? undefined : findSkippedRecord(rows, headerRow),
  };
}
