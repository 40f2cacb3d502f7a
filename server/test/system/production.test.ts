import { expect, test, vi } from 'vitest';
import { extractCode } from '../stand-ins/mailbox';
import { createTemporaryDatabase, dropDatabase } from '../support/databases';
import {
  buildProductionSettings,
  runAdminCommand,
  spawnEntryPoint,
  startProductionServer,
  startSmtpServer,
} from '../support/processes';

function postJson(url, body) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('staff made by add-staff sign in with a code that arrives through a real SMTP server', async ({
  onTestFinished,
}) => {
  const email = 'first.staff@example.test';
  const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  onTestFinished(() => dropDatabase(databaseUrl));
  const smtp = await startSmtpServer();
  onTestFinished(smtp.stop);
  expect((await runAdminCommand(databaseUrl, 'add-staff', email)).exitCode).toBe(0);
  const server = await startProductionServer(buildProductionSettings(databaseUrl, smtp.url));
  onTestFinished(() => server.child.kill() && server.exit);

  await postJson(`${server.url}/api/auth/code`, { email });
  const mail = await vi.waitUntil(() => smtp.messages[0], { timeout: 20_000 });
  const response = await postJson(`${server.url}/api/auth/verify`, {
    email,
    code: extractCode(mail),
  });

  expect(mail.to).toBe(email);
  expect((await response.json()).user).toMatchObject({ role: 'staff', status: 'approved' });
});

test.each([
  [{ SMTP_URL: '' }, 'SMTP_URL is required'],
  [
    { TOKEN_SECRET: 'development-only-secret-refused-in-production' },
    'TOKEN_SECRET is the development secret',
  ],
])('with %j the server stops and says why', async (overrides, expected) => {
  const settings = {
    ...buildProductionSettings('postgres://127.0.0.1/unused', 'smtp://127.0.0.1'),
    ...overrides,
  };

  expect(await spawnEntryPoint('src/main.ts', settings).exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining(expected),
  });
});
