import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { signIn } from '../server/test/support/account-factories';
import { createFund } from '../server/test/support/giving-factories';
import { expect, test } from './support/fixtures';

test('hidden amounts stay hidden in the inbox and, after a restart, in the fund', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 7654_00 });
  const member = await openApp(fund.owner, '/settings');

  await member.page.getByRole('switch', { name: 'Hide amounts' }).click();

  await member.openSection('Inbox');
  await expect(member.getText('received a contribution of ••••••')).toBeVisible();
  await member.page.goto('/fund');
  await expect(member.getGroup('Fund balance')).toContainText('••••••');
  await expect(member.page.locator('body')).not.toContainText('7,654');
});

test('a member signs a lost device out from another', async ({ app, openApp }) => {
  const { owner } = await createFund(app);
  const lostDevice = await signIn(app, owner.email);
  const member = await openApp(owner, '/settings');

  await member.pressButton(/^Signed-in devices/);
  await member.pressButton('Sign out Test device');

  await expect(member.getText('You aren’t signed in anywhere else.')).toBeVisible();
  expect((await lostDevice.request(authEndpoints.getCurrentUser)).status).toBe(401);
});
