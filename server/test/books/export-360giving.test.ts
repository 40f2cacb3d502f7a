import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { expect, test } from 'vitest';
import { findCharityNumber, findOrgIdentifier } from '../../src/features/books/org-identifier';
import { createMember } from '../support/account-factories';
import { createReturn, US_ORGANISATION } from '../support/books-factories';
import { createFund, createGrant, createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
await app.staff.call(organisationEndpoints.updateOrganisation, US_ORGANISATION);

const owner = await createMember(app, { display_name: 'Zephyr Owner' });
const fund = await createFund(app, { owner, name: 'Zephyr Fund', balanceMinor: 10_000_00 });
const nonprofit = await createNonprofit(app, { country: 'GB', registration_id: '1234567' });
const grant = await createGrant(app, fund, {
  nonprofit_id: nonprofit.id,
  amount_minor: 276_40,
  purpose: 'Zephyr purpose',
  dedication: 'Zephyr dedication',
  recognition: 'named',
  status: 'paid',
  paid_on: '2024-12-31',
});
await createReturn(app, grant, 76_30);
await createGrant(app, fund, { status: 'paid', paid_on: '2025-01-01' });
await createGrant(app, fund, { status: 'approved' });

async function readExport(year) {
  return (await app.staff.call(bookEndpoints.export360Giving, { year })).toString();
}

test("the export holds the year's paid grants, with the organisation as funder", async () => {
  expect(JSON.parse(await readExport(2024)).grants).toEqual([
    {
      id: '360G-larkspur-G-000001',
      title: 'Grant to Riverbend Youth Arts',
      description: 'A grant to Riverbend Youth Arts for general support.',
      currency: 'USD',
      amountAwarded: 276.4,
      amountDisbursed: 200.1,
      awardDate: '2024-12-31',
      recipientOrganization: [
        {
          id: 'GB-CHC-1234567',
          name: 'Riverbend Youth Arts',
          charityNumber: '1234567',
          addressCountry: 'United Kingdom',
        },
      ],
      fundingOrganization: [{ id: 'US-EIN-004821957', name: 'Larkspur Trust' }],
      classifications: [{ code: 'education', title: 'Education' }],
    },
  ]);
});

test('the export holds nothing of the member, even for a named grant', async () => {
  expect(await readExport(2024)).not.toMatch(new RegExp(`Zephyr|${owner.id}|${fund.id}`));
});

test('a recipient outside the known registers gets an identifier under the prefix', async () => {
  const [{ recipientOrganization }] = JSON.parse(await readExport(2025)).grants;

  expect(recipientOrganization[0].id).toMatch(/^360G-larkspur-org-/);
});

test('a year without payments exports no grants', async () => {
  expect(JSON.parse(await readExport(2001)).grants).toEqual([]);
});

test.each([
  ['US', '01-2345678', 'US-EIN-012345678'],
  ['GB', 'sc012345', 'GB-SC-SC012345'],
  ['GB', 'GB-COH-01234567', 'GB-COH-01234567'],
  ['CA', '123456789 RR 0001', 'CA-CRA_ACR-123456789RR0001'],
  ['GH', '123456789', undefined],
])('the %s registration %s has the identifier %s', (country, registration_id, expected) => {
  expect(findOrgIdentifier({ country, registration_id })).toBe(expected);
});

test.each(['GB-COH-01234567', '360G-example-17'])(
  '%s is not a charity number',
  (registration_id) => {
    expect(findCharityNumber({ country: 'GB', registration_id })).toBeUndefined();
  },
);
