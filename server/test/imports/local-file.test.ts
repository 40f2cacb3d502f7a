import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { openLocalFile } from '../../src/features/imports/files/open-local-file';
import { readRows } from '../../src/features/imports/files/read-rows';
import { buildWorkbook } from '../support/import-factories';

// Several chunks long, with its first accents after the first chunk.
const NAMES = Array.from({ length: 20_000 }, (_, index) =>
  index < 10_000 ? `School ${index}` : `Été à Noël ${index}`,
);

async function openTemporaryFile(bytes: Uint8Array) {
  const directory = await mkdtemp(join(tmpdir(), 'import-'));
  const path = join(directory, 'records');
  await writeFile(path, bytes);
  const file = await open(path);
  onTestFinished(() => file.close().then(() => rm(directory, { recursive: true })));
  return file;
}

test.each(['utf8', 'latin1'] as const)(
  'a %s file that stays on disk is read in full',
  async (encoding) => {
    const file = await openTemporaryFile(Buffer.from(NAMES.join('\n'), encoding));

    const { bytes, inspection } = await openLocalFile(file, 0);
    const names = [];
    for await (const rows of readRows(
      { bytes, ...inspection },
      { delimiter: ',', hasQuoting: true },
    )) {
      names.push(...rows.map((row) => row.cells[0]));
    }

    expect(names).toEqual(NAMES);
  },
);

// The reader's array overflows. Node 24 throws, while Node 20 aborts the child and prints a fatal error.
test('a workbook with a cell billions of columns out is a problem', async () => {
  const sheetPath = 'xl/worksheets/Gifts.xml';
  const entries = unzipSync(buildWorkbook({ Gifts: [['Amount']] }));
  entries[sheetPath] = strToU8(strFromU8(entries[sheetPath]).replace('"A1"', '"ZZZZZZZ1"'));
  const file = await openTemporaryFile(zipSync(entries));

  const { inspection } = await openLocalFile(file);

  expect(inspection).toEqual({ problem: expect.stringMatching(/too large to read|can’t be read/) });
});
