import { auditEndpoints } from '@philanthropy/core/audit/endpoints';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { describe, expect, test } from 'vitest';
import {
  createContribution,
  createDelegate,
  createFund,
  createGrant,
  readFund,
} from '../support/giving-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function setUpSignOff(sign_off_above_minor) {
  const fund = await createFund(app);
  const contribution = await createContribution(app, fund, 1000_00);
  await fund.owner.call(fundEndpoints.updateFund, { id: fund.id, sign_off_above_minor });
  return { fund, contribution, delegate: await createDelegate(app, fund, 'recommend') };
}

/** A delegate's grant of 500.00 that awaits the owner of a fund of 1,000.00. */
async function setUpAwaitingGrant() {
  const setup = await setUpSignOff(0);
  const { id } = await createGrant(app, setup.fund, { recommender: setup.delegate });
  return { ...setup, id };
}

test.each([
  [null, 'submitted'],
  [500_00, 'submitted'],
  [499_99, 'awaiting_owner'],
  [0, 'awaiting_owner'],
])('with the threshold %s, a delegate’s grant of 500.00 is %s', async (threshold, expected) => {
  const { fund, delegate } = await setUpSignOff(threshold);

  expect((await createGrant(app, fund, { recommender: delegate })).status).toBe(expected);
});

test('the owner’s grant needs no sign-off', async () => {
  const { fund } = await setUpSignOff(0);

  expect((await createGrant(app, fund)).status).toBe('submitted');
});

test('an awaiting grant holds its amount', async () => {
  const { fund } = await setUpAwaitingGrant();

  expect(await readFund(fund)).toMatchObject({ available_minor: 500_00, balance_minor: 1000_00 });
});

test('only the owner is asked', async () => {
  const { id, fund } = await setUpAwaitingGrant();
  const viewer = await createDelegate(app, fund, 'view');

  const request = expect.objectContaining({
    title: 'A grant needs your sign-off',
    path: `/fund?id=${id}`,
  });
  expect(await readNotifications(app, fund.owner)).toContainEqual(request);
  expect(await readNotifications(app, viewer)).not.toContainEqual(request);
});

test('the delegate cannot sign off', async () => {
  const { id, delegate } = await setUpAwaitingGrant();

  expect((await delegate.request(grantEndpoints.signOffGrant, { id })).status).toBe(403);
});

test('after sign-off, staff can approve the grant', async () => {
  const { id, fund } = await setUpAwaitingGrant();

  await fund.owner.call(grantEndpoints.signOffGrant, { id });
  await app.staff.call(grantEndpoints.reviewGrant, { id, status: 'approved' });

  expect(await readFund(fund)).toMatchObject({ available_minor: 500_00, approved_minor: 500_00 });
});

test('sign-off is refused while the fund is overdrawn', async () => {
  const { id, fund, contribution } = await setUpAwaitingGrant();
  await app.staff.call(contributionEndpoints.reverseContribution, {
    id: contribution.id,
    reason: 'Bounced',
  });

  expect((await fund.owner.request(grantEndpoints.signOffGrant, { id })).body).toEqual({
    error: 'fund_overdrawn',
  });
});

test('the delegate hears why the owner turned it down', async () => {
  const { id, fund, delegate } = await setUpAwaitingGrant();

  await fund.owner.call(grantEndpoints.cancelGrant, { id, reason: 'Next year.' });

  expect((await readNotifications(app, delegate))[0].body).toContain('Next year.');
});

test('cancelling before sign-off restores the pledge', async () => {
  const { fund, delegate } = await setUpSignOff(0);
  const pool = await createPool(app);
  await createPledge(fund, pool, 300_00);
  const { id } = await createGrant(app, fund, { recommender: delegate, pool_id: pool.id });

  await delegate.call(grantEndpoints.cancelGrant, { id });

  expect(await readFund(fund)).toMatchObject({ available_minor: 700_00, pledged_minor: 300_00 });
});

describe.each(['awaiting_owner', 'cancelled'])(
  'a grant without sign-off, when %s',
  async (status) => {
    const { id, fund } = await setUpAwaitingGrant();
    if (status === 'cancelled') await fund.owner.call(grantEndpoints.cancelGrant, { id });

    test('is a 404 for staff to read', async () => {
      expect((await app.staff.request(grantEndpoints.getGrant, { id })).status).toBe(404);
    });

    test('is a 404 for staff to review', async () => {
      const response = await app.staff.request(grantEndpoints.reviewGrant, {
        id,
        status: 'approved',
      });

      expect(response.status).toBe(404);
    });

    test('is not in the staff’s list of the fund’s grants', async () => {
      expect((await app.staff.call(grantEndpoints.listGrants, { fund_id: fund.id })).items).toEqual(
        [],
      );
    });

    test('is not in the queue of its status', async () => {
      expect((await app.staff.call(grantEndpoints.listGrantQueue, { status })).items).toEqual([]);
    });

    test('is not found by a staff search for its reference', async () => {
      const { origin } = await fund.owner.call(grantEndpoints.getGrant, { id });
      const { items } = await app.staff.call(grantEndpoints.listGrantQueue, {
        q: origin?.reference,
      });

      expect(items).toEqual([]);
    });

    test('is not in the audit log', async () => {
      const { items } = await app.staff.call(auditEndpoints.listAuditEntries, { fund_id: fund.id });

      expect(items.filter(({ kind }) => kind.startsWith('grant.'))).toEqual([]);
    });
  },
);
