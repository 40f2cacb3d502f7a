import { createFileSchema, defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { GUEST_STATUSES, guestSchema, occasionSchema } from './schemas';

/** `id` is the ID of an event or of a workshop. */
export const occasionEndpoints = {
  getCalendarFile: defineEndpoint({
    method: 'GET',
    path: '/occasions/{id}/calendar.ics',
    summary: 'Download the calendar file of an event or a workshop',
    access: 'member',
    input: idSchema,
    output: createFileSchema('text/calendar; charset=utf-8'),
  }),
  cancelOccasion: defineEndpoint({
    method: 'POST',
    path: '/occasions/{id}/cancel',
    summary: 'Cancel an event or a workshop, and notify its guests',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), reason: schema.optional(reasonSchema) }),
    output: occasionSchema,
  }),
  listGuests: defineEndpoint({
    method: 'GET',
    path: '/occasions/{id}/guests',
    summary: 'List the guests of an event or a workshop, in the order of their answers',
    access: 'staff_read',
    input: schema.object({
      id: schema.uuid(),
      status: schema.optional(schema.oneOf(GUEST_STATUSES)),
      ...pageFields,
    }),
    output: createPageSchema(guestSchema),
  }),
  getGuestCounts: defineEndpoint({
    method: 'GET',
    path: '/occasions/{id}/guest-counts',
    summary: 'Count the guests of an event or a workshop by status',
    access: 'staff_read',
    input: idSchema,
    output: schema.object({
      yes: schema.integer(),
      waitlist: schema.integer(),
      no: schema.integer(),
      invited: schema.integer(),
    }),
  }),
  exportGuests: defineEndpoint({
    method: 'GET',
    path: '/occasions/{id}/guests.csv',
    summary: 'Download the guest list of an event or a workshop',
    access: 'staff_read',
    input: idSchema,
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
  removeGuest: defineEndpoint({
    method: 'DELETE',
    path: '/occasions/{id}/guests/{user_id}',
    summary: 'Remove the invitation and the answer of a guest, which frees their seat',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), user_id: schema.uuid() }),
    output: emptySchema,
  }),
  getTimeZones: defineEndpoint({
    method: 'GET',
    path: '/time-zones',
    summary: 'Read the IANA time zone names',
    access: 'staff_read',
    input: emptySchema,
    output: schema.object({
      time_zones: schema.array(
        schema.object({ name: schema.string(), generic_name: schema.string() }),
      ),
    }),
  }),
};
