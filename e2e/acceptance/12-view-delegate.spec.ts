import {
  createDelegate,
  createFund,
  createNonprofit,
} from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';

test('a view delegate opens the fund, and can neither recommend nor edit the mission', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const nonprofit = await createNonprofit(app);
  const viewer = await openApp(await createDelegate(app, fund, 'view'));
  const recommendButtons = viewer.getButton(/^Recommend/);

  await expect(viewer.getHeading('Open Field Fund')).toBeVisible();
  await expect(recommendButtons).toHaveCount(0);

  await viewer.openSection('Fund & history');
  await expect(viewer.getGroup('Mission')).toContainText('A fair start for every young person.');
  await expect(viewer.getButton('Edit mission')).toHaveCount(0);
  await expect(recommendButtons).toHaveCount(0);

  await viewer.openSection('Discover');
  await viewer.openRow(nonprofit.name);
  await expect(viewer.getHeading(nonprofit.name)).toBeVisible();
  await expect(recommendButtons).toHaveCount(0);
});
