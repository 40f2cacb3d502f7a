import { createGroup } from '../../server/test/support/community-factories';
import { createFund, createGrant } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';
import { INSTALLED_APP, restartOffline, waitForStoredText } from '../support/offline';

test("offline, History shows cached data and posting says You're offline", async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { status: 'paid' });
  const group = await createGroup(app, [fund.owner]);
  const member = await openApp(fund.owner, '/community', INSTALLED_APP);
  await member.openRow(group.name);
  await member.fillField('New thread', 'Sent from a plane?');
  await waitForStoredText(member, 'GET /grants');
  await member.page.waitForFunction(() => navigator.serviceWorker.controller);

  await member.page.context().setOffline(true);
  await expect(member.getButton('Post')).toBeDisabled();
  await expect(member.detailPane).toContainText("You're offline.");

  await restartOffline(member);
  await expect(member.listPane).toContainText("You're offline.");
  await member.openSection('Fund & history');
  await expect(member.rows).toHaveText([/Riverbend Youth Arts\$500\.00.*Paid/]);
  await expect(member.getText(/Last updated/)).toBeVisible();
});
