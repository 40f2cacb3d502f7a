/** The entry point of the child process that `inspectUpload` starts. */
import { buffer } from 'node:stream/consumers';
import { inspectFile } from './inspect-file';

process.send?.(await inspectFile(await buffer(process.stdin)));
