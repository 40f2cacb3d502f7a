import { randomUUID } from 'node:crypto';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember, createStaff } from '../support/account-factories';
import { createReversal } from '../support/books-factories';
import {
  createContribution,
  createDelegate,
  createFund,
  createGrant,
  readFund,
} from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { correctContribution, getContribution, reverseContribution } = contributionEndpoints;

let fund;
let contribution;
beforeEach(async () => {
  fund = await createFund(app);
  contribution = await createContribution(app, fund, 1000_00, '2024-03-01');
});

function requestReversal(input = {}, headers = {}) {
  return app.staff.request(
    reverseContribution,
    { id: contribution.id, reason: 'Bounced.', ...input },
    headers,
  );
}

function requestCorrection(input = {}, headers = {}) {
  const { id, received_on } = contribution;
  return app.staff.request(
    correctContribution,
    { id, received_on, amount_minor: 100_00, reason: 'Mistyped.', ...input },
    headers,
  );
}

test('reversing 1,000 after 600 was paid leaves a balance of -600', async () => {
  await createGrant(app, fund, { amount_minor: 600_00, status: 'paid' });
  await createReversal(app, contribution);

  expect(await readFund(fund)).toMatchObject({ balance_minor: -600_00, available_minor: -600_00 });
});

test.each([
  ['submitted', 'approved'],
  ['approved', 'paid'],
])('a %s grant cannot be %s while the fund is overdrawn', async (status, nextStatus) => {
  const { id } = await createGrant(app, fund, { status });
  await createReversal(app, contribution);

  const { body } = await app.staff.request(grantEndpoints.reviewGrant, { id, status: nextStatus });

  expect(body).toEqual({ error: 'fund_overdrawn' });
});

test('a reversed contribution stays in the history with its reason', async () => {
  await requestReversal({ reversed_on: '2024-03-05' });

  expect((await fund.owner.call(contributionEndpoints.listContributions)).items).toMatchObject([
    { amount_minor: 1000_00, reversed_on: '2024-03-05', reversal_reason: 'Bounced.' },
  ]);
});

test('one of several simultaneous reversals passes', async () => {
  const responses = await Promise.all([1, 2, 3, 4].map(() => requestReversal()));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test.each(['2024-02-29', '2999-01-01'])('a reversal cannot be dated %s', async (reversed_on) => {
  expect((await requestReversal({ reversed_on })).body.fields).toHaveProperty('reversed_on');
});

test('reversing an unknown contribution is not found', async () => {
  expect((await requestReversal({ id: randomUUID() })).status).toBe(404);
});

test('staff cannot reverse a contribution to a fund that they advise', async () => {
  const advisor = await createDelegate(app, fund, 'view', await createStaff(app));

  await expect(createReversal({ ...app, staff: advisor }, contribution)).rejects.toThrow(
    'own_fund',
  );
});

test("someone else's contribution is not found", async () => {
  const stranger = await createMember(app);

  expect((await stranger.request(getContribution, { id: contribution.id })).status).toBe(404);
});

test('a correction keeps a recommended grant held', async () => {
  await createGrant(app, fund, { amount_minor: 200_00 });
  await requestCorrection({ amount_minor: 500_00 });

  expect(await readFund(fund)).toMatchObject({ balance_minor: 500_00, available_minor: 300_00 });
});

test('a correction links the original to its replacement', async () => {
  const { body: replacement } = await requestCorrection();

  expect(await fund.owner.call(getContribution, { id: contribution.id })).toMatchObject({
    amount_minor: 1000_00,
    replacement_id: replacement.id,
  });
});

test('a correction keeps the donor unless it names another', async () => {
  const { body: first } = await requestCorrection({ donor_name: 'Northlight Records' });

  expect((await requestCorrection({ id: first.id })).body.donor_name).toBe('Northlight Records');
});

test('a refused replacement rolls the reversal back', async () => {
  expect((await requestCorrection({ received_on: '2999-01-01' })).status).toBe(400);
  expect((await readFund(fund)).balance_minor).toBe(1000_00);
});

test('a retried correction answers with the same replacement', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const { body: replacement } = await requestCorrection({}, headers);

  expect(await requestCorrection({}, headers)).toMatchObject({ status: 201, body: replacement });
});

test('the owner is told of a correction', async () => {
  await requestCorrection();

  expect(await readNotifications(app, fund.owner)).toContainEqual(
    expect.objectContaining({
      title: 'A contribution was corrected',
      body: expect.stringContaining('$1,000.00 on 1 Mar 2024 was corrected to $100.00'),
    }),
  );
});

test.each([
  'UPDATE contribution_reversals SET amount_minor = 1',
  'DELETE FROM contribution_reversals',
])('the database rejects %s', async (statement) => {
  await expect(app.pool.query(statement)).rejects.toThrow('the record is permanent');
});
