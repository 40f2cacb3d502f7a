import { DAY_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import { expect, test } from 'vitest';
import { checkPushReceiptsJob } from '../../src/features/notifications/push-notifications';
import { getNow } from '../../src/services';
import { createMember, signIn } from '../support/account-factories';
import { createContribution, createFund, type OwnedFund } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function createFundWithDevice() {
  const fund = await createFund(app);
  await app.runJobs();
  const token = `ExponentPushToken[${fund.id}]`;
  await fund.owner.call(notificationEndpoints.registerPushToken, { token });
  return { fund, token };
}

async function announceContribution(fund: OwnedFund) {
  await createContribution(app, fund, 1000_00);
  await app.runJobs();
}

test('a push carries only the title and the ID of the notification', async () => {
  const { fund, token } = await createFundWithDevice();
  await announceContribution(fund);

  const [{ id }] = await readNotifications(app, fund.owner);
  expect(app.pusher.listPushes(token)).toEqual([
    { token, text: 'A contribution has arrived', notificationId: id },
  ]);
});

test('a category with push off is not pushed', async () => {
  const { fund, token } = await createFundWithDevice();
  await fund.owner.call(notificationEndpoints.updatePreference, { category: 'fund', push: false });
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a token ends at sign-out', async () => {
  const { fund, token } = await createFundWithDevice();
  await fund.owner.call(authEndpoints.signOut);
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a token ends when its device is signed out from another', async () => {
  const { fund, token } = await createFundWithDevice();
  const otherDevice = await signIn(app, fund.owner.email);
  await otherDevice.call(settingsEndpoints.revokeOtherSessions);
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a token ends when its session expires', async () => {
  const { fund, token } = await createFundWithDevice();
  await app.db
    .updateTable('sessions')
    .set({ expires_at: getNow(app, -MINUTE_MS) })
    .where('user_id', '=', fund.owner.id)
    .execute();
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a device that another member signs in on gets no more pushes for the first', async () => {
  const nextUser = await createMember(app);
  const { fund, token } = await createFundWithDevice();
  await nextUser.call(notificationEndpoints.registerPushToken, { token });
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a new token replaces the earlier one of its session', async () => {
  const { fund, token } = await createFundWithDevice();
  await fund.owner.call(notificationEndpoints.registerPushToken, {
    token: 'ExponentPushToken[renewed]',
  });
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('a token that a ticket reports as unregistered is not used again', async () => {
  const { fund, token } = await createFundWithDevice();
  app.pusher.unregisteredTokens.add(token);
  await announceContribution(fund);
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toHaveLength(1);
});

test('a token that a receipt reports as unregistered is not used again', async () => {
  const { fund, token } = await createFundWithDevice();
  await announceContribution(fund);
  app.pusher.unregisteredTokens.add(token);
  app.clock.advanceTime(16 * MINUTE_MS);
  await checkPushReceiptsJob.run(app, {});
  await announceContribution(fund);

  expect(app.pusher.listPushes(token)).toHaveLength(1);
});

test('news that is over a day old is not pushed', async () => {
  const { fund, token } = await createFundWithDevice();
  await createContribution(app, fund, 1000_00);
  app.clock.advanceTime(DAY_MS + MINUTE_MS);
  await app.runJobs();

  expect(app.pusher.listPushes(token)).toEqual([]);
});

test('anything but an Expo push token is refused', async () => {
  const member = await createMember(app);

  expect(
    (await member.request(notificationEndpoints.registerPushToken, { token: 'abc' })).status,
  ).toBe(400);
});
