import { createDelegate, createFund, createGrant } from '../server/test/support/giving-factories';
import type { TestApp } from '../server/test/support/start-test-app';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/journeys';

/** Approves a grant in a fund that is not the returned member's default one, and waits for their mail. */
async function approveGrantInAdvisedFund(app: TestApp) {
  const { owner: account } = await createFund(app);
  const advisedFund = await createFund(app, { name: 'Cedar Fund', balanceMinor: 1000_00 });
  await createDelegate(app, advisedFund, 'view', account);
  await createGrant(app, advisedFund, { status: 'approved' });

  const findMail = () =>
    app.mailer.listMail(account.email).find(({ subject }) => subject === 'A grant was approved');
  await expect.poll(findMail).toBeDefined();
  return { account, mail: findMail() };
}

test('a notification in the inbox opens its grant in the right fund, and is then read', async ({
  app,
  openApp,
}) => {
  const { account } = await approveGrantInAdvisedFund(app);
  const member = await openApp(account, '/inbox');
  const approvalRow = member.rows.filter({ hasText: 'A grant was approved' });
  await expect(approvalRow).toContainText('New');

  await member.openRow('A grant was approved');
  await expect(member.getHeading('Riverbend Youth Arts')).toBeVisible();
  await expect(member.getButton('Switch fund: Cedar Fund')).toBeVisible();

  await member.page.getByRole('link', { name: /^Inbox, \d+ waiting$/ }).click();
  await expect(approvalRow).not.toContainText('New');
  await member.pressButton('Mark all as read');
  await expect(member.page.getByRole('link', { name: 'Inbox', exact: true })).toBeVisible();
});

test('the link in a mail opens its grant after sign-in', async ({ app, openApp }) => {
  const { account, mail } = await approveGrantInAdvisedFund(app);
  const member = await openApp(null, mail.text.match(/http\S+/)[0]);

  await signInWithCode(app, member, account.email);

  await expect(member.getHeading('Riverbend Youth Arts')).toBeVisible();
  await expect(member.getButton('Switch fund: Cedar Fund')).toBeVisible();
});
