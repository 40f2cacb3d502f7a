/** The entry point of the child process that `inspectUntrustedFile` starts. */
import { inspectFile } from './inspect-file';

const bytes = Buffer.concat((await process.stdin.toArray()) as Buffer[]);
process.send?.(await inspectFile(bytes));
