import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { expect, test } from 'vitest';
import { getDelegateId, listDelegates, removeDelegate } from '../support/delegate-steps';
import { createDelegate, createFund, createGrant } from '../support/giving-factories';
import { createSchedule } from '../support/schedule-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function createAdvisedFund() {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const delegate = await createDelegate(app, fund, 'recommend');
  return { fund, delegate, id: await getDelegateId(fund, delegate) };
}

test('the list of delegates leaves out the owner', async () => {
  const { fund, delegate } = await createAdvisedFund();

  expect(await listDelegates(fund)).toMatchObject([
    { user_id: delegate.id, invited_email: delegate.email, role: 'recommend', accepted: true },
  ]);
});

test('a lowered role holds from the next request', async () => {
  const { fund, delegate, id } = await createAdvisedFund();
  await fund.owner.call(delegateEndpoints.changeDelegateRole, { id, role: 'view' });

  await expect(createGrant(app, fund, { recommender: delegate })).rejects.toThrow('forbidden');
});

test('a schedule stays ended when its author’s role is lowered and raised again', async () => {
  const { fund, delegate, id } = await createAdvisedFund();
  const schedule = await createSchedule(app, fund, { author: delegate });
  await fund.owner.call(delegateEndpoints.changeDelegateRole, { id, role: 'view' });
  await fund.owner.call(delegateEndpoints.changeDelegateRole, { id, role: 'recommend' });

  expect((await fund.owner.call(scheduleEndpoints.getSchedule, { id: schedule.id })).status).toBe(
    'ended',
  );
});

test('a delegate cannot change their own role', async () => {
  const { delegate, id } = await createAdvisedFund();

  expect(
    (await delegate.request(delegateEndpoints.changeDelegateRole, { id, role: 'view' })).status,
  ).toBe(403);
});

test('a delegate cannot be made an owner', async () => {
  const { fund, id } = await createAdvisedFund();

  expect(
    (await fund.owner.request(delegateEndpoints.changeDelegateRole, { id, role: 'owner' })).status,
  ).toBe(400);
});

test('the delegate of another fund is not found', async () => {
  const { id } = await createAdvisedFund();
  const { owner: otherOwner } = await createFund(app);

  expect((await otherOwner.request(delegateEndpoints.removeDelegate, { id })).status).toBe(404);
});

test('the access of the owner cannot be removed as if it were a delegate’s', async () => {
  const { owner } = await createFund(app);
  const { id } = await app.db
    .selectFrom('fund_access')
    .select('id')
    .where('user_id', '=', owner.id)
    .executeTakeFirstOrThrow();

  expect((await owner.request(delegateEndpoints.removeDelegate, { id })).status).toBe(404);
});

test('a removal holds from the next request', async () => {
  const { fund, delegate } = await createAdvisedFund();
  await removeDelegate(fund, delegate);

  expect((await delegate.request(fundEndpoints.getFund, { fund_id: fund.id })).status).toBe(404);
});

test('a removed delegate cannot cancel a grant that they submitted', async () => {
  const { fund, delegate } = await createAdvisedFund();
  const { id } = await createGrant(app, fund, { recommender: delegate });
  await removeDelegate(fund, delegate);

  expect((await delegate.request(grantEndpoints.cancelGrant, { id })).status).toBe(404);
});

test('a removed delegate can be invited again', async () => {
  const { fund, delegate } = await createAdvisedFund();
  await removeDelegate(fund, delegate);
  await createDelegate(app, fund, 'view', delegate);

  expect((await delegate.call(fundEndpoints.getFund)).my_role).toBe('view');
});

test('a delegate who leaves loses the fund', async () => {
  const { fund, delegate } = await createAdvisedFund();
  await delegate.call(delegateEndpoints.leaveFund, { id: fund.id });

  expect((await delegate.call(fundEndpoints.listMyFunds)).items).toEqual([]);
});

test('an owner cannot leave', async () => {
  const { id, owner } = await createFund(app);

  expect((await owner.request(delegateEndpoints.leaveFund, { id })).status).toBe(403);
});
