import { afterAll } from 'vitest';
import { startTestApp, type TestAppOptions } from './start-test-app';

/** One server and database for the calling test file. */
export async function setUpTestApp(options?: TestAppOptions) {
  const app = await startTestApp(options);
  afterAll(() => app.stop());
  return app;
}
