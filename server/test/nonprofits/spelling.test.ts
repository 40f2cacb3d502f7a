import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const member = await createMember(app);
await createNonprofit(app, { name: 'Harbour Children’s Foundation', country: 'GB' });
await createNonprofit(app, { name: 'Water Trust' });
await createNonprofit(app, { name: 'Secretive Benefactors', eligible: undefined });

async function getCorrection(input) {
  return (await member.call(nonprofitEndpoints.searchNonprofits, input)).corrected_q;
}

test.each([
  ['foundaton', 'foundation'],
  ['Harbor Chidlren’s', "harbour children's"],
  ['water trusst', 'water trust'],
])('"%s" is corrected to "%s"', async (q, expected) => {
  expect(await getCorrection({ q })).toBe(expected);
});

test('a search with a match has no correction', async () => {
  expect(await getCorrection({ q: 'foundatio' })).toBeUndefined();
});

test('a term that resembles no word has no correction', async () => {
  expect(await getCorrection({ q: 'xylophone' })).toBeUndefined();
});

test('a correction that finds nothing under the filters is not offered', async () => {
  expect(await getCorrection({ q: 'foundaton', country: 'PE' })).toBeUndefined();
});

test('a word from the name of an unvetted nonprofit is not offered', async () => {
  expect(await getCorrection({ q: 'benefacters' })).toBeUndefined();
});

test('vetting a nonprofit makes its words available', async () => {
  const { id } = await createNonprofit(app, { name: 'Lighthouse Keepers', eligible: undefined });
  await app.staff.call(nonprofitEndpoints.updateNonprofit, { id, eligible: true });

  expect(await getCorrection({ q: 'lighthuose' })).toBe('lighthouse');
});

test('a former name is not offered', async () => {
  const { id } = await createNonprofit(app, { name: 'Meadowlark Society' });
  await app.staff.call(nonprofitEndpoints.updateNonprofit, { id, name: 'Songbird Society' });

  expect(await getCorrection({ q: 'medowlark' })).toBeUndefined();
});
