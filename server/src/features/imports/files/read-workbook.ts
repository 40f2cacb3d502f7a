import { MAX_UNPACKED_WORKBOOK_MEGABYTES, MEGABYTE } from '@philanthropy/core/imports/schemas';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { roundStoredNumber } from '../cells/round-stored-number';
import { FileError } from '../problems';

export interface WorkbookSheet {
  name: string;
  /** Comma-separated UTF-8. */
  bytes: Uint8Array;
}

/**
 * The xlsx reader has no size limit and verifies no checksum, so damage could change an amount. It
 * gets a copy in which each entry matched its checksum, its declared size and both of its headers.
 */
async function repackVerifiedEntries(bytes: Uint8Array): Promise<Buffer> {
  const options = { checkCrc32: true, checkLocalFilename: true };
  const entries = await new ZipReader(new Uint8ArrayReader(bytes), options).getEntries();

  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpackedBytes > MAX_UNPACKED_WORKBOOK_MEGABYTES * MEGABYTE) {
    throw new FileError(
      `This workbook unpacks to more than ${MAX_UNPACKED_WORKBOOK_MEGABYTES} MB. Save the sheet as CSV.`,
    );
  }

  const contentsByPath = new Map<string, Uint8Array>();
  for (const entry of entries) {
    if (entry.directory) continue;
    contentsByPath.set(entry.filename, await entry.getData(new Uint8ArrayWriter()));
  }
  return Buffer.from(zipSync(Object.fromEntries(contentsByPath), { level: 0 }).buffer);
}

function formatDateCell(cell: unknown): unknown {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;
}

/** Converts each sheet to CSV, so that workbooks and text files share one reader. */
export async function readWorkbook(bytes: Uint8Array): Promise<WorkbookSheet[]> {
  try {
    const archive = await repackVerifiedEntries(bytes);
    const sheets = await readXlsxFile(archive, { parseNumber: roundStoredNumber });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      bytes: Buffer.from(Papa.unparse(data.map((cells) => cells.map(formatDateCell)))),
    }));
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError(
          'This workbook can’t be read, and may be damaged. Save it again as xlsx or CSV.',
        );
  }
}
