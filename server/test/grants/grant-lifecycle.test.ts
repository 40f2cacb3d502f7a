import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember, createStaff } from '../support/account-factories';
import { createDelegate, createFund, createGrant, readFund } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let fund;
beforeEach(async () => {
  fund = await createFund(app, { balanceMinor: 1000_00 });
});

function reviewGrant(grant, status, input = {}) {
  return app.staff.request(grantEndpoints.reviewGrant, { id: grant.id, status, ...input });
}

test('approval takes the amount from the balance', async () => {
  await createGrant(app, fund, { amount_minor: 400_00, status: 'approved' });

  expect(await readFund(fund)).toMatchObject({
    balance_minor: 600_00,
    available_minor: 600_00,
    approved_minor: 400_00,
  });
});

test('a submitted grant cannot be paid', async () => {
  expect((await reviewGrant(await createGrant(app, fund), 'paid')).body).toEqual({
    error: 'invalid_transition',
    status: 'submitted',
  });
});

test('declining needs a reason', async () => {
  expect((await reviewGrant(await createGrant(app, fund), 'declined')).body.fields).toHaveProperty(
    'decline_reason',
  );
});

test('declining frees the amount', async () => {
  await reviewGrant(await createGrant(app, fund), 'declined', {
    decline_reason: 'Not charitable.',
  });

  expect((await readFund(fund)).available_minor).toBe(1000_00);
});

test.each([
  ['submitted', 'approved'],
  ['approved', 'paid'],
])('eligibility is checked again from %s to %s', async (status, nextStatus) => {
  const grant = await createGrant(app, fund, { status });
  await app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id: grant.nonprofit_id,
    eligible: false,
  });

  expect((await reviewGrant(grant, nextStatus)).body).toEqual({ error: 'nonprofit_not_eligible' });
});

test('a withdrawn approval leaves the grant submitted, with its amount held', async () => {
  const grant = await createGrant(app, fund, { status: 'approved' });

  expect(
    (await app.staff.call(grantEndpoints.withdrawApproval, { id: grant.id, reason: 'Lapsed.' }))
      .status,
  ).toBe('submitted');
  expect(await readFund(fund)).toMatchObject({ balance_minor: 1000_00, available_minor: 500_00 });
});

test('paid_on cannot be in the future', async () => {
  const grant = await createGrant(app, fund, { status: 'approved' });

  expect((await reviewGrant(grant, 'paid', { paid_on: '2999-01-01' })).body.fields).toHaveProperty(
    'paid_on',
  );
});

test('cancel against approve has one winner', async () => {
  for (let round = 0; round < 10; round++) {
    const grant = await createGrant(app, fund, { amount_minor: 100_00 });
    const responses = await Promise.all([
      reviewGrant(grant, 'approved'),
      fund.owner.request(grantEndpoints.cancelGrant, { id: grant.id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test("a delegate cancels their own grant and not the owner's", async () => {
  const delegate = await createDelegate(app, fund, 'recommend');
  const ownGrant = await createGrant(app, fund, { recommender: delegate });
  const ownersGrant = await createGrant(app, fund);

  expect(
    (await delegate.request(grantEndpoints.cancelGrant, { id: ownGrant.id })).body.status,
  ).toBe('cancelled');
  expect((await delegate.request(grantEndpoints.cancelGrant, { id: ownersGrant.id })).status).toBe(
    403,
  );
});

test('staff cannot approve a grant of a fund that they advise', async () => {
  const advisor = await createDelegate(app, fund, 'view', await createStaff(app));
  const grant = await createGrant(app, fund);

  expect(
    (await advisor.request(grantEndpoints.reviewGrant, { id: grant.id, status: 'approved' })).body,
  ).toEqual({ error: 'forbidden', reason: 'own_fund' });
});

test("someone else's grant is not found", async () => {
  const grant = await createGrant(app, fund);

  expect(
    (await (await createMember(app)).request(grantEndpoints.getGrant, { id: grant.id })).status,
  ).toBe(404);
});

test('the timeline lists each step, and names no staff to a member', async () => {
  const grant = await createGrant(app, fund, { status: 'paid' });

  expect((await fund.owner.call(grantEndpoints.getGrant, { id: grant.id })).timeline).toMatchObject(
    [
      { kind: 'grant.submitted', actor_name: expect.stringContaining('Member') },
      { kind: 'grant.approved', actor_name: null },
      { kind: 'grant.paid', actor_name: null },
    ],
  );
});
