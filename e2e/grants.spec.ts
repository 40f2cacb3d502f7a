import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { createFund, createGrant, createNonprofit } from '../server/test/support/giving-factories';
import { expect, PHONE, test } from './support/fixtures';
import { fillRecommendation } from './support/journeys';

test('a refusal for a changed balance reloads the available amount', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner);
  await fillRecommendation(member, nonprofit.name, '800');

  await createGrant(app, fund, { nonprofit_id: nonprofit.id, amount_minor: 700_00 });
  await member.pressButton('Submit recommendation');

  await expect(member.page.getByRole('alert')).toHaveText(
    'That’s more than the $300.00 available.',
  );
  await expect(member.getGroup('Available to recommend')).toContainText('$300.00');
});

test('an answer that takes over 10 seconds shows Retry, and the retry makes one grant', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner);
  await member.page.clock.install();
  await fillRecommendation(member, nonprofit.name, '1000');
  // The server applies the first request, and its answer never reaches the app.
  await member.page.route('**/api/grants', (route) => route.fetch(), { times: 1 });
  const listGrants = async () => (await fund.owner.call(grantEndpoints.listGrants)).items;

  await member.pressButton('Submit recommendation');
  await expect.poll(listGrants).toHaveLength(1);
  await member.page.clock.fastForward(10_000);
  await expect(member.getText('This is taking longer than it should.')).toBeVisible();
  await expect(member.getGroup('Available to recommend')).toContainText('$0.00');
  await member.pressButton('Retry');

  await expect(member.getHeading('Recommendation submitted')).toBeVisible();
  expect(await listGrants()).toHaveLength(1);
});

test('a form keeps what was typed when the member leaves and returns', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner);
  await fillRecommendation(member, nonprofit.name, '128.14');

  await member.pressButton('Back');
  await member.pressButton('Recommend grant');

  await expect(member.page.getByRole('textbox', { name: 'Purpose' })).toHaveValue(
    'Saturday classes',
  );
  await expect(member.getText('Read as $128.14')).toBeVisible();
});

test('a German device reads a decimal comma', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00, currency: 'EUR' });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner, '/', { locale: 'de-DE' });

  await fillRecommendation(member, nonprofit.name, '128,14');
  await member.pressButton('Submit recommendation');

  await expect(member.getGroup('Still available')).toContainText('871,86');
});

test('on a phone, a member opens a grant, cancels it and goes back to the changed list', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const grant = await createGrant(app, fund);
  const member = await openApp(fund.owner, '/', PHONE);

  await member.openSection('Fund & history');
  await member.openRow(grant.nonprofit_name);
  await member.pressButton('Cancel grant');
  await member.pressDialogButton('Cancel grant');
  await expect(member.getGroup('Timeline')).toContainText('Grant cancelled');
  await member.pressButton('Back');

  await expect(member.rows).toContainText(['Cancelled']);
});

test('the selection and the filters survive rotation and reload', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { amount_minor: 200_00 });
  await createGrant(app, fund, { amount_minor: 300_00, status: 'paid' });
  const member = await openApp(fund.owner, '/fund');
  await member.chooseOption('Status', 'Paid');
  await member.openRow('$300.00');

  await member.page.setViewportSize({ width: 820, height: 1180 });
  await member.page.reload();

  await expect(member.rows).toHaveCount(1);
  await expect(member.getGroup('Amount')).toContainText('$300.00');
});

test('staff decline a grant with a reason, which the member reads', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const grant = await createGrant(app, fund);
  const staff = await openApp(app.staff, `/staff/grants?id=${grant.id}`);

  await staff.pressButton('Decline');
  await staff.pressDialogButton('Decline grant');
  await expect(staff.dialog.getByRole('alert')).toHaveText('Give a reason.');
  await staff.fillField('Reason', 'It buys gala tickets.');
  await staff.pressDialogButton('Decline grant');
  await expect(staff.getText('Grant declined.')).toBeVisible();

  const member = await openApp(fund.owner, `/fund?id=${grant.id}`);
  await expect(member.getGroup('Timeline')).toContainText('It buys gala tickets.');
});
