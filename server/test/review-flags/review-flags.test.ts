import { DAY_MS } from '@philanthropy/core/calendar/day';
import { reviewFlagEndpoints } from '@philanthropy/core/review-flags/endpoints';
import { beforeEach, expect, test } from 'vitest';
import {
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let fund;
let nonprofit_id;
beforeEach(async () => {
  fund = await createFund(app, { balanceMinor: 100_000_00 });
  nonprofit_id = (await createNonprofit(app)).id;
  for (const amount_minor of [100_00, 200_00, 300_00])
    await createGrant(app, fund, { nonprofit_id, amount_minor, status: 'approved' });
});

async function readFlagsOfNewGrant(options, givingFund = fund) {
  const { id } = await createGrant(app, givingFund, { nonprofit_id, ...options });
  return (await app.staff.call(reviewFlagEndpoints.getReviewFlags, { id })).flags;
}

test('an ordinary repeat grant has no flag', async () => {
  expect(await readFlagsOfNewGrant({ amount_minor: 999_99 })).toEqual([]);
});

test('a grant to a nonprofit that no fund has given to is flagged', async () => {
  expect(await readFlagsOfNewGrant({ nonprofit_id: (await createNonprofit(app)).id })).toEqual([
    'first_grant_ever',
  ]);
});

test("a fund's first grant to a known nonprofit is flagged", async () => {
  expect(await readFlagsOfNewGrant({}, await createFund(app, { balanceMinor: 1000_00 }))).toEqual([
    'first_grant_from_fund',
  ]);
});

test.each([
  [21, ['likely_duplicate']],
  [22, []],
])('the same amount %i days later has the flags %j', async (dayCount, expected) => {
  app.clock.advanceTime(dayCount * DAY_MS);

  expect(await readFlagsOfNewGrant({ amount_minor: 200_00 })).toEqual(expected);
});

test("five times the fund's median grant is flagged", async () => {
  expect(await readFlagsOfNewGrant({ amount_minor: 1000_00 })).toEqual(['large_amount']);
});

test.each([
  [29, ['new_delegate']],
  [31, []],
])('a delegate of %i days has the flags %j', async (dayCount, expected) => {
  const recommender = await createDelegate(app, fund, 'recommend');
  app.clock.advanceTime(dayCount * DAY_MS);

  expect(await readFlagsOfNewGrant({ recommender })).toEqual(expected);
});
