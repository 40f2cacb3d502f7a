import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { DecodeStream } from 'encoding-sniffer';
import Papa from 'papaparse';
import { FileError } from '../problems';

// The rows of a chunk this small are garbage before V8 promotes them, which keeps the heap small.
const CHUNK_BYTES = 32 * 1024;
const SAMPLE_BYTES = 128 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;

/** A Uint8Array, or a file on disk that is read like one. */
export interface ByteSource {
  length: number;
  subarray(start: number, end: number): Uint8Array;
}

export interface TextSource {
  bytes: ByteSource;
  /** A byte order mark overrides it. */
  encoding: string;
}

export interface Dialect {
  delimiter: string;
  /** False where a quotation mark is an ordinary character. */
  hasQuoting: boolean;
}

export interface SourceRow {
  /** From 1, counting empty rows, as a spreadsheet does. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

export function* sliceBytes(bytes: ByteSource): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

function decodeChunks({ bytes, encoding }: TextSource): AsyncIterable<string> {
  return Readable.from(sliceBytes(bytes)).pipe(new DecodeStream({ defaultEncoding: encoding }));
}

export async function readSample({ bytes, encoding }: TextSource): Promise<string> {
  let text = '';
  for await (const chunk of decodeChunks({ bytes: bytes.subarray(0, SAMPLE_BYTES), encoding }))
    text += chunk;
  return text;
}

/** Papa Parse takes one kind of line end, and sees a quote only directly after a delimiter. */
function normalizeText(text: string, { delimiter }: Dialect): string {
  // A final CR can be half of a CRLF, and a final quote half of a pair, so both are left alone.
  return text
    .replace(/\r\n|\r(?!$)/g, '\n')
    .replace(new RegExp(`([${delimiter}]) +(?="[^"])`, 'g'), '$1');
}

/** Includes empty rows. `lastRowText` is the text of the last row, which can be incomplete. */
export function parseRows(
  text: string,
  dialect: Dialect,
  firstNumber = 1,
): { rows: SourceRow[]; lastRowText: string } {
  const normalizedText = normalizeText(text, dialect);
  const rows: SourceRow[] = [];
  const rowEndIndexes: number[] = [];
  Papa.parse<string[]>(normalizedText, {
    delimiter: dialect.delimiter,
    newline: '\n',
    fastMode: dialect.hasQuoting ? undefined : true,
    step({ data, errors, meta }) {
      rows.push({
        number: firstNumber + rows.length,
        cells: data,
        hasBrokenQuotes: errors.length > 0,
      });
      rowEndIndexes.push(meta.cursor);
    },
  });
  return { rows, lastRowText: normalizedText.slice(rowEndIndexes.at(-2) ?? 0) };
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function hasContent(row: SourceRow): boolean {
  return row.cells.some(isFilled);
}

/** Yields the non-empty rows in batches, and gives the event loop a turn after each. */
export async function* readRows(source: TextSource, dialect: Dialect): AsyncGenerator<SourceRow[]> {
  let pendingText = '';
  let nextNumber = 1;
  for await (const chunk of decodeChunks(source)) {
    const { rows, lastRowText } = parseRows(pendingText + chunk, dialect, nextNumber);
    const completeRows = rows.slice(0, -1);
    pendingText = lastRowText;
    nextNumber += completeRows.length;
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw new FileError(
        `Row ${nextNumber} doesn’t end. Look for a quotation mark that isn’t closed.`,
      );
    }
    yield completeRows.filter(hasContent);
    await setImmediate();
  }
  yield parseRows(`${pendingText}\n`, dialect, nextNumber).rows.filter(hasContent);
}
