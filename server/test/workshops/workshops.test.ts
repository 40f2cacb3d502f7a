import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createEvent, createWorkshop, JOIN_URL } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const member = await createMember(app);
const { cancelRegistration, createRegistration, getWorkshop, listWorkshops } = workshopEndpoints;

test('the joining link is withheld before registration, even when others have registered', async () => {
  const { id } = await createWorkshop(app);
  await member.call(createRegistration, { id });
  const otherMember = await createMember(app);

  expect((await otherMember.call(getWorkshop, { id })).join_url).toBeNull();
  expect(JSON.stringify(await otherMember.call(listWorkshops))).not.toContain(JOIN_URL);
});

test('registering takes a seat and reveals the joining link', async () => {
  const { id } = await createWorkshop(app, { capacity: 2 });

  expect(await member.call(createRegistration, { id })).toMatchObject({
    is_registered: true,
    join_url: JOIN_URL,
    seats_left: 1,
  });
});

test('cancelling a registration frees the seat and withholds the link again', async () => {
  const { id } = await createWorkshop(app, { capacity: 2 });
  await member.call(createRegistration, { id });

  expect(await member.call(cancelRegistration, { id })).toMatchObject({
    is_registered: false,
    join_url: null,
    seats_left: 2,
  });
});

test('the holder of the last seat can repeat the registration', async () => {
  const { id } = await createWorkshop(app, { capacity: 1 });
  await member.call(createRegistration, { id });

  expect((await member.call(createRegistration, { id })).is_registered).toBe(true);
});

test('of 10 simultaneous registrations for 2 seats, 8 are refused and leave no record', async () => {
  const { id } = await createWorkshop(app, { capacity: 2 });
  const members = await Promise.all(Array.from({ length: 10 }, () => createMember(app)));

  const responses = await Promise.all(
    members.map((account) => account.request(createRegistration, { id })),
  );

  expect(responses.filter(({ body }) => body.error === 'occasion_full')).toHaveLength(8);
  expect(await app.staff.call(occasionEndpoints.getGuestCounts, { id })).toMatchObject({
    yes: 2,
    waitlist: 0,
  });
});

test('a joining link must be http or https', async () => {
  await expect(createWorkshop(app, { join_url: 'javascript:alert(1)' })).rejects.toThrow(
    'join_url',
  );
});

test('an invite-only event cannot be joined as a workshop', async () => {
  const { id } = await createEvent(app, { invite_only: true });

  expect((await member.request(createRegistration, { id })).status).toBe(404);
});

test('an empty edit changes nothing', async () => {
  const workshop = await createWorkshop(app);

  expect(await app.staff.call(workshopEndpoints.updateWorkshop, { id: workshop.id })).toEqual(
    workshop,
  );
});
