import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { expect, onTestFinished, test } from 'vitest';
import { findBookDifferences } from '../../src/ledger/check-books';
import { createReturn } from '../support/books-factories';
import { createFund, createGrant } from '../support/giving-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const fund = await createFund(app, { balanceMinor: 1000_00 });
const pool = await createPool(app);
const grant = await createGrant(app, fund, { status: 'approved', pool_id: pool.id });
const run = await app.staff.call(paymentEndpoints.createPaymentRun, { grant_ids: [grant.id] });
await app.staff.call(paymentEndpoints.payRunGrants, { id: run.id, paid_on: '2024-05-01' });
await createReturn(app, grant, 100_00);

test.each([
  [
    'paid_grant_totals',
    'total_minor',
    `Fund ${fund.id}, amount paid in 2024 Q2 for education: records 50000, running total 50001`,
  ],
  [
    'paid_grant_totals',
    'grant_count',
    `Fund ${fund.id}, grants paid in 2024 Q2 for education: records 1, running total 2`,
  ],
  [
    'collective_totals',
    'paid_minor',
    `Fund ${fund.id}, amount paid through pool or campaign ${pool.id}: records 40000, running total 40001`,
  ],
  [
    'collective_subtotals',
    'paid_minor',
    `Pool or campaign ${pool.id}, amount paid: records 40000, running total 40001`,
  ],
  [
    'collective_subtotals',
    'pledged_minor',
    `Pool or campaign ${pool.id}, amount pledged: records 0, running total 1`,
  ],
  [
    'payment_runs',
    'total_minor',
    `Payment run ${run.id}, amount: records 50000, running total 50001`,
  ],
  ['payment_runs', 'held_count', `Payment run ${run.id}, grants held: records 0, running total 1`],
])('check-books names a difference in %s.%s', async (table, column, expected) => {
  await app.pool.query(`UPDATE ${table} SET ${column} = ${column} + 1`);
  onTestFinished(async () => {
    await app.pool.query(`UPDATE ${table} SET ${column} = ${column} - 1`);
  });

  expect(await findBookDifferences(app.db)).toEqual([expected]);
});

test('a pledge is counted while another transaction holds the pool’s total', async () => {
  await createPledge(fund, pool, 200_00);

  await app.db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('collective_subtotals').select('id').forUpdate().execute();
    await createPledge(fund, pool, 100_00);
  });

  expect(await fund.owner.call(poolEndpoints.getPool, { id: pool.id })).toMatchObject({
    paid_minor: 400_00,
    pledged_minor: 300_00,
  });
});
