import { randomUUID } from 'node:crypto';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMember } from '../support/account-factories';
import {
  buildGrantInput,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { createCampaign, createPledge, createPool } from '../support/pool-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const fund = await createFund(app, { balanceMinor: 100_000_00 });
const otherFund = await createFund(app, { name: 'Other Fund', balanceMinor: 100_000_00 });

function payPoolGrant(payingFund, pool, amount_minor) {
  return createGrant(app, payingFund, { pool_id: pool.id, amount_minor, status: 'paid' });
}

function readPool({ id }) {
  return fund.owner.call(poolEndpoints.getPool, { id });
}

describe('the figures', () => {
  test('the share is null until a grant is paid', async () => {
    const pool = await createPool(app);
    await createGrant(app, fund, { pool_id: pool.id, status: 'approved' });

    expect(await readPool(pool)).toMatchObject({ paid_minor: 0, my_share_percent: null });
  });

  test('a member gets totals and their own figures, and nothing else', async () => {
    const pool = await createPool(app);
    await createPledge(fund, pool, 300_00);
    await createPledge(otherFund, pool, 700_00);
    await payPoolGrant(fund, pool, 115_00);
    await payPoolGrant(otherFund, pool, 9885_00);

    expect(await readPool(pool)).toEqual({
      ...pool,
      pledged_minor: 1000_00,
      paid_minor: 10_000_00,
      my_pledged_minor: 300_00,
      my_unfulfilled_minor: 185_00,
      my_paid_minor: 115_00,
      my_share_percent: 1.2,
    });
  });

  test('the total and the share are net of returns', async () => {
    const pool = await createPool(app);
    const { id, paid_on } = await payPoolGrant(fund, pool, 500_00);
    await payPoolGrant(otherFund, pool, 300_00);

    await app.staff.call(returnEndpoints.recordReturn, {
      id,
      amount_minor: 400_00,
      returned_on: paid_on,
      reason: 'Unspent',
    });

    expect(await readPool(pool)).toMatchObject({ paid_minor: 400_00, my_share_percent: 25 });
  });
});

describe('access', () => {
  test('a member with no fund can read a pool', async () => {
    const { id } = await createPool(app);
    const member = await createMember(app);

    expect((await member.call(poolEndpoints.getPool, { id })).my_pledged_minor).toBe(0);
  });

  test('the figures of another fund are a 404', async () => {
    const response = await fund.owner.request(poolEndpoints.listPools, { fund_id: otherFund.id });

    expect(response.status).toBe(404);
  });

  test('only staff list the pledges', async () => {
    const { id } = await createPool(app);
    await createPledge(otherFund, { id }, 700_00);

    expect((await fund.owner.request(poolEndpoints.listPoolPledges, { id })).status).toBe(403);
    expect((await app.staff.call(poolEndpoints.listPoolPledges, { id })).items).toMatchObject([
      { fund_name: 'Other Fund', amount_minor: 700_00 },
    ]);
  });

  test.each([
    ['getPool', fund.owner, {}],
    ['joinPool', fund.owner, { amount_minor: 1 }],
    ['leavePool', fund.owner, {}],
    ['updatePool', app.staff, { name: 'Renamed' }],
    ['closePool', app.staff, {}],
    ['listPoolPledges', app.staff, {}],
  ])('%s answers 404 for an unknown pool', async (endpointName, account, input) => {
    const response = await account.request(poolEndpoints[endpointName], {
      ...input,
      id: randomUUID(),
    });

    expect(response.status).toBe(404);
  });
});

describe('editing', () => {
  test('an unknown campaign is invalid', async () => {
    const { id } = await createPool(app);

    const response = await app.staff.request(poolEndpoints.updatePool, {
      id,
      campaign_id: randomUUID(),
    });

    expect(response.status).toBe(400);
  });

  test('a pool with no grant can move to a campaign', async () => {
    const { id } = await createPool(app);
    const campaign = await createCampaign(app);

    const pool = await app.staff.call(poolEndpoints.updatePool, { id, campaign_id: campaign.id });

    expect(pool.campaign_title).toBe(campaign.title);
  });

  test('the campaign is fixed once the pool has a grant', async () => {
    const { id } = await createPool(app, { campaign_id: (await createCampaign(app)).id });
    await createGrant(app, fund, { pool_id: id });

    const response = await app.staff.request(poolEndpoints.updatePool, { id, campaign_id: null });

    expect(response.status).toBe(400);
  });
});

test('a new pool is announced only to owners who share one of its causes', async () => {
  const animalFund = await createFund(app, { focus_causes: ['animals'] });
  const { id } = await createPool(app, { causes: ['animals'] });

  const notification = expect.objectContaining({ path: `/pools?id=${id}` });
  expect(await readNotifications(app, animalFund.owner)).toContainEqual(notification);
  expect(await readNotifications(app, fund.owner)).not.toContainEqual(notification);
});

describe('with the pools flag off', () => {
  async function setUpPledgeWithFlagOff() {
    const pledgedFund = await createFund(app, { balanceMinor: 1000_00 });
    const { id } = await createPool(app);
    await createPledge(pledgedFund, { id }, 600_00);
    await app.staff.call(flagEndpoints.updateFlags, { pools: false });
    onTestFinished(() => app.staff.call(flagEndpoints.updateFlags, { pools: true }));
    return { id, pledgedFund, owner: pledgedFund.owner };
  }

  test('browsing, pledging and pool grants are refused', async () => {
    const { id, owner } = await setUpPledgeWithFlagOff();
    const grantInput = { ...buildGrantInput(await createNonprofit(app)), pool_id: id };

    const responses = await Promise.all([
      owner.request(poolEndpoints.listPools),
      otherFund.owner.request(poolEndpoints.getPool, { id }),
      owner.request(poolEndpoints.joinPool, { id, amount_minor: 1 }),
      owner.request(grantEndpoints.recommendGrant, grantInput),
    ]);

    expect(responses.map(({ body }) => body)).toEqual(Array(4).fill({ error: 'feature_off' }));
  });

  test('an owner still sees the pledge', async () => {
    const { id, owner } = await setUpPledgeWithFlagOff();

    expect((await owner.call(poolEndpoints.listFundPledges)).items).toMatchObject([
      { unfulfilled_minor: 600_00 },
    ]);
    expect((await owner.call(poolEndpoints.getPool, { id })).my_pledged_minor).toBe(600_00);
  });

  test('an owner can still leave', async () => {
    const { id, owner, pledgedFund } = await setUpPledgeWithFlagOff();

    await owner.call(poolEndpoints.leavePool, { id });

    expect((await readFund(pledgedFund)).available_minor).toBe(1000_00);
  });
});
