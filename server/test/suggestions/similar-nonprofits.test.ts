import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const LISTED_NAME = 'The St. Mary’s Boys & Girls Club';
await createNonprofit(app, { name: LISTED_NAME, registration_id: 'CG-1042' });
await createNonprofit(app, { name: 'ÉCOLE VERTE', eligible: undefined });
await createNonprofit(app, { name: 'Світанок' });

async function findNames(input, account = app.staff) {
  const { nonprofits } = await account.call(suggestionEndpoints.findSimilarNonprofits, {
    country: 'GH',
    ...input,
  });
  return nonprofits.map((nonprofit) => nonprofit.name);
}

test.each([
  ['other punctuation', { name: 'St Marys Boys and Girls Club' }],
  ['a legal suffix', { name: 'St Mary’s Boys & Girls Club Inc' }],
  ['a typing error', { name: 'St Mary’s Boys & Grils Club' }],
  ['its registration ID alone', { name: 'Unrelated', registration_id: 'cg 1042' }],
])('a duplicate is found with %s', async (_, input) => {
  expect(await findNames(input)).toEqual([LISTED_NAME]);
});

test.each([
  ['an unrelated name', { name: 'St Andrew Hospice' }],
  ['another country', { name: LISTED_NAME, country: 'KE' }],
  ['punctuation alone', { name: '%' }],
])('nothing is found for %s', async (_, input) => {
  expect(await findNames(input)).toEqual([]);
});

test('a name in another script is found', async () => {
  expect(await findNames({ name: 'СВІТАНОК' })).toEqual(['Світанок']);
});

test('staff find unvetted nonprofits', async () => {
  expect(await findNames({ name: 'Ecole Verte' })).toEqual(['ÉCOLE VERTE']);
});

test('members do not find unvetted nonprofits', async () => {
  expect(await findNames({ name: 'Ecole Verte' }, await createMember(app))).toEqual([]);
});
