import { createMember } from '../../server/test/support/account-factories';
import { createNonprofit } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';

test('filters combine, and clearing them restores the full list', async ({ app, openApp }) => {
  await createNonprofit(app, { name: 'Accra Reads', country: 'GH', causes: ['education'] });
  await createNonprofit(app, { name: 'Dakar Track Club', country: 'SN', causes: ['sport'] });
  await createNonprofit(app, { name: 'Lima Scholars', country: 'PE', causes: ['education'] });
  const member = await openApp(await createMember(app), '/discover');

  await member.chooseOption('Cause', 'Education');
  await member.chooseOption('Region', 'West Africa');
  await expect(member.rows).toHaveText([/Accra Reads/]);

  await member.page.getByRole('searchbox').fill('zzzz');
  await expect(member.getText('No nonprofits match')).toBeVisible();

  await member.pressButton('Clear filters');
  await expect(member.rows).toHaveCount(3);
});

test('a misspelt search offers its correction', async ({ app, openApp }) => {
  await createNonprofit(app, { name: 'Accra Reads' });
  await createNonprofit(app, { name: 'Harbour Foundation' });
  const member = await openApp(await createMember(app), '/discover');

  await member.page.getByRole('searchbox').fill('foundaton');
  await member.pressButton('Did you mean “foundation”?');

  await expect(member.rows).toHaveText([/Harbour Foundation/]);
});
