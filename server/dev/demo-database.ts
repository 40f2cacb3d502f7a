import type { Pool } from 'pg';
import type { Connection } from '../src/db/connect';
import { explainConnectionError } from '../src/db/explain-connection-error';
import { connectAndMigrate } from '../src/db/migrate';
import { OperatorError } from '../src/operator-error';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  runStatement,
} from '../test/support/databases';

// The table marks a database as a demo, and its row marks the seed as complete.
const MARKER_TABLE = 'philanthropy_demo';

type DatabaseState = 'missing' | 'empty' | 'partly_seeded' | 'seeded' | 'not_a_demo';

async function hasRows(databaseUrl: string, tableName: string): Promise<boolean> {
  return (await runStatement(databaseUrl, `SELECT FROM ${tableName} LIMIT 1`)).length > 0;
}

async function inspectDatabase(databaseUrl: string): Promise<DatabaseState> {
  const tables = await runStatement<{ relname: string }>(
    databaseUrl,
    'SELECT relname FROM pg_stat_user_tables',
  );
  const tableNames = tables.map((table) => table.relname);
  if (tableNames.length === 0) return 'empty';
  if (tableNames.includes(MARKER_TABLE))
    return (await hasRows(databaseUrl, MARKER_TABLE)) ? 'seeded' : 'partly_seeded';
  if (!tableNames.includes('ledger_movements')) return 'not_a_demo';
  return (await hasRows(databaseUrl, 'users')) || (await hasRows(databaseUrl, 'nonprofits'))
    ? 'not_a_demo'
    : 'empty';
}

/** Creates and migrates the demo database. It never touches a database that holds other data. */
export async function openDemoDatabase(
  databaseUrl: string,
  { reset }: { reset: boolean },
): Promise<Connection & { isSeeded: boolean }> {
  const state = await inspectDatabase(databaseUrl).catch((error: { code?: string }) => {
    if (error.code === '3D000') return 'missing' as const;
    throw explainConnectionError(error, databaseUrl);
  });
  if (state === 'not_a_demo') {
    throw new OperatorError(
      `The database ${getDatabaseName(databaseUrl)} has data and is not a demo: set DATABASE_URL to a new or empty database.`,
    );
  }

  const isSeeded = state === 'seeded' && !reset;
  if (!isSeeded) {
    if (state === 'seeded' || state === 'partly_seeded') await dropDatabase(databaseUrl);
    if (state !== 'empty') await createDatabase(databaseUrl);
    await runStatement(
      databaseUrl,
      `CREATE TABLE ${MARKER_TABLE} (seeded_at timestamptz NOT NULL)`,
    );
  }
  return { ...(await connectAndMigrate(databaseUrl)), isSeeded };
}

export async function markDemoSeeded(pool: Pool): Promise<void> {
  await pool.query(`INSERT INTO ${MARKER_TABLE} VALUES (now())`);
}
