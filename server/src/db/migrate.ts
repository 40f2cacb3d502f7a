import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { connectDatabase, type Connection } from './connect';
import { explainConnectionError } from './explain-connection-error';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK_ID = 7_420_001;

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Connects, and brings the schema and the job queue up to date. Several servers can do so at once. */
export async function connectAndMigrate(databaseUrl: string): Promise<Connection> {
  const { db, pool } = connectDatabase(databaseUrl);
  const lockClient = await pool.connect().catch((error: unknown) => {
    throw explainConnectionError(error, databaseUrl);
  });
  try {
    await lockClient.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: pool });
    const { error } = await new Migrator({
      db,
      provider: { getMigrations: readMigrations },
    }).migrateToLatest();
    if (error) throw new Error('Migration failed', { cause: error });
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
  }
  return { db, pool };
}
