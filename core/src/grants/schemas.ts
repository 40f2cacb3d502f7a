import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import { GRANT_STATUSES } from './lifecycle';

export const RESTRICTIONS = ['general', 'project'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

export const RECOGNITIONS = ['anonymous', 'fund', 'named'] as const;
export type Recognition = (typeof RECOGNITIONS)[number];

export const MAX_PURPOSE_LENGTH = 500;
export const MAX_DEDICATION_LENGTH = 200;

/** The input that a grant and a schedule have in common. */
export const grantInputFields = {
  nonprofit_id: schema.uuid(),
  amount_minor: schema.amount(),
  purpose: schema.text({ max: MAX_PURPOSE_LENGTH }),
  restriction: schema.oneOf(RESTRICTIONS),
  cause: schema.optional(causeSlugSchema),
  /** Defaults to the fund's `default_recognition`. */
  recognition: schema.optional(schema.oneOf(RECOGNITIONS)),
  dedication: schema.optional(schema.line({ max: MAX_DEDICATION_LENGTH, allowEmpty: true })),
};

/** The settings of a fund that apply to its new grants. */
export const grantPreferenceFields = {
  default_recognition: schema.oneOf(RECOGNITIONS),
  /** A delegate's grant above this amount waits for the owner. Null switches sign-off off. */
  sign_off_above_minor: schema.nullable(schema.amount({ min: 0 })),
};

/** The output that a grant and a schedule have in common. */
export const grantTermFields = {
  fund_id: schema.uuid(),
  nonprofit_id: schema.uuid(),
  nonprofit_name: schema.string(),
  amount_minor: schema.minor(),
  currency: schema.string(),
  purpose: schema.string(),
  restriction: schema.oneOf(RESTRICTIONS),
  cause: schema.string(),
  recognition: schema.oneOf(RECOGNITIONS),
  dedication: schema.string(),
};

export const grantFields = {
  id: schema.uuid(),
  ...grantTermFields,
  /** Null for an imported grant and for a closing grant. */
  recommended_by: schema.nullable(schema.uuid()),
  /** The name that the nonprofit sees. Null for an anonymous grant. */
  credited_as: schema.nullable(schema.string()),
  campaign_id: schema.nullable(schema.uuid()),
  pool_id: schema.nullable(schema.uuid()),
  /** True for a grant that needs the owner's sign-off and has not had it. */
  is_hidden_from_staff: schema.boolean(),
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

const grantOriginSchema = schema.object({
  /** As on statements and bank transfers. */
  reference: schema.string(),
  recommender_name: schema.nullable(schema.string()),
  /** The wording that the recommender affirmed. Null unless a member recommended the grant. */
  affirmation: schema.nullable(schema.string()),
  campaign_title: schema.nullable(schema.string()),
  pool_name: schema.nullable(schema.string()),
  schedule_id: schema.nullable(schema.uuid()),
});
export type GrantOrigin = schema.Infer<typeof grantOriginSchema>;

export const grantDetailSchema = schema.object({
  ...grantFields,
  /** The server always sends it. The app's placeholder, made from a list row, lacks it. */
  origin: schema.optional(grantOriginSchema),
  timeline: schema.array(timelineEntrySchema),
});
export type GrantDetail = schema.Infer<typeof grantDetailSchema>;

export const queuedGrantSchema = schema.object({ ...grantFields, fund_name: schema.string() });
export type QueuedGrant = schema.Infer<typeof queuedGrantSchema>;
