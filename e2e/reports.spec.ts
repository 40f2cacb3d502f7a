import { readFile } from 'node:fs/promises';
import { createFund } from '../server/test/support/giving-factories';
import { readPdf } from '../server/test/support/read-pdf';
import { createPaidGrant } from '../server/test/support/report-factories';
import type { AppPage } from './support/app-page';
import { expect, PHONE, test } from './support/fixtures';

async function downloadFile(member: AppPage, buttonName: string) {
  const download = member.page.waitForEvent('download');
  await member.pressButton(buttonName);
  return readFile(await (await download).path());
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`grants paid at the turn of a year keep their days in ${timezoneId}`, async ({
    app,
    openApp,
  }) => {
    const fund = await createFund(app, { balanceMinor: 5000_00 });
    await createPaidGrant(app, fund, 100_00, '2019-01-01');
    await createPaidGrant(app, fund, 200_00, '2019-12-31');
    await createPaidGrant(app, fund, 400_00, '2020-01-01');

    const member = await openApp(fund.owner, '/reports?year=2019', { timezoneId });

    await expect(member.getGroup('Granted')).toContainText('$300.00');
    await expect(member.getGroup('Grants').getByRole('button')).toHaveText([
      /Dec 31, 2019/,
      /Jan 1, 2019/,
    ]);
  });
}

test('on a phone, a member picks a quarter and downloads it in each format', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  await createPaidGrant(app, fund, 100_00, '2024-02-01');
  await createPaidGrant(app, fund, 1234_56, '2024-05-01');
  const member = await openApp(fund.owner, '/reports?year=2024', PHONE);

  await member.openTab('Q3');
  await expect(member.getText('No grants in this period.')).toBeVisible();
  await member.pressButton('Show Q2 2024');

  await expect(member.getGroup('Granted')).toContainText('$1,234.56');
  expect(String(await downloadFile(member, 'Download CSV'))).toContain(',1234.56,USD,');
  expect((await readPdf(await downloadFile(member, 'Download PDF'))).text).toContain(
    'Total 1,234.56',
  );
  await member.pressButton('Export');
  expect((await downloadFile(member, 'Share image')).toString('latin1', 1, 4)).toBe('PNG');

  await member.pressDialogButton('Close');
  await member.openTab('Full year');
  await expect(member.getGroup('Granted')).toContainText('$1,334.56');
});

test('the fonts are CSS rules, which the image export copies along with the document', async ({
  openApp,
}) => {
  const visitor = await openApp(null);
  await expect(visitor.getHeading('Sign in')).toBeVisible();

  const fontFamilies = await visitor.page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .filter((rule) => rule instanceof CSSFontFaceRule)
      .map((rule) => rule.style.getPropertyValue('font-family')),
  );

  expect(fontFamilies).toEqual(
    expect.arrayContaining(['Inter_400Regular', 'Inter_600SemiBold', 'Newsreader_400Regular']),
  );
});
