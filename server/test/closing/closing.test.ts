import { adjustmentEndpoints } from '@philanthropy/core/adjustments/endpoints';
import { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createReturn, createReversal } from '../support/books-factories';
import {
  createContribution,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

// Each test starts with 40.00 left, which is below the minimum grant.
let fund;
let contribution;
let paidGrant;
beforeEach(async () => {
  fund = await createFund(app);
  contribution = await createContribution(app, fund, 540_00);
  paidGrant = await createGrant(app, fund, { amount_minor: 500_00, status: 'paid' });
});

function requestClosingGrant(nonprofit_id = paidGrant.nonprofit_id) {
  return app.staff.request(closingEndpoints.enterClosingGrant, { id: fund.id, nonprofit_id });
}

function requestClosure() {
  return app.staff.request(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });
}

async function advanceClosingGrant(statuses) {
  const { id } = (await requestClosingGrant()).body;
  for (const status of statuses) await app.staff.call(grantEndpoints.reviewGrant, { id, status });
}

async function emptyAndCloseFund() {
  await advanceClosingGrant(['approved', 'paid']);
  await app.staff.call(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });
}

test('a fund with a balance cannot close', async () => {
  expect((await requestClosure()).body).toEqual({ error: 'fund_not_empty' });
});

test('a fund with a zero balance and an unpaid grant cannot close', async () => {
  await advanceClosingGrant(['approved']);

  expect((await requestClosure()).body).toEqual({ error: 'fund_not_empty' });
});

test('a closing grant takes the whole remainder, anonymously', async () => {
  expect((await requestClosingGrant()).body).toMatchObject({
    amount_minor: 40_00,
    status: 'submitted',
    recognition: 'anonymous',
  });
});

test('one of two simultaneous closing grants passes', async () => {
  const responses = await Promise.all([requestClosingGrant(), requestClosingGrant()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('staff cannot give away a balance that the owner could recommend', async () => {
  await createContribution(app, fund, 60_00);

  expect((await requestClosingGrant()).body).toEqual({ error: 'closing_grant_unavailable' });
});

test('a closing grant waits until no other grant is open', async () => {
  await createContribution(app, fund, 100_00);
  await createGrant(app, fund, { amount_minor: 100_00 });

  expect((await requestClosingGrant()).body).toEqual({ error: 'closing_grant_unavailable' });
});

test('a closing grant needs an eligible recipient', async () => {
  const { id } = await createNonprofit(app, { eligible: false });

  expect((await requestClosingGrant(id)).body).toEqual({ error: 'nonprofit_not_eligible' });
});

test('a closed fund takes no contribution', async () => {
  await emptyAndCloseFund();

  await expect(createContribution(app, fund, 100_00)).rejects.toThrow('fund_not_active');
});

test('a late return reopens the fund', async () => {
  await emptyAndCloseFund();
  await createReturn(app, paidGrant, 150_00);

  expect(await readFund(fund)).toMatchObject({ status: 'active', balance_minor: 150_00 });
});

test('a late reversal reopens the fund, although the owner has set up another', async () => {
  await emptyAndCloseFund();
  await createFund(app, { owner: fund.owner });
  await createReversal(app, contribution);

  expect(await readFund(fund)).toMatchObject({ status: 'active', balance_minor: -540_00 });
});

test("the member's history lists each adjustment, latest first", async () => {
  await emptyAndCloseFund();
  await createReturn(app, paidGrant, 150_00);

  expect((await fund.owner.call(adjustmentEndpoints.listAdjustments)).items).toMatchObject([
    { kind: 'grant.returned', amount_minor: 150_00, party_name: 'Riverbend Youth Arts' },
    { kind: 'fund.reopened' },
    { kind: 'fund.closed' },
    { kind: 'grant.closing_entered', amount_minor: 40_00 },
  ]);
});

test('the owner is told of the closing grant and the reopening', async () => {
  await emptyAndCloseFund();
  await createReturn(app, paidGrant, 150_00);

  expect((await readNotifications(app, fund.owner)).map(({ title }) => title)).toEqual(
    expect.arrayContaining(['A closing grant was entered', 'Your fund is open again']),
  );
});
