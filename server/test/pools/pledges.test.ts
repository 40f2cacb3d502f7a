import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { describe, expect, test } from 'vitest';
import {
  buildGrantInput,
  createContribution,
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);

/** A fund of 1,000.00 that has pledged 600.00 to a new pool. */
async function setUpPledge() {
  const fund = await createFund(app);
  const contribution = await createContribution(app, fund, 1000_00);
  const pool = await createPool(app);
  await createPledge(fund, pool, 600_00);
  return { fund, pool, contribution };
}

function createPoolGrant(fund, pool, amount_minor) {
  return createGrant(app, fund, { nonprofit_id: nonprofit.id, pool_id: pool.id, amount_minor });
}

function requestPoolGrant(fund, pool, amountMinor) {
  return fund.owner.request(grantEndpoints.recommendGrant, {
    ...buildGrantInput(nonprofit, amountMinor),
    pool_id: pool.id,
  });
}

function requestPledge(account, pool, amount_minor, headers?) {
  return account.request(poolEndpoints.joinPool, { id: pool.id, amount_minor }, headers);
}

describe('joining', () => {
  test('a pledge lowers the available amount and not the balance', async () => {
    const { fund } = await setUpPledge();

    expect(await readFund(fund)).toMatchObject({ balance_minor: 1000_00, available_minor: 400_00 });
  });

  test('joining again adds to the pledge', async () => {
    const { fund, pool } = await setUpPledge();

    expect(await requestPledge(fund.owner, pool, 1)).toMatchObject({
      status: 201,
      body: { amount_minor: 600_01 },
    });
  });

  test('a pledge over the available amount is refused', async () => {
    const { fund, pool } = await setUpPledge();

    expect(await requestPledge(fund.owner, pool, 400_01)).toMatchObject({
      status: 409,
      body: { error: 'insufficient_available', available_minor: 400_00 },
    });
  });

  test('a pledge of zero is invalid', async () => {
    const { fund, pool } = await setUpPledge();

    expect((await requestPledge(fund.owner, pool, 0)).status).toBe(400);
  });

  test('retries of a pledge that took the last money count once', async () => {
    const { fund, pool } = await setUpPledge();
    const sendPledge = () => requestPledge(fund.owner, pool, 400_00, { 'idempotency-key': 'one' });

    const responses = await Promise.all([sendPledge(), sendPledge(), sendPledge()]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await readFund(fund)).toMatchObject({ available_minor: 0, pledged_minor: 1000_00 });
  });

  test('a delegate can neither pledge nor leave', async () => {
    const { fund, pool } = await setUpPledge();
    const delegate = await createDelegate(app, fund, 'recommend');

    expect((await requestPledge(delegate, pool, 1)).status).toBe(403);
    expect((await delegate.request(poolEndpoints.leavePool, { id: pool.id })).status).toBe(403);
  });

  test('a pool refuses pledges and grants in another currency', async () => {
    const fund = await createFund(app, { currency: 'GBP', balanceMinor: 1000_00 });
    const pool = await createPool(app);

    const refusal = { error: 'currency_mismatch', currency: 'USD' };
    expect((await requestPledge(fund.owner, pool, 100_00)).body).toEqual(refusal);
    expect((await requestPoolGrant(fund, pool, 100_00)).body).toEqual(refusal);
  });
});

