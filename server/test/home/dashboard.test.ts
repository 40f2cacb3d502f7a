import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createRandom } from '../../dev/demo/random';
import { createMember } from '../support/account-factories';
import { createReturn } from '../support/books-factories';
import { createDelegate, createFund, createGrant } from '../support/giving-factories';
import { createOutcome, createPaidGrant } from '../support/report-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { timeZone: 'Pacific/Auckland' } });

let fund;
beforeEach(async () => {
  app.clock.setTime('2026-11-15T00:00:00Z');
  fund = await createFund(app, { balanceMinor: 20_000_00 });
});

function readDashboard() {
  return fund.owner.call(homeEndpoints.getDashboard);
}

test('approval lowers the balance, submission available, and only payment counts as granted', async () => {
  await createGrant(app, fund, { amount_minor: 100_00 });
  await createGrant(app, fund, { amount_minor: 200_00, status: 'approved' });
  await createPaidGrant(app, fund, 400_00, '2026-04-01');

  expect(await readDashboard()).toMatchObject({
    balance_minor: 19_400_00,
    available_minor: 19_300_00,
    this_year: { year: 2026, total_minor: 400_00, grant_count: 1, by_interval: [0, 400_00, 0, 0] },
  });
});

test('after simultaneous payments, the running totals equal the reports', async () => {
  const random = createRandom(7);
  await Promise.all(
    Array.from({ length: 16 }, () => {
      const paidOn = random.pickItem(['2024-12-31', '2025-01-01', '2025-12-31', '2026-06-30']);
      const cause = random.pickItem(['arts', 'education']);
      return createPaidGrant(app, fund, random.drawInteger(100_00, 999_99), paidOn, { cause });
    }),
  );

  const { this_year, last_year } = await readDashboard();

  expect(await fund.owner.call(reportEndpoints.getReport, { year: 2026 })).toMatchObject(this_year);
  expect(await fund.owner.call(reportEndpoints.getReport, { year: 2025 })).toMatchObject(last_year);
});

test('the year changes at midnight in the organisation’s time zone', async () => {
  await createPaidGrant(app, fund, 400_00, '2025-12-31');

  app.clock.setTime('2025-12-31T11:00:00Z');

  expect(await readDashboard()).toMatchObject({
    this_year: { year: 2026, total_minor: 0 },
    last_year: { year: 2025, total_minor: 400_00 },
  });
});

test('the feed has the four latest outcomes', async () => {
  const grant = await createPaidGrant(app, fund, 400_00, '2020-01-01');
  for (const year of [2025, 2021, 2024, 2022, 2023])
    await createOutcome(app, grant, `${year}-01-01`);

  const { outcomes } = await readDashboard();

  expect(outcomes.map((outcome) => outcome.reported_on.slice(0, 4))).toEqual([
    '2025',
    '2024',
    '2023',
    '2022',
  ]);
});

test('the dashboard is a 404 to another member', async () => {
  const member = await createMember(app);

  expect((await member.request(homeEndpoints.getDashboard, { fund_id: fund.id })).status).toBe(404);
});

test('a goal holds no money', async () => {
  await fund.owner.call(homeEndpoints.setGoal, { id: fund.id, amount_minor: 50_000_00 });

  expect(await readDashboard()).toMatchObject({
    yearly_goal_minor: 50_000_00,
    available_minor: 20_000_00,
  });
});

test('the owner can remove the goal', async () => {
  await fund.owner.call(homeEndpoints.setGoal, { id: fund.id, amount_minor: 5000_00 });

  await fund.owner.call(homeEndpoints.removeGoal, { id: fund.id });

  expect((await readDashboard()).yearly_goal_minor).toBeNull();
});

test('progress is net of returns from this year’s grants only', async () => {
  await createReturn(
    app,
    await createPaidGrant(app, fund, 900_00, '2025-06-01'),
    900_00,
    '2026-02-01',
  );
  await createReturn(
    app,
    await createPaidGrant(app, fund, 500_00, '2026-01-01'),
    100_00,
    '2026-02-01',
  );

  expect((await readDashboard()).goal_progress_minor).toBe(400_00);
});

test('a delegate cannot set the goal', async () => {
  const delegate = await createDelegate(app, fund, 'recommend');

  const response = await delegate.request(homeEndpoints.setGoal, { id: fund.id, amount_minor: 1 });

  expect(response.status).toBe(403);
});

test.each([0, -1, 10.5, 10 ** 13 + 1])(
  'a goal of %d minor units is refused',
  async (amount_minor) => {
    const response = await fund.owner.request(homeEndpoints.setGoal, { id: fund.id, amount_minor });

    expect(response.status).toBe(400);
  },
);
