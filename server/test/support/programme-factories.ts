import type { InputOf } from '@philanthropy/core/api/endpoint';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import type { Resource } from '@philanthropy/core/library/schemas';
import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import { getNow } from '../../src/services';
import { createMember, type Account, type StaffedServer } from './account-factories';

export const JOIN_URL = 'https://meet.example.test/room-41';

export function createEvent(
  app: StaffedServer,
  overrides: Partial<InputOf<typeof eventEndpoints.createEvent>> = {},
): Promise<MemberEvent> {
  return app.staff.call(eventEndpoints.createEvent, {
    title: 'Spring dinner',
    kind: 'dinner',
    city: 'Lisbon',
    starts_at: getNow(app, 30 * DAY_MS),
    invite_only: false,
    capacity: 2,
    ...overrides,
  });
}

/** Creates `guestCount` members, who answer yes one after another. */
export async function createGuests(
  app: StaffedServer,
  { id }: { id: string },
  guestCount: number,
): Promise<Account[]> {
  const guests: Account[] = [];
  while (guests.length < guestCount) {
    const guest = await createMember(app);
    await guest.call(eventEndpoints.answerEvent, { id, answer: 'yes' });
    guests.push(guest);
  }
  return guests;
}

export function createWorkshop(
  app: StaffedServer,
  overrides: Partial<InputOf<typeof workshopEndpoints.createWorkshop>> = {},
): Promise<Workshop> {
  return app.staff.call(workshopEndpoints.createWorkshop, {
    title: 'Writing a mission',
    series: 'First year',
    starts_at: getNow(app, 30 * DAY_MS),
    join_url: JOIN_URL,
    capacity: 2,
    ...overrides,
  });
}

export function createResource(
  app: StaffedServer,
  overrides: Partial<InputOf<typeof libraryEndpoints.createResource>> = {},
): Promise<Resource> {
  return app.staff.call(libraryEndpoints.createResource, {
    kind: 'guide',
    title: 'Giving well',
    body: 'Start with one cause.',
    published: true,
    ...overrides,
  });
}
