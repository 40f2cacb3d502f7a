import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { RsvpAnswer } from '@philanthropy/core/occasions/schemas';
import { createEvent as createCalendarEntry, type EventStatus } from 'ics';
import type { FileResponse } from '../../http/route';
import type { CallerContext } from '../../services';
import { isUserAdmitted, selectOccasionsForUser } from './queries';

function getEntryStatus(occasion: {
  is_cancelled: boolean;
  answer: RsvpAnswer | null;
}): EventStatus {
  if (occasion.is_cancelled) return 'CANCELLED';
  return occasion.answer === 'yes' ? 'CONFIRMED' : 'TENTATIVE';
}

export async function getCalendarFile(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<FileResponse> {
  const occasion = await selectOccasionsForUser(db, caller.id)
    .leftJoin('events', 'events.id', 'occasions.id')
    .leftJoin('workshops', 'workshops.id', 'occasions.id')
    .select(['own_guest.answer', 'events.venue', 'events.city', 'workshops.join_url'])
    .where('occasions.id', '=', id)
    .$if(caller.role === 'member', (query) => query.where(isUserAdmitted()))
    .executeTakeFirstOrThrow(createNotFoundError);

  const isWorkshop = occasion.join_url !== null;
  const status = getEntryStatus(occasion);
  const joinUrl = status === 'CONFIRMED' ? occasion.join_url : null;
  const address = [occasion.venue, occasion.city].filter(Boolean).join(', ');
  // Times are written in UTC, and each calendar shows them in its own time zone.
  const { error, value } = createCalendarEntry({
    productId: '-//Philanthropy Membership//EN',
    uid: occasion.id,
    sequence: occasion.revision,
    classification: 'PRIVATE',
    status,
    title: occasion.title,
    description: occasion.description,
    location: isWorkshop ? (joinUrl ?? 'Online') : address,
    start: Date.parse(occasion.starts_at),
    end: Date.parse(occasion.ends_at),
  });
  if (!value) throw new Error(`Calendar entry for occasion ${id} is invalid`, { cause: error });
  return { fileName: isWorkshop ? 'workshop.ics' : 'event.ics', body: value };
}
