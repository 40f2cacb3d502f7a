import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createEvent, createGuests } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function sendAnswer(guest, { id }, answer) {
  return (await guest.call(eventEndpoints.answerEvent, { id, answer })).answer;
}

/** Each guest's waitlist position, or else their answer. */
async function getStatuses(guests, { id }) {
  const events = await Promise.all(
    guests.map((guest) => guest.call(eventEndpoints.getEvent, { id })),
  );
  return events.map((event) => event.my_waitlist_position ?? event.my_answer);
}

async function listGuestIds({ id }, status) {
  const { items } = await app.staff.call(occasionEndpoints.listGuests, { id, status });
  return items.map((guest) => guest.id);
}

test('50 simultaneous answers for 2 seats give 2 yes, and 48 who are seated in waitlist order', async () => {
  const event = await createEvent(app, { capacity: 2 });
  const members = await Promise.all(Array.from({ length: 50 }, () => createMember(app)));

  const answers = await Promise.all(members.map((member) => sendAnswer(member, event, 'yes')));

  expect(answers.filter((answer) => answer === 'yes')).toHaveLength(2);
  expect(answers.filter((answer) => answer === 'waitlist')).toHaveLength(48);
  const waitingIds = await listGuestIds(event, 'waitlist');
  const waitingMembers = waitingIds.map((id) => members.find((member) => member.id === id));
  const expectedPositions = Array.from({ length: 48 }, (_, index) => index + 1);
  expect(await getStatuses(waitingMembers, event)).toEqual(expectedPositions);

  const [stayingId, leavingId] = await listGuestIds(event, 'yes');
  let leavingMember = members.find((member) => member.id === leavingId);
  for (const nextMember of waitingMembers) {
    await sendAnswer(leavingMember, event, 'no');
    expect(await listGuestIds(event, 'yes')).toEqual([stayingId, nextMember.id]);
    leavingMember = nextMember;
  }
});

test('a newcomer racing a cancellation does not overtake the waitlist', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const [seated, waiting] = await createGuests(app, event, 2);
  const newcomer = await createMember(app);

  await Promise.all([sendAnswer(seated, event, 'no'), sendAnswer(newcomer, event, 'yes')]);

  expect(await getStatuses([seated, waiting, newcomer], event)).toEqual(['no', 'yes', 1]);
});

test('answering yes again keeps a seat and a waitlist position', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 3);

  await sendAnswer(guests[0], event, 'yes');
  await sendAnswer(guests[1], event, 'yes');

  expect(await getStatuses(guests, event)).toEqual(['yes', 1, 2]);
});

test('answering no and then yes moves a guest to the end of the waitlist', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 3);

  await sendAnswer(guests[0], event, 'no');
  await sendAnswer(guests[0], event, 'yes');

  expect(await getStatuses(guests, event)).toEqual([2, 'yes', 1]);
});

test('the waitlist follows the order of answers, not of invitations', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const invitee = await createMember(app);
  await app.staff.call(eventEndpoints.inviteGuests, { id: event.id, user_ids: [invitee.id] });
  await createGuests(app, event, 2);

  await sendAnswer(invitee, event, 'yes');

  expect(await getStatuses([invitee], event)).toEqual([2]);
});

test('answering waitlist takes a free seat', async () => {
  expect(await sendAnswer(await createMember(app), await createEvent(app), 'waitlist')).toBe('yes');
});

test('deleting an answer frees its seat', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 3);

  await guests[0].call(eventEndpoints.deleteAnswer, { id: event.id });

  expect(await getStatuses(guests, event)).toEqual([null, 'yes', 1]);
});

test('removing a guest frees their seat', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 2);

  await app.staff.call(occasionEndpoints.removeGuest, { id: event.id, user_id: guests[0].id });

  expect(await getStatuses(guests, event)).toEqual([null, 'yes']);
});

test('a raised capacity seats the first guests on the waitlist', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 4);

  await app.staff.call(eventEndpoints.updateEvent, { id: event.id, capacity: 3 });

  expect(await getStatuses(guests, event)).toEqual(['yes', 'yes', 'yes', 1]);
});

test('the capacity cannot fall below the taken seats', async () => {
  const event = await createEvent(app, { capacity: 3 });
  await createGuests(app, event, 2);

  const { body } = await app.staff.request(eventEndpoints.updateEvent, {
    id: event.id,
    capacity: 1,
  });

  expect(body.fields).toEqual({ capacity: 'Guests already hold 2 seats. Remove a guest first.' });
});

test('a freed seat skips a suspended member', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const [seated, suspended, waiting] = await createGuests(app, event, 3);
  await app.staff.call(memberEndpoints.setUserStatus, { id: suspended.id, status: 'suspended' });

  await sendAnswer(seated, event, 'no');

  expect(await listGuestIds(event, 'yes')).toEqual([waiting.id]);
});

test('the waitlist of a cancelled event does not advance', async () => {
  const event = await createEvent(app, { capacity: 1 });
  const guests = await createGuests(app, event, 2);
  await app.staff.call(occasionEndpoints.cancelOccasion, { id: event.id });

  await guests[0].call(eventEndpoints.deleteAnswer, { id: event.id });

  expect(await getStatuses(guests, event)).toEqual([null, 1]);
});
