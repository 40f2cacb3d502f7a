import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { createFund, createNonprofit } from '../server/test/support/giving-factories';
import { createPledge, createPool } from '../server/test/support/pool-factories';
import { expect, test } from './support/fixtures';
import { fillRecommendation } from './support/journeys';

test('staff open a pool, a member pledges and grants through it, and staff close it', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);

  const staff = await openApp(app.staff, '/staff/pools');
  await staff.pressButton('New campaign or pool');
  await staff.fillField('Title', 'Level Ground');
  await staff.fillField('Theme', 'Women’s sport');
  await staff.page.getByLabel('Last day').fill('2099-12-31');
  await staff.fillField('Goal', '50000');
  await staff.pressButton('Create campaign');
  await expect(staff.getHeading('Level Ground')).toBeVisible();
  await staff.pressButton('New campaign or pool');
  await staff.openTab('Pool');
  await staff.fillField('Name', 'Coaches for Girls');
  await staff.chooseOption('Campaign', 'Level Ground');
  await staff.fillField('Goal', '20000');
  await staff.pressButton('Open pool');
  await expect(staff.getGroup('Campaign')).toContainText('Level Ground');

  const member = await openApp(fund.owner, '/pools');
  await member.openRow('Coaches for Girls');
  await expect(member.getGroup('Your share')).toContainText('—');
  await member.pressButton('Join');
  await expect(member.dialog).toContainText('In a small pool');
  await member.fillField('Pledge amount', '900');
  await member.pressDialogButton('Pledge');
  await expect(member.getGroup('Your pledge')).toContainText('$900.00');

  await fillRecommendation(member, nonprofit.name, '400');
  await member.pressButton(/^More options/);
  await member.chooseOption('Pool', 'Coaches for Girls');
  await member.pressButton('Submit recommendation');
  await expect(member.getGroup('Still available')).toContainText('$100.00');

  await staff.pressButton('Close pool');
  await staff.pressDialogButton('Close pool');
  await expect(staff.getGroup('Pledges')).toContainText(/Open Field Fund\$900\.00Ended/);
  await member.page.goto('/fund');
  await expect(member.getGroup('Available to recommend')).toContainText('$600.00');
});

test('with pools switched off, an owner leaves a pledge from the fund overview', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const pool = await createPool(app);
  await createPledge(fund, pool, 600_00);
  await app.staff.call(flagEndpoints.updateFlags, { pools: false });
  const member = await openApp(fund.owner, '/fund');

  await member.pressButton(`Leave ${pool.name}`);
  await member.pressDialogButton('Leave pool');

  await expect(member.getGroup('Available to recommend')).toContainText('$1,000.00');
  await expect(member.getText('Campaigns & pools')).toBeHidden();
});
