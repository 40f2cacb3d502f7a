import assert from 'node:assert/strict';
import { buildServer, type ServerOptions } from '../../src/build-server';
import { connectDatabase } from '../../src/db/connect';
import { jobs } from '../../src/features/features';
import { runDueJobs } from '../../src/jobs/worker';
import { findBookDifferences } from '../../src/ledger/check-books';
import type { Config } from '../../src/services';
import { createStandInServices } from '../stand-ins/stand-in-services';
import { createStaff } from './account-factories';
import { createApiClient } from './api-client';
import { createTemporaryDatabase, dropDatabase } from './databases';

export const TEST_TOKEN_SECRET = 'test-secret-that-is-at-least-32-characters';

export type TestAppOptions = ServerOptions & { config?: Partial<Config> };

/** The real server with stand-ins. `stop` checks the books, and drops the database. */
export async function startAppOnDatabase(
  databaseUrl: string,
  { config, ...serverOptions }: TestAppOptions = {},
) {
  const { db, pool } = connectDatabase(databaseUrl, 10);
  const services = createStandInServices(db, TEST_TOKEN_SECRET, {
    publicUrl: 'https://members.example.test',
    timeZone: 'UTC',
    staffSecondFactor: 'optional',
    ...config,
  });
  const server = await buildServer(services, serverOptions);

  return {
    ...services,
    server,
    pool,
    databaseUrl,
    staff: await createStaff({ ...services, server }),
    anonymous: createApiClient(server),
    runJobs: () => runDueJobs(pool, services, jobs),
    async stop() {
      await server.close();
      const differences = await findBookDifferences(db);
      await pool.end();
      await dropDatabase(databaseUrl);
      assert.deepEqual(differences, []);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startAppOnDatabase>>;

export async function startTestApp(options?: TestAppOptions): Promise<TestApp> {
  const templateUrl = String(process.env.TEMPLATE_DATABASE_URL);
  return startAppOnDatabase(await createTemporaryDatabase(templateUrl, templateUrl), options);
}
