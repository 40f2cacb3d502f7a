import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { expect, test } from 'vitest';
import { setUpGroup } from '../community/set-up-group';
import { createApplicant, createMember, createStaff, signIn } from '../support/account-factories';
import { createReturn } from '../support/books-factories';
import { createReply } from '../support/community-factories';
import { createFund, createGrant, readFund } from '../support/giving-factories';
import { createEvent } from '../support/programme-factories';
import { readNotifications } from '../support/read-notifications';
import { findColumnsContaining } from '../support/search-database';
import { setUpTestApp } from '../support/set-up-test-app';
import { startTestApp } from '../support/start-test-app';

const app = await setUpTestApp();

function deleteAccount(account) {
  return account.request(leavingEndpoints.deleteAccount, { email: account.email });
}

async function createSuspendedMember() {
  const member = await createMember(app);
  await app.staff.call(memberEndpoints.setUserStatus, { id: member.id, status: 'suspended' });
  return member;
}

function requestFund(owner, name = 'Open Field Fund') {
  return owner.request(fundEndpoints.createFund, {
    name,
    mission: 'A fair start.',
    focus_causes: ['sport'],
    currency: 'USD',
  });
}

test.each([
  ['new', () => signIn(app)],
  ['pending', () => createApplicant(app)],
  ['approved', () => createMember(app)],
  ['suspended', createSuspendedMember],
])('deleting an account that is %s ends all of its sessions', async (_status, createAccount) => {
  const account = await createAccount();
  const otherSession = await signIn(app, account.email);

  expect((await deleteAccount(account)).status).toBe(200);
  expect((await otherSession.request(authEndpoints.getCurrentUser)).status).toBe(401);
});

test('deleting needs the address of the account', async () => {
  const member = await createMember(app);

  expect((await deleteAccount({ ...member, email: 'other@example.test' })).status).toBe(400);
});

test('the address of a deleted account starts a new one', async () => {
  const member = await createMember(app);
  await deleteAccount(member);

  const newSession = await signIn(app, member.email);

  expect(await newSession.call(authEndpoints.getCurrentUser)).toMatchObject({
    status: 'new',
    display_name: '',
  });
});

test('staff cannot reinstate a deleted account', async () => {
  const member = await createMember(app);
  await deleteAccount(member);

  expect(
    (await app.staff.request(memberEndpoints.setUserStatus, { id: member.id, status: 'approved' }))
      .status,
  ).toBe(409);
});

test('the owner of an open fund is told so beforehand, and is refused', async () => {
  const { owner } = await createFund(app);

  expect(await owner.call(leavingEndpoints.getDeletionObstacle)).toEqual({
    obstacle: 'fund_still_open',
  });
  expect((await deleteAccount(owner)).body).toEqual({ error: 'fund_still_open' });
});

test('a fund that was handed over is untouched when its first owner leaves', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00, mission: 'A fair start.' });
  const successor = await createMember(app);
  await app.staff.call(successionEndpoints.handOverFund, {
    id: fund.id,
    new_owner_id: successor.id,
    reason: 'Retiring',
  });

  expect((await deleteAccount(fund.owner)).status).toBe(200);
  expect(await readFund({ ...fund, owner: successor })).toMatchObject({
    balance_minor: 1000_00,
    mission: 'A fair start.',
  });
});

test('a late return reopens the fund of a deleted owner, and mails no one', async () => {
  const fund = await createFund(app, { balanceMinor: 500_00 });
  const grant = await createGrant(app, fund, { status: 'paid' });
  await app.staff.call(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });
  await deleteAccount(fund.owner);
  await app.runJobs();
  const mailCount = app.mailer.messages.length;

  await createReturn(app, grant, 200_00);
  await app.runJobs();

  expect(await app.staff.call(fundEndpoints.getFund, { fund_id: fund.id })).toMatchObject({
    status: 'active',
    balance_minor: 200_00,
    owner_name: 'Former member',
  });
  expect(app.mailer.messages).toHaveLength(mailCount);
});

test('the name of a declined fund is erased', async () => {
  const owner = await createMember(app);
  const { body: fund } = await requestFund(owner, 'Marrowgate Fund');
  await app.staff.call(fundEndpoints.setFundStatus, {
    id: fund.id,
    status: 'declined',
    reason: 'Out of scope',
  });

  await deleteAccount(owner);

  expect(await findColumnsContaining(app.db, 'Marrowgate')).toEqual([]);
});

test('of a deletion and a simultaneous fund setup, exactly one succeeds', async () => {
  for (let round = 0; round < 10; round += 1) {
    const member = await createMember(app);

    const responses = await Promise.all([deleteAccount(member), requestFund(member)]);

    expect([
      [200, 401],
      [409, 201],
    ]).toContainEqual(responses.map(({ status }) => status));
  }
});

test('replies survive the account that started their thread', async () => {
  const { author, reader, group, post } = await setUpGroup(app);
  await createReply(reader, post, 'We do.');

  await deleteAccount(author);

  expect((await reader.call(communityEndpoints.listPosts, { id: group.id })).items).toMatchObject([
    { body: 'We do.' },
    { state: 'deleted' },
  ]);
});

test('the last staff account cannot be deleted', async () => {
  expect((await deleteAccount(app.staff)).body).toEqual({ error: 'last_staff' });
});

test('staff who leave keep their name, for the audit log', async () => {
  const colleague = await createStaff(app, { display_name: 'Pat Payer' });

  await deleteAccount(colleague);

  expect(await app.staff.call(memberEndpoints.getUser, { id: colleague.id })).toMatchObject({
    display_name: 'Pat Payer',
    role: 'member',
    status: 'deleted',
  });
});

test('of the last two staff leaving at once, one stays', async ({ onTestFinished }) => {
  const isolatedApp = await startTestApp();
  onTestFinished(() => isolatedApp.stop());
  const staff = [isolatedApp.staff, await createStaff(isolatedApp)];

  const responses = await Promise.all(staff.map(deleteAccount));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('members keep the notifications of what former staff did', async () => {
  const fund = await createFund(app, { balanceMinor: 500_00 });
  const { id } = await createGrant(app, fund);
  const colleague = await createStaff(app);
  await colleague.call(grantEndpoints.reviewGrant, { id, status: 'approved' });
  await app.staff.call(staffAccountEndpoints.removeStaff, { id: colleague.id });
  await app.runJobs();

  await deleteAccount(colleague);

  expect((await readNotifications(app, fund.owner))[0].title).toBe('A grant was approved');
});

test('a guest keeps the notification of a seat that the leaver had freed', async () => {
  const [leaver, guest] = [await createMember(app), await createMember(app)];
  const { id } = await createEvent(app, { capacity: 1 });
  await leaver.call(eventEndpoints.answerEvent, { id, answer: 'yes' });
  await guest.call(eventEndpoints.answerEvent, { id, answer: 'yes' });
  await leaver.call(eventEndpoints.answerEvent, { id, answer: 'no' });
  await app.runJobs();

  await deleteAccount(leaver);

  expect((await readNotifications(app, guest))[0].title).toBe('A seat has opened for you');
});
