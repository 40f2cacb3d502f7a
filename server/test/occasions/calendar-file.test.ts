import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createEvent, createWorkshop, JOIN_URL } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const member = await createMember(app);

async function readCalendarLines(id) {
  const file = await member.call(occasionEndpoints.getCalendarFile, { id });
  return file
    .toString()
    .replace(/\r\n[ \t]/g, '')
    .split('\r\n');
}

test('the file holds the instants in UTC and the location, and is private', async () => {
  const { id } = await createEvent(app, {
    starts_at: '2040-06-01T19:30:00+09:00',
    time_zone: 'Asia/Tokyo',
    venue: 'The Annex',
    city: 'Tokyo',
  });

  expect(await readCalendarLines(id)).toEqual(
    expect.arrayContaining([
      'SUMMARY:Spring dinner',
      'DTSTART:20400601T103000Z',
      'DTEND:20400601T123000Z',
      'LOCATION:The Annex\\, Tokyo',
      'CLASS:PRIVATE',
    ]),
  );
});

test('a description cannot add a property', async () => {
  const { id } = await createEvent(app, { description: 'Dinner; late\r\nATTENDEE:someone' });

  expect(await readCalendarLines(id)).toContain('DESCRIPTION:Dinner\\; late\\nATTENDEE:someone');
});

test('an edit keeps the UID and raises the SEQUENCE', async () => {
  const { id } = await createEvent(app);
  await app.staff.call(eventEndpoints.updateEvent, { id, city: 'Porto' });

  expect(await readCalendarLines(id)).toEqual(expect.arrayContaining([`UID:${id}`, 'SEQUENCE:1']));
});

test('the file of a cancelled event says so', async () => {
  const { id } = await createEvent(app);
  await app.staff.call(occasionEndpoints.cancelOccasion, { id });

  expect(await readCalendarLines(id)).toContain('STATUS:CANCELLED');
});

test('the file of a workshop holds the joining link only after registration', async () => {
  const { id } = await createWorkshop(app);
  expect((await readCalendarLines(id)).join()).not.toContain(JOIN_URL);

  await member.call(workshopEndpoints.createRegistration, { id });

  expect(await readCalendarLines(id)).toContain(`LOCATION:${JOIN_URL}`);
});
