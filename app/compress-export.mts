/** Writes a .br and a .gz copy of each script, font and WebAssembly file in dist, for the server. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /[0-9a-f]{32}\.(js|ttf|wasm)$/;
// The default, 11, takes most of a minute on the chart engine alone.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };

async function compressFile(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const paths = await readdir('dist', { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_FILE.test(path))
    .map((path) => compressFile(join('dist', path))),
);
