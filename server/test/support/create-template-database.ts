import { connectAndMigrate } from '../../src/db/migrate';
import { readSettings } from '../../src/settings';
import { createTemporaryDatabase, dropDatabase } from './databases';

/** The global set-up of Vitest and Playwright: one migrated database, which the tests clone. */
export default async function createTemplateDatabase() {
  process.loadEnvFile(new URL('../../../.env.example', import.meta.url));
  const templateUrl = await createTemporaryDatabase(readSettings('DATABASE_URL').DATABASE_URL);
  try {
    const { pool } = await connectAndMigrate(templateUrl);
    await pool.end();
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
