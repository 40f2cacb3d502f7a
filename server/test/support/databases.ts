import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { explainConnectionError } from '../../src/db/explain-connection-error';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `statement` on a connection of its own. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch(
    (error: unknown) => {
      throw explainConnectionError(error, databaseUrl);
    },
  );
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Ends every connection to this database, and to no other. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  const name = pg.escapeLiteral(getDatabaseName(databaseUrl));
  return runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = ${name} AND backend_type = 'client backend'`,
  );
}

export function setConnectionsAllowed(databaseUrl: string, isAllowed: boolean): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `ALTER DATABASE ${quoteDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

/** Creates a database with a random name on the server of `serverUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  serverUrl: string,
  templateUrl?: string,
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    serverUrl,
    `philanthropy_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}
