import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { toMinor } from '@philanthropy/core/money/minor';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { expect, test } from 'vitest';
import { getToday } from '../../src/services';
import { createMember, type Account } from '../support/account-factories';
import {
  buildGrantInput,
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
  type OwnedFund,
} from '../support/giving-factories';
import { holdFundLocks } from '../support/hold-fund-locks';
import { importFile } from '../support/import-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { createSchedule, runDueSchedules } from '../support/schedule-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);

/** Every write passes its access check before any commits. They queue for the locks in order. */
async function overlapWrites(funds: OwnedFund[], ...writes: (() => Promise<unknown>)[]) {
  const { waitUntilBlocked, releaseLocks } = await holdFundLocks(app, funds);
  const results = [];
  try {
    for (const startWrite of writes) {
      results.push(startWrite());
      await waitUntilBlocked(results.length);
    }
  } finally {
    await releaseLocks();
  }
  return Promise.all(results);
}

function handOverFund({ id }: OwnedFund, heir: Account) {
  return app.staff.call(successionEndpoints.handOverFund, {
    id,
    new_owner_id: heir.id,
    previous_owner_role: 'recommend',
    reason: 'Retirement.',
  });
}

function closeFund({ id }: OwnedFund) {
  return app.staff.request(fundEndpoints.setFundStatus, { id, status: 'closed' });
}

function deleteAccount(account: Account) {
  return account.request(leavingEndpoints.deleteAccount, { email: account.email });
}

function recommendGrant(account: Account, amountMinor: number) {
  return account.request(grantEndpoints.recommendGrant, buildGrantInput(nonprofit, amountMinor));
}

test('closing a pool, paying a run and an import all complete on the same funds', async () => {
  const pool = await createPool(app);
  const funds: OwnedFund[] = [];
  const grant_ids = [];
  while (funds.length < 4) {
    const fund = await createFund(app, { balanceMinor: 1000_00 });
    await createPledge(fund, pool, 300_00);
    grant_ids.push((await createGrant(app, fund, { status: 'approved' })).id);
    funds.push(fund);
  }
  const run = await app.staff.call(paymentEndpoints.createPaymentRun, { grant_ids });
  const rows = funds.map(({ id }) => `${id},2024-01-31,7.00`);

  await overlapWrites(
    funds,
    () => app.staff.call(poolEndpoints.closePool, { id: pool.id }),
    () => app.staff.call(paymentEndpoints.payRunGrants, { id: run.id }),
    () => importFile(app, 'contributions', ['Fund ID,Date,Amount', ...rows]),
  );

  for (const fund of funds) {
    expect(await readFund(fund)).toMatchObject({ available_minor: 507_00, paid_minor: 500_00 });
  }
});

test('an import cannot spend what an overlapping recommendation took', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const lines = ['Date,Amount,Recipient,Country', '2024-01-31,600.00,Harbour Choir,GB'];

  const [, report] = await overlapWrites(
    [fund],
    () => recommendGrant(fund.owner, 600_00),
    () => importFile(app, 'grants', lines, { fundId: fund.id }),
  );

  expect(report).toMatchObject({ problem_count: 1 });
  expect((await readFund(fund)).available_minor).toBe(400_00);
});

test('a schedule cannot spend what an overlapping pledge took', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const pool = await createPool(app);
  await createSchedule(app, fund, { starts_on: getToday(app) });

  await overlapWrites(
    [fund],
    () => createPledge(fund, pool, 600_00),
    () => runDueSchedules(app),
  );

  expect(await readFund(fund)).toMatchObject({ available_minor: 400_00, reserved_minor: 0 });
});

test('a fund does not close over an overlapping import', async () => {
  const fund = await createFund(app);

  const [, closing] = await overlapWrites(
    [fund],
    () => importFile(app, 'contributions', ['Date,Amount', '2024-01-31,7.00'], { fundId: fund.id }),
    () => closeFund(fund),
  );

  expect(closing).toMatchObject({ body: { error: 'fund_not_empty' } });
});

test('a delegate can delete their account while their recommendation is in flight', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const delegate = await createDelegate(app, fund, 'recommend');

  const responses = await overlapWrites(
    [fund],
    () => recommendGrant(delegate, 600_00),
    () => deleteAccount(delegate),
  );

  expect(responses).toMatchObject([{ status: 201 }, { status: 200 }]);
});

test('two owners who advise each other’s closed funds can leave at once', async () => {
  const [first, second] = [await createFund(app), await createFund(app)];
  await createDelegate(app, first, 'view', second.owner);
  await createDelegate(app, second, 'view', first.owner);
  await Promise.all([closeFund(first), closeFund(second)]);

  const responses = await overlapWrites(
    [first, second],
    () => deleteAccount(first.owner),
    () => deleteAccount(second.owner),
  );

  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test('the previous owner cannot make the heir named during a hand-over', async () => {
  const [fund, heir] = [await createFund(app), await createMember(app)];
  const change = { id: fund.id, default_recognition: 'named' } as const;

  await overlapWrites(
    [fund],
    () => handOverFund(fund, heir),
    () => fund.owner.request(fundEndpoints.updateFund, change),
  );

  expect((await readFund(fund)).default_recognition).toBe('anonymous');
});

test('the previous owner cannot pledge the heir’s money during a hand-over', async () => {
  const [fund, heir] = [await createFund(app, { balanceMinor: 1000_00 }), await createMember(app)];
  const { id } = await createPool(app);

  const [, pledge] = await overlapWrites(
    [fund],
    () => handOverFund(fund, heir),
    () => fund.owner.request(poolEndpoints.joinPool, { id, amount_minor: toMinor(600_00) }),
  );

  expect(pledge).toMatchObject({ status: 403 });
});

test('a named schedule that is created during a hand-over does not name the heir', async () => {
  const [fund, heir] = [await createFund(app), await createMember(app)];

  await overlapWrites(
    [fund],
    () => createSchedule(app, fund, { recognition: 'named' }),
    () => handOverFund(fund, heir),
  );

  const { items } = await heir.call(scheduleEndpoints.listSchedules);
  expect(items).toMatchObject([{ recognition: 'anonymous' }]);
});
