import { MAX_UNPACKED_WORKBOOK_MEGABYTES, MEGABYTE } from '@philanthropy/core/imports/schemas';
import { unzipSync, zipSync } from 'fflate';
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
 * The xlsx reader has no size limit. fflate never outputs more than an entry's declared size, so
 * the repacked archive is within the cap even where the original's headers are false.
 */
function repackWithinLimit(bytes: Uint8Array): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= MAX_UNPACKED_WORKBOOK_MEGABYTES * MEGABYTE) return true;
      throw new FileError(
        `This workbook unpacks to more than ${MAX_UNPACKED_WORKBOOK_MEGABYTES} MB. Save the sheet as CSV.`,
      );
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}

function formatDateCell(cell: unknown): unknown {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;
}

/** Converts each sheet to CSV, so that workbooks and text files share one reader. */
export async function readWorkbook(bytes: Uint8Array): Promise<WorkbookSheet[]> {
  try {
    const sheets = await readXlsxFile(repackWithinLimit(bytes), { parseNumber: roundStoredNumber });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      bytes: Buffer.from(Papa.unparse(data.map((cells) => cells.map(formatDateCell)))),
    }));
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError('This workbook can’t be read. Save it again as xlsx or CSV.');
  }
}
