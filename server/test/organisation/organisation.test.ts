import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { expect, test } from 'vitest';
import { createStaff } from '../support/account-factories';
import { US_ORGANISATION } from '../support/books-factories';
import { createFund } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { getOrganisation, updateOrganisation } = organisationEndpoints;
await app.staff.call(updateOrganisation, US_ORGANISATION);

test('settings that were never set keep their defaults', async () => {
  expect(await app.staff.call(getOrganisation)).toEqual({
    ...US_ORGANISATION,
    two_person_threshold_major: 25_000,
    vetting_validity_months: 12,
  });
});

test('an empty change answers with the settings', async () => {
  expect(await app.staff.call(updateOrganisation, {})).toMatchObject(US_ORGANISATION);
});

test.each([
  ['country', 'England'],
  ['giving_prefix', '360G larkspur'],
  ['vetting_validity_months', 0],
  ['two_person_threshold_major', -1],
])('%s cannot be %s', async (name, value) => {
  const { body } = await app.staff.request(updateOrganisation, { [name]: value });

  expect(Object.keys(body.fields)).toEqual([name]);
});

test('an auditor cannot change the settings', async () => {
  const auditor = await createStaff(app, { role: 'auditor' });

  expect((await auditor.request(updateOrganisation, { legal_name: 'Other' })).status).toBe(403);
});

test('a member reads the pay-in instructions with a reference that holds no name', async () => {
  const { owner } = await createFund(app);

  expect(await owner.call(contributionEndpoints.getPayInDetails)).toEqual({
    payee_name: 'Larkspur Trust',
    instructions: US_ORGANISATION.pay_in_instructions,
    reference: expect.stringMatching(/^F-[0-9A-F]{8}$/),
  });
});

test('staff find a fund by its reference as a bank prints it', async () => {
  const fund = await createFund(app);
  const { reference } = await fund.owner.call(contributionEndpoints.getPayInDetails);
  const q = reference.replace('-', '').toLowerCase();

  expect((await app.staff.call(fundEndpoints.searchFunds, { q })).items).toMatchObject([
    { id: fund.id },
  ]);
});
