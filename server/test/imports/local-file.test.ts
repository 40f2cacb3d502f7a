import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openLocalFile } from '../../src/features/imports/files/open-local-file';
import { readRows } from '../../src/features/imports/files/read-rows';

// Several chunks long, with its first accents after the first chunk.
const NAMES = Array.from({ length: 20_000 }, (_, index) =>
  index < 10_000 ? `School ${index}` : `Été à Noël ${index}`,
);

test.each(['utf8', 'latin1'] as const)(
  'a %s file that stays on disk is read in full',
  async (encoding) => {
    const directory = await mkdtemp(join(tmpdir(), 'import-'));
    const path = join(directory, 'names.csv');
    await writeFile(path, NAMES.join('\n'), encoding);
    const file = await open(path);
    onTestFinished(() => file.close().then(() => rm(directory, { recursive: true })));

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
