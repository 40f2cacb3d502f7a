import { createFund } from '../server/test/support/giving-factories';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/journeys';

test('a newcomer signs in, applies, waits, and lands on Home once approved', async ({
  app,
  openApp,
}) => {
  const newcomer = await openApp(null);
  await signInWithCode(app, newcomer, 'newcomer@example.test');
  await newcomer.fillField('Name', 'Ada Newcomer');
  await newcomer.chooseOption('Member type', 'Individual');
  await newcomer.fillField('Sector', 'Music');
  await newcomer.chooseOption('Region', 'Caribbean');
  await newcomer.pressButton('Submit application');
  await expect(newcomer.getHeading('Your application is pending')).toBeVisible();

  const staff = await openApp(app.staff, '/staff/applications');
  await staff.openRow('Ada Newcomer');
  await staff.pressButton('Approve');

  await expect(newcomer.getButton('Set up your fund')).toBeVisible();
});

test('a link opens its screen after sign-in', async ({ app, openApp }) => {
  const fund = await createFund(app);
  const member = await openApp(null, '/fund?id=overview');

  await signInWithCode(app, member, fund.owner.email);

  await expect(member.getHeading('Fund & history')).toBeVisible();
});

test('sign-in says so when the API is unreachable', async ({ openApp }) => {
  const visitor = await openApp(null);
  await visitor.page.route('**/api/**', (route) => route.abort());

  await visitor.fillField('E-mail address', 'someone@example.test');
  await visitor.pressButton('Send code');

  await expect(visitor.getText("Can't reach sign-in, try again")).toBeVisible();
});

test('an unreachable API keeps an existing sign-in', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const member = await openApp(fund.owner);
  await member.page.waitForFunction(() =>
    localStorage.getItem('private:queries')?.includes('balance_minor'),
  );

  await member.page.route('**/api/**', (route) => route.abort());
  await member.page.reload();

  await expect(member.getText(/We can’t reach the server\. Last updated/)).toBeVisible();
  await expect(member.getHeading('Open Field Fund')).toBeVisible();
});

test('a suspended member sees only the status screen, and the device keeps only the token', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app);
  const member = await openApp(fund.owner);
  await expect(member.getHeading('Open Field Fund')).toBeVisible();

  const staff = await openApp(app.staff, `/staff/members?id=${fund.owner.id}`);
  await staff.pressButton('Suspend');
  await staff.pressDialogButton('Suspend member');
  await expect(staff.getText('Member suspended.')).toBeVisible();
  await member.openSection('Discover');

  await expect(member.getHeading('Your membership is suspended')).toBeVisible();
  await expect
    .poll(() => member.page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['session-token']);
});
