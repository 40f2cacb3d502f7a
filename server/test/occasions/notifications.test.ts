import { DAY_MS, HOUR_MS } from '@philanthropy/core/calendar/day';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { expect, test } from 'vitest';
import { remindGuestsJob } from '../../src/features/occasions/remind-guests';
import { getNow } from '../../src/services';
import { createMember } from '../support/account-factories';
import { createEvent, createGuests, createWorkshop } from '../support/programme-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function listNotifications(account, occasionId) {
  return (await readNotifications(app, account)).filter(({ path }) => path.includes(occasionId));
}

async function listTitles(account, occasionId) {
  return (await listNotifications(account, occasionId)).map(({ title }) => title);
}

test('an invitation names the event and its local times in its body only', async () => {
  const { id } = await createEvent(app, {
    title: 'Dinner with Ada',
    starts_at: '2040-06-01T23:00Z',
    time_zone: 'America/New_York',
  });
  const member = await createMember(app);

  await app.staff.call(eventEndpoints.inviteGuests, { id, user_ids: [member.id] });

  const [notification] = await listNotifications(member, id);
  expect(notification.title).toBe('You have an invitation');
  expect(notification.body).toContain(
    'Dinner with Ada: Fri, 1 Jun 2040, 19:00 – 21:00, New York time.',
  );
});

test('a repeated invitation is not sent again', async () => {
  const { id } = await createEvent(app);
  const member = await createMember(app);

  await app.staff.call(eventEndpoints.inviteGuests, { id, user_ids: [member.id] });
  await app.staff.call(eventEndpoints.inviteGuests, { id, user_ids: [member.id] });

  expect(await listNotifications(member, id)).toHaveLength(1);
});

test('only the guest who leaves the waitlist hears of a freed seat', async () => {
  const { id } = await createEvent(app, { capacity: 1 });
  const [seated, first, second] = await createGuests(app, { id }, 3);

  await seated.call(eventEndpoints.answerEvent, { id, answer: 'no' });

  expect(await listTitles(first, id)).toEqual(['A seat has opened for you']);
  expect(await listTitles(seated, id)).toEqual([]);
  expect(await listTitles(second, id)).toEqual([]);
});

test.each([
  [{ venue: 'The Annex' }, ['The details of your event have changed']],
  [{ starts_at: '2040-06-01T18:00Z' }, ['The details of your event have changed']],
  [{ description: 'Black tie.', city: 'Lisbon' }, []],
])('the edit %j sends %j', async (changes, expectedTitles) => {
  const { id } = await createEvent(app, { city: 'Lisbon' });
  const [guest] = await createGuests(app, { id }, 1);

  await app.staff.call(eventEndpoints.updateEvent, { id, ...changes });

  expect(await listTitles(guest, id)).toEqual(expectedTitles);
});

test('a cancellation reaches every guest who has not declined, with its reason', async () => {
  const { id } = await createEvent(app, { capacity: 1 });
  const [seated, waiting, declined] = await createGuests(app, { id }, 3);
  await declined.call(eventEndpoints.answerEvent, { id, answer: 'no' });

  await app.staff.call(occasionEndpoints.cancelOccasion, { id, reason: 'The venue flooded.' });

  expect((await listNotifications(seated, id))[0].body).toContain('The venue flooded.');
  expect(await listTitles(waiting, id)).toEqual(['Your event has been cancelled']);
  expect(await listTitles(declined, id)).toEqual([]);
});

test('a new joining link is announced to registered members', async () => {
  const { id } = await createWorkshop(app);
  const member = await createMember(app);
  await member.call(workshopEndpoints.createRegistration, { id });

  await app.staff.call(workshopEndpoints.updateWorkshop, {
    id,
    join_url: 'https://meet.example.test/new',
  });

  expect(await listTitles(member, id)).toEqual(['The details of your workshop have changed']);
});

test.each([
  [20 * HOUR_MS, ['Your event is coming up']],
  [2 * DAY_MS, []],
])('two reminder runs %i ms before the start send %j', async (leadTimeMs, expectedTitles) => {
  const { id } = await createEvent(app, { starts_at: getNow(app, leadTimeMs) });
  const [guest] = await createGuests(app, { id }, 1);

  await Promise.all([remindGuestsJob.run(app, {}), remindGuestsJob.run(app, {})]);

  expect(await listTitles(guest, id)).toEqual(expectedTitles);
});
