import { expect, onTestFinished, test } from 'vitest';
import { findBookDifferences } from '../../src/ledger/check-books';
import { createReturn } from '../support/books-factories';
import { createFund, createGrant } from '../support/giving-factories';
import { createPool } from '../support/pool-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const fund = await createFund(app, { balanceMinor: 1000_00 });
const pool = await createPool(app);
const terms = { status: 'paid', paid_on: '2024-05-01', pool_id: pool.id } as const;
await createReturn(app, await createGrant(app, fund, terms), 100_00);

test.each([
  [
    'paid_grant_totals',
    'total_minor',
    'amount paid in 2024 Q2 for education: records 50000, running total 50001',
  ],
  [
    'paid_grant_totals',
    'grant_count',
    'grants paid in 2024 Q2 for education: records 1, running total 2',
  ],
  [
    'collective_totals',
    'paid_minor',
    `amount paid through pool or campaign ${pool.id}: records 40000, running total 40001`,
  ],
])('check-books names a difference in %s.%s', async (table, column, expected) => {
  await app.pool.query(`UPDATE ${table} SET ${column} = ${column} + 1`);
  onTestFinished(async () => {
    await app.pool.query(`UPDATE ${table} SET ${column} = ${column} - 1`);
  });

  expect(await findBookDifferences(app.db)).toEqual([`Fund ${fund.id}, ${expected}`]);
});
