import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { jobs } from '../../server/src/features/features';
import { startWorker } from '../../server/src/jobs/worker';
import type { Account } from '../../server/test/support/account-factories';
import {
  startTestApp,
  type TestApp,
  type TestAppOptions,
} from '../../server/test/support/start-test-app';
import { AppPage } from './app-page';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

export const PHONE = { viewport: { width: 390, height: 844 } };

export interface BrowserTestApp extends TestApp {
  url: string;
  /** For set-up that runs jobs itself, and would race with the worker. */
  runWithoutWorker: (action: () => Promise<void>) => Promise<void>;
}

interface Fixtures {
  appOptions: TestAppOptions;
  /** The real server and its job worker, on a database of its own, serving the exported web app. */
  app: BrowserTestApp;
  /** Opens `path` on a device of its own, signed in as `account` unless that is null. */
  openApp: (
    account: Account | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<AppPage>;
}

export const test = base.extend<Fixtures>({
  appOptions: [{}, { option: true }],

  async app({ appOptions }, provide) {
    const app = await startTestApp({ webDirectory: WEB_DIRECTORY, ...appOptions });
    const url = await app.server.listen({ host: '127.0.0.1', port: 0 });
    app.config.publicUrl = url;
    // A recurring job would fire in whichever test happens to run at its minute.
    const jobsWithoutCron = jobs.map((job) => ({ ...job, cron: undefined }));
    let worker = await startWorker(app.pool, app, jobsWithoutCron);

    async function runWithoutWorker(action: () => Promise<void>) {
      await worker.stop();
      await action();
      worker = await startWorker(app.pool, app, jobsWithoutCron);
    }

    await provide({ ...app, url, runWithoutWorker });
    await worker.stop();
    await app.stop();
  },

  async openApp({ app, browser }, provide) {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async (account, path = '/', options = {}) => {
      const localStorage = account ? [{ name: 'session-token', value: account.token }] : [];
      const context = await browser.newContext({
        baseURL: app.url,
        storageState: { cookies: [], origins: [{ origin: app.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => uncaughtErrors.push(error.error().message));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) uncaughtErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return new AppPage(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
