import { OperatorError } from '../operator-error';

/** Turns a failure to connect to `databaseUrl`, or to create it, into one sentence of advice. */
export function explainConnectionError(error: unknown, databaseUrl: string): OperatorError {
  const { code = '', message } = error as { code?: string; message: string };
  const address = databaseUrl.replace(/^.*(@|:\/\/)/, '').replace(/\?.*/, '');

  if (code.startsWith('28') || message.includes('password')) {
    return new OperatorError(
      `PostgreSQL refused the user or password: set DATABASE_URL to postgres://USER:PASSWORD@${address}.`,
    );
  }
  if (code === '42501') {
    return new OperatorError(
      `PostgreSQL does not let this user create ${address}: run "ALTER ROLE name CREATEDB" as its administrator, or set DATABASE_URL to a user who may.`,
    );
  }
  if (code === '3D000') {
    return new OperatorError(
      `The database ${address} does not exist: create it with createdb, or correct DATABASE_URL.`,
    );
  }
  return new OperatorError(
    `PostgreSQL can't be reached at ${address} (${code || message}): start it, or set DATABASE_URL to its address.`,
  );
}
