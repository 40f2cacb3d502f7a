import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { parseImportArguments } from '../../src/admin/import-arguments';
import { createFund, readFund } from '../support/giving-factories';
import { runAdminCommand } from '../support/processes';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const directory = await mkdtemp(join(tmpdir(), 'import-'));
const filePath = join(directory, 'gifts.csv');
await writeFile(filePath, 'Wann;Betrag\n01.02.2024;1.250,50\n');
afterAll(() => rm(directory, { recursive: true }));

async function importIntoNewFund(...flags: string[]) {
  const fund = await createFund(app, { currency: 'EUR' });
  const mappingFlags = ['--fund', fund.id, '--map', 'received_on=wann', '--map', 'amount=2'];
  const { exitCode, output } = await runAdminCommand(
    app.databaseUrl,
    'import',
    'contributions',
    filePath,
    ...mappingFlags,
    ...flags,
  );
  return { exitCode, output, balance: (await readFund(fund)).balance_minor };
}

test('without --commit, the command reports and writes nothing', async () => {
  const { exitCode, output, balance } = await importIntoNewFund('--date-order', 'dmy', '--json');
  expect(JSON.parse(output)).toEqual({
    rows: 1,
    created: 1,
    updated: 0,
    unchanged: 0,
    totals: { EUR: 1250_50 },
    problems: [],
  });
  expect({ exitCode, balance }).toEqual({ exitCode: 0, balance: 0 });
});

test('with --commit, it imports', async () => {
  expect(await importIntoNewFund('--date-order', 'dmy', '--commit')).toMatchObject({
    exitCode: 0,
    balance: 1250_50,
  });
});

test('a problem exits with 1 and names the flag that settles it', async () => {
  expect(await importIntoNewFund('--commit')).toEqual({
    exitCode: 1,
    balance: 0,
    output: expect.stringContaining('--date-order dmy'),
  });
});

test('an unknown field is refused with the list of fields', () => {
  expect(() => parseImportArguments(['funds', 'funds.csv', '--set', 'colour=red'])).toThrow(
    'name, owner_name, owner_email',
  );
});
