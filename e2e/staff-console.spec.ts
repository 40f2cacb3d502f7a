import { addStaff } from '../server/src/features/staff-accounts/add-staff';
import { signIn } from '../server/test/support/account-factories';
import { createFund, createGrant, createNonprofit } from '../server/test/support/giving-factories';
import { expect, test } from './support/fixtures';

test('a new installation asks its first member of staff for a name', async ({ app, openApp }) => {
  const { email } = await addStaff(app, { email: 'founder@example.test', role: 'staff' });
  const staff = await openApp(await signIn(app, email));
  await expect(staff.getGroup('Getting started')).toContainText('Fill in the organisation');

  await staff.pressButton(/^Add your name/);
  await staff.fillField('Name', 'Frances Founder');
  await staff.pressButton('Save');
  await staff.openSection('Console');
  await expect(staff.getGroup('Getting started')).toContainText('2 of 5 done');
  await expect(staff.getButton(/^Add your name/)).toBeHidden();
});

test('a queue opens on its oldest grant, which stays open until Next', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  for (const name of ['Oldest Trust', 'Newest Trust'])
    await createGrant(app, fund, { nonprofit_id: (await createNonprofit(app, { name })).id });

  const staff = await openApp(app.staff, '/staff');
  await staff.pressButton('2 Grants to review');
  await staff.pressButton('Approve');
  await expect(staff.getText('1 left')).toBeVisible();
  await expect(staff.getHeading('Oldest Trust')).toBeVisible();

  await staff.pressButton('Next');
  await expect(staff.getHeading('Newest Trust')).toBeVisible();
});

test('a grant found by its reference links to its fund and owner', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  await createGrant(app, fund, { status: 'paid' });

  const staff = await openApp(app.staff, '/staff/grants');
  await staff.page.getByLabel('Search name or reference').fill('G-000001');
  await staff.pressButton('Open fund');
  await staff.openTab('People & mission');
  await staff.pressButton('Open member');
  await expect(staff.getGroup('E-mail')).toContainText(fund.owner.email);
});
