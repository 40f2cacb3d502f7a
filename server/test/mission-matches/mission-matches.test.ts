import { DAY_MS } from '@philanthropy/core/calendar/day';
import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { missionMatchEndpoints } from '@philanthropy/core/mission-matches/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createFund, createGrant, createNonprofit } from '../support/giving-factories';
import { createPool } from '../support/pool-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let causeCount = 0;

/** Each test has causes of its own, so it matches nothing that another test created. */
async function createCause() {
  return (await app.staff.call(causeEndpoints.createCause, { label: `Cause ${++causeCount}` }))
    .slug;
}

let cause;
let fund;
beforeEach(async () => {
  cause = await createCause();
  fund = await createFund(app, { focus_causes: [cause], balanceMinor: 5000_00 });
});

afterEach(async () => {
  app.clock.setTime(new Date());
  await app.staff.call(flagEndpoints.updateFlags, { pools: true });
});

async function getMatches(owner = fund.owner) {
  return (await owner.call(missionMatchEndpoints.getMissionMatches)).matches;
}

async function payGrantTo(nonprofitInput) {
  const { id } = await createNonprofit(app, nonprofitInput);
  await createGrant(app, fund, { nonprofit_id: id, status: 'paid' });
}

function createMatchingPool(input = {}) {
  return createPool(app, { name: 'Safe Pitches', causes: [cause], ...input });
}

function createGuide(input = {}) {
  return app.staff.call(libraryEndpoints.createResource, {
    kind: 'guide',
    title: 'Funding coaches',
    body: 'Text.',
    causes: [cause],
    published: true,
    ...input,
  });
}

test('a nonprofit matches through a focus cause', async () => {
  const { id, name } = await createNonprofit(app, {
    causes: ['arts', cause],
    description: 'Free tuition.',
  });

  expect(await getMatches()).toEqual([
    {
      kind: 'nonprofit',
      id,
      title: name,
      summary: 'Free tuition.',
      cause,
      reason: 'focus_cause',
      region: 'West Africa',
    },
  ]);
});

test.each([
  ['is not eligible', { eligible: false }],
  ['is not vetted', { eligible: undefined }],
  ['has other causes', { causes: ['animals'] }],
])('a nonprofit that %s is left out', async (_, input) => {
  await createNonprofit(app, { causes: [cause], ...input });

  expect(await getMatches()).toEqual([]);
});

test('a nonprofit whose vetting has expired is left out', async () => {
  await createNonprofit(app, { causes: [cause] });

  app.clock.advanceTime(370 * DAY_MS);

  expect(await getMatches()).toEqual([]);
});

test('a nonprofit that the fund already supports is left out', async () => {
  await payGrantTo({ causes: [cause] });

  expect(await getMatches()).toEqual([]);
});

test('a nonprofit matches through a cause of past giving', async () => {
  const pastCause = await createCause();
  await payGrantTo({ causes: [pastCause], country: 'GH' });
  const { id } = await createNonprofit(app, { causes: [pastCause], country: 'PE' });

  expect(await getMatches()).toMatchObject([{ id, cause: pastCause, reason: 'past_cause' }]);
});

test('the cause and region of a past grant rank first', async () => {
  await payGrantTo({ causes: [cause], country: 'GH' });
  for (const country of ['PE', 'SN', 'JP'])
    await createNonprofit(app, { causes: [cause], country });

  expect((await getMatches())[0]).toMatchObject({ reason: 'past_region', region: 'West Africa' });
});

test('a main cause ranks above a secondary one', async () => {
  await createNonprofit(app, { causes: ['arts', cause] });
  const { id } = await createNonprofit(app, { causes: [cause, 'arts'] });
  await createNonprofit(app, { causes: ['arts', cause] });

  expect((await getMatches())[0].id).toBe(id);
});

test('a cause with many nonprofits does not displace a cause with one', async () => {
  const rareCause = await createCause();
  const { owner } = await createFund(app, { focus_causes: [cause, rareCause] });
  await createNonprofit(app, { causes: [rareCause] });
  for (let count = 0; count < 6; count++) await createNonprofit(app, { causes: [cause] });

  expect((await getMatches(owner)).map((match) => match.cause)).toEqual([
    cause,
    rareCause,
    cause,
    cause,
  ]);
});

test('a fund with no causes and no grants has no matches', async () => {
  const { owner } = await createFund(app, { focus_causes: [] });

  expect(await getMatches(owner)).toEqual([]);
});

test('an open pool matches', async () => {
  const { id } = await createMatchingPool();

  expect(await getMatches()).toMatchObject([{ kind: 'pool', id, reason: 'focus_cause' }]);
});

test('a pool in another currency is left out', async () => {
  await createMatchingPool({ currency: 'GBP' });

  expect(await getMatches()).toEqual([]);
});

test.each([
  ['it is closed', ({ id }) => app.staff.call(poolEndpoints.closePool, { id })],
  [
    'the fund has joined it',
    ({ id }) => fund.owner.call(poolEndpoints.joinPool, { id, amount_minor: 100_00 }),
  ],
  ['pools are switched off', () => app.staff.call(flagEndpoints.updateFlags, { pools: false })],
])('a pool is left out once %s', async (_, applyChange) => {
  await applyChange(await createMatchingPool());

  expect(await getMatches()).toEqual([]);
});

test('a published guide matches', async () => {
  const { id } = await createGuide();

  expect(await getMatches()).toMatchObject([{ kind: 'guide', id, title: 'Funding coaches' }]);
});

test('a draft guide is left out', async () => {
  await createGuide({ published: false });

  expect(await getMatches()).toEqual([]);
});

test('the matches of another member’s fund are not found', async () => {
  const member = await createMember(app);

  expect(
    (await member.request(missionMatchEndpoints.getMissionMatches, { fund_id: fund.id })).status,
  ).toBe(404);
});
