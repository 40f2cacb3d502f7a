import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
for (const name of ['北京教育基金会', '基础金融', 'Фонд Мир', 'The 4-H Club', 'Arts & Co-op']) {
  await createNonprofit(app, { name, registration_id: null });
}

test.each([
  ['基金', ['北京教育基金会']],
  ['北', ['北京教育基金会']],
  ['基', ['北京教育基金会', '基础金融']],
  ['МИ', ['Фонд Мир']],
  ['4-h', ['The 4-H Club']],
  ['&', ['Arts & Co-op']],
  ['--', []],
])('"%s", which has no trigram, finds %j', async (q, expectedNames) => {
  const { items } = await app.staff.call(nonprofitEndpoints.searchNonprofits, { q });

  expect(items.map((item) => item.name)).toEqual(expectedNames);
});

test('the index keys of a text include those of each of its substrings', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 -%\\基🎒'), maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(text, text, text, async (prefix, term, suffix) => {
      const { rows } = await app.pool.query(
        'SELECT list_symbol_grams($1) @> list_symbol_grams($2) AS is_found',
        [prefix + term + suffix, term],
      );
      expect(rows).toEqual([{ is_found: true }]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
