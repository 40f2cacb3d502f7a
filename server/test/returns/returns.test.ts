import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createStaff } from '../support/account-factories';
import { createReturn } from '../support/books-factories';
import { createDelegate, createFund, createGrant, readFund } from '../support/giving-factories';
import { createGrantWithContact } from '../support/outcome-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let fund;
let grant;
beforeEach(async () => {
  fund = await createFund(app, { balanceMinor: 1000_00 });
  grant = await createGrant(app, fund, {
    amount_minor: 500_00,
    status: 'paid',
    paid_on: '2024-02-01',
  });
});

function requestReturn(input = {}, headers = {}) {
  return app.staff.request(
    returnEndpoints.recordReturn,
    { id: grant.id, amount_minor: 500_00, returned_on: '2024-05-01', reason: 'Unspent.', ...input },
    headers,
  );
}

test('a return restores the balance', async () => {
  await requestReturn();

  expect(await readFund(fund)).toMatchObject({ balance_minor: 1000_00, available_minor: 1000_00 });
});

test('a returned grant stays paid, with the return on its timeline', async () => {
  await requestReturn();
  const { status, timeline } = await fund.owner.call(grantEndpoints.getGrant, { id: grant.id });

  expect(status).toBe('paid');
  expect(timeline.at(-1)).toMatchObject({
    kind: 'grant.returned',
    reason: 'Unspent.',
    actor_name: null,
  });
});

test('returns add up to at most the grant', async () => {
  await requestReturn({ amount_minor: 300_00 });

  expect((await requestReturn({ amount_minor: 200_01 })).body).toEqual({
    error: 'return_exceeds_grant',
    returnable_minor: 200_00,
    currency: 'USD',
  });
});

test('simultaneous returns never exceed the grant', async () => {
  await Promise.all([1, 2, 3, 4].map(() => requestReturn({ amount_minor: 200_00 })));

  expect(await fund.owner.call(returnEndpoints.getReturnedTotal)).toEqual({
    returned_minor: 400_00,
  });
});

test('the retry of a full return answers with the first record', async () => {
  const headers = { 'idempotency-key': 'full-return' };
  const { body } = await requestReturn({}, headers);

  expect(await requestReturn({}, headers)).toMatchObject({ status: 201, body });
});

test('an unpaid grant cannot be returned', async () => {
  const { id } = await createGrant(app, fund, { status: 'approved' });

  expect((await requestReturn({ id })).body).toEqual({
    error: 'invalid_transition',
    status: 'approved',
  });
});

test.each(['2024-01-31', '2999-01-01'])('a return cannot be dated %s', async (returned_on) => {
  expect((await requestReturn({ returned_on })).body.fields).toHaveProperty('returned_on');
});

test('staff cannot record a return to a fund that they advise', async () => {
  const advisor = await createDelegate(app, fund, 'view', await createStaff(app));

  await expect(createReturn({ ...app, staff: advisor }, grant, 100)).rejects.toThrow('own_fund');
});

test('the owner is told how much came back', async () => {
  await requestReturn({ amount_minor: 120_50 });

  expect((await readNotifications(app, fund.owner)).map(({ body }) => body)).toContain(
    '$120.50 of the grant to Riverbend Youth Arts is back in Open Field Fund. The reason given: Unspent.',
  );
});

test('the database rejects deleting a return', async () => {
  await expect(app.pool.query('DELETE FROM grant_returns')).rejects.toThrow('is permanent');
});

test.each([
  [499_99, 'awaiting'],
  [500_00, 'waived'],
])('a return of %i out of 50000 leaves the outcome request %s', async (amount, status) => {
  const { grant } = await createGrantWithContact(app);
  await createReturn(app, grant, amount);

  const { request } = await app.staff.call(outcomeRequestEndpoints.getOutcomeRequest, {
    id: grant.id,
  });
  expect(request.status).toBe(status);
});
