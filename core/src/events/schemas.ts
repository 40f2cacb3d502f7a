import * as schema from '../api/schema';
import { occasionFields, occasionInputFields, RSVP_ANSWERS } from '../occasions/schemas';

export const EVENT_KINDS = ['dinner', 'summit', 'gathering'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const eventInputFields = {
  ...occasionInputFields,
  kind: schema.oneOf(EVENT_KINDS),
  city: schema.line({ max: 100 }),
  venue: schema.optional(schema.line({ max: 300, allowEmpty: true })),
  invite_only: schema.boolean(),
};

export const eventSchema = schema.object({
  ...occasionFields,
  kind: schema.oneOf(EVENT_KINDS),
  city: schema.string(),
  venue: schema.string(),
  invite_only: schema.boolean(),
  is_invited: schema.boolean(),
  my_answer: schema.nullable(schema.oneOf(RSVP_ANSWERS)),
  /** From 1. Null unless `my_answer` is `waitlist`. */
  my_waitlist_position: schema.nullable(schema.integer()),
});
export type MemberEvent = schema.Infer<typeof eventSchema>;

export const rsvpSchema = schema.object({
  event_id: schema.uuid(),
  answer: schema.nullable(schema.oneOf(RSVP_ANSWERS)),
});
export type Rsvp = schema.Infer<typeof rsvpSchema>;
