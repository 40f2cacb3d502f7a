import { createMember } from '../server/test/support/account-factories';
import { createFund } from '../server/test/support/giving-factories';
import { expect, test } from './support/fixtures';

test('an owner names a successor, and staff hand the fund over to them', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, {
    owner: await createMember(app, { display_name: 'Odile Owner' }),
  });
  const successorAccount = await createMember(app, { display_name: 'Nia Heir' });
  const owner = await openApp(fund.owner, '/settings?id=succession');
  await owner.pressButton('Name a successor');
  await owner.fillField('Full name', 'Nia Heir');
  await owner.fillField('E-mail address', successorAccount.email);
  await owner.pressButton('Save successor');
  await expect(owner.getGroup('Successor')).toContainText('Nia Heir');

  const staff = await openApp(app.staff, `/staff/funds?id=${fund.id}`);
  await staff.openTab('People & mission');
  await staff.pressButton('Hand over fund');
  await expect(staff.getButton('New owner: Nia Heir')).toBeVisible();
  await staff.dialog.getByRole('radio', { name: 'View only' }).click();
  await staff.fillField('Reason', 'Signed instruction of 3 May.');
  await staff.pressDialogButton('Hand over fund');
  await staff.pressDialogButton('Hand over');
  await expect(staff.getText('Fund handed over.')).toBeVisible();

  const successor = await openApp(successorAccount, '/settings?id=delegates');
  await expect(successor.getButton('Manage Odile Owner')).toBeVisible();
});
