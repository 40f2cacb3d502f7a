import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { expect, test } from 'vitest';
import { createApplicant, createMember, type Account } from '../support/account-factories';
import { getDelegateId, removeDelegate } from '../support/delegate-steps';
import {
  createContribution,
  createDelegate,
  createFund,
  createGrant,
} from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const GRANT = 'The grant of $500.00 from Open Field Fund to Riverbend Youth Arts';

async function readLatestNotification(account: Account) {
  return (await readNotifications(app, account))[0];
}

test('an owner is mailed at each step, under subjects with no name or amount', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { status: 'paid' });
  await app.runJobs();

  expect(app.mailer.listMail(fund.owner.email).map(({ subject }) => subject)).toEqual([
    'Your application was approved',
    'Your fund is open',
    'A contribution has arrived',
    'A grant was approved',
    'A grant was paid',
  ]);
});

test('a declined applicant is mailed the decision and its reason', async () => {
  const { id, email } = await createApplicant(app);
  await app.staff.call(memberEndpoints.setUserStatus, {
    id,
    status: 'declined',
    reason: 'Outside our field.',
  });
  await app.runJobs();

  expect(app.mailer.listMail(email)[0].text).toContain(
    'your application was declined. The reason given: Outside our field.',
  );
});

test('the owner of a declined fund is told why', async () => {
  const owner = await createMember(app);
  const { id } = await owner.call(fundEndpoints.createFund, {
    name: 'First Draft',
    mission: 'To be decided.',
    focus_causes: [],
    currency: 'USD',
  });
  await app.staff.call(fundEndpoints.setFundStatus, {
    id,
    status: 'declined',
    reason: 'No mission.',
  });

  expect((await readLatestNotification(owner)).body).toBe(
    'First Draft was declined. The reason given: No mission.',
  );
});

test('a contribution is announced in the currency of the fund, with the day received', async () => {
  const fund = await createFund(app, { currency: 'JPY' });
  await createContribution(app, fund, 50_000, '2024-12-31');

  expect((await readLatestNotification(fund.owner)).body).toBe(
    'Open Field Fund received a contribution of ¥50,000 on 31 Dec 2024.',
  );
});

test('a declined grant is announced with its reason, and opens the grant', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const { id } = await createGrant(app, fund);
  await app.staff.call(grantEndpoints.reviewGrant, {
    id,
    status: 'declined',
    decline_reason: 'A gala table.',
  });

  expect(await readLatestNotification(fund.owner)).toMatchObject({
    body: `${GRANT} was declined. The reason given: A gala table.`,
    path: `/fund?id=${id}`,
    fund_id: fund.id,
  });
});

test('a withdrawn approval is announced', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const { id } = await createGrant(app, fund, { status: 'approved' });
  await app.staff.call(grantEndpoints.withdrawApproval, { id, reason: 'New checks.' });

  expect((await readLatestNotification(fund.owner)).title).toBe('A grant is back in review');
});

test('an owner is told which delegate recommended a grant', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const manager = await createMember(app, { display_name: 'Dana Manager' });
  await createGrant(app, fund, {
    recommender: await createDelegate(app, fund, 'recommend', manager),
  });

  expect((await readLatestNotification(fund.owner)).body).toBe(
    `${GRANT} was recommended by Dana Manager.`,
  );
});

test('a delegate hears the decision on their grant, but not of their own recommendation', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const recommender = await createDelegate(app, fund, 'recommend');
  await createGrant(app, fund, { recommender, status: 'approved' });

  const notifications = await readNotifications(app, recommender);

  expect(
    notifications.filter(({ category }) => category === 'grants').map(({ body }) => body),
  ).toEqual([`${GRANT} was approved.`]);
});

test('a delegate is told of a new role', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  const id = await getDelegateId(fund, delegate);
  await fund.owner.call(delegateEndpoints.changeDelegateRole, { id, role: 'recommend' });

  expect((await readLatestNotification(delegate)).body).toBe(
    'You can now recommend grants from Open Field Fund.',
  );
});

test('a removed delegate is told', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  await removeDelegate(fund, delegate);

  expect((await readLatestNotification(delegate)).title).toBe('Your access to a fund has ended');
});

test('an owner is told when a delegate leaves', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  await delegate.call(delegateEndpoints.leaveFund, { id: fund.id });

  expect((await readLatestNotification(fund.owner)).title).toBe('A delegate has left');
});
