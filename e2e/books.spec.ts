import { buffer } from 'node:stream/consumers';
import { createStaff } from '../server/test/support/account-factories';
import {
  createContribution,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../server/test/support/giving-factories';
import { readPdf } from '../server/test/support/read-pdf';
import { expect, PHONE, test } from './support/fixtures';
import { submitRecommendation } from './support/journeys';

async function downloadFile(user, buttonName) {
  const download = user.page.waitForEvent('download');
  await user.pressButton(buttonName);
  return buffer(await (await download).createReadStream());
}

function openContribution(staff) {
  return staff.getGroup('Contributions').getByRole('button').first().click();
}

test('staff correct 500,000 typed for 50,000 after a grant was recommended', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app);
  const nonprofit = await createNonprofit(app);
  const staff = await openApp(app.staff, `/staff/funds?id=${fund.id}`);
  await staff.pressButton('Record contribution');
  await staff.fillField('Amount', '500,000');
  await staff.pressDialogButton('Continue');
  await staff.pressDialogButton('Record');
  await expect(staff.getGroup('Balance')).toContainText('$500,000.00');
  const member = await openApp(fund.owner);
  await submitRecommendation(member, nonprofit.name, '20,000');
  await expect(member.getHeading('Recommendation submitted')).toBeVisible();

  await openContribution(staff);
  await staff.pressDialogButton('Correct');
  await staff.fillField('Amount', '50,000');
  await staff.fillField('Reason', 'One zero too many.');
  await staff.pressDialogButton('Continue');
  await expect(staff.dialog).toContainText('The fund will have $30,000.00 available.');
  await staff.pressDialogButton('Replace');
  await expect(staff.getGroup('Balance')).toContainText('$50,000.00');

  await member.page.goto('/fund');
  await expect(member.getGroup('Available to recommend')).toContainText('$30,000.00');
  await member.openTab('Contributions');
  await expect(member.rows).toHaveText([
    /\$50,000\.00.*Received/,
    /\$500,000\.00.*One zero too many.*Replaced/,
  ]);
  await member.openRow('Replaced');
  const receipt = await readPdf(await downloadFile(member, 'Download receipt'));
  expect(receipt.text).toContain('This receipt is void');
});

test('a colleague of the approver exports a run, releases one grant and pays the other', async ({
  app,
  openApp,
}) => {
  const colleague = await createStaff(app);
  const fund = await createFund(app, { balanceMinor: 40_000_00 });
  const { id: nonprofit_id } = await createNonprofit(app, { name: 'Harbour Light Clinic' });
  const largeGrant = await createGrant(app, fund, { amount_minor: 25_000_00, status: 'approved' });
  await createGrant(app, fund, { nonprofit_id, amount_minor: 500_00, status: 'approved' });
  const approver = await openApp(app.staff, `/staff/grants?id=${largeGrant.id}`);
  await expect(approver.getText('a colleague has to pay it')).toBeVisible();
  await expect(approver.getButton('Mark paid')).toBeDisabled();

  const payer = await openApp(colleague, '/staff/payments');
  await expect(payer.page.getByRole('checkbox')).toHaveCount(2);
  await payer.pressButton('Select all');
  await payer.pressButton('Create run');
  const paymentFile = await downloadFile(payer, 'Download payment file');
  expect(paymentFile.toString()).toContain('Riverbend Youth Arts,,GH,25000.00,USD');

  await payer.page.getByRole('checkbox', { name: 'Riverbend Youth Arts' }).click();
  await payer.pressButton('Release');
  await payer.fillField('Reason', 'The bank rejected the account.');
  await payer.pressDialogButton('Release from this run');
  await expect(payer.getGroup('Selected')).toContainText('$25,000.00 for 1 grant');
  await payer.pressButton('Mark paid');
  await payer.pressDialogButton('Record payments');
  await expect(payer.getText('No open runs')).toBeVisible();

  await payer.openSection('Console');
  await payer.getText('The books').click();
  await expect(payer.getGroup('The bank should hold')).toContainText('$15,000.00');
  await expect(payer.getGroup('Approved and unpaid')).toContainText('$500.00');
});

