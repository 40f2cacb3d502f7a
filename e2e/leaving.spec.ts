import { readFile } from 'node:fs/promises';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { createApplicant } from '../server/test/support/account-factories';
import { createFund } from '../server/test/support/giving-factories';
import type { AppPage } from './support/app-page';
import { expect, PHONE, test } from './support/fixtures';

async function deleteAccount(user: AppPage, email: string) {
  await user.pressButton('Delete account');
  await user.fillField('Your e-mail address', email);
  await user.pressDialogButton('Delete for good');
}

test('an applicant downloads their data and deletes their account from the status screen', async ({
  app,
  openApp,
}) => {
  const account = await createApplicant(app);
  const applicant = await openApp(account, '/', PHONE);
  await applicant.pressButton('Download data or delete account');

  const [download] = await Promise.all([
    applicant.page.waitForEvent('download'),
    applicant.pressDialogButton('Download my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile.email).toBe(
    account.email,
  );

  await deleteAccount(applicant, account.email);
  await expect(applicant.getText('Your account has been deleted.')).toBeVisible();
});

test('an owner leaves once their fund is closed, and the device keeps nothing', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app);
  const owner = await openApp(fund.owner, '/settings?id=data');
  await expect(owner.getText(/must first be closed or handed over/)).toBeVisible();

  await app.staff.call(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });
  await owner.page.reload();
  await deleteAccount(owner, fund.owner.email);

  await expect(owner.getHeading('Sign in')).toBeVisible();
  await expect.poll(() => owner.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
