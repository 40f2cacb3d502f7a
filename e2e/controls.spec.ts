import { readFile } from 'node:fs/promises';
import { createMember, signIn } from '../server/test/support/account-factories';
import { createFund, createGrant, createNonprofit } from '../server/test/support/giving-factories';
import { expect, test } from './support/fixtures';

test('staff add a nonprofit and vet it together with another, and members then find both', async ({
  app,
  openApp,
}) => {
  await createNonprofit(app, { name: 'Accra Reads', eligible: undefined });
  const staff = await openApp(app.staff, '/staff/nonprofits');

  await staff.pressButton('New nonprofit');
  await staff.fillField('Name', 'Lima Scholars');
  await staff.chooseOption('Country', 'Peru');
  await staff.chooseOption('Causes', ['Education']);
  await staff.pressButton('Add nonprofit');
  await staff.page.getByRole('checkbox', { name: 'Select Lima Scholars' }).click();
  await staff.pressButton('Select all');
  await staff.pressButton('Vet 2 selected');
  await staff.fillField('Basis', 'Register entries and accounts.');
  await staff.dialog.getByRole('checkbox').click();
  await staff.pressDialogButton('Record vetting');
  await expect(staff.getGroup('Vetting')).toContainText('Sam Staff · Sanctions check clear');

  const member = await openApp(await createMember(app), '/discover');
  await expect(member.rows).toHaveText([
    /Accra Reads.*West AfricaEligible/,
    /Lima Scholars.*South AmericaEligible/,
  ]);
});

test("an auditor sees a grant's flags without its buttons, and exports the filtered log", async ({
  app,
  openApp,
}) => {
  const grant = await createGrant(app, await createFund(app, { balanceMinor: 1000_00 }));
  const staff = await openApp(app.staff, '/staff/team');
  await staff.pressButton('New colleague');
  await staff.fillField('E-mail address', 'auditor@example.test');
  await staff.page.getByRole('radio', { name: 'Auditor' }).click();
  await staff.pressButton('Add colleague');
  await staff.pressDialogButton('Give access');
  await expect(staff.rows).toHaveCount(2);

  const auditor = await openApp(
    await signIn(app, 'auditor@example.test'),
    `/staff/grants?id=${grant.id}`,
  );
  await expect(auditor.getGroup('Flags')).toContainText('First grant to this nonprofit');
  await expect(auditor.getGroup('Eligibility')).toBeVisible();
  await expect(auditor.getButton('Approve')).toBeHidden();

  await auditor.openSection('Console');
  await auditor.pressButton(/^Audit log/);
  await auditor.chooseOption('Action', 'Contribution recorded');
  await expect(auditor.rows).toHaveText([/Contribution recorded\$1,000\.00.*Sam Staff/]);
  const [download] = await Promise.all([
    auditor.page.waitForEvent('download'),
    auditor.pressButton('Export CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Contribution recorded,Sam Staff,Open Field Fund,,1000.00,USD',
  );
});
