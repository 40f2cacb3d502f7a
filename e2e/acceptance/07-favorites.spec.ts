import { createMember } from '../../server/test/support/account-factories';
import { createNonprofit } from '../../server/test/support/giving-factories';
import { expect, test } from '../support/fixtures';

test('a star survives a restart, and unstarring removes the favorite', async ({ app, openApp }) => {
  const { name } = await createNonprofit(app);
  const member = await openApp(await createMember(app), '/discover');

  await Promise.all([
    member.page.waitForResponse(/\/favorites\//),
    member.pressButton(`Add ${name} to favorites`),
  ]);
  await member.page.reload();
  await member.openSection('Favorites');
  await expect(member.getHeading('Favorites')).toBeVisible();
  await expect(member.rows).toContainText([name]);

  await member.rows.getByRole('button', { name: `Remove ${name} from favorites` }).click();
  await expect(member.getText('No favorites yet')).toBeVisible();
});
