import { toMinor } from '@philanthropy/core/money/minor';
import { Kysely, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import { createDialect } from './create-dialect';
import type { DB } from './tables';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export interface Connection {
  db: Database;
  pool: pg.Pool;
}

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows arrive in the types of the API. The default Date for a `date` would shift it by a day.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, (text) => toMinor(Number(text)));

function ignoreError(): void {}

export function connectDatabase(connectionString: string, maxConnections = 16): Connection {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: maxConnections,
    // Compiling a plan takes longer than running any query of ours.
    options: '-c jit=off',
    connectionTimeoutMillis: 10_000,
    // A host that vanishes closes no socket. Without these, a server would wait for a lost database
    // indefinitely, and the database would keep a lost server's fund locks for hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idle_in_transaction_session_timeout: 300_000,
  });
  // A dropped connection rejects its query and is replaced. An unhandled event would end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return { pool, db: new Kysely<DB>({ dialect: createDialect(pool) }) };
}
