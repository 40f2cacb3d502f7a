import * as schema from '../api/schema';
import { GRANT_STATUSES } from '../grants/lifecycle';
import { grantTermFields } from '../grants/schemas';

export const FREQUENCIES = ['once', 'monthly', 'quarterly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const SCHEDULE_STATUSES = ['active', 'paused', 'ended'] as const;
export type ScheduleStatus = (typeof SCHEDULE_STATUSES)[number];

const END_REASONS = ['completed', 'ended_by_member', 'access_lost', 'fund_closed'] as const;
export type EndReason = (typeof END_REASONS)[number];

/** The refusals for which a due grant is skipped. */
export const SKIP_REASONS = [
  'insufficient_available',
  'nonprofit_not_eligible',
  'fund_not_active',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const scheduleSchema = schema.object({
  id: schema.uuid(),
  ...grantTermFields,
  author_id: schema.uuid(),
  author_name: schema.string(),
  frequency: schema.oneOf(FREQUENCIES),
  starts_on: schema.day(),
  status: schema.oneOf(SCHEDULE_STATUSES),
  /** Null once the schedule has ended. */
  next_due_on: schema.nullable(schema.day()),
  end_reason: schema.nullable(schema.oneOf(END_REASONS)),
});
export type Schedule = schema.Infer<typeof scheduleSchema>;

/** One due day, which has either a grant or a `skip_reason`. */
export const occurrenceSchema = schema.object({
  id: schema.uuid(),
  due_on: schema.day(),
  grant_id: schema.nullable(schema.uuid()),
  grant_status: schema.nullable(schema.oneOf(GRANT_STATUSES)),
  skip_reason: schema.nullable(schema.oneOf(SKIP_REASONS)),
});
export type Occurrence = schema.Infer<typeof occurrenceSchema>;
