import { randomUUID } from 'node:crypto';
import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { expect, test } from 'vitest';
import { getToday } from '../../src/services';
import {
  buildGrantInput,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { createCampaign, createPool } from '../support/pool-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);
const fund = await createFund(app, { balanceMinor: 100_000_00 });
const endedCampaign = await createCampaign(app, { starts_on: '2020-01-01', ends_on: '2020-12-31' });

function readCampaign(id) {
  return fund.owner.call(campaignEndpoints.getCampaign, { id });
}

function requestCampaignGrant(campaign_id) {
  return fund.owner.request(grantEndpoints.recommendGrant, {
    ...buildGrantInput(nonprofit),
    campaign_id,
  });
}

test('progress counts only paid grants', async () => {
  const { id } = await createCampaign(app);
  await createGrant(app, fund, { campaign_id: id, status: 'paid' });
  await createGrant(app, fund, { campaign_id: id, status: 'approved' });

  expect((await readCampaign(id)).paid_minor).toBe(500_00);
});

test('progress includes the grants of its pools', async () => {
  const { id } = await createCampaign(app);
  const pool = await createPool(app, { campaign_id: id });
  await createGrant(app, fund, { campaign_id: id, status: 'paid' });
  await createGrant(app, fund, { pool_id: pool.id, status: 'paid' });

  expect((await readCampaign(id)).paid_minor).toBe(1000_00);
});

test('progress is net of returns', async () => {
  const campaign = await createCampaign(app);
  const { id, paid_on } = await createGrant(app, fund, {
    campaign_id: campaign.id,
    status: 'paid',
  });

  await app.staff.call(returnEndpoints.recordReturn, {
    id,
    amount_minor: 120_00,
    returned_on: paid_on,
    reason: 'Unspent',
  });

  expect((await readCampaign(campaign.id)).paid_minor).toBe(380_00);
});

test('grants in another currency are listed apart', async () => {
  const { id } = await createCampaign(app);
  const sterlingFund = await createFund(app, { currency: 'GBP', balanceMinor: 500_00 });
  await createGrant(app, sterlingFund, { campaign_id: id, status: 'paid' });

  expect(await readCampaign(id)).toMatchObject({
    paid_minor: 0,
    other_currencies: [{ currency: 'GBP', paid_minor: 500_00 }],
  });
});

test('a pool grant belongs to the campaign of the pool', async () => {
  const [poolCampaign, otherCampaign] = [await createCampaign(app), await createCampaign(app)];
  const pool = await createPool(app, { campaign_id: poolCampaign.id });

  const grant = await createGrant(app, fund, { pool_id: pool.id, campaign_id: otherCampaign.id });

  expect(grant.campaign_id).toBe(poolCampaign.id);
});

test('a campaign takes grants on its last day', async () => {
  const { id } = await createCampaign(app, { ends_on: getToday(app) });

  expect((await requestCampaignGrant(id)).status).toBe(201);
});

test('an ended campaign takes no grants', async () => {
  expect((await requestCampaignGrant(endedCampaign.id)).body).toEqual({ error: 'campaign_ended' });
});

test('a grant for an unknown campaign is a 404', async () => {
  expect((await requestCampaignGrant(randomUUID())).status).toBe(404);
});

test('has_ended filters the list', async () => {
  await createCampaign(app);

  const { items } = await fund.owner.call(campaignEndpoints.listCampaigns, { has_ended: true });

  expect(items).toEqual([endedCampaign]);
});

test('an edit cannot move the first day past the stored last day', async () => {
  const response = await app.staff.request(campaignEndpoints.updateCampaign, {
    id: endedCampaign.id,
    starts_on: '2021-01-01',
  });

  expect(response.status).toBe(400);
});
