import * as schema from '../api/schema';
import { GRANT_STATUSES } from './lifecycle';

export const RESTRICTIONS = ['general', 'project'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const MAX_PURPOSE_LENGTH = 500;

export const grantFields = {
  id: schema.uuid(),
  fund_id: schema.uuid(),
  nonprofit_id: schema.uuid(),
  nonprofit_name: schema.string(),
  /** Null for an imported grant. */
  recommended_by: schema.nullable(schema.uuid()),
  amount_minor: schema.minor(),
  currency: schema.string(),
  purpose: schema.string(),
  restriction: schema.oneOf(RESTRICTIONS),
  cause: schema.string(),
  status: schema.oneOf(GRANT_STATUSES),
  decline_reason: schema.nullable(schema.string()),
  submitted_at: schema.timestamp(),
  submitted_on: schema.day(),
  paid_on: schema.nullable(schema.day()),
};

export const grantSchema = schema.object(grantFields);
export type Grant = schema.Infer<typeof grantSchema>;

const timelineEntrySchema = schema.object({
  kind: schema.string(),
  at: schema.timestamp(),
  /** Null where staff acted and the caller is a member. */
  actor_name: schema.nullable(schema.string()),
  reason: schema.nullable(schema.string()),
});
export type TimelineEntry = schema.Infer<typeof timelineEntrySchema>;

export const grantDetailSchema = schema.object({
  ...grantFields,
  timeline: schema.array(timelineEntrySchema),
});
export type GrantDetail = schema.Infer<typeof grantDetailSchema>;

export const queuedGrantSchema = schema.object({ ...grantFields, fund_name: schema.string() });
export type QueuedGrant = schema.Infer<typeof queuedGrantSchema>;
