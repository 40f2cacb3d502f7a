import { defineEndpoint, emptySchema, fundIdField, idSchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { givingSummarySchema, reportedOutcomeSchema } from '../reports/schemas';

const dashboardSchema = schema.object({
  fund_id: schema.uuid(),
  currency: schema.string(),
  balance_minor: schema.minor(),
  available_minor: schema.minor(),
  awaiting_owner_count: schema.integer(),
  this_year: givingSummarySchema,
  last_year: givingSummarySchema,
  yearly_goal_minor: schema.nullable(schema.minor()),
  /** This year's paid grants, less what came back from them. */
  goal_progress_minor: schema.minor(),
  /** The latest few, whenever they were reported. */
  outcomes: schema.array(reportedOutcomeSchema),
});
export type Dashboard = schema.Infer<typeof dashboardSchema>;

export const homeEndpoints = {
  getDashboard: defineEndpoint({
    method: 'GET',
    path: '/dashboard',
    summary: 'Read every figure of the Home screen',
    access: { fundRole: 'view' },
    input: schema.object(fundIdField),
    output: dashboardSchema,
    isStoredOffline: true,
  }),
  setGoal: defineEndpoint({
    method: 'PUT',
    path: '/funds/{id}/goal',
    summary: 'Set how much a fund aims to grant each calendar year',
    access: { fundRole: 'owner', fundOf: 'fund' },
    input: schema.object({ id: schema.uuid(), amount_minor: schema.amount() }),
    output: schema.object({ amount_minor: schema.minor() }),
  }),
  removeGoal: defineEndpoint({
    method: 'DELETE',
    path: '/funds/{id}/goal',
    summary: 'Remove the yearly goal of a fund',
    access: { fundRole: 'owner', fundOf: 'fund' },
    input: idSchema,
    output: emptySchema,
  }),
};
