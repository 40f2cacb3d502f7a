import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { expect, test } from 'vitest';
import { createMember, createStaff } from '../support/account-factories';
import {
  createContribution,
  createDelegate,
  createFund,
  readFund,
} from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { timeZone: 'Pacific/Auckland' } });
const FUND_INPUT = {
  name: 'First Fund',
  mission: 'Do good.',
  focus_causes: ['arts'],
  currency: 'GBP',
};

test('a new fund is pending, empty and owned by the caller', async () => {
  const member = await createMember(app);

  expect(await member.request(fundEndpoints.createFund, FUND_INPUT)).toMatchObject({
    status: 201,
    body: { status: 'pending', balance_minor: 0, my_role: 'owner' },
  });
});

test('simultaneous set-ups by one member make one open fund', async () => {
  const member = await createMember(app);
  const responses = await Promise.all(
    [1, 2, 3].map(() => member.request(fundEndpoints.createFund, FUND_INPUT)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test.each([
  ['mission', 'x'.repeat(1001)],
  ['focus_causes', ['no-such-cause']],
  [
    'focus_causes',
    [
      'animals',
      'arts',
      'children',
      'climate',
      'community',
      'education',
      'health',
      'housing',
      'sport',
    ],
  ],
  ['currency', 'XXX'],
])('an invalid %s is a 400 that names the field', async (fieldName, value) => {
  const member = await createMember(app);
  const response = await member.request(fundEndpoints.createFund, {
    ...FUND_INPUT,
    [fieldName]: value,
  });

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fields)).toEqual([fieldName]);
  expect((await member.call(fundEndpoints.listMyFunds)).items).toEqual([]);
});

test('only the owner edits the mission', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'recommend');
  const change = { id: fund.id, mission: 'New mission.' };

  expect((await delegate.request(fundEndpoints.updateFund, change)).status).toBe(403);
  expect((await fund.owner.call(fundEndpoints.updateFund, change)).mission).toBe('New mission.');
});

test("someone else's fund is not found", async () => {
  const fund = await createFund(app);
  const otherMember = await createMember(app);

  expect((await otherMember.request(fundEndpoints.getFund, { fund_id: fund.id })).status).toBe(404);
});

test('fund_id defaults to the only fund that the caller advises', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');

  expect(await delegate.call(fundEndpoints.getFund)).toMatchObject({
    id: fund.id,
    my_role: 'view',
  });
});

test('a contribution raises the balance and the available amount', async () => {
  const fund = await createFund(app, { balanceMinor: 50_000_00 });

  expect(await readFund(fund)).toMatchObject({
    balance_minor: 50_000_00,
    available_minor: 50_000_00,
  });
});

test('a retried contribution is recorded once', async () => {
  const fund = await createFund(app);
  const input = { id: fund.id, amount_minor: 100_00, received_on: '2020-01-01' };
  await Promise.all(
    [1, 2].map(() =>
      app.staff.call(contributionEndpoints.recordContribution, input, {
        'idempotency-key': 'gift',
      }),
    ),
  );

  expect((await readFund(fund)).balance_minor).toBe(100_00);
});

test('staff cannot credit a fund that they advise', async () => {
  const fund = await createFund(app);
  const advisor = await createDelegate(app, fund, 'view', await createStaff(app));

  await expect(createContribution({ ...app, staff: advisor }, fund, 100_00)).rejects.toThrow(
    'own_fund',
  );
});

test("received_on is limited by today in the organisation's time zone", async () => {
  const fund = await createFund(app);
  app.clock.setTime('2026-12-31T20:00:00Z');

  expect((await createContribution(app, fund, 1, '2027-01-01')).received_on).toBe('2027-01-01');
  await expect(createContribution(app, fund, 1, '2027-01-02')).rejects.toThrow('received_on');
});

test('a fund refuses the contribution that would make its figures inexact', async () => {
  const fund = await createFund(app);
  for (let index = 0; index < 99; index++) await createContribution(app, fund, 10 ** 13);

  await expect(createContribution(app, fund, 10 ** 13)).rejects.toThrow('fund_limit_reached');
});
