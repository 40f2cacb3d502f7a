import { createFileSchema, defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

export const RECENT_GRANT_DAYS = 30;

const grantSummarySchema = schema.object({
  fund_id: schema.uuid(),
  /** As in the report of the current year. */
  paid_this_year_minor: schema.minor(),
  awaiting_owner_count: schema.integer(),
  in_review_count: schema.integer(),
  /** Of the grants submitted in the last RECENT_GRANT_DAYS. */
  recently_declined_count: schema.integer(),
});
export type GrantSummary = schema.Infer<typeof grantSummarySchema>;

export const overviewEndpoints = {
  listGrantSummaries: defineEndpoint({
    method: 'GET',
    path: '/funds/grant-summaries',
    summary: 'Summarize the grants of each fund that the caller owns or advises',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(grantSummarySchema),
  }),
  downloadCombinedCsv: defineEndpoint({
    method: 'GET',
    path: '/funds/grants.csv',
    summary: 'Download the paid grants of every fund that the caller owns or advises',
    access: 'member',
    input: schema.object({ year: schema.optional(schema.year()) }),
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
};
