import { chardet } from 'jschardet';
import { FileError } from '../problems';
import type { ByteSource } from './read-rows';
import type { WorkbookSheet } from './read-workbook';

/** Plain data, since it can cross a process boundary. */
export type Inspection = { encoding: string } | { sheets: WorkbookSheet[] } | { problem: string };

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

export function isWorkbook(bytes: ByteSource): boolean {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

/** The one step that needs the whole file at once. It blocks the event loop while it runs. */
export async function inspectFile(bytes: Uint8Array): Promise<Inspection> {
  if (!isWorkbook(bytes)) {
    const options = { includeEncodings: ['utf-8', 'cp1252'], maxBytes: Number.MAX_SAFE_INTEGER };
    return { encoding: chardet.detect(bytes, options).encoding ?? 'utf-8' };
  }
  // Only the child process reads workbooks, so the server does not load their libraries.
  const { readWorkbook } = await import('./read-workbook');
  try {
    return { sheets: await readWorkbook(bytes) };
  } catch (error) {
    if (error instanceof FileError) return { problem: error.message };
    throw error;
  }
}
