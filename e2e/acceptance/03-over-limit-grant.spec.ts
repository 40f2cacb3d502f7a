import { createFund, createNonprofit } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';
import { submitRecommendation } from '../support/journeys';

test('the form blocks 1,500.00 against 1,000.00 and shows the available amount', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);
  const member = await openApp(fund.owner);
  const requestMethods = [];
  member.page.on('request', (request) => requestMethods.push(request.method()));

  await submitRecommendation(member, nonprofit.name, '1,500.00');

  await expect(member.page.getByRole('alert')).toHaveText(
    'That’s more than the $1,000.00 available.',
  );
  expect(requestMethods).not.toContain('POST');
});
