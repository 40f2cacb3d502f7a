import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { expect, test } from 'vitest';
import { createFund, createGrant } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
app.clock.setTime('2026-06-01T12:00:00Z');
const fund = await createFund(app, { balanceMinor: 10_000_00 });
const submittedGrant = await createGrant(app, fund);
const artsGrant = await createGrant(app, fund, { cause: 'arts' });
const paidGrant = await createGrant(app, fund, { status: 'paid', paid_on: '2019-12-31' });

async function listGrantIds(input) {
  return (await fund.owner.call(grantEndpoints.listGrants, input)).items.map(({ id }) => id);
}

test('the year filter uses the day paid, else the day submitted', async () => {
  expect(await listGrantIds({ year: 2019 })).toEqual([paidGrant.id]);
  expect(await listGrantIds({ year: 2026 })).toEqual([artsGrant.id, submittedGrant.id]);
});

test('filters combine with AND', async () => {
  expect(await listGrantIds({ status: 'submitted', cause: 'education' })).toEqual([
    submittedGrant.id,
  ]);
});

test('the cursor continues where the page ended, and is null at the end', async () => {
  const firstPage = await fund.owner.call(grantEndpoints.listGrants, { limit: 2 });
  const lastPage = await fund.owner.call(grantEndpoints.listGrants, {
    limit: 2,
    cursor: firstPage.next_cursor,
  });

  expect(lastPage).toMatchObject({ items: [{ id: paidGrant.id }], next_cursor: null });
});

test.each([
  ['cursor', 'garbage'],
  ['limit', 101],
])('an invalid %s is a 400', async (fieldName, value) => {
  expect(
    (await fund.owner.request(grantEndpoints.listGrants, { [fieldName]: value })).body.fields,
  ).toHaveProperty(fieldName);
});
