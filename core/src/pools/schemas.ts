import * as schema from '../api/schema';
import { descriptionSchema } from '../campaigns/schemas';
import { causeSlugSchema } from '../causes/endpoints';

export const POOL_STATUSES = ['open', 'closed'] as const;
export type PoolStatus = (typeof POOL_STATUSES)[number];

export const editablePoolFields = {
  name: schema.line({ max: 200 }),
  target_minor: schema.amount(),
  campaign_id: schema.optional(schema.nullable(schema.uuid())),
  description: schema.optional(descriptionSchema),
  causes: schema.optional(schema.uniqueArray(causeSlugSchema, { max: 8 })),
};

/** Totals and the caller's own figures. It must never describe or count the other funds. */
export const poolSchema = schema.object({
  id: schema.uuid(),
  name: schema.string(),
  description: schema.string(),
  causes: schema.array(schema.string()),
  campaign_id: schema.nullable(schema.uuid()),
  campaign_title: schema.nullable(schema.string()),
  currency: schema.string(),
  target_minor: schema.minor(),
  status: schema.oneOf(POOL_STATUSES),
  /** All open pledges, including the part that grants have drawn. */
  pledged_minor: schema.minor(),
  /** All paid grants, net of returns. */
  paid_minor: schema.minor(),
  /** Zero without an open pledge. */
  my_pledged_minor: schema.minor(),
  /** The part of `my_pledged_minor` that no grant has drawn. */
  my_unfulfilled_minor: schema.minor(),
  my_paid_minor: schema.minor(),
  /** Null while `paid_minor` is zero. */
  my_share_percent: schema.nullable(schema.number()),
});
export type Pool = schema.Infer<typeof poolSchema>;

export const pledgeSchema = schema.object({
  id: schema.uuid(),
  pool_id: schema.uuid(),
  pool_name: schema.string(),
  fund_id: schema.uuid(),
  fund_name: schema.string(),
  currency: schema.string(),
  amount_minor: schema.minor(),
  /** Zero once the pledge has ended. */
  unfulfilled_minor: schema.minor(),
  created_at: schema.timestamp(),
  ended_at: schema.nullable(schema.timestamp()),
});
export type Pledge = schema.Infer<typeof pledgeSchema>;
