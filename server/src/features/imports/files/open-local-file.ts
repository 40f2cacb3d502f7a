import { readSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { MEGABYTE } from '@philanthropy/core/imports/schemas';
import { isWorkbook, type Inspection } from './inspect-file';
import { inspectUntrustedFile } from './inspect-untrusted-file';
import { sliceBytes, type ByteSource } from './read-rows';

const MAX_IN_MEMORY_BYTES = 16 * MEGABYTE;

function createDiskSource(file: FileHandle, length: number): ByteSource {
  return {
    length,
    subarray(start, end) {
      const buffer = Buffer.alloc(end - start);
      return buffer.subarray(0, readSync(file.fd, buffer, { position: start }));
    },
  };
}

function isValidUtf8(bytes: ByteSource): boolean {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for (const chunk of sliceBytes(bytes)) decoder.decode(chunk, { stream: true });
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

/** A large text file stays on disk, so that memory does not grow with its size. */
export async function openLocalFile(
  file: FileHandle,
  maxInMemoryBytes = MAX_IN_MEMORY_BYTES,
): Promise<{ bytes: ByteSource; inspection: Inspection }> {
  const diskSource = createDiskSource(file, (await file.stat()).size);
  if (diskSource.length > maxInMemoryBytes && !isWorkbook(diskSource)) {
    const encoding = isValidUtf8(diskSource) ? 'utf-8' : 'windows-1252';
    return { bytes: diskSource, inspection: { encoding } };
  }
  const bytes = await file.readFile();
  return { bytes, inspection: await inspectUntrustedFile(bytes) };
}