test('a new search clears the recipient of a closing grant', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 40_00 });
  for (const name of ['Harbour Trust', 'Lantern Trust']) await createNonprofit(app, { name });
  const staff = await openApp(app.staff, `/staff/funds?id=${fund.id}`);
  await staff.pressButton('Enter closing grant');
  const recipient = staff.dialog.getByRole('radio', { name: 'Harbour Trust' });
  const searchField = staff.dialog.getByLabel('Search nonprofits');
  await recipient.check();

  await searchField.fill('Lantern');
  await expect(recipient).toBeHidden();
  await searchField.clear();

  await expect(recipient).not.toBeChecked();
});

test('a fund closes with a closing grant, and a late return reopens it', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 40_00 });
  const nonprofit = await createNonprofit(app);
  const staff = await openApp(app.staff, `/staff/funds?id=${fund.id}`);
  await staff.pressButton('Enter closing grant');
  await staff.dialog.getByRole('radio', { name: nonprofit.name }).click();
  await staff.pressDialogButton('Submit closing grant');
  await staff.getGroup('Grants').getByRole('button').click();
  await staff.pressButton('Approve');
  await staff.pressButton('Mark paid');
  await staff.pressDialogButton('Record payment');
  await expect(staff.getGroup('Paid on')).toBeVisible();
  await staff.page.goBack();
  await staff.pressButton('Close fund');
  await staff.pressDialogButton('Close fund');
  await expect(staff.rows).toContainText(['Closed']);

  await staff.getGroup('Grants').getByRole('button').click();
  await staff.pressButton('Record a returned payment');
  await staff.fillField('Amount', '15');
  await staff.fillField('Reason', 'Not all of it was needed.');
  await staff.pressDialogButton('Record return');
  await expect(staff.getText('Return recorded.')).toBeVisible();

  const member = await openApp(fund.owner, '/fund');
  await member.openTab('Adjustments');
  await expect(member.rows).toContainText([
    'Payment returned',
    'Fund reopened',
    'Fund closed',
    'Closing grant entered',
  ]);
  await expect(member.getGroup('Grants paid')).toContainText('− $40.00');
  await expect(member.getGroup('Payments returned')).toContainText('+ $15.00');
});

test('reversing a bounced contribution warns that the fund will be overdrawn', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { amount_minor: 600_00, status: 'paid' });
  const staff = await openApp(app.staff, `/staff/funds?id=${fund.id}`, PHONE);

  await openContribution(staff);
  await staff.pressDialogButton('Reverse');
  await expect(staff.dialog).toContainText('overdrawn by $600.00');
  await staff.fillField('Reason', 'The transfer bounced.');
  await staff.pressDialogButton('Reverse contribution');

  await expect(staff.getText('This fund is overdrawn')).toBeVisible();
  expect((await readFund(fund)).balance_minor).toBe(-600_00);
});

test("the organisation's settings reach a member's pay-in details and documents", async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app);
  await createContribution(app, fund, 1234_56, '2024-03-01');
  const staff = await openApp(app.staff, '/staff/organisation');
  await staff.fillField('Legal name', 'Larkspur Trust');
  await staff.fillField('Pay-in instructions', 'Send a transfer to account 418822.');
  await staff.pressButton('Save settings');
  await staff.pressDialogButton('Save');
  await expect(staff.getText('Settings saved.')).toBeVisible();

  const member = await openApp(fund.owner, '/fund?id=overview', PHONE);
  await member.pressButton('Add money');
  await expect(member.dialog).toContainText(/account 418822.*F-[0-9A-F]{8}/);
  await member.pressDialogButton('Close');
  await member.pressButton('Receipts');
  const receipt = await readPdf(await downloadFile(member, /^PDF receipt for/));
  expect(receipt.text).toMatch(/Larkspur Trust.*Receipt for 2024.*USD 1,234\.56/);
  await member.pressDialogButton('Close');
  await member.pressButton('Statement');
  await member.dialog.getByLabel('First day').fill('2024-01-01');
  const statement = await readPdf(await downloadFile(member, 'PDF'));
  expect(statement.text).toContain('Opening balance 0.00 Contributions 1,234.56');
});
