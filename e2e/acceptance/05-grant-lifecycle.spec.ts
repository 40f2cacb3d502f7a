import { getQuarter } from '@philanthropy/core/calendar/day';
import { getToday } from '../../server/src/services';
import { createFund, createNonprofit } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';
import { submitRecommendation } from '../support/journeys';

test('a grant of 500.00 lowers available at submission, and ends as paid', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner);

  await submitRecommendation(member, nonprofit.name, '500');
  await expect(member.getHeading('Recommendation submitted')).toBeVisible();
  await member.openSection('Home');
  await expect(member.getGroup('Available to recommend')).toContainText('$1,500.00');
  await expect(member.getGroup('Balance')).toContainText('$2,000.00');

  const staff = await openApp(app.staff, '/staff/grants');
  await staff.openRow(nonprofit.name);
  await staff.pressButton('Approve');
  await staff.pressButton('Mark paid');
  await staff.pressDialogButton('Record payment');
  await expect(staff.getText('Payment recorded.')).toBeVisible();

  await member.openSection('Fund & history');
  await member.chooseOption('Status', 'Paid');
  await expect(member.rows).toHaveText([/Riverbend Youth Arts\$500\.00.*Paid/]);

  await member.openSection('Reports');
  await member.openTab(`Q${getQuarter(getToday(app))}`);
  await expect(member.getGroup('By month')).toContainText('$500.00');
  await expect(member.getGroup('Granted')).toContainText('$500.00');
  await expect(member.getGroup('Grants')).toContainText('Riverbend Youth Arts$500.00');
});
