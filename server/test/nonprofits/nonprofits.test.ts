import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const member = await createMember(app);
const school = await createNonprofit(app, {
  name: 'ÉCOLE VERTE',
  country: 'SN',
  causes: ['education'],
  registration_id: '00412',
  contact_email: 'office@example.test',
});
await createNonprofit(app, {
  name: '100% Sport',
  country: 'GH',
  causes: ['sport'],
  themes: ['Girls'],
});
await createNonprofit(app, {
  name: 'Lima Reads',
  country: 'PE',
  causes: ['education'],
  eligible: false,
});
await createNonprofit(app, { name: 'Unvetted Trust', eligible: undefined });

async function searchNames(input, account = member) {
  return (await account.call(nonprofitEndpoints.searchNonprofits, input)).items.map(
    ({ name }) => name,
  );
}

test.each([
  [{ q: 'ecole' }, ['ÉCOLE VERTE']],
  [{ q: '00412' }, ['ÉCOLE VERTE']],
  [{ q: '00%' }, ['100% Sport']],
  [{ q: 'l_ma' }, []],
  [{ cause: 'education', region: 'West Africa' }, ['ÉCOLE VERTE']],
  [{ country: 'PE' }, ['Lima Reads']],
  [{ theme: 'Girls' }, ['100% Sport']],
  [{}, ['100% Sport', 'ÉCOLE VERTE', 'Lima Reads']],
])('a search for %j finds %j', async (input, expected) => {
  expect(await searchNames(input)).toEqual(expected);
});

test('paging one at a time returns each nonprofit once', async () => {
  const names = [];
  let cursor;
  do {
    const page = await member.call(nonprofitEndpoints.searchNonprofits, { limit: 1, cursor });
    names.push(page.items[0].name);
    cursor = page.next_cursor;
  } while (cursor && names.length < 10);

  expect(names).toEqual(['100% Sport', 'ÉCOLE VERTE', 'Lima Reads']);
});

test("staff's list includes unvetted nonprofits", async () => {
  expect(await searchNames({}, app.staff)).toContain('Unvetted Trust');
});

test("a nonprofit's contact address is withheld from members", async () => {
  expect(
    (await member.call(nonprofitEndpoints.getNonprofit, { id: school.id })).contact_email,
  ).toBeNull();
});

test('an edit leaves the other fields alone', async () => {
  expect(
    await app.staff.call(nonprofitEndpoints.updateNonprofit, {
      id: school.id,
      impact_notes: '300 pupils.',
    }),
  ).toEqual({ ...school, impact_notes: '300 pupils.' });
});

test('a favorite is saved once, for its user only, until it is removed', async () => {
  const input = { nonprofit_id: school.id };
  await member.call(favoriteEndpoints.addFavorite, input);
  await member.call(favoriteEndpoints.addFavorite, input);

  expect((await member.call(favoriteEndpoints.listFavorites)).items).toMatchObject([
    { id: school.id, is_favorite: true },
  ]);
  expect((await app.staff.call(favoriteEndpoints.listFavorites)).items).toEqual([]);

  await member.call(favoriteEndpoints.removeFavorite, input);
  expect((await member.call(favoriteEndpoints.listFavorites)).items).toEqual([]);
});
