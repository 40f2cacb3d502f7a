import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createFund, createNonprofit, readFund, type OwnedFund } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let fund: OwnedFund;
beforeEach(async () => {
  fund = await createFund(app, { currency: 'GBP', balanceMinor: 1000_00 });
});

function importGrants(...lines: string[]) {
  return importFile(app, 'grants', lines, { fundId: fund.id });
}

/** One grant for each `name,registration ID,country`. */
function importGrantsTo(...recipients: string[]) {
  return importGrants(
    'Date,Amount,Recipient,Registration number,Country',
    ...recipients.map((recipient) => `2020-05-01,5,${recipient}`),
  );
}

async function listGrants() {
  return (await fund.owner.call(grantEndpoints.listGrants)).items;
}

test('a 360Giving row arrives as a paid grant of the amount awarded', async () => {
  await importGrants(
    'Identifier,Title,Description,Currency,Amount Applied For,Amount Awarded,Award Date,Recipient Org:Name,Recipient Org:Country',
    '360G-x-1,Choir,"Robes\nand music",GBP,900,250.5,26/03/2019 00:00,Mill Lane Choir,England',
  );
  expect(await listGrants()).toMatchObject([
    {
      status: 'paid',
      amount_minor: 250_50,
      paid_on: '2019-03-26',
      nonprofit_name: 'Mill Lane Choir',
      purpose: 'Robes\nand music',
    },
  ]);
  expect(await readFund(fund)).toMatchObject({ available_minor: 749_50, paid_minor: 250_50 });
});

test('a missing cause, restriction and purpose get their defaults', async () => {
  await importGrantsTo('Defaults Trust,,GB');
  expect(await listGrants()).toMatchObject([
    { cause: 'other', restriction: 'general', purpose: '' },
  ]);
});

test('a past grant is exempt from the minimum, eligibility and length rules', async () => {
  const { id } = await createNonprofit(app, { name: 'Lapsed Society', eligible: false });
  await importGrants(
    'Date,Amount,Recipient,Purpose',
    `2020-05-01,1,lapsed society,${'x'.repeat(900)}`,
  );
  expect(await listGrants()).toMatchObject([
    { nonprofit_id: id, amount_minor: 1_00, purpose: 'x'.repeat(900) },
  ]);
});

test('the row at which the fund runs out is a problem', async () => {
  const report = await importGrants(
    'Date,Amount,Recipient,Country',
    ...[600, 400, 0.01, 5].map((amount) => `2020-05-01,${amount},Big Trust,GB`),
  );
  expect(report.problems).toMatchObject([{ row: 4, column: 'Amount' }]);
  expect(await listGrants()).toEqual([]);
});

test('a file that emptied the fund can be imported again without a problem', async () => {
  const lines = ['Date,Amount,Recipient,Country', '2020-05-01,1000,Whole Trust,GB'];
  await importGrants(...lines);
  expect(await importGrants(...lines)).toMatchObject({
    problems: [],
    unchanged: 1,
    related_created: 0,
  });
});

test('a grant that the source marks as unpaid is a problem', async () => {
  const report = await importGrants(
    'Date,Amount,Recipient,Country,Status',
    '2020-05-01,5,Some Trust,GB,Declined',
  );
  expect(report.problems).toMatchObject([{ row: 2, column: 'Status' }]);
});

test('a new recipient waits for vetting', async () => {
  await importGrantsTo('Newcomers Trust,,Kenya');
  const [{ nonprofit_id }] = await listGrants();
  expect(await app.staff.call(nonprofitEndpoints.getNonprofit, { id: nonprofit_id })).toMatchObject(
    { eligible: false, vetted_on: null, region: 'East Africa' },
  );
});

test('a new recipient without a country is added with none recorded', async () => {
  await importGrantsTo('Stateless Trust,,');
  const [{ nonprofit_id }] = await listGrants();
  expect(await app.staff.call(nonprofitEndpoints.getNonprofit, { id: nonprofit_id })).toMatchObject(
    { country: 'ZZ', region: 'Not recorded' },
  );
});

test.each([
  ['one ID and different names', ['Ash Trust,1100001,GB', 'Beech Trust,1100001,GB'], 2],
  ['one name and different IDs', ['Cedar Trust,1100002,GB', 'Cedar Trust,1100003,GB'], 2],
  ['one name in different countries', ['Elm Trust,,GB', 'Elm Trust,,KE'], 2],
  ['one name and no country', ['Gum Trust,,', 'Gum Trust,,'], 1],
  ['one name in different letter cases', ['Fir Trust,,GB', 'FIR TRUST,,UK'], 1],
  ['one name with and without its ID', ['Hazel Trust,n/a,GB', 'Hazel Trust,1100004,GB'], 1],
])('recipients with %s', async (_name, recipients, expectedCount) => {
  expect(await importGrantsTo(...recipients)).toMatchObject({
    problems: [],
    related_created: expectedCount,
  });
});

test('a register number finds a nonprofit under another name', async () => {
  const { id } = await createNonprofit(app, {
    name: 'The Larch Charity',
    country: 'GB',
    registration_id: '1100005',
  });
  await importGrantsTo('Larch,GB-CHC-1100005,');
  expect(await listGrants()).toMatchObject([{ nonprofit_id: id }]);
});

test('a made-up ID from an earlier file does not merge two organisations', async () => {
  await importGrantsTo('Maple Trust,ORG-1,GB');
  expect(await importGrantsTo('Oak Trust,ORG-1,GB')).toMatchObject({ related_created: 1 });
});

test('a register gives a recipient its missing country, and does not add it again', async () => {
  await importGrantsTo('Yew Trust,1100099,');
  await importFile(app, 'nonprofits', ['Name,Registration number,Country', 'Yew Trust,1100099,KE']);

  expect(
    (await app.staff.call(nonprofitEndpoints.searchNonprofits, { q: '1100099' })).items,
  ).toMatchObject([{ country: 'KE', region: 'East Africa' }]);
});
