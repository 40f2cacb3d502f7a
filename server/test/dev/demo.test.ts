import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { queueEndpoints } from '@philanthropy/core/queues/endpoints';
import { beforeAll, expect, test } from 'vitest';
import { openDemoDatabase } from '../../dev/demo-database';
import { seedDemo } from '../../dev/demo/seed-demo';
import { signIn } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
beforeAll(() => seedDemo(app, app.pool), 180_000);

test('the demo has work in every staff queue', async () => {
  const staff = await signIn(app, 'staff@example.com');

  expect(
    Object.entries(await staff.call(queueEndpoints.getQueueCounts)).filter(
      ([, count]) => count === 0,
    ),
  ).toEqual([]);
});

test.each([
  ['small-fund@example.com', 1000_00],
  ['empty-fund@example.com', 0],
])('%s has %i minor units available', async (email, expected) => {
  const owner = await signIn(app, email);

  expect((await owner.call(fundEndpoints.getFund)).available_minor).toBe(expected);
});

test('the dev entry point refuses to reset a database with data that it did not seed', async () => {
  await expect(openDemoDatabase(app.databaseUrl, { reset: true })).rejects.toThrow(
    'has data and is not a demo',
  );
});
