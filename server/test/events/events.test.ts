import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@philanthropy/core/calendar/day';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { describe, expect, test } from 'vitest';
import { getNow } from '../../src/services';
import { createMember } from '../support/account-factories';
import { createEvent, createGuests, createWorkshop } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { timeZone: 'Europe/London' } });
const member = await createMember(app);

async function listEventIds(account, input = {}) {
  return (await account.call(eventEndpoints.listEvents, input)).items.map(({ id }) => id);
}

describe('an invite-only event', () => {
  async function createInvitation() {
    const { id } = await createEvent(app, { invite_only: true });
    const invitee = await createMember(app);
    await app.staff.call(eventEndpoints.inviteGuests, { id, user_ids: [invitee.id] });
    return { id, invitee };
  }

  test('is listed for its invitees only', async () => {
    const { id, invitee } = await createInvitation();

    expect(await listEventIds(invitee)).toContain(id);
    expect(await listEventIds(member)).not.toContain(id);
  });

  test.each([
    ['reading', eventEndpoints.getEvent, {}],
    ['answering', eventEndpoints.answerEvent, { answer: 'yes' }],
    ['deleting an answer', eventEndpoints.deleteAnswer, {}],
    ['the calendar file', occasionEndpoints.getCalendarFile, {}],
  ])('is a 404 for %s without an invitation', async (_name, endpoint, input) => {
    const { id } = await createInvitation();

    expect((await member.request(endpoint, { id, ...input })).status).toBe(404);
  });

  test('takes no answer from uninvited staff', async () => {
    const { id } = await createInvitation();

    expect(
      (await app.staff.request(eventEndpoints.answerEvent, { id, answer: 'yes' })).status,
    ).toBe(404);
  });

  test('stays visible after the invitee deletes their answer', async () => {
    const { id, invitee } = await createInvitation();
    await invitee.call(eventEndpoints.answerEvent, { id, answer: 'yes' });

    await invitee.call(eventEndpoints.deleteAnswer, { id });

    expect(await invitee.call(eventEndpoints.getEvent, { id })).toMatchObject({
      my_answer: null,
      is_invited: true,
    });
  });

  test('is a 404 after the guest is removed', async () => {
    const { id, invitee } = await createInvitation();

    await app.staff.call(occasionEndpoints.removeGuest, { id, user_id: invitee.id });

    expect((await invitee.request(eventEndpoints.getEvent, { id })).status).toBe(404);
  });

  test('stays visible to those who answered while it was open', async () => {
    const { id } = await createEvent(app);
    const [guest] = await createGuests(app, { id }, 1);

    await app.staff.call(eventEndpoints.updateEvent, { id, invite_only: true });

    expect((await guest.call(eventEndpoints.getEvent, { id })).my_answer).toBe('yes');
  });
});

test('an event lasts two hours in the organisation’s time zone by default', async () => {
  expect(await createEvent(app, { starts_at: '2040-06-01T19:00:00+01:00' })).toMatchObject({
    starts_at: '2040-06-01T18:00:00.000Z',
    ends_at: '2040-06-01T20:00:00.000Z',
    time_zone: 'Europe/London',
  });
});

test('a new start keeps the duration', async () => {
  const { id } = await createEvent(app, {
    starts_at: '2040-06-01T09:00Z',
    ends_at: '2040-06-02T17:00Z',
  });

  const event = await app.staff.call(eventEndpoints.updateEvent, {
    id,
    starts_at: '2040-07-01T09:00Z',
  });

  expect(event.ends_at).toBe('2040-07-02T17:00:00.000Z');
});

test('an empty edit changes nothing', async () => {
  const event = await createEvent(app, { description: 'Black tie.', venue: 'The Orangery' });

  expect(await app.staff.call(eventEndpoints.updateEvent, { id: event.id })).toEqual(event);
});

test.each([
  ['time_zone', { time_zone: 'Europe/Atlantis' }],
  ['time_zone', { time_zone: '+01:00' }],
  ['starts_at', { starts_at: '1969-01-01T00:00Z' }],
  ['starts_at', { starts_at: '2999-12-31T23:00-12:00' }],
  ['ends_at', { starts_at: '2040-06-01T09:00Z', ends_at: '2040-06-01T09:00Z' }],
  ['ends_at', { starts_at: '2040-06-01T09:00Z', ends_at: '2040-08-01T09:00Z' }],
  ['capacity', { capacity: 0 }],
])('%s is refused in %j', async (fieldName, changes) => {
  const { id } = await createEvent(app);

  const { body } = await app.staff.request(eventEndpoints.updateEvent, { id, ...changes });

  expect(Object.keys(body.fields)).toEqual([fieldName]);
});

test('an event is upcoming until it ends', async () => {
  const running = await createEvent(app, { starts_at: getNow(app, -HOUR_MS) });
  const ended = await createEvent(app, { starts_at: getNow(app, -3 * HOUR_MS) });

  expect(await listEventIds(member, { limit: 1 })).toEqual([running.id]);
  expect(await listEventIds(member, { limit: 1, timeframe: 'past' })).toEqual([ended.id]);
});

test('the second page continues after the first', async () => {
  await createEvent(app);
  await createEvent(app);
  const [, secondId] = await listEventIds(member);

  const { next_cursor } = await member.call(eventEndpoints.listEvents, { limit: 1 });

  expect(await listEventIds(member, { limit: 1, cursor: next_cursor })).toEqual([secondId]);
});

test('an event that has ended takes no answers', async () => {
  const { id } = await createEvent(app, { starts_at: getNow(app, -DAY_MS) });

  const { body } = await member.request(eventEndpoints.answerEvent, { id, answer: 'yes' });

  expect(body).toEqual({ error: 'occasion_ended' });
});

test('a cancelled event takes no answers', async () => {
  const { id } = await createEvent(app);
  await app.staff.call(occasionEndpoints.cancelOccasion, { id });

  const { body } = await member.request(eventEndpoints.answerEvent, { id, answer: 'yes' });

  expect(body).toEqual({ error: 'occasion_cancelled' });
});

test('inviting an unknown user invites no one', async () => {
  const { id } = await createEvent(app, { invite_only: true });

  const { status } = await app.staff.request(eventEndpoints.inviteGuests, {
    id,
    user_ids: [member.id, randomUUID()],
  });

  expect(status).toBe(400);
  expect(await listEventIds(member)).not.toContain(id);
});

test('a workshop cannot be answered as an event', async () => {
  const { id } = await createWorkshop(app);

  expect((await member.request(eventEndpoints.answerEvent, { id, answer: 'yes' })).status).toBe(
    404,
  );
});
