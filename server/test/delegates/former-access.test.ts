import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { expect, test } from 'vitest';
import { createMember, type Account } from '../support/account-factories';
import { handOverFund, inviteDelegate, removeDelegate } from '../support/delegate-steps';
import {
  buildGrantInput,
  createDelegate,
  createFund,
  createNonprofit,
} from '../support/giving-factories';
import { holdFundLocks } from '../support/hold-fund-locks';
import { createPledge, createPool } from '../support/pool-factories';
import { createSchedule } from '../support/schedule-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function downloadData(account: Account) {
  return JSON.parse(await account.call(leavingEndpoints.downloadMyData));
}

test('a replayed key does not return a grant of a fund that the caller has left', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const delegate = await createDelegate(app, fund, 'recommend');
  const input = buildGrantInput(await createNonprofit(app));
  const headers = { 'idempotency-key': 'first-grant' };
  await delegate.call(grantEndpoints.recommendGrant, input, headers);
  await removeDelegate(fund, delegate);
  await createFund(app, { owner: delegate });

  expect((await delegate.request(grantEndpoints.recommendGrant, input, headers)).body).toEqual({
    error: 'idempotency_mismatch',
  });
});

test('a schedule is in the download of the owner, and not of a removed delegate', async () => {
  const fund = await createFund(app);
  const author = await createDelegate(app, fund, 'recommend');
  await createSchedule(app, fund, { author });
  await removeDelegate(fund, author);

  expect((await downloadData(fund.owner)).scheduled_grants).toMatchObject([
    { amount_minor: 500_00 },
  ]);
  expect((await downloadData(author)).scheduled_grants).toEqual([]);
});

test('pledges leave the download of an owner at a hand-over', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createPledge(fund, await createPool(app), 600_00);
  expect((await downloadData(fund.owner)).pledges).toMatchObject([{ amount_minor: 600_00 }]);

  await handOverFund(app, fund);

  expect((await downloadData(fund.owner)).pledges).toEqual([]);
});

test.each([
  [
    'set the goal',
    (fund) => fund.owner.request(homeEndpoints.setGoal, { id: fund.id, amount_minor: 100_00 }),
  ],
  ['leave a pool', (fund, pool) => fund.owner.request(poolEndpoints.leavePool, { id: pool.id })],
])('an owner cannot %s just behind a hand-over', async (_action, sendRequest) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const pool = await createPool(app);
  await createPledge(fund, pool, 600_00);
  const { waitUntilBlocked, releaseLocks } = await holdFundLocks(app, [fund]);
  const handOver = handOverFund(app, fund);
  await waitUntilBlocked(1);
  const response = sendRequest(fund, pool);
  await waitUntilBlocked(2);
  await releaseLocks();
  await handOver;

  expect((await response).status).toBe(403);
});

test('an invitation lapses when its fund is declined', async () => {
  const owner = await createMember(app);
  const invitee = await createMember(app);
  const fund = await owner.call(fundEndpoints.createFund, {
    name: 'Open Field Fund',
    mission: 'A fair start.',
    focus_causes: [],
    currency: 'USD',
  });
  const { id } = await inviteDelegate({ ...fund, owner }, invitee.email);
  await app.staff.call(fundEndpoints.setFundStatus, {
    id: fund.id,
    status: 'declined',
    reason: 'Out of scope',
  });

  expect((await invitee.request(delegateEndpoints.acceptInvitation, { id })).status).toBe(404);
});
