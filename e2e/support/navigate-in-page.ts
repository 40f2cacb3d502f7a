import type { Page } from '@playwright/test';

/** Changes the address as the browser's history does, which is far cheaper than a page load. */
export function navigateInPage(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
