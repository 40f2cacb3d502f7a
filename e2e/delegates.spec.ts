import { readFile } from 'node:fs/promises';
import { createApplicant, createMember } from '../server/test/support/account-factories';
import { createDelegate, createFund, createGrant } from '../server/test/support/giving-factories';
import { expect, PHONE, test } from './support/fixtures';

test('an owner invites a newcomer, staff see who invited them, and they accept once approved', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, {
    owner: await createMember(app, { display_name: 'Odile Owner' }),
  });
  const owner = await openApp(fund.owner, '/settings?id=delegates');
  await owner.pressButton('Invite a delegate');
  await owner.fillField('E-mail address', 'manager@example.test');
  await owner.pressButton('Send invitation');
  await expect(owner.getButton('Manage manager@example.test')).toBeVisible();

  const applicant = await createApplicant(app, {
    email: 'manager@example.test',
    display_name: 'Dana Manager',
  });
  const staff = await openApp(app.staff, '/staff/applications');
  await staff.openRow('Dana Manager');
  await expect(staff.getGroup('Invited by')).toContainText('Odile Owner');
  await staff.pressButton('Approve');

  const manager = await openApp(applicant);
  await expect(manager.getText('Odile Owner invites you to Open Field Fund')).toBeVisible();
  await expect(manager.getButton('Set up your fund')).toHaveCount(0);
  await manager.pressButton('Accept');
  await expect(manager.getHeading('Open Field Fund')).toBeVisible();
});

test('an owner promotes a delegate and then removes them, which drops the fund from their device', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const account = await createMember(app, { display_name: 'Dana Manager', member_type: 'advisor' });
  const advisor = await openApp(await createDelegate(app, fund, 'view', account), '/fund');
  const readStoredQueries = () =>
    advisor.page.evaluate(() => localStorage.getItem('private:queries') ?? '');
  await expect.poll(readStoredQueries).toContain(fund.id);

  const owner = await openApp(fund.owner, '/settings?id=delegates');
  await owner.pressButton('Manage Dana Manager');
  await owner.dialog.getByRole('radio', { name: 'Can recommend' }).click();
  await owner.pressButton('Save role');
  await expect(owner.getText('Role saved.')).toBeVisible();
  await advisor.openSection('Home');
  await expect(advisor.getButton('Recommend a grant')).toBeVisible();

  await owner.pressButton('Manage Dana Manager');
  await owner.pressButton('Remove delegate');
  await owner.pressDialogButton('Remove');
  await expect(owner.getText('Delegate removed.')).toBeVisible();
  await advisor.openSection('Fund & history');
  await expect(advisor.getText('No funds to advise yet')).toBeVisible();
  await expect.poll(readStoredQueries).not.toContain(fund.id);
});

test('on a phone, an advisor sees totals by currency, downloads one CSV and switches fund', async ({
  app,
  openApp,
}) => {
  const account = await createMember(app, { member_type: 'advisor' });
  for (const [name, currency, balanceMinor] of [
    ['Alder Fund', 'USD', 1500_00],
    ['Birch Fund', 'USD', 2500_00],
    ['Cedar Fund', 'GBP', 550_00],
  ] as const) {
    const fund = await createFund(app, { name, currency, balanceMinor });
    await createGrant(app, fund, { status: 'paid' });
    await createDelegate(app, fund, 'recommend', account);
  }
  const advisor = await openApp(account, '/fund', PHONE);

  await advisor.chooseOption('Switch fund', 'All funds');
  await expect(advisor.getGroup('Total balance')).toHaveText([
    'Total balance£50.00',
    'Total balance$3,000.00',
  ]);
  await expect(advisor.getGroup('Needs attention')).toContainText('Cedar Fund');

  await advisor.pressButton('Combined CSV');
  const download = advisor.page.waitForEvent('download');
  await advisor.pressButton('All years');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/^\w+ Fund/gm)).toEqual(['Cedar Fund', 'Birch Fund', 'Alder Fund']);
  await advisor.pressButton('Close');

  await advisor.chooseOption('Switch fund', 'Birch Fund');
  await expect(advisor.getHeading('Birch Fund')).toBeVisible();
});
