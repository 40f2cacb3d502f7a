import { randomUUID } from 'node:crypto';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createStaff } from '../support/account-factories';
import { createReversal } from '../support/books-factories';
import {
  createContribution,
  createDelegate,
  createFund,
  createGrant,
} from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { createPaymentRun, downloadPaymentFile, payRunGrants, releaseRunGrants } = paymentEndpoints;

let fund;
let contribution;
let grant;
let otherFund;
let otherFundsGrant;
beforeEach(async () => {
  fund = await createFund(app);
  contribution = await createContribution(app, fund, 5000_00);
  grant = await createGrant(app, fund, { amount_minor: 1234_56, status: 'approved' });
  otherFund = await createFund(app, { balanceMinor: 500_00 });
  otherFundsGrant = await createGrant(app, otherFund, { amount_minor: 500_00, status: 'approved' });
});

function requestRun(grants = [grant, otherFundsGrant], headers = {}) {
  return app.staff.request(createPaymentRun, { grant_ids: grants.map(({ id }) => id) }, headers);
}

async function createRun() {
  const { id } = await app.staff.call(createPaymentRun, {
    grant_ids: [grant.id, otherFundsGrant.id],
  });
  return { id };
}

function releaseGrant(run) {
  return app.staff.request(releaseRunGrants, {
    ...run,
    grant_ids: [grant.id],
    reason: 'Rejected.',
  });
}

function revokeEligibility() {
  return app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id: grant.nonprofit_id,
    eligible: false,
  });
}

async function readFileLines(run) {
  return (await app.staff.call(downloadPaymentFile, run)).toString().trim().split(/\r?\n/);
}

async function listDueGrantIds() {
  const { items } = await app.staff.call(paymentEndpoints.listDuePayments, { limit: 100 });
  return items.map(({ id }) => id);
}

test('a run marks grants of several funds paid on one day', async () => {
  const run = await app.staff.call(payRunGrants, { ...(await createRun()), paid_on: '2024-06-30' });

  expect(run).toMatchObject({ held_count: 0, paid_count: 2, total_minor: 1734_56 });
  expect(await fund.owner.call(grantEndpoints.getGrant, { id: grant.id })).toMatchObject({
    status: 'paid',
    paid_on: '2024-06-30',
  });
});

test('the payment file holds the recipients and amounts, and nothing of a member', async () => {
  expect(await readFileLines(await createRun())).toEqual([
    'Reference,Recipient,Registration ID,Country,Amount,Currency',
    expect.stringMatching(/^G-\d{6},Riverbend Youth Arts,,GH,1234\.56,USD$/),
    expect.stringMatching(/^G-\d{6},Riverbend Youth Arts,,GH,500\.00,USD$/),
  ]);
});

test('the payment file leaves out a grant that is no longer held', async () => {
  const run = await createRun();
  await app.staff.call(payRunGrants, { ...run, grant_ids: [grant.id] });

  expect((await readFileLines(run)).slice(1)).toEqual([expect.stringContaining(',500.00,')]);
});

test('a finished run has no payment file', async () => {
  const run = await createRun();
  await app.staff.call(payRunGrants, run);

  expect((await app.staff.request(downloadPaymentFile, run)).status).toBe(409);
});

test('each download is counted', async () => {
  const run = await createRun();
  await Promise.all([readFileLines(run), readFileLines(run)]);

  expect((await app.staff.call(paymentEndpoints.getPaymentRun, run)).download_count).toBe(2);
});

test.each([
  ['paid apart', grantEndpoints.reviewGrant, { status: 'paid' }],
  ['withdrawn', grantEndpoints.withdrawApproval, { reason: 'Lapsed.' }],
])('a held grant cannot be %s', async (_, endpoint, input) => {
  await createRun();

  expect((await app.staff.request(endpoint, { id: grant.id, ...input })).body).toEqual({
    error: 'held_by_payment_run',
  });
});

