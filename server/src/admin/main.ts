import { systemClock } from '../adapters/clock';
import { connectAndMigrate } from '../db/migrate';
import { OperatorError, runEntryPoint } from '../operator-error';
import { readSettings } from '../settings';
import { addStaffCommand } from './add-staff';
import { checkBooksCommand } from './check-books';
import type { Command } from './command';
import { importCommand } from './import';
import { resetSecondFactorCommand } from './reset-second-factor';

const COMMANDS: readonly Command[] = [
  addStaffCommand,
  checkBooksCommand,
  importCommand,
  resetSecondFactorCommand,
];

await runEntryPoint(async () => {
  const [name, ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) {
    const usages = COMMANDS.map(
      (candidate) => `  npm run admin -- ${candidate.name} ${candidate.usage}`,
    );
    throw new OperatorError(['Usage:', ...usages].join('\n'));
  }

  const settings = readSettings('DATABASE_URL', 'TIME_ZONE');
  const { db, pool } = await connectAndMigrate(settings.DATABASE_URL);
  try {
    const context = { db, clock: systemClock, config: { timeZone: settings.TIME_ZONE } };
    process.exitCode = await command.run(context, commandArguments);
  } finally {
    await pool.end();
  }
});
