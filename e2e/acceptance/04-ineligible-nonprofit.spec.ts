import { createFund, createNonprofit } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';

test('the Recommend button of an ineligible nonprofit is disabled', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app, { eligible: false });
  const member = await openApp(fund.owner, '/discover');

  await member.openRow(nonprofit.name);

  await expect(member.getButton('Recommend grant')).toBeDisabled();
});