describe('a pool grant', () => {
  test('draws on the pledge', async () => {
    const { fund, pool } = await setUpPledge();

    await createPoolGrant(fund, pool, 400_00);

    expect(await readFund(fund)).toMatchObject({ available_minor: 400_00, pledged_minor: 200_00 });
  });

  test('can use the pledge and the available amount together', async () => {
    const { fund, pool } = await setUpPledge();

    await createPoolGrant(fund, pool, 1000_00);

    expect(await readFund(fund)).toMatchObject({ available_minor: 0, pledged_minor: 0 });
  });

  test('over that limit is refused with the limit', async () => {
    const { fund, pool } = await setUpPledge();

    expect((await requestPoolGrant(fund, pool, 1000_01)).body).toMatchObject({
      error: 'insufficient_available',
      available_minor: 1000_00,
    });
  });

  test('cannot use a pledge to another pool', async () => {
    const { fund } = await setUpPledge();

    expect((await requestPoolGrant(fund, await createPool(app), 400_01)).status).toBe(409);
  });

  test('never draws on a later pledge', async () => {
    const fund = await createFund(app, { balanceMinor: 1000_00 });
    const pool = await createPool(app);

    await createPoolGrant(fund, pool, 500_00);
    await createPledge(fund, pool, 300_00);

    expect((await readFund(fund)).available_minor).toBe(200_00);
  });

  test('is refused while the fund is overdrawn, whatever it has pledged', async () => {
    const { fund, pool, contribution } = await setUpPledge();
    await createContribution(app, fund, 599_99);
    await app.staff.call(contributionEndpoints.reverseContribution, {
      id: contribution.id,
      reason: 'Bounced',
    });

    expect((await requestPoolGrant(fund, pool, 100_00)).body).toMatchObject({
      error: 'insufficient_available',
      available_minor: -1,
    });
  });

  test('when declined, restores to the pledge only what it drew', async () => {
    const { fund, pool } = await setUpPledge();
    const { id } = await createPoolGrant(fund, pool, 900_00);

    await app.staff.call(grantEndpoints.reviewGrant, {
      id,
      status: 'declined',
      decline_reason: 'No',
    });

    expect(await readFund(fund)).toMatchObject({ available_minor: 400_00, pledged_minor: 600_00 });
  });

  test('when cancelled after its pledge ended, frees its amount and leaves a new pledge alone', async () => {
    const { fund, pool } = await setUpPledge();
    const { id } = await createPoolGrant(fund, pool, 400_00);
    await fund.owner.call(poolEndpoints.leavePool, { id: pool.id });
    await createPledge(fund, pool, 100_00);

    await fund.owner.call(grantEndpoints.cancelGrant, { id });

    expect(await readFund(fund)).toMatchObject({ available_minor: 900_00, pledged_minor: 100_00 });
  });
});

test('leaving frees the unfulfilled part once, however often it is sent', async () => {
  const { fund, pool } = await setUpPledge();
  await createPoolGrant(fund, pool, 400_00);
  const leavePool = () => fund.owner.call(poolEndpoints.leavePool, { id: pool.id });

  await Promise.all([leavePool(), leavePool()]);

  expect(await readFund(fund)).toMatchObject({ available_minor: 600_00, pledged_minor: 0 });
});

describe('closing a pool', () => {
  async function setUpClosedPool() {
    const { fund, pool } = await setUpPledge();
    const grant = await createPoolGrant(fund, pool, 400_00);
    await app.staff.call(poolEndpoints.closePool, { id: pool.id });
    return { fund, pool, grant };
  }

  test('frees the unfulfilled pledges', async () => {
    const { fund } = await setUpClosedPool();

    expect(await readFund(fund)).toMatchObject({ available_minor: 600_00, pledged_minor: 0 });
  });

  test('blocks new pledges and grants', async () => {
    const { fund, pool } = await setUpClosedPool();

    expect((await requestPledge(fund.owner, pool, 1)).body).toEqual({ error: 'pool_closed' });
    expect((await requestPoolGrant(fund, pool, 100_00)).body).toEqual({ error: 'pool_closed' });
  });

  test('lets a submitted grant be paid and counted', async () => {
    const { fund, pool, grant } = await setUpClosedPool();

    await app.staff.call(grantEndpoints.reviewGrant, { id: grant.id, status: 'approved' });
    await app.staff.call(grantEndpoints.reviewGrant, { id: grant.id, status: 'paid' });

    expect((await fund.owner.call(poolEndpoints.getPool, { id: pool.id })).paid_minor).toBe(400_00);
  });

  test('tells the owner what was freed', async () => {
    const { fund } = await setUpClosedPool();

    expect((await readNotifications(app, fund.owner))[0]).toMatchObject({
      title: 'A pool has closed',
      body: expect.stringContaining('$200.00'),
    });
  });
});
