import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { expect, test } from 'vitest';
import { createAnnounceActivityJob } from '../../src/features/notifications/announce-activity';
import { createMember, type Account } from '../support/account-factories';
import { removeDelegate } from '../support/delegate-steps';
import { createContribution, createDelegate, createFund } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function getUnreadCount(account: Account) {
  return (await account.call(notificationEndpoints.getUnreadCount)).unread_count;
}

async function createOwnerWithThreeNotifications() {
  const { owner } = await createFund(app, { balanceMinor: 1000_00 });
  return { owner, notifications: await readNotifications(app, owner) };
}

async function createRemovedDelegate() {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  await createContribution(app, fund, 1000_00);
  const [fundNotification] = await readNotifications(app, delegate);
  await removeDelegate(fund, delegate);
  return { delegate, fundNotification };
}

test('reading one notification lowers the unread count by one', async () => {
  const { owner, notifications } = await createOwnerWithThreeNotifications();
  await owner.call(notificationEndpoints.markRead, { id: notifications[0].id });

  expect(await getUnreadCount(owner)).toBe(2);
});

test('marking all as read touches only the inbox of the caller', async () => {
  const { owner } = await createOwnerWithThreeNotifications();
  const { owner: otherOwner } = await createOwnerWithThreeNotifications();
  await owner.call(notificationEndpoints.markAllRead);

  expect([await getUnreadCount(owner), await getUnreadCount(otherOwner)]).toEqual([0, 3]);
});

test('the second page continues where the first ends', async () => {
  const { owner, notifications } = await createOwnerWithThreeNotifications();
  const { next_cursor } = await owner.call(notificationEndpoints.listNotifications, { limit: 2 });

  expect(
    await owner.call(notificationEndpoints.listNotifications, { cursor: next_cursor }),
  ).toEqual({
    items: [notifications[2]],
    next_cursor: null,
  });
});

test('someone else’s notification is not found', async () => {
  const { notifications } = await createOwnerWithThreeNotifications();
  const stranger = await createMember(app);

  expect(
    (await stranger.request(notificationEndpoints.markRead, { id: notifications[0].id })).status,
  ).toBe(404);
});

test('the inbox of a removed delegate holds nothing about the fund', async () => {
  const { delegate } = await createRemovedDelegate();

  expect((await readNotifications(app, delegate)).map(({ title }) => title)).toEqual([
    'Your access to a fund has ended',
    'You’re invited to help with a fund',
    'Your application was approved',
  ]);
});

test('the unread count of a removed delegate leaves out the fund', async () => {
  const { delegate } = await createRemovedDelegate();
  await app.runJobs();

  expect(await getUnreadCount(delegate)).toBe(3);
});

test('a removed delegate cannot open an earlier notification by its link', async () => {
  const { delegate, fundNotification } = await createRemovedDelegate();

  expect(
    (await delegate.request(notificationEndpoints.markRead, { id: fundNotification.id })).status,
  ).toBe(404);
});

test('two features can announce the same activity', async () => {
  const member = await createMember(app);
  const features = ['First', 'Second'].map((title) => ({
    routes: [],
    announcers: {
      'application.submitted': async () => [
        { recipientIds: [member.id], category: 'account', title, body: '', path: '/' },
      ],
    },
  }));
  const activity = await app.db
    .selectFrom('activity')
    .select('id')
    .where('subject_id', '=', member.id)
    .where('kind', '=', 'application.submitted')
    .executeTakeFirstOrThrow();

  await createAnnounceActivityJob(features).run(app, { activity_id: activity.id });

  expect((await member.call(notificationEndpoints.listNotifications)).items).toMatchObject([
    { title: 'Second' },
    { title: 'First' },
  ]);
});
