import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const CHUNK_LENGTH = 32_000;

type TextParts = Iterable<string> | AsyncIterable<string>;

async function* joinIntoChunks(parts: TextParts): AsyncGenerator<string> {
  let chunk = '';
  for await (const part of parts) {
    chunk += part;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    await yieldToEventLoop();
  }
  yield chunk;
}

/** Streams `parts` in a few large writes, and lets other requests be served between them. */
export function streamText(parts: TextParts): Readable {
  return Readable.from(joinIntoChunks(parts), { objectMode: false });
}
