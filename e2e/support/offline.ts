import type { AppPage } from './app-page';

export const INSTALLED_APP = { serviceWorkers: 'allow' } as const;

export async function waitForStoredText({ page }: AppPage, text: string) {
  await page.waitForFunction(
    (expected) => localStorage.getItem('private:queries')?.includes(expected),
    text,
  );
}

export function listStorageKeys({ page }: AppPage) {
  return page.evaluate(() => Object.keys(localStorage));
}

/** Needs a page opened with INSTALLED_APP. */
export async function restartOffline({ page }: AppPage) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
}
