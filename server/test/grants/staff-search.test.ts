import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { expect, test } from 'vitest';
import { createFund, createGrant, createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const { id: nonprofit_id } = await createNonprofit(app, { name: 'Fundação Lima' });
const fund = await createFund(app, { balanceMinor: 10_000_00 });
const otherFund = await createFund(app, { balanceMinor: 10_000_00 });
const paidGrant = await createGrant(app, fund, { nonprofit_id, status: 'paid' });
const submittedGrant = await createGrant(app, otherFund, { nonprofit_id });
await createGrant(app, fund);

async function findGrantIds(input): Promise<string[]> {
  const { items } = await app.staff.call(grantEndpoints.listGrantQueue, input);
  return items.map(({ id }) => id);
}

test('a grant is found by the reference that its detail shows, in any case', async () => {
  const { origin } = await app.staff.call(grantEndpoints.getGrant, { id: paidGrant.id });
  expect(origin?.reference).toBe('G-000001');
  expect(await findGrantIds({ q: 'g-000001' })).toEqual([paidGrant.id]);
});

test('a search by name covers every fund and status, latest first', async () => {
  expect(await findGrantIds({ q: 'fundacao' })).toEqual([submittedGrant.id, paidGrant.id]);
});

test('a search by name continues on its second page', async () => {
  const input = { q: 'fundacao', limit: 1 };
  const { next_cursor } = await app.staff.call(grantEndpoints.listGrantQueue, input);

  expect(await findGrantIds({ ...input, cursor: next_cursor })).toEqual([paidGrant.id]);
});

test.each([300, 6000])('a grant is found behind %i other matching names', async (nameCount) => {
  await app.pool.query(
    `INSERT INTO nonprofits (name, search_text, country, region, causes)
    SELECT 'A Lima', 'a lima', 'PE', 'South America', '{other}' FROM generate_series(1, $1)`,
    [nameCount],
  );

  expect(await findGrantIds({ q: 'lima' })).toEqual([submittedGrant.id, paidGrant.id]);
});

test('the grants of one nonprofit cover every fund and status', async () => {
  expect(await findGrantIds({ nonprofit_id })).toEqual([submittedGrant.id, paidGrant.id]);
});

test.each(['G-999999999999999', 'No such name'])('a search for %s finds nothing', async (q) => {
  expect(await findGrantIds({ q })).toEqual([]);
});
