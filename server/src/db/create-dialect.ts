import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';
import { getStatementName } from './statement-names';

/** Kysely's PostgreSQL dialect, except that it sends prepared queries under their names. */
export function createDialect(pool: Pool): PostgresDialect {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): unknown =>
      client.query({ text, values, name: getStatementName(text) });
    // The interface also has an overload for cursors, which this dialect is not configured to use.
    return {
      query,
      release: (shouldDestroy) => client.release(shouldDestroy),
    } as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
