import { randomUUID } from 'node:crypto';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { expect, test } from 'vitest';
import { createMember, createStaff } from '../support/account-factories';
import { createEvent } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { id } = await createEvent(app, { capacity: 1 });

async function inviteMember(display_name, email, answer?) {
  const member = await createMember(app, { display_name, email });
  await app.staff.call(eventEndpoints.inviteGuests, { id, user_ids: [member.id] });
  if (answer) await member.call(eventEndpoints.answerEvent, { id, answer });
  return member;
}

await inviteMember('=Silent', 'silent@example.test');
await inviteMember('Dee Klein', 'dee@example.test', 'no');
const seated = await inviteMember('Zoë Ångström', 'zoe@example.test', 'yes');
const waiting = await inviteMember('Late, Larry', 'larry@example.test', 'yes');

const { listGuests, getGuestCounts, exportGuests, removeGuest } = occasionEndpoints;

test('the export lists attending guests first and escapes formulas', async () => {
  const file = await app.staff.call(exportGuests, { id });

  expect(file.toString().trim().split(/\r?\n/)).toEqual([
    'Name,E-mail,Answer',
    'Zoë Ångström,zoe@example.test,Attending',
    '"Late, Larry",larry@example.test,Waitlist',
    'Dee Klein,dee@example.test,Declined',
    "'=Silent,silent@example.test,No answer",
  ]);
});

test('guests are counted by status', async () => {
  expect(await app.staff.call(getGuestCounts, { id })).toEqual({
    yes: 1,
    waitlist: 1,
    no: 1,
    invited: 1,
  });
});

test.each([listGuests, getGuestCounts, exportGuests])(
  'a guest cannot call $path',
  async (endpoint) => {
    expect((await seated.request(endpoint, { id })).status).toBe(403);
  },
);

test.each([listGuests, getGuestCounts, exportGuests])(
  '$path is a 404 for an unknown ID',
  async (endpoint) => {
    expect((await app.staff.request(endpoint, { id: randomUUID() })).status).toBe(404);
  },
);

test('no response to a guest identifies another guest', async () => {
  const responses = JSON.stringify([
    await waiting.call(eventEndpoints.listEvents),
    await waiting.call(eventEndpoints.getEvent, { id }),
    String(await waiting.call(occasionEndpoints.getCalendarFile, { id })),
  ]);

  expect(responses).not.toMatch(new RegExp(`${seated.id}|${seated.email}|Ångström`));
});

test('an auditor reads the guest list and cannot change it', async () => {
  const auditor = await createStaff(app, { role: 'auditor' });

  expect((await auditor.call(listGuests, { id })).items).toHaveLength(4);
  expect((await auditor.request(removeGuest, { id, user_id: seated.id })).status).toBe(403);
});
