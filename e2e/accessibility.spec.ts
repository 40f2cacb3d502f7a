import type { Locator } from '@playwright/test';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { createFund, createNonprofit } from '../server/test/support/giving-factories';
import {
  findViolations,
  findViolationsOnRoutes,
  listRoutePaths,
  signInToDemo,
} from './support/accessibility';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 30;

// Without a record, these only redirect.
const PATHS_THAT_NEED_A_RECORD = ['/notification', '/recommend'];

async function tabTo(target: Locator) {
  await target.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a member recommends a grant by keyboard alone', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createNonprofit(app, { name: 'Abbey Road Arts', causes: ['arts', 'education'] });
  // These rows hold more than MAX_TAB_COUNT controls, so Tab alone cannot pass the list.
  for (let index = 0; index < MAX_TAB_COUNT; index++)
    await createNonprofit(app, { name: `Youth Club ${index}` });
  const member = await openApp(fund.owner);
  const { page } = member;
  const { keyboard } = page;

  await tabTo(page.getByRole('link', { name: 'Discover' }));
  await keyboard.press('Enter');
  const firstRow = member.rows.getByRole('button', { name: /^Abbey Road Arts/ });
  await tabTo(firstRow);
  await keyboard.press('Enter');
  await expect(member.detailPane).toBeFocused();
  await keyboard.press('Escape');
  await expect(firstRow).toBeFocused();
  await keyboard.press('Enter');
  await tabTo(member.getButton('Recommend grant'));
  await keyboard.press('Enter');

  await tabTo(page.getByRole('textbox', { name: 'Amount' }));
  await keyboard.type('250');
  await keyboard.press('Tab');
  await keyboard.type('Saturday classes');
  await keyboard.press('Tab');
  await keyboard.press('ArrowDown');
  await keyboard.press('Space');
  await tabTo(member.getButton(/^More options/));
  await keyboard.press('Enter');
  await tabTo(member.getButton(/^Cause: Arts/));
  await keyboard.press('Space');
  await tabTo(member.dialog.getByRole('radio', { name: 'Education' }));
  await keyboard.press('Space');
  await expect(member.getButton('Cause: Education')).toBeFocused();
  await tabTo(member.getButton('Submit recommendation'));
  await keyboard.press('Enter');

  await expect(member.getHeading('Recommendation submitted')).toBeVisible();
  expect((await fund.owner.call(grantEndpoints.listGrants)).items).toMatchObject([
    {
      amount_minor: 250_00,
      purpose: 'Saturday classes',
      restriction: 'project',
      cause: 'education',
    },
  ]);
});

test('axe finds no violation on any member screen', async ({ app, openApp }) => {
  const member = await openApp(await signInToDemo(app, 'owner@example.com'));
  const paths = listRoutePaths('/').filter((path) => !PATHS_THAT_NEED_A_RECORD.includes(path));

  const violations = await findViolationsOnRoutes(member, [
    ...paths,
    `/reports?year=${new Date().getFullYear() - 1}`,
    '/fund?id=overview',
    '/learn?tab=workshop',
    '/community?tab=introductions',
    '/discover?id=suggest',
    '/settings?id=delegates',
    '/settings?id=notifications',
  ]);
  await member.openSection('Favorites');
  await member.page
    .getByRole('button', { name: /^Recommend a grant to/, disabled: false })
    .first()
    .click();
  await member.pressButton(/^More options/);
  violations.push(...(await findViolations(member)));
  await member.pressButton(/^When: /);
  violations.push(...(await findViolations(member)));

  expect(violations).toEqual([]);
});

test('axe finds no violation on any staff screen', async ({ app, openApp }) => {
  test.slow();
  const staff = await openApp(await signInToDemo(app, 'staff@example.com'), '/staff');
  await expect(staff.getHeading('Console')).toBeVisible();
  expect(await findViolationsOnRoutes(staff, listRoutePaths('/staff/'))).toEqual([]);
});
