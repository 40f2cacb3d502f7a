import { createFund } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';

test("a contribution of 50,000.00 shows as the member's balance", async ({ app, openApp }) => {
  const fund = await createFund(app);
  const staff = await openApp(app.staff);

  await staff.openSection('Funds');
  await staff.openRow('Open Field Fund');
  await staff.pressButton('Record contribution');
  await staff.fillField('Amount', '50,000.00');
  await staff.pressDialogButton('Continue');
  await staff.pressDialogButton('Record');
  await expect(staff.getText('Contribution recorded.')).toBeVisible();

  const member = await openApp(fund.owner);
  await expect(member.getGroup('Balance')).toContainText('$50,000.00');
});
