import { addDays, HOUR_MS } from '@philanthropy/core/calendar/day';
import { findInstants } from '@philanthropy/core/calendar/time-zone';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { OccasionTimes } from '@philanthropy/core/occasions/schemas';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { getToday } from '../../src/services';
import type { Demo } from './demo';
import { EVENTS, WORKSHOPS, type RelativeTimes } from './occasion-content';

/** Every occasion is created at least this long before its start. */
const LEAD_DAYS = 4;

function getCreationDaysAgo({ daysAhead }: RelativeTimes): number {
  return LEAD_DAYS + Math.max(0, -daysAhead);
}

/** Call it with the clock at the occasion's creation. */
function buildTimes(demo: Demo, times: RelativeTimes): OccasionTimes {
  const day = addDays(getToday(demo), getCreationDaysAgo(times) + times.daysAhead);
  const [starts_at] = findInstants({ day, time: times.time }, times.timeZone);
  if (!starts_at) throw new Error(`${day} ${times.time} does not exist in ${times.timeZone}`);
  const ends_at = new Date(Date.parse(starts_at) + times.hours * HOUR_MS).toISOString();
  return { starts_at, ends_at, time_zone: times.timeZone };
}

export function seedOccasions(demo: Demo): void {
  for (const { times, invitees, guests, ...event } of EVENTS) {
    demo.scheduleStep(getCreationDaysAgo(times), async () => {
      const { id } = await demo.staff.call(eventEndpoints.createEvent, {
        ...event,
        ...buildTimes(demo, times),
        invite_only: invitees !== undefined,
      });
      const user_ids = invitees?.map((key) => demo.people[key].id);
      if (user_ids) await demo.staff.call(eventEndpoints.inviteGuests, { id, user_ids });
      for (const key of guests) {
        await demo.people[key].call(eventEndpoints.answerEvent, { id, answer: 'yes' });
      }
    });
  }

  for (const [index, { times, guests, ...workshop }] of WORKSHOPS.entries()) {
    demo.scheduleStep(getCreationDaysAgo(times), async () => {
      const { id } = await demo.staff.call(workshopEndpoints.createWorkshop, {
        ...workshop,
        ...buildTimes(demo, times),
        join_url: `https://meet.example.com/workshop-${index + 1}`,
      });
      for (const key of guests) {
        await demo.people[key].call(workshopEndpoints.createRegistration, { id });
      }
    });
  }
}
