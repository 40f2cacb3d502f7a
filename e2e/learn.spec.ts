import { fileURLToPath } from 'node:url';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { createMember } from '../server/test/support/account-factories';
import { createResource } from '../server/test/support/programme-factories';
import { expect, test } from './support/fixtures';

const CLIP_URL = 'https://video.example.test/clip.mp4';
const CLIP_FILE = fileURLToPath(
  new URL('../server/dev/media/how-a-grant-works.mp4', import.meta.url),
);

test('staff preview and publish a guide, which a member reads as text only', async ({
  app,
  openApp,
}) => {
  const body = [
    '## Start small',
    `![A chart](${app.url}/tracker.png) [![A badge](${app.url}/tracker.svg)](${app.url})`,
    `<img src="${app.url}/tracker.gif">`,
    `[Our site](${app.url}) and [a script](javascript:void(0))`,
  ].join('\n\n');
  const staff = await openApp(app.staff, '/staff/library');
  await staff.pressButton('New resource');
  await staff.fillField('Title', 'First steps');
  await staff.fillField('Text', body);
  await staff.pressButton('Preview');
  await expect(staff.getHeading('Start small')).toBeVisible();
  await staff.pressDialogButton('Close');
  await staff.pressButton('Save draft');
  await staff.pressButton('Edit');
  await staff.fillField('Title', 'Your first steps');
  await staff.pressButton('Save');
  await staff.pressButton('Publish');
  await expect(staff.getButton('Unpublish')).toBeVisible();

  const member = await openApp(await createMember(app), '/learn');
  const requestedUrls = [];
  member.page.on('request', (request) => requestedUrls.push(request.url()));
  await member.openRow('Your first steps');

  await expect(member.detailPane).toContainText('<img src=');
  await expect(member.detailPane.getByRole('link')).toHaveText(['Our site']);
  expect(requestedUrls.filter((url) => url.includes('tracker'))).toEqual([]);
});

test('a guide that was never opened is found and read after an offline restart', async ({
  app,
  openApp,
}) => {
  await createResource(app, { title: 'Site visits', body: 'Ask the ÉCOLE first.' });
  await createResource(app, { title: 'Budgets' });
  const member = await openApp(await createMember(app), '/', { serviceWorkers: 'allow' });
  await member.page.waitForFunction(() => JSON.stringify(localStorage).includes('Site visits'));
  await member.page.evaluate(() => navigator.serviceWorker.ready);

  await member.page.context().setOffline(true);
  await member.page.reload();
  await member.openSection('Learn');
  await member.page.getByRole('searchbox').fill('ecole');
  await expect(member.rows).toHaveText(['Site visits']);
  await member.openRow('Site visits');

  await expect(member.detailPane).toContainText('Ask the ÉCOLE first.');
  await expect(member.getText('Last updated')).toBeVisible();
});

test('a video plays after a retry, until staff switch video off', async ({ app, openApp }) => {
  await createResource(app, { kind: 'video', title: 'How a grant works', media_url: CLIP_URL });
  const member = await openApp(await createMember(app), '/learn');
  await member.page.route(CLIP_URL, (route) => route.abort());
  await member.openTab('Videos');
  await member.openRow('How a grant works');
  await expect(member.getText('This video didn’t load.')).toBeVisible();

  await member.page.route(CLIP_URL, (route) => route.fulfill({ path: CLIP_FILE }));
  await member.pressButton('Retry');
  const video = member.page.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);

  await app.staff.call(flagEndpoints.updateFlags, { video: false });
  await member.page.reload();
  await expect(member.detailPane).toContainText('switched off');
  await expect(member.page.getByRole('tab')).toHaveText(['Guides', 'Case studies', 'Workshops']);
});
