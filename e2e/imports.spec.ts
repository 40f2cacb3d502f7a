import { signIn } from '../server/test/support/account-factories';
import { createFund, readFund } from '../server/test/support/giving-factories';
import { buildWorkbook } from '../server/test/support/import-factories';
import type { AppPage } from './support/app-page';
import { expect, PHONE, test } from './support/fixtures';

async function uploadFile(staff: AppPage, kindLabel: string, content: string | Uint8Array) {
  await staff.pressButton('New import');
  await staff.page.getByRole('radio', { name: new RegExp(`^${kindLabel}`) }).click();
  const chooser = staff.page.waitForEvent('filechooser');
  await staff.pressButton('Choose file');
  await (
    await chooser
  ).setFiles({
    name: 'records',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function commitImport(staff: AppPage, buttonLabel: string) {
  await staff.pressButton(buttonLabel);
  await staff.pressDialogButton('Import');
  await expect(staff.getText('The import is complete')).toBeVisible();
}

test('an advisory moves in from its spreadsheets, and a member finds their history', async ({
  app,
  openApp,
}) => {
  const staff = await openApp(app.staff, '/staff/imports');

  await uploadFile(
    staff,
    'Funds',
    buildWorkbook({
      Funds: [
        ['Funds under management'],
        ['Fund', 'Owner', 'Email', 'Currency'],
        ['Lantern Fund', 'Inés Vidal', 'ines@example.test', 'GBP'],
        ['Harbour Fund', 'Tom Reed', 'tom@example.test', 'USD'],
      ],
    }),
  );
  await commitImport(staff, 'Import 2 funds');

  await uploadFile(
    staff,
    'Contributions',
    'Fund,Date,Amount\nLantern Fund,01/02/2023,"£50,000.00"\nHarbour Fund,03/04/2023,$900\n',
  );
  await expect(staff.getGroup('Problems')).toContainText('Row 2, Date');
  await staff.pressButton('Choose format');
  await staff.dialog.getByRole('radio', { name: 'Day first' }).click();
  await staff.pressDialogButton('Apply');
  await expect(staff.getGroup('Total in GBP')).toContainText('£50,000.00');
  await expect(staff.getGroup('Total in USD')).toContainText('$900.00');
  await commitImport(staff, 'Import 2 contributions');

  await uploadFile(
    staff,
    'Past grants',
    'Paid to;Country;Date;Amount\nÉcole Verte;France;14.06.2023;1.250,50\n',
  );
  await staff.pressButton('Choose Fund');
  await staff.dialog.getByRole('radio', { name: 'Lantern Fund' }).click();
  await staff.pressDialogButton('Apply');
  await staff.pressButton('Choose Recipient');
  await staff.chooseOption('Column', 'Paid to');
  await staff.pressDialogButton('Apply');
  await commitImport(staff, 'Import 1 grant');

  const member = await openApp(await signIn(app, 'ines@example.test'), '/fund');
  await expect(member.rows.filter({ hasText: 'École Verte' })).toContainText('£1,250.50');
  await expect(member.detailPane).toContainText('£48,749.50');
  expect(app.mailer.listMail('ines@example.test')).toEqual([]);
});

test('on a phone, a file with a refund shows its row and is discarded', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { name: 'Lantern Fund' });
  const staff = await openApp(app.staff, '/staff/imports', PHONE);

  await uploadFile(
    staff,
    'Contributions',
    'Fund,Date,Amount\nLantern Fund,2023-02-01,500\nLantern Fund,2023-02-02,(20.00)\n',
  );
  await expect(staff.getGroup('Problems')).toContainText(/Row 3, Amount.*is negative/);
  await expect(staff.getButton(/^Import \d/)).toHaveCount(0);
  await staff.pressButton('Discard');
  await staff.pressDialogButton('Discard');

  await expect(staff.getText('No imports yet')).toBeVisible();
  expect(await readFund(fund)).toMatchObject({ balance_minor: 0 });
});
