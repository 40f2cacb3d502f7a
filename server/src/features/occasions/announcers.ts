import { getTimeZoneCity } from '@philanthropy/core/calendar/time-zone';
import { formatOccasionTimes } from '@philanthropy/core/occasions/format-times';
import type { GuestStatus } from '@philanthropy/core/occasions/schemas';
import type { Activity, Announcer, Announcers } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import { GUEST_STATUS } from './queries';

interface GuestMessage {
  /** The guests to notify. Without it, the recipients are the activity's `user_ids`. */
  guestStatuses?: GuestStatus[];
  /** An occasion's own title can hold a name, so it appears only in the body. */
  buildTitle: (noun: 'event' | 'workshop') => string;
  /** Follows the occasion's title and times. */
  note: string;
}

async function listRecipientIds(
  db: Database,
  { subject_id, details }: Activity,
  guestStatuses: GuestStatus[] | undefined,
): Promise<string[]> {
  if (!guestStatuses) return details.user_ids ?? [];
  const guests = await db
    .selectFrom('guests')
    .select('user_id')
    .where('occasion_id', '=', subject_id)
    .where(GUEST_STATUS, 'in', guestStatuses)
    .execute();
  return guests.map((guest) => guest.user_id);
}

function createGuestAnnouncer({ guestStatuses, buildTitle, note }: GuestMessage): Announcer {
  return async ({ db }, activity) => {
    const occasion = await db
      .selectFrom('occasions')
      .leftJoin('events', 'events.id', 'occasions.id')
      .selectAll('occasions')
      .select('events.id as event_id')
      .where('occasions.id', '=', activity.subject_id)
      .executeTakeFirstOrThrow();
    // Correcting the record of a past occasion notifies no one.
    if (occasion.ends_at <= activity.created_at) return [];

    const isEvent = occasion.event_id !== null;
    const times = `${formatOccasionTimes(occasion)}, ${getTimeZoneCity(occasion.time_zone)} time`;
    const sentences = [`${occasion.title}: ${times}.`, note, activity.details.reason];
    return [
      {
        recipientIds: await listRecipientIds(db, activity, guestStatuses),
        category: 'events',
        title: buildTitle(isEvent ? 'event' : 'workshop'),
        body: sentences.filter(Boolean).join(' '),
        path: isEvent ? `/events?id=${occasion.id}` : `/learn?tab=workshop&id=${occasion.id}`,
      },
    ];
  };
}

const announceChange = createGuestAnnouncer({
  guestStatuses: ['yes', 'waitlist', 'invited'],
  buildTitle: (noun) => `The details of your ${noun} have changed`,
  note: 'Please check the new details, and add it to your calendar again.',
});

export const occasionAnnouncers: Announcers = {
  'event.invited': createGuestAnnouncer({
    buildTitle: () => 'You have an invitation',
    note: 'Please let us know whether you can join us.',
  }),
  'event.updated': announceChange,
  'occasion.cancelled': createGuestAnnouncer({
    guestStatuses: ['yes', 'waitlist', 'invited'],
    buildTitle: (noun) => `Your ${noun} has been cancelled`,
    note: 'We’re sorry that it won’t go ahead.',
  }),
  'occasion.guest_removed': createGuestAnnouncer({
    buildTitle: (noun) => `Your ${noun} booking has changed`,
    note: 'You are no longer on the guest list.',
  }),
  'occasion.guests_seated': createGuestAnnouncer({
    buildTitle: () => 'A seat has opened for you',
    note: 'You are now attending. If you can no longer come, please change your answer.',
  }),
  'occasion.reminded': createGuestAnnouncer({
    guestStatuses: ['yes'],
    buildTitle: (noun) => `Your ${noun} is coming up`,
    note: 'We look forward to seeing you.',
  }),
  'workshop.updated': announceChange,
};
