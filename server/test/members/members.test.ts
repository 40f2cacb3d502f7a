import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { expect, test } from 'vitest';
import { createApplicant, createMember } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function setStatus(account, status, reason?) {
  return app.staff.request(memberEndpoints.setUserStatus, { id: account.id, status, reason });
}

test('an applicant can read nothing but their own status', async () => {
  const applicant = await createApplicant(app);

  expect((await applicant.call(authEndpoints.getCurrentUser)).status).toBe('pending');
  expect((await applicant.request(nonprofitEndpoints.searchNonprofits)).body).toEqual({
    error: 'not_approved',
  });
});

test('declining an application needs a reason, which the applicant sees', async () => {
  const applicant = await createApplicant(app);

  expect((await setStatus(applicant, 'declined')).body.fields).toHaveProperty('reason');
  await setStatus(applicant, 'declined', 'Outside our field.');
  expect(await applicant.call(authEndpoints.getCurrentUser)).toMatchObject({
    status: 'declined',
    status_reason: 'Outside our field.',
  });
});

test('a suspension holds from the next request', async () => {
  const member = await createMember(app);
  await setStatus(member, 'suspended');

  expect((await member.request(nonprofitEndpoints.searchNonprofits)).status).toBe(403);
});

test('a suspended member cannot apply again', async () => {
  const member = await createMember(app);
  await setStatus(member, 'suspended');

  await expect(createApplicant(app, { email: member.email })).rejects.toThrow('invalid_transition');
});

test('the last staff account cannot be suspended', async () => {
  expect((await setStatus(app.staff, 'suspended')).body).toEqual({ error: 'last_staff' });
});

test('staff find a member whatever the case and accents', async () => {
  const member = await createMember(app, { display_name: 'Zoë Ångström' });

  const { items } = await app.staff.call(memberEndpoints.searchUsers, { q: 'ZOE ang' });
  expect(items.map(({ id }) => id)).toEqual([member.id]);
});

test('members have no directory', async () => {
  const member = await createMember(app);

  expect((await member.request(memberEndpoints.searchUsers)).status).toBe(403);
});
