import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '../../server/dev/demo/seed-demo';
import { signIn } from '../../server/test/support/account-factories';
import type { AppPage } from './app-page';
import { expect, type BrowserTestApp } from './fixtures';
import { navigateInPage } from './navigate-in-page';

const ROUTES_DIRECTORY = new URL('../../app/src/app/(member)/', import.meta.url);

/** The path of each route file directly under `prefix`, so that a new screen is audited too. */
export function listRoutePaths(prefix: '/' | '/staff/'): string[] {
  return readdirSync(new URL(`.${prefix}`, ROUTES_DIRECTORY))
    .filter((fileName) => /^[a-z-]+\.tsx$/.test(fileName))
    .map((fileName) => prefix + fileName.replace(/(index)?\.tsx$/, ''));
}

export async function signInToDemo(app: BrowserTestApp, email: string) {
  await app.runWithoutWorker(() => seedDemo(app, app.pool));
  return signIn(app, email);
}

async function waitUntilLoaded({ page }: AppPage) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** One line for each element that fails an axe rule on the current screen. */
export async function findViolations({ page }: AppPage): Promise<string[]> {
  // Parsing axe again for every screen would take far longer than running it.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* already loaded */' : undefined;
  // Legacy mode skips a second page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false, selectors: false })
    .analyze();
  const { pathname } = new URL(page.url());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${pathname} ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Runs axe on each of `paths`. Where a path selects no record, its list's first row is opened. */
export async function findViolationsOnRoutes(user: AppPage, paths: string[]): Promise<string[]> {
  const violations = [];
  await waitUntilLoaded(user);
  for (const path of paths) {
    await navigateInPage(user.page, path);
    await waitUntilLoaded(user);
    const firstRow = user.listPane.getByTestId('list-row').getByRole('button').first();
    if (!path.includes('id=') && (await firstRow.isVisible())) {
      await firstRow.click();
      await waitUntilLoaded(user);
    }
    violations.push(...(await findViolations(user)));
  }
  return violations;
}
