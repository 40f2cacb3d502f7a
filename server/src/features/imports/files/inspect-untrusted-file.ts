import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { MEGABYTE } from '@philanthropy/core/imports/schemas';
import { inspectFile, isWorkbook, type Inspection } from './inspect-file';

const ENTRY_POINT = new URL('./inspect-file-process.ts', import.meta.url);
const MAX_IN_PROCESS_BYTES = MEGABYTE;
const TIMEOUT_MS = 5 * MINUTE_MS;

/** Runs `inspectFile` in a child process if `bytes` could stall this one or exhaust its memory. */
export async function inspectUntrustedFile(bytes: Uint8Array): Promise<Inspection> {
  if (!isWorkbook(bytes) && bytes.length <= MAX_IN_PROCESS_BYTES) return inspectFile(bytes);

  const child = fork(ENTRY_POINT, {
    execArgv: ['--import', 'tsx', '--max-old-space-size=1024'],
    serialization: 'advanced',
    stdio: ['pipe', 'ignore', 'inherit', 'ipc'],
    timeout: TIMEOUT_MS,
  });
  // A child that runs out of time or memory exits without a message.
  let inspection: Inspection = {
    problem: 'This file is too large to read. Save it as CSV, in smaller parts.',
  };
  child.once('message', (message: Inspection) => (inspection = message));
  child.stdin?.on('error', () => child.kill()).end(bytes);
  await once(child, 'close');
  return inspection;
}
