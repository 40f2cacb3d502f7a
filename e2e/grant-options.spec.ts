import {
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../server/test/support/giving-factories';
import { expect, PHONE, test } from './support/fixtures';
import { fillRecommendation, submitRecommendation } from './support/journeys';

test('on a phone, a member gives again, under the fund’s name and with a dedication', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  const grant = await createGrant(app, fund, { amount_minor: 750_00, status: 'paid' });
  const member = await openApp(fund.owner, `/fund?id=${grant.id}`, PHONE);
  const preview = member.getGroup('What the nonprofit will see');

  await member.pressButton('Give again');
  await member.pressButton(/^More options/);
  await expect(preview).toContainText(/remain anonymous.*\$750\.00.*Saturday classes/);
  await member.page.getByRole('radio', { name: 'Fund’s name only' }).click();
  await member.fillField('Dedication', 'For Mum');
  await expect(preview).toContainText(/FromOpen Field Fund.*For Mum/);
  await member.pressButton('Submit recommendation');

  await expect(member.getGroup('Credited as')).toContainText('Open Field Fund');
});

test('a delegate’s large grant reaches staff only after the owner signs it off', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  const nonprofit = await createNonprofit(app);

  const owner = await openApp(fund.owner, '/settings?id=grants');
  await owner.page.getByRole('switch', { name: 'Delegates need my sign-off' }).click();
  await owner.fillField('For grants above', '250');
  await owner.pressButton('Save');
  await expect(owner.getText('Saved.')).toBeVisible();

  const delegate = await openApp(await createDelegate(app, fund, 'recommend'), '/favorites');
  await submitRecommendation(delegate, nonprofit.name, '500');
  await expect(delegate.getHeading('Sent for sign-off')).toBeVisible();
  const staff = await openApp(app.staff, '/staff/grants');
  await expect(staff.getText('Nothing to review')).toBeVisible();

  await owner.page.goto('/');
  await owner.getGroup('Waiting for your sign-off').getByRole('button').click();
  await owner.pressButton('Sign off');
  await expect(owner.getGroup('Timeline')).toContainText('Grant signed off');

  await staff.page.reload();
  await expect(staff.rows).toHaveText([/Riverbend Youth Arts\$500\.00/]);
});

test('a member sets up a monthly grant, then pauses, resumes and ends it', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner, '/favorites');

  await fillRecommendation(member, nonprofit.name, '200');
  await member.pressButton(/^More options/);
  await member.chooseOption('When', 'Monthly');
  await member.pressButton('Schedule grant');
  await expect.poll(() => readFund(fund)).toMatchObject({ reserved_minor: 200_00 });
  await member.pressButton('See this schedule');
  await expect(member.getGroup('So far')).toContainText('Submitted');

  await member.pressButton('Pause');
  await member.pressButton('Resume');
  await expect(member.getGroup('Next due')).toBeVisible();
  await member.pressButton('End schedule');
  await member.pressDialogButton('End schedule');
  await expect(member.getText('This schedule has ended.')).toBeVisible();
});
