import { gzipSync } from 'node:zlib';
import { getToday } from '../server/src/services';
import { createMember } from '../server/test/support/account-factories';
import { createFund, createNonprofit } from '../server/test/support/giving-factories';
import { createEvent } from '../server/test/support/programme-factories';
import { createPaidGrant } from '../server/test/support/report-factories';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { waitForStoredText } from './support/offline';

const MAX_INITIAL_SCRIPT_BYTES = 450_000;
const DEFERRED_SCRIPT = /\/js\/web\/(?!entry-|__)/;

/** Holds every API request until the returned function is called. */
async function holdRequests({ page }: AppPage) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route('**/api/**', (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('sign-in and Home need at most 450 KB of gzipped script', async ({ app, openApp }) => {
  const { owner } = await createFund(app, { balanceMinor: 5000_00 });
  const user = await openApp(null, '/manifest.json');
  await user.page.route(DEFERRED_SCRIPT, (route) => route.abort());
  const scriptUrls = new Set<string>();
  user.page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptUrls.add(response.url());
  });

  await user.page.goto('/');
  await expect(user.getButton('Send code')).toBeVisible();
  await user.page.evaluate((token) => localStorage.setItem('session-token', token), owner.token);
  await user.page.reload();

  await expect(user.getGroup('Balance')).toContainText('$5,000.00');
  let byteCount = 0;
  for (const url of scriptUrls) byteCount += gzipSync(await (await fetch(url)).text()).length;
  expect(byteCount).toBeLessThanOrEqual(MAX_INITIAL_SCRIPT_BYTES);
});

test('a screen whose script failed to download opens on Retry', async ({ app, openApp }) => {
  const member = await openApp(await createMember(app), '/manifest.json');
  await member.page.route(DEFERRED_SCRIPT, (route) => route.abort());
  await member.page.goto('/settings');
  await expect(member.getText('This didn’t load')).toBeVisible();

  await member.getButton('Retry').focus();
  await member.page.unroute(DEFERRED_SCRIPT);
  await member.page.keyboard.press('Enter');

  await expect(member.getHeading('Settings')).toBeVisible();
});

test('Home makes one request for its figures, and a later start shows them before any response', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  await createPaidGrant(app, fund, 750_00, getToday(app));
  const member = await openApp(fund.owner);
  await expect(member.getGroup('Granted this year')).toContainText('$750.00');
  await waitForStoredText(member, 'GET /dashboard');
  const paths = (await member.page.requests()).map((request) => new URL(request.url()).pathname);
  expect(paths.filter((path) => /^\/api\/(dashboard|reports|outcomes|funds\/)/.test(path))).toEqual(
    ['/api/dashboard'],
  );

  await holdRequests(member);
  await member.page.reload();

  await expect(member.getGroup('Balance')).toContainText('$4,250.00');
  await expect(member.getGroup('Granted this year')).toContainText('$750.00');
  await expect(member.getGroup('By cause')).toContainText('Education$750.00');
});

test('a list keeps its rows while a new search loads, and shows the result from the top', async ({
  app,
  openApp,
}) => {
  for (let number = 10; number < 45; number++)
    await createNonprofit(app, { name: `Club ${number}` });
  await createNonprofit(app, { name: 'Accra Reads' });
  const member = await openApp(await createMember(app), '/discover');
  await member.rows.first().hover();
  await member.page.mouse.wheel(0, 5000);
  await expect(member.getText('Club 44')).toBeInViewport();

  const releaseRequests = await holdRequests(member);
  const searchRequest = member.page.waitForRequest(/q=club/);
  await member.page.getByRole('searchbox').fill('club');
  await searchRequest;
  await expect(member.getText('Accra Reads')).toBeInViewport();
  releaseRequests();

  await expect(member.getText('Accra Reads')).toBeHidden();
  await expect(member.getText('Club 10')).toBeInViewport();
});

test('a nonprofit opens from its row and takes a star before any response', async ({
  app,
  openApp,
}) => {
  await createNonprofit(app, { name: 'Accra Reads' });
  const member = await openApp(await createMember(app), '/discover');
  await expect(member.rows).toHaveCount(1);
  await holdRequests(member);

  await member.openRow('Accra Reads');
  await member.detailPane.getByRole('button', { name: 'Add Accra Reads to favorites' }).click();

  await expect(member.getButton('Remove Accra Reads from favorites')).toHaveCount(2);
});

test('an RSVP shows before any response', async ({ app, openApp }) => {
  const event = await createEvent(app);
  const member = await openApp(await createMember(app), `/events?id=${event.id}`);
  await expect(member.getButton('Yes, I’ll attend')).toBeVisible();
  await holdRequests(member);

  await member.pressButton('Yes, I’ll attend');

  await expect(member.getButton('Delete my answer')).toBeVisible();
});
