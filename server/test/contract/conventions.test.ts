import { expect, test } from 'vitest';
import { FUND, NONPROFIT, setUpOutsideClient } from './outside-client';

const { anonymous, staff, signIn, createMember, createOwner, buildGrant, payGrant } =
  await setUpOutsideClient();

const owner = await createOwner();
const newUser = await signIn();

test.each([
  [
    400,
    { error: 'invalid_input', fields: { amount_minor: expect.any(String) } },
    owner,
    10 ** 13 + 1,
  ],
  [401, { error: 'unauthorized' }, anonymous, -1],
  [403, { error: 'not_approved' }, newUser, -1],
  [404, { error: 'not_found' }, staff, 100_00],
  [409, { error: 'insufficient_available', available_minor: 1000_00 }, owner, 1000_01],
  [409, { error: 'below_minimum' }, owner, 99_99],
])('a refusal is %i %j', async (status, expected, caller, amountMinor) => {
  expect(await caller.expectStatus(status, 'POST /grants', buildGrant(amountMinor))).toMatchObject(
    expected,
  );
});

test('text is trimmed, and a line break in a name becomes a space', async () => {
  const { name } = await owner.call('PATCH /funds/{id}', {
    id: owner.fundId,
    name: ' Open\r\nField ',
  });

  expect(name).toBe('Open Field');
});

test('an empty filter is no filter', async () => {
  const page = await owner.call('GET /nonprofits', { q: '', cause: '', region: '', cursor: '' });

  expect(page).toEqual(await owner.call('GET /nonprofits'));
});

test('null in a create leaves an optional field unset', async () => {
  const nonprofit = await staff.create('POST /nonprofits', { ...NONPROFIT, region: null });

  expect(nonprofit.region).toBe('West Africa');
});

const { fundId, contributionId, ...donor } = await createOwner(5000_00);
const grant = await payGrant(await donor.create('POST /grants', buildGrant(100_00)));
const pool = { name: 'Choirs', currency: 'USD', target_minor: 1000_00 };
const group = { name: 'Film', topic: 'Access', member_ids: [donor.id] };
const poolId = (await staff.create('POST /pools', pool)).id;
const groupId = (await staff.create('POST /groups', group)).id;
const occasion = { title: 'Spring', starts_at: '2099-05-01T19:00:00+01:00', capacity: 2 };
const day = '2024-06-01';

test.each([
  ['POST /funds', await createMember(), FUND, { name: 'Other' }],
  [
    'POST /funds/{id}/delegates',
    donor,
    { id: fundId, email: 'agent@example.test', role: 'view' },
    { role: 'recommend' },
  ],
  ['POST /nonprofits', staff, NONPROFIT, { name: 'Other' }],
  ['POST /grants', donor, buildGrant(100_00), { purpose: 'Other' }],
  [
    'POST /grants/{id}/returns',
    staff,
    { id: grant.id, amount_minor: 1, returned_on: day, reason: 'Unspent' },
    { amount_minor: 2 },
  ],
  [
    'POST /grants/{id}/outcomes',
    staff,
    { id: grant.id, summary: 'Good', reported_on: day },
    { summary: 'Other' },
  ],
  ['POST /pools', staff, pool, { name: 'Other' }],
  ['POST /pools/{id}/pledges', donor, { id: poolId, amount_minor: 1 }, { amount_minor: 2 }],
  [
    'POST /events',
    staff,
    { ...occasion, kind: 'summit', city: 'Accra', invite_only: false },
    { capacity: 3 },
  ],
  [
    'POST /workshops',
    staff,
    { ...occasion, series: 'One', join_url: 'https://example.test' },
    { capacity: 3 },
  ],
  ['POST /groups', staff, group, { name: 'Other' }],
  ['POST /groups/{id}/posts', donor, { id: groupId, body: 'Hello' }, { body: 'Other' }],
  [
    'POST /funds/{id}/contributions',
    staff,
    { id: fundId, amount_minor: 10 ** 13, received_on: day },
    { amount_minor: 2 },
  ],
  [
    'POST /contributions/{id}/reversal',
    staff,
    { id: contributionId, reason: 'Bounced' },
    { reason: 'Other' },
  ],
])('%s ties an Idempotency-Key to one record and one body', async (key, caller, input, change) => {
  const headers = { 'Idempotency-Key': 'one key for every endpoint' };
  const { id } = await caller.expectStatus(201, key, input, headers);

  expect(id).toEqual(expect.any(String));
  expect(await caller.expectStatus(201, key, input, headers)).toMatchObject({ id });
  expect(await caller.expectStatus(422, key, { ...input, ...change }, headers)).toEqual({
    error: 'idempotency_mismatch',
  });
});
