import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { expect, test } from 'vitest';
import { createApplicant, createMember, signIn, type Account } from '../support/account-factories';
import { handOverFund } from '../support/delegate-steps';
import { createFund } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function importFundsOf(...emails: string[]) {
  return importFile(app, 'funds', [
    'Fund,Owner,E-mail,Currency,Causes',
    ...emails.map((email) => `Lantern Fund,Ines Vidal,${email},eur,Arts`),
  ]);
}

test('a new owner signs in to an active fund', async () => {
  await importFundsOf('Ines@Example.test');
  const owner = await signIn(app, 'ines@example.test');
  expect(await owner.call(fundEndpoints.getFund)).toMatchObject({
    name: 'Lantern Fund',
    owner_name: 'Ines Vidal',
    status: 'active',
    currency: 'EUR',
    focus_causes: ['arts'],
    my_role: 'owner',
  });
});

test('the same file again adds nothing', async () => {
  await importFundsOf('again@example.test');
  expect(await importFundsOf('again@example.test')).toMatchObject({
    problems: [],
    created: 0,
    unchanged: 1,
  });
});

test('an applicant is approved and keeps their own name', async () => {
  const applicant = await createApplicant(app, { display_name: 'Inés V.' });
  await importFundsOf(applicant.email);
  expect(await applicant.call(fundEndpoints.getFund)).toMatchObject({ owner_name: 'Inés V.' });
});

test('a suspended member is not reinstated', async () => {
  const member = await createMember(app);
  await app.staff.call(memberEndpoints.setUserStatus, {
    id: member.id,
    status: 'suspended',
    reason: 'Under review',
  });
  expect((await importFundsOf(member.email)).problems[0].message).toContain('suspended');
});

test('an owner gets no second open fund', async () => {
  const { owner } = await createFund(app);
  expect((await importFundsOf(owner.email)).problems[0].message).toContain(
    'already has an open fund',
  );
});

test('an owner twice in one file is a problem', async () => {
  expect((await importFundsOf('twice@example.test', 'twice@example.test')).problems).toMatchObject([
    { row: 3, column: 'E-mail' },
  ]);
});

test('staff cannot import a fund of their own', async () => {
  expect((await importFundsOf(app.staff.email)).problems[0].message).toContain('your own fund');
});

async function importAndHandOver(email: string): Promise<Account> {
  await importFundsOf(email);
  const owner = await signIn(app, email);
  await handOverFund(app, await owner.call(fundEndpoints.getFund));
  return owner;
}

test('the same file adds nothing after the fund was handed over', async () => {
  const { email } = await importAndHandOver('retired@example.test');

  expect(await importFundsOf(email)).toMatchObject({ problems: [], created: 0, unchanged: 1 });
});

test('an imported member with no fund is still a member after a time as staff', async () => {
  const { id, email } = await importAndHandOver('trustee@example.test');
  await app.staff.call(staffAccountEndpoints.addStaff, { email, role: 'auditor' });

  expect((await app.staff.call(staffAccountEndpoints.removeStaff, { id })).status).toBe('approved');
});
