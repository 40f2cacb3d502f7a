import { appendFile, cp } from 'node:fs/promises';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import { createFund, createGrant } from '../server/test/support/giving-factories';
import { expect, test, WEB_DIRECTORY } from './support/fixtures';
import {
  INSTALLED_APP,
  listStorageKeys,
  restartOffline,
  waitForStoredText,
} from './support/offline';

async function createFundWithHistory(app) {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  await createGrant(app, fund, { amount_minor: 300_00, status: 'paid' });
  return fund;
}

const HISTORY_ROWS = [/Riverbend Youth Arts\$300\.00.*Paid/];

test('History, never opened, is unchanged after a failed refetch and three offline restarts', async ({
  app,
  openApp,
}) => {
  const { owner } = await createFundWithHistory(app);
  const member = await openApp(owner, '/settings', INSTALLED_APP);
  await waitForStoredText(member, 'GET /grants');
  await member.page.context().route('**/api/**', (route) => route.fulfill({ status: 502 }));
  await member.openSection('Fund & history');
  await expect(member.getText(/Something went wrong on our side\. Last updated/)).toBeVisible();

  for (let restartCount = 0; restartCount < 3; restartCount++) {
    await restartOffline(member);
    await expect(member.rows).toHaveText(HISTORY_ROWS);
    await expect(member.getText(/You're offline\. Last updated/)).toBeVisible();
  }
});

test('stored data keeps its true age, and expires 14 days after its fetch', async ({
  app,
  openApp,
}) => {
  const { owner } = await createFundWithHistory(app);
  const member = await openApp(owner, '/fund', INSTALLED_APP);
  await waitForStoredText(member, 'GET /grants');
  await restartOffline(member);
  await expect(member.rows).toHaveText(HISTORY_ROWS);
  const bannerText = await member.getText(/Last updated/).textContent();

  await member.page.clock.setSystemTime(Date.now() + 13 * DAY_MS);
  await restartOffline(member);
  await expect(member.rows).toHaveText(HISTORY_ROWS);
  await expect(member.getText(/Last updated/)).toHaveText(bannerText);

  await member.page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await restartOffline(member);
  await expect(member.getText('This will load when you’re connected again.')).toBeVisible();
  await expect
    .poll(() => member.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Riverbend');
});

test('storage is empty two seconds after an offline sign-out', async ({ app, openApp }) => {
  const { owner } = await createFundWithHistory(app);
  const member = await openApp(owner, '/settings');
  await waitForStoredText(member, 'Riverbend');
  await expect(member.getButton('Sign out')).toBeVisible();
  await member.page.context().setOffline(true);

  await member.pressButton('Sign out');
  await expect(member.getHeading('Sign in')).toBeVisible();
  await member.page.waitForTimeout(2000);

  expect(await listStorageKeys(member)).toEqual([]);
});

test('a revoked token leaves nothing on the device', async ({ app, openApp }) => {
  const { owner } = await createFundWithHistory(app);
  const member = await openApp(owner, '/fund');
  await waitForStoredText(member, 'Riverbend');

  await owner.call(authEndpoints.signOut);
  await member.page.reload();

  await expect(member.getHeading('Sign in')).toBeVisible();
  await expect.poll(() => listStorageKeys(member)).toEqual([]);
});

const testWithOwnBuild = test.extend({
  async appOptions({ browserName }, provide, testInfo) {
    const webDirectory = testInfo.outputPath(browserName);
    await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
    await provide({ webDirectory });
  },
});

testWithOwnBuild(
  'an installed app offers a new release, and reloads into it',
  async ({ openApp, appOptions }) => {
    const visitor = await openApp(null, '/', INSTALLED_APP);
    await visitor.page.waitForFunction(() => navigator.serviceWorker.controller);

    await appendFile(`${appOptions.webDirectory}/sw.js`, '\n// The next release.');
    await visitor.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(visitor.getText('A new version is ready.')).toBeVisible();
    await Promise.all([visitor.page.waitForEvent('load'), visitor.pressButton('Reload')]);

    expect(
      await visitor.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting),
    ).toBeNull();
  },
);
