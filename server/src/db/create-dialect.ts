import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import { getStatementName } from './statement-names';

function wrapClient(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ text, values, name: getStatementName(text) });
  // The interface also has an overload for cursors, which this dialect is not configured to use.
  return { query, release: (shouldDestroy) => client.release(shouldDestroy) } as PostgresPoolClient;
}

/** Kysely's PostgreSQL dialect, except that it sends prepared queries under their names. */
export function createDialect(pool: Pool): PostgresDialect {
  // Kysely sets up a connection for each client object that it has not seen.
  const wrappers = new WeakMap<PoolClient, PostgresPoolClient>();

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const wrapper = wrappers.get(client) ?? wrapClient(client);
    wrappers.set(client, wrapper);
    return wrapper;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
