import { getYear } from '@philanthropy/core/calendar/day';
import { getToday } from '../server/src/services';
import { createFund } from '../server/test/support/giving-factories';
import { createOutcome, createPaidGrant } from '../server/test/support/report-factories';
import { expect, test } from './support/fixtures';

test('before this year’s first grant, Home charts last year and opens its report', async ({
  app,
  openApp,
}) => {
  const lastYear = getYear(getToday(app)) - 1;
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  const grant = await createPaidGrant(app, fund, 750_00, `${lastYear}-05-01`);
  await createOutcome(app, grant, `${lastYear}-11-01`);
  const member = await openApp(fund.owner);

  await expect(member.getGroup('Granted this year')).toContainText('$0.00');
  await expect(member.getGroup('Latest impact')).toContainText('Forty pupils');
  await member.getGroup(`Giving in ${lastYear}`).getByTestId('bar-chart').click();

  await expect(member.getButton(`Year: ${lastYear}`)).toBeVisible();
  await expect(member.getGroup('Granted')).toContainText('$750.00');
});

test('an owner sets a goal, and Home keeps its figures when the chart engine fails', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  const member = await openApp(fund.owner);
  let engineRequestCount = 0;
  await member.page.route('**/*.wasm', (route) => {
    engineRequestCount++;
    return route.continue();
  });
  await member.page.route('**/chart-worker-*.js', (route) => route.abort());

  await member.pressButton('Set a goal');
  await member.fillField('Amount', '2,000');
  expect(engineRequestCount).toBe(0);
  await createPaidGrant(app, fund, 500_00, getToday(app));
  const failedRequest = member.page.waitForEvent('requestfailed');
  await member.pressDialogButton('Save goal');
  await failedRequest;

  await expect(member.getGroup('Yearly goal')).toContainText('$1,500.00 to go');
  await expect(member.getGroup('By cause')).toContainText('Education$500.00100.0%');
  await expect(member.getGroup('By quarter')).toContainText('$500.00');
});
