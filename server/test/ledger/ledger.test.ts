import { expect, test } from 'vitest';
import { createFund, createGrant } from '../support/giving-factories';
import { runAdminCommand } from '../support/processes';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const fund = await createFund(app, { balanceMinor: 1000_00 });
await createGrant(app, fund, { status: 'paid' });

test.each([
  'UPDATE ledger_movements SET amount_minor = 1',
  'DELETE FROM ledger_movements',
  'UPDATE contributions SET amount_minor = 1',
  'DELETE FROM contributions',
  'UPDATE grants SET amount_minor = 1',
  "UPDATE grants SET paid_on = '2000-01-01'",
  'DELETE FROM grants',
  'DELETE FROM activity',
])('the database rejects %s', async (statement) => {
  await expect(app.pool.query(statement)).rejects.toThrow('the record is permanent');
});

test('check-books exits 0 when the books agree', async () => {
  expect((await runAdminCommand(app.databaseUrl, 'check-books')).exitCode).toBe(0);
});

test('check-books exits 1 and names a difference', async ({ onTestFinished }) => {
  await app.pool.query('UPDATE funds SET available_minor = available_minor + 1');
  onTestFinished(() => app.pool.query('UPDATE funds SET available_minor = available_minor - 1'));

  expect(await runAdminCommand(app.databaseUrl, 'check-books')).toEqual({
    exitCode: 1,
    output: `Fund ${fund.id}, available: records 50000, ledger 50000, position 50001 (minor units)\n`,
  });
});
