/** An occasion is an event or a workshop: something with a time, seats and guests. */
import * as schema from '../api/schema';

export const RSVP_ANSWERS = ['yes', 'waitlist', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

/** `invited` is a guest who has not answered. */
export const GUEST_STATUSES = [...RSVP_ANSWERS, 'invited'] as const;
export type GuestStatus = (typeof GUEST_STATUSES)[number];

export const GUEST_STATUS_LABELS: Record<GuestStatus, string> = {
  yes: 'Attending',
  waitlist: 'Waitlist',
  invited: 'No answer',
  no: 'Declined',
};

export const MAX_DESCRIPTION_LENGTH = 3000;
const MAX_CAPACITY = 100_000;

export const occasionInputFields = {
  title: schema.line({ max: 200 }),
  description: schema.optional(schema.text({ max: MAX_DESCRIPTION_LENGTH, allowEmpty: true })),
  starts_at: schema.timestamp(),
  /** By default a new occasion lasts two hours, and an edited one keeps its duration. */
  ends_at: schema.optional(schema.timestamp()),
  /** An IANA name. The default is the organisation's time zone. */
  time_zone: schema.optional(schema.line({ max: 64 })),
  capacity: schema.integer({ min: 1, max: MAX_CAPACITY }),
};
export type OccasionInput = schema.Infer<
  ReturnType<typeof schema.object<typeof occasionInputFields>>
>;

export const occasionFields = {
  id: schema.uuid(),
  title: schema.string(),
  description: schema.string(),
  starts_at: schema.timestamp(),
  ends_at: schema.timestamp(),
  time_zone: schema.string(),
  capacity: schema.integer(),
  seats_left: schema.integer(),
  is_cancelled: schema.boolean(),
};
export const occasionSchema = schema.object(occasionFields);
export type Occasion = schema.Infer<typeof occasionSchema>;
export type OccasionTimes = Pick<Occasion, 'starts_at' | 'ends_at' | 'time_zone'>;

export const TIMEFRAMES = ['upcoming', 'past'] as const;
export type Timeframe = (typeof TIMEFRAMES)[number];

/** An occasion is upcoming, the default, until it ends. */
export const timeframeField = { timeframe: schema.optional(schema.oneOf(TIMEFRAMES)) };

export const guestSchema = schema.object({
  /** The user's ID. */
  id: schema.uuid(),
  display_name: schema.string(),
  email: schema.string(),
  status: schema.oneOf(GUEST_STATUSES),
});
export type Guest = schema.Infer<typeof guestSchema>;
