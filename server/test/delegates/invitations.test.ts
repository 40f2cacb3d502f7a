import { DAY_MS } from '@philanthropy/core/calendar/day';
import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { expect, test } from 'vitest';
import { createApplicant, createMember } from '../support/account-factories';
import { inviteDelegate, listDelegates } from '../support/delegate-steps';
import { createDelegate, createFund, type OwnedFund } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function createInvitation() {
  const owner = await createMember(app, { display_name: 'Odile Famous' });
  const fund = await createFund(app, { owner });
  const invitee = await createMember(app);
  const { id } = await inviteDelegate(fund, invitee.email, 'recommend');
  return { id, fund, invitee };
}

function requestInvitation(fund: OwnedFund, email: string, caller = fund.owner) {
  return caller.request(delegateEndpoints.inviteDelegate, { id: fund.id, email, role: 'view' });
}

test('an invitation gets the same answer for a member and for a stranger', async () => {
  const fund = await createFund(app);
  const forMember = await inviteDelegate(fund, (await createMember(app)).email);

  expect(await inviteDelegate(fund, 'nobody@example.test')).toEqual({
    ...forMember,
    id: expect.any(String),
    invited_email: 'nobody@example.test',
    created_at: expect.any(String),
  });
});

test('the mail to a member and to a stranger names neither the owner nor the fund', async () => {
  const { fund, invitee } = await createInvitation();
  await inviteDelegate(fund, 'stranger@example.test');
  await app.runJobs();

  const mails = [invitee.email, 'stranger@example.test'].map((email) =>
    app.mailer.listMail(email).at(-1),
  );

  expect(mails.map(({ subject }) => subject)).toEqual(
    Array(2).fill('You’re invited to help with a fund'),
  );
  expect(JSON.stringify(mails)).not.toMatch(
    new RegExp(`Odile|Open Field|${fund.id}|${fund.owner.email}`),
  );
});

test('an approved invitee sees the fund, its owner and the role', async () => {
  const { id, invitee } = await createInvitation();

  expect((await invitee.call(delegateEndpoints.listInvitations)).items).toMatchObject([
    { id, fund_name: 'Open Field Fund', owner_name: 'Odile Famous', role: 'recommend' },
  ]);
});

test('an invitee who is not yet approved sees nothing of the fund', async () => {
  const applicant = await createApplicant(app);
  await inviteDelegate(await createFund(app), applicant.email);

  expect((await applicant.request(delegateEndpoints.listInvitations)).body).toEqual({
    error: 'not_approved',
  });
});

test('an invitation waits for a newcomer, whatever the case of the address', async () => {
  const { id } = await inviteDelegate(await createFund(app), ' Late.Comer@Example.test ');
  const newcomer = await createMember(app, { email: 'late.comer@example.test' });

  expect((await newcomer.call(delegateEndpoints.listInvitations)).items).toMatchObject([{ id }]);
});

test('staff see who invited an applicant', async () => {
  const { fund } = await createInvitation();
  const applicant = await createApplicant(app);
  await inviteDelegate(fund, applicant.email);

  expect(
    (await app.staff.call(delegateEndpoints.listUserInvitations, { id: applicant.id })).items,
  ).toMatchObject([{ owner_name: 'Odile Famous', accepted: false }]);
});

test('an invitation gives no access until it is accepted', async () => {
  const { fund, invitee } = await createInvitation();

  expect((await invitee.request(fundEndpoints.getFund, { fund_id: fund.id })).status).toBe(404);
});

test('accepting gives the invited role', async () => {
  const { id, invitee } = await createInvitation();
  await invitee.call(delegateEndpoints.acceptInvitation, { id });

  expect((await invitee.call(fundEndpoints.getFund)).my_role).toBe('recommend');
});

test('accepting twice at once tells the owner once', async () => {
  const { id, fund, invitee } = await createInvitation();
  await Promise.all([1, 2].map(() => invitee.call(delegateEndpoints.acceptInvitation, { id })));

  const notifications = await readNotifications(app, fund.owner);

  expect(notifications.filter(({ title }) => title === 'A delegate has joined')).toHaveLength(1);
});

test('only the invitee can accept', async () => {
  const { id } = await createInvitation();
  const stranger = await createMember(app);

  expect((await stranger.request(delegateEndpoints.acceptInvitation, { id })).status).toBe(404);
});

test('a withdrawn invitation cannot be accepted', async () => {
  const { id, fund, invitee } = await createInvitation();
  await fund.owner.call(delegateEndpoints.removeDelegate, { id });

  expect((await invitee.request(delegateEndpoints.acceptInvitation, { id })).status).toBe(404);
});

test('a declined invitation leaves the list of the invitee', async () => {
  const { id, invitee } = await createInvitation();
  await invitee.call(delegateEndpoints.declineInvitation, { id });

  expect((await invitee.call(delegateEndpoints.listInvitations)).items).toEqual([]);
});

test('the owner cannot tell a declined invitation from an unanswered one', async () => {
  const { id, fund, invitee } = await createInvitation();
  const readOwnerView = async () => [
    await listDelegates(fund),
    await readNotifications(app, fund.owner),
  ];
  const viewBefore = await readOwnerView();

  await invitee.call(delegateEndpoints.declineInvitation, { id });

  expect(await readOwnerView()).toEqual(viewBefore);
});

test('a delegate who is invited again at a new address gets no second role', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  await app.db
    .updateTable('users')
    .set({ email: 'moved@example.test' })
    .where('id', '=', delegate.id)
    .execute();
  const { id } = await inviteDelegate(fund, 'moved@example.test');

  expect((await delegate.request(delegateEndpoints.acceptInvitation, { id })).body).toEqual({
    error: 'already_in_fund',
  });
});

test('an address is invited to a fund once', async () => {
  const { fund, invitee } = await createInvitation();

  expect((await requestInvitation(fund, invitee.email)).body).toEqual({ error: 'already_invited' });
});

test('an owner cannot invite themselves', async () => {
  const fund = await createFund(app);

  expect((await requestInvitation(fund, fund.owner.email)).status).toBe(400);
});

test('a delegate cannot invite', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'recommend');

  expect((await requestInvitation(fund, 'friend@example.test', delegate)).status).toBe(403);
});

test('the 51st invitation of a fund waits until the next day', async () => {
  const fund = await createFund(app);
  for (let index = 0; index < 50; index++) await inviteDelegate(fund, `guest${index}@example.test`);

  expect((await requestInvitation(fund, 'guest50@example.test')).status).toBe(429);
  app.clock.advanceTime(DAY_MS);
  expect((await requestInvitation(fund, 'guest50@example.test')).status).toBe(201);
});
