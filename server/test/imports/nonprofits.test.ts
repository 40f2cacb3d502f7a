import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { expect, test } from 'vitest';
import { createNonprofit } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function importNonprofits(...rows: string[]) {
  return importFile(app, 'nonprofits', [
    'name,registration_id,country,eligible,description,causes,themes',
    ...rows,
  ]);
}

async function findNonprofit(term: string) {
  const { items } = await app.staff.call(nonprofitEndpoints.searchNonprofits, { q: term });
  expect(items).toHaveLength(1);
  return app.staff.call(nonprofitEndpoints.getNonprofit, { id: items[0].id });
}

test.each([
  [
    'US',
    '000001234',
    '"Friends" of Pine Creek',
    ['', '000001234|"Friends" of Pine Creek|Salem|OR|United States|PC'],
  ],
  ['US', '010000001', 'QUARRY FUND', ['EIN,NAME,ICO,STATE,STATUS', '010000001,QUARRY FUND,,ME,01']],
  [
    'GB',
    '200001',
    'REED HALL',
    ['organisation_number\tregistered_charity_number\tcharity_name', '7\t200001\tREED HALL'],
  ],
  [
    'CA',
    '100000001RR0001',
    'Société du Lac',
    [
      'BN/Registration number:\tOrganization name:\tStatus: \tCountry:\t',
      '100000001RR0001\tSociété du Lac\tRegistered\tCA',
    ],
  ],
  [
    'AU',
    '11000000001',
    'Wattle Inc',
    ['ABN,Charity_Legal_Name,Other_Organisation_Names,Country', '11000000001,Wattle Inc,Wattle,'],
  ],
])(
  'a register of %s gives %s without any option',
  async (country, registration_id, name, lines) => {
    await importFile(app, 'nonprofits', lines);
    expect(await findNonprofit(registration_id)).toMatchObject({
      name,
      country,
      registration_id,
      causes: ['other'],
      vetted_on: null,
    });
  },
);

test('a file can say that a nonprofit is eligible', async () => {
  await importNonprofits('Sorrel Trust,,GH,Yes,,"Education; food and water",Wells');
  expect(await findNonprofit('sorrel')).toMatchObject({
    eligible: true,
    causes: ['education', 'food-and-water'],
    region: 'West Africa',
  });
  expect((await app.staff.call(nonprofitEndpoints.getThemes)).themes).toContain('Wells');
});

test('staff can say that every row is eligible', async () => {
  await importFile(app, 'nonprofits', ['Name', 'Tansy Trust'], {
    mappings: [
      { field: 'eligible', value: 'true' },
      { field: 'country', value: 'FR' },
    ],
  });
  expect(await findNonprofit('tansy')).toMatchObject({ eligible: true, country: 'FR' });
});

test('a later register adds and updates, and removes nothing', async () => {
  await importNonprofits('Umber One,301,US', 'Umber Two,302,US', 'Umber Gone,303,US');
  const report = await importNonprofits(
    'Umber One,301,US',
    'Umber Renamed,30-2,US',
    'Umber New,304,US',
  );
  expect(report).toMatchObject({ created: 1, updated: 1, unchanged: 1 });
  const { items } = await app.staff.call(nonprofitEndpoints.searchNonprofits, { q: 'umber' });
  expect(items.map((item) => item.name)).toEqual([
    'Umber Gone',
    'Umber New',
    'Umber One',
    'Umber Renamed',
  ]);
});

test('organisations that share an ID stay apart, also in a second import', async () => {
  const rows = ['Vetch Main,401,GB', 'Vetch Linked,401,GB', 'Vetch Main,401,GB'];
  expect(await importNonprofits(...rows)).toMatchObject({ created: 2, unchanged: 1 });
  expect(await importNonprofits(...rows)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
});

test('namesakes without an ID that differ in another cell are a problem', async () => {
  const report = await importFile(app, 'nonprofits', [
    'Name,Country,City',
    'St Anne’s,GB,Leeds',
    'St Anne’s,GB,York',
  ]);
  expect(report.problems).toMatchObject([{ row: 3, column: 'Name' }]);
});

test('a second import does not undo what staff wrote or decided', async () => {
  const row = 'WILLOW TRUST,501,GB,yes,From the register';
  await importNonprofits(row);
  const edits = { name: 'The Willow Trust', description: 'Visited in May', eligible: false };
  await app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id: (await findNonprofit('willow')).id,
    ...edits,
  });

  expect(await importNonprofits(row)).toMatchObject({ unchanged: 1 });
  expect(await findNonprofit('willow')).toMatchObject(edits);
});

test('a file fills the blanks of a nonprofit that staff added', async () => {
  await createNonprofit(app, { name: 'Yarrow Trust', country: 'GB', causes: ['arts'] });
  await importNonprofits('YARROW TRUST,,GB,,Runs a library,health');
  expect(await findNonprofit('yarrow')).toMatchObject({
    name: 'Yarrow Trust',
    description: 'Runs a library',
    causes: ['arts'],
  });
});

test('an unknown cause is a problem', async () => {
  expect((await importNonprofits('Zinnia Trust,,GB,,,Astrology')).problems).toMatchObject([
    { row: 2, column: 'causes' },
  ]);
});
