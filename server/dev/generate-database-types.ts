/** Rewrites src/db/tables.ts from the migrations. */
import { fileURLToPath } from 'node:url';
import { generate, PostgresDialect } from 'kysely-codegen';
import { connectAndMigrate } from '../src/db/migrate';
import { runEntryPoint } from '../src/operator-error';
import { readSettings } from '../src/settings';
import { createTemporaryDatabase, dropDatabase } from '../test/support/databases';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase(readSettings('DATABASE_URL').DATABASE_URL);
  try {
    const { db, pool } = await connectAndMigrate(databaseUrl);
    await generate({
      db,
      dialect: new PostgresDialect(),
      includePattern: 'public.*',
      outFile: fileURLToPath(new URL('../src/db/tables.ts', import.meta.url)),
      // These match the type parsers in src/db/connect.ts.
      typeMapping: { int8: 'Minor', date: 'string', timestamptz: 'string' },
      overrides: {
        columns: {
          'activity.kind': 'ActivityKind',
          'activity.details': 'ActivityDetails',
          'imports.options': 'ImportOptions',
          'imports.report': 'ImportReport | null',
        },
      },
      customImports: {
        ImportOptions: '@philanthropy/core/imports/schemas',
        ImportReport: '@philanthropy/core/imports/schemas',
        Minor: '@philanthropy/core/money/minor',
        ActivityKind: '@philanthropy/core/activity/activity-kinds',
        ActivityDetails: '@philanthropy/core/activity/activity-kinds',
      },
    });
    await pool.end();
  } finally {
    await dropDatabase(databaseUrl);
  }
});
