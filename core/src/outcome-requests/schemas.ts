import * as schema from '../api/schema';
import { OUTCOME_REQUEST_STATUSES } from './lifecycle';

export const OUTCOME_QUEUES = ['submitted', 'overdue', 'not_yet_due'] as const;
export type OutcomeQueue = (typeof OUTCOME_QUEUES)[number];

export const outcomeRequestSchema = schema.object({
  /** The ID of the grant, which has at most one request. */
  id: schema.uuid(),
  nonprofit_name: schema.string(),
  status: schema.oneOf(OUTCOME_REQUEST_STATUSES),
  requested_on: schema.day(),
  request_count: schema.integer(),
  due_on: schema.day(),
  expires_on: schema.day(),
  /** This and the next three fields are null until the nonprofit reports. */
  submitted_on: schema.nullable(schema.day()),
  summary: schema.nullable(schema.string()),
  metric_label: schema.nullable(schema.string()),
  metric_value: schema.nullable(schema.number()),
});
export type OutcomeRequest = schema.Infer<typeof outcomeRequestSchema>;

/** All that the holder of a link can read. It has no IDs, and no more than the grant letter. */
export const outcomeLinkSchema = schema.object({
  organisation_name: schema.string(),
  nonprofit_name: schema.string(),
  terms: schema.array(schema.object({ label: schema.string(), text: schema.string() })),
  is_used: schema.boolean(),
});
export type OutcomeLink = schema.Infer<typeof outcomeLinkSchema>;
