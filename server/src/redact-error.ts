/** The properties of Node, PostgreSQL, SMTP and HTTP errors that never hold a value from a row. */
const LOGGABLE_PROPERTIES = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
  'statusCode',
];

function listStackFrames({ stack = '', message }: Error): string[] {
  // The message is removed first, since one of its lines could look like a frame.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
}

/**
 * A copy of `thrown` that is safe to log or store. The original message is dropped, because
 * libraries quote addresses, names and amounts in theirs. The codes and stack frames stay.
 */
export function redactError(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const redacted = new Error(
    `${error.constructor.name} ${JSON.stringify({ ...error }, LOGGABLE_PROPERTIES)}`,
  );
  redacted.stack = [redacted.message, ...listStackFrames(error)].join('\n');
  return redacted;
}
