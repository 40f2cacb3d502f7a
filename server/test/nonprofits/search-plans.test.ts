import { randomUUID } from 'node:crypto';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { expect, test } from 'vitest';
import { buildSearchText } from '../../src/features/nonprofits/derived-columns';
import { createMember } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';

// More rows than one walk of the name order reads, so that each way of finding a page is used.
const ROW_COUNT = 3000;

function buildName(index: number): string {
  const words = [
    index < 2800 ? 'alpha' : 'zion',
    String(index).padStart(4, '0'),
    index % 3 === 0 && 'common',
    index % 400 === 1 && 'rare',
    index % 500 === 2 && 'zion',
    (index < 20 || index > 2900) && 'clustered',
  ];
  return words.filter(Boolean).join(' ');
}

const app = await setUpTestApp();
const member = await createMember(app);
const { rows: sampledRows } = await app.pool.query(`
  SELECT id FROM generate_series(1, 200000) number, CAST(md5(number::text) AS uuid) id
  WHERE uuid_hash(id) % 256 = 0`);
const rows = Array.from({ length: ROW_COUNT }, (_, index) => ({
  // Every fifth row is in the sample index, so "common" and "clustered" always start a walk.
  id: index % 5 === 0 ? sampledRows[index / 5].id : randomUUID(),
  name: buildName(index),
  search_text: buildSearchText(buildName(index), null),
  country: index % 40 === 0 ? 'GH' : 'GB',
  region: 'Worldwide',
  causes: ['other'],
  vetted_on: index % 7 === 0 ? null : '2024-01-01',
}));
await app.db.insertInto('nonprofits').values(rows).execute();

async function searchAllPages(input) {
  const names = [];
  let cursor;
  do {
    const page = await member.call(nonprofitEndpoints.searchNonprofits, { ...input, cursor });
    names.push(...page.items.map((item) => item.name));
    cursor = page.next_cursor;
  } while (cursor);
  return names;
}

test.each([
  { q: 'common' },
  { q: 'rare' },
  { q: 'zion' },
  { q: 'zi' },
  { q: 'clustered' },
  { country: 'GH' },
  { q: 'common', country: 'GH' },
])('paging through %j returns every vetted match in name order', async (input) => {
  const expectedNames = rows
    .filter((row) => row.vetted_on && row.name.includes(input.q ?? ''))
    .filter((row) => !input.country || row.country === input.country)
    .map((row) => row.name);

  expect(await searchAllPages(input)).toEqual(expectedNames);
});

test('a term of two letters does not match inside a word', async () => {
  expect(await searchAllPages({ q: 'mm' })).toEqual([]);
});