test('one of two simultaneous runs over the same grants is created', async () => {
  const responses = await Promise.all([requestRun(), requestRun([otherFundsGrant, grant])]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a run against a single payment has one winner', async () => {
  const responses = await Promise.all([
    requestRun([grant]),
    app.staff.request(grantEndpoints.reviewGrant, { id: grant.id, status: 'paid' }),
  ]);

  expect(responses.map(({ status }) => status < 300).sort()).toEqual([false, true]);
});

test('paying against releasing has one winner', async () => {
  const run = await createRun();
  const responses = await Promise.all([
    releaseGrant(run),
    app.staff.request(payRunGrants, { ...run, grant_ids: [grant.id] }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a retry answers with the same run', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const { body } = await requestRun([grant], headers);

  expect(await requestRun([grant], headers)).toMatchObject({ status: 201, body });
});

test('a held grant is not offered for another run', async () => {
  await createRun();

  expect(await listDueGrantIds()).not.toContain(grant.id);
});

test('a released grant can join another run', async () => {
  await releaseGrant(await createRun());

  expect((await requestRun([grant])).status).toBe(201);
});

test('a run cannot pay a grant that it released to another run', async () => {
  const run = await createRun();
  await releaseGrant(run);
  await requestRun([grant]);

  expect((await app.staff.request(payRunGrants, { ...run, grant_ids: [grant.id] })).status).toBe(
    409,
  );
});

test('one ineligible recipient refuses the whole run', async () => {
  await revokeEligibility();

  expect((await requestRun()).body).toEqual({ error: 'nonprofit_not_eligible' });
  expect(await listDueGrantIds()).toContain(otherFundsGrant.id);
});

test('an overdrawn fund refuses the run', async () => {
  await createReversal(app, contribution);

  expect((await requestRun()).body).toEqual({ error: 'fund_overdrawn' });
});

test('the checks are made again at each download', async () => {
  const run = await createRun();
  await revokeEligibility();

  expect((await app.staff.request(downloadPaymentFile, run)).body).toEqual({
    error: 'nonprofit_not_eligible',
  });
});

test('an exported grant can be marked paid whatever has changed since', async () => {
  const run = await createRun();
  await readFileLines(run);
  await revokeEligibility();
  await createReversal(app, contribution);

  expect((await app.staff.call(payRunGrants, run)).paid_count).toBe(2);
});

test('a run has one currency', async () => {
  const yenFund = await createFund(app, { currency: 'JPY', balanceMinor: 100_000 });
  const yenGrant = await createGrant(app, yenFund, { amount_minor: 500, status: 'approved' });

  expect((await requestRun([grant, yenGrant])).body.fields).toHaveProperty('grant_ids');
});

test('a submitted grant cannot join a run', async () => {
  expect((await requestRun([await createGrant(app, fund)])).body).toEqual({
    error: 'invalid_transition',
    status: 'submitted',
  });
});

test('an unknown grant is not found', async () => {
  expect((await requestRun([grant, { id: randomUUID() }])).status).toBe(404);
});

test('staff cannot export a grant of a fund that they advise', async () => {
  const advisor = await createDelegate(app, fund, 'view', await createStaff(app));

  expect((await advisor.request(createPaymentRun, { grant_ids: [grant.id] })).body).toEqual({
    error: 'forbidden',
    reason: 'own_fund',
  });
});

test("a member's timeline leaves out the steps of a run", async () => {
  await releaseGrant(await createRun());
  const { timeline } = await fund.owner.call(grantEndpoints.getGrant, { id: grant.id });

  expect(timeline.map(({ kind }) => kind)).toEqual(['grant.submitted', 'grant.approved']);
});

test('one refused grant leaves the whole run unpaid', async () => {
  const run = await createRun();
  const advisor = await createDelegate(app, otherFund, 'view', await createStaff(app));

  expect((await advisor.request(payRunGrants, run)).status).toBe(403);
  expect((await app.staff.call(grantEndpoints.getGrant, { id: grant.id })).status).toBe('approved');
});
