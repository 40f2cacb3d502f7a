import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { expect, test } from 'vitest';
import { createReturn, createReversal } from '../support/books-factories';
import { createContribution, createFund, createGrant } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const givingFund = await createFund(app);
await createContribution(app, givingFund, 10_000_00, '2020-01-01');
await createReturn(
  app,
  await createGrant(app, givingFund, {
    amount_minor: 1000_00,
    status: 'paid',
    paid_on: '2023-12-31',
  }),
  50_00,
);
await createGrant(app, givingFund, { amount_minor: 100_00 });
await createGrant(app, givingFund, { amount_minor: 200_00, status: 'approved' });
const heldGrant = await createGrant(app, givingFund, { amount_minor: 400_00, status: 'approved' });
await app.staff.call(paymentEndpoints.createPaymentRun, { grant_ids: [heldGrant.id] });

const dormantFund = await createFund(app);
await createContribution(app, dormantFund, 800_00, '2020-01-01');
await createGrant(app, dormantFund, {
  amount_minor: 500_00,
  status: 'paid',
  paid_on: '2021-01-01',
});

await createFund(app, { name: 'Newly funded', balanceMinor: 7_00 });

const overdrawnFund = await createFund(app, { currency: 'GBP' });
const bouncedContribution = await createContribution(app, overdrawnFund, 900_00);
const sterlingGrant = await createGrant(app, overdrawnFund, { amount_minor: 500_00 });
await createReversal(app, bouncedContribution);

async function listFlaggedFunds(flag, currency) {
  return (await app.staff.call(bookEndpoints.listFlaggedFunds, { flag, currency })).items;
}

test('the bank should hold what came in less what went out, in each currency', async () => {
  expect((await app.staff.call(bookEndpoints.getOverview)).currencies).toMatchObject([
    { currency: 'USD', bank_minor: 10_000_00 - 1000_00 + 50_00 + 800_00 - 500_00 + 7_00 },
    { currency: 'GBP', bank_minor: 0 },
  ]);
});

test('approved and unpaid includes what payment runs hold', async () => {
  expect((await app.staff.call(bookEndpoints.getOverview)).currencies).toMatchObject([
    { approved_minor: 600_00, in_runs_minor: 400_00 },
    { approved_minor: 0, in_runs_minor: 0 },
  ]);
});

test('the paid years skip a year without a payment', async () => {
  expect((await app.staff.call(bookEndpoints.getOverview)).paid_years).toEqual([2023, 2021]);
});

test('a fund is dormant after a year with money and no grant', async () => {
  expect(await listFlaggedFunds('dormant', 'USD')).toMatchObject([
    { id: dormantFund.id, balance_minor: 300_00, last_grant_on: '2021-01-01' },
  ]);
});

test('a recent payment ends dormancy, also when an older one is recorded after it', async () => {
  const fund = await createFund(app, { currency: 'EUR' });
  await createContribution(app, fund, 2000_00, '2020-01-01');
  await createGrant(app, fund, { status: 'paid' });
  await createGrant(app, fund, { status: 'paid', paid_on: '2021-01-01' });

  expect(await listFlaggedFunds('dormant', 'EUR')).toEqual([]);
});

test('a fund that never paid a grant is dormant a year after its first contribution', async () => {
  const fund = await createFund(app, { currency: 'CAD' });
  await createContribution(app, fund, 2000_00, '2020-01-01');

  expect(await listFlaggedFunds('dormant', 'CAD')).toMatchObject([{ id: fund.id }]);
});

test('a fund with a negative available amount is overdrawn', async () => {
  expect(await listFlaggedFunds('overdrawn', 'GBP')).toMatchObject([
    { id: overdrawnFund.id, available_minor: -500_00 },
  ]);
});

test('the grants that wait can be listed for one currency', async () => {
  const { items } = await app.staff.call(grantEndpoints.listGrantQueue, { currency: 'GBP' });

  expect(items).toMatchObject([{ id: sterlingGrant.id }]);
});
