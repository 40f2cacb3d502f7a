import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

/** Counting stops here, so that a count costs the same after importing a whole register. */
export const MAX_QUEUE_COUNT = 1000;

const queueCountsSchema = schema.object({
  applications: schema.integer(),
  funds: schema.integer(),
  grants: schema.integer(),
  moderation: schema.integer(),
  outcome_reports: schema.integer(),
  overdue_outcomes: schema.integer(),
  payments: schema.integer(),
  suggestions: schema.integer(),
  vetting: schema.integer(),
  expiring: schema.integer(),
});
export type QueueCounts = schema.Infer<typeof queueCountsSchema>;

export const queueEndpoints = {
  getQueueCounts: defineEndpoint({
    method: 'GET',
    path: '/queues',
    summary: `Count what waits for staff, up to ${MAX_QUEUE_COUNT} in each queue`,
    access: 'staff_read',
    input: emptySchema,
    output: queueCountsSchema,
  }),
};
