import { expect, test } from 'vitest';
import { createFund, createGrant } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

test('an owner hears of each step from application to payment', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await createGrant(app, fund, { status: 'paid' });

  expect((await readNotifications(app, fund.owner)).map(({ title }) => title)).toEqual([
    'A grant was paid',
    'A grant was approved',
    'A contribution has arrived',
    'Your fund is open',
    'Your application was approved',
  ]);
  expect(app.mailer.listMail(fund.owner.email)).toHaveLength(5);
});
