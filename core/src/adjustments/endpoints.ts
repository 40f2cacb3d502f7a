import type { ActivityKind } from '../activity/activity-kinds';
import { defineEndpoint, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

/** The partial index `activity_adjustments` lists the same kinds. */
export const ADJUSTMENT_KINDS = [
  'contribution.corrected',
  'contribution.reversed',
  'fund.closed',
  'fund.reopened',
  'grant.approval_withdrawn',
  'grant.closing_entered',
  'grant.returned',
] as const satisfies readonly ActivityKind[];

const adjustmentSchema = schema.object({
  id: schema.string(),
  kind: schema.oneOf(ADJUSTMENT_KINDS),
  /** The contribution, fund or grant, as the first part of `kind` says. */
  subject_id: schema.uuid(),
  /** The donor of a contribution, or the recipient of a grant. */
  party_name: schema.nullable(schema.string()),
  amount_minor: schema.nullable(schema.minor()),
  reason: schema.nullable(schema.string()),
  recorded_at: schema.timestamp(),
});
export type Adjustment = schema.Infer<typeof adjustmentSchema>;

export const adjustmentEndpoints = {
  listAdjustments: defineEndpoint({
    method: 'GET',
    path: '/adjustments',
    summary: 'List what staff corrected, returned, withdrew or closed in a fund, latest first',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object({ ...fundIdField, ...pageFields }),
    output: createPageSchema(adjustmentSchema),
    isStoredOffline: true,
  }),
};
