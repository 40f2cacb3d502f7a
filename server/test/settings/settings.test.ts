import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import { expect, test } from 'vitest';
import { startSession } from '../../src/features/auth/sessions';
import { createMember, signIn, type Account } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function getSessionId(device: Account) {
  const { items } = await device.call(settingsEndpoints.listSessions);
  return items.find((session) => session.is_current).id;
}

async function isSignedIn(device: Account) {
  return (await device.request(authEndpoints.getCurrentUser)).status === 200;
}

test('a profile edit changes only the given fields', async () => {
  const member = await createMember(app, { display_name: 'Ada Member' });

  expect(await member.call(settingsEndpoints.updateProfile, { sector: 'Film' })).toMatchObject({
    display_name: 'Ada Member',
    sector: 'Film',
    status: 'approved',
  });
});

test('an empty profile edit is accepted', async () => {
  const member = await createMember(app);

  expect((await member.request(settingsEndpoints.updateProfile, {})).status).toBe(200);
});

test('a profile edit cannot set the role', async () => {
  const member = await createMember(app);

  expect((await member.request(settingsEndpoints.updateProfile, { role: 'staff' })).status).toBe(
    400,
  );
});

test('staff find a member by their new name', async () => {
  const member = await createMember(app);
  await member.call(settingsEndpoints.updateProfile, { display_name: 'Renée Nouvelle' });

  expect((await app.staff.call(memberEndpoints.searchUsers, { q: 'renee' })).items).toMatchObject([
    { id: member.id },
  ]);
});

test('a remote sign-out ends that device alone', async () => {
  const tablet = await createMember(app);
  const phone = await signIn(app, tablet.email);

  await tablet.call(settingsEndpoints.revokeSession, { id: await getSessionId(phone) });

  expect([await isSignedIn(tablet), await isSignedIn(phone)]).toEqual([true, false]);
});

test('someone else’s session is not found', async () => {
  const member = await createMember(app);
  const id = await getSessionId(await createMember(app));

  expect((await member.request(settingsEndpoints.revokeSession, { id })).status).toBe(404);
});

test('signing out the other devices spares this one and other members', async () => {
  const tablet = await createMember(app);
  const phone = await signIn(app, tablet.email);
  const otherMember = await createMember(app);

  await tablet.call(settingsEndpoints.revokeOtherSessions);

  expect(await Promise.all([tablet, phone, otherMember].map(isSignedIn))).toEqual([
    true,
    false,
    true,
  ]);
});

test('an expired session is not listed', async () => {
  const member = await createMember(app);
  await startSession(app, member, 'Old phone');
  app.clock.advanceTime(31 * DAY_MS);

  expect((await member.call(settingsEndpoints.listSessions)).items).toMatchObject([
    { is_current: true },
  ]);
});
