import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { RSVP_ANSWERS, timeframeField } from '../occasions/schemas';
import { eventInputFields, eventSchema, rsvpSchema } from './schemas';

const MAX_INVITEES_PER_REQUEST = 500;

export const eventEndpoints = {
  listEvents: defineEndpoint({
    method: 'GET',
    path: '/events',
    summary: 'List open events and the caller’s invitations, nearest first. Staff see all',
    access: 'member',
    input: schema.object({ ...timeframeField, ...pageFields }),
    output: createPageSchema(eventSchema),
  }),
  getEvent: defineEndpoint({
    method: 'GET',
    path: '/events/{id}',
    summary: 'Read an event',
    access: 'member',
    input: idSchema,
    output: eventSchema,
  }),
  answerEvent: defineEndpoint({
    method: 'PUT',
    path: '/events/{id}/rsvp',
    summary: 'Answer. `yes` and `waitlist` both take a free seat, or else join the waitlist',
    access: 'member',
    input: schema.object({ id: schema.uuid(), answer: schema.oneOf(RSVP_ANSWERS) }),
    output: rsvpSchema,
  }),
  deleteAnswer: defineEndpoint({
    method: 'DELETE',
    path: '/events/{id}/rsvp',
    summary: 'Delete the caller’s answer. An invitation stays',
    access: 'member',
    input: idSchema,
    output: rsvpSchema,
  }),
  createEvent: defineEndpoint({
    method: 'POST',
    path: '/events',
    summary: 'Add an event',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object(eventInputFields),
    output: eventSchema,
  }),
  updateEvent: defineEndpoint({
    method: 'PATCH',
    path: '/events/{id}',
    summary: 'Edit an event. A raised capacity seats guests from the waitlist',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(eventInputFields) }),
    output: eventSchema,
  }),
  inviteGuests: defineEndpoint({
    method: 'POST',
    path: '/events/{id}/invitations',
    summary: 'Invite members. Those who are already invited are skipped',
    access: 'staff',
    status: 201,
    input: schema.object({
      id: schema.uuid(),
      user_ids: schema.uniqueArray(schema.uuid(), { min: 1, max: MAX_INVITEES_PER_REQUEST }),
    }),
    output: eventSchema,
  }),
};
