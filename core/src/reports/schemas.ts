import * as schema from '../api/schema';

export const MAX_REPORT_OUTCOMES = 100;
export const MAX_TOP_RECIPIENTS = 6;

const totalFields = { total_minor: schema.minor(), grant_count: schema.integer() };

/** The paid grants of a period. Returns are not deducted. */
export const givingSummaryFields = {
  year: schema.integer(),
  ...totalFields,
  /** Largest first. */
  by_cause: schema.array(schema.object({ cause: schema.string(), total_minor: schema.minor() })),
  /** The totals of a year's four quarters, or of a quarter's three months. */
  by_interval: schema.array(schema.minor()),
};
export const givingSummarySchema = schema.object(givingSummaryFields);
export type GivingSummary = schema.Infer<typeof givingSummarySchema>;

export const reportedOutcomeSchema = schema.object({
  id: schema.uuid(),
  grant_id: schema.uuid(),
  nonprofit_name: schema.string(),
  summary: schema.string(),
  metric_label: schema.nullable(schema.string()),
  metric_value: schema.nullable(schema.number()),
  reported_on: schema.day(),
  is_anonymous: schema.boolean(),
});
export type ReportedOutcome = schema.Infer<typeof reportedOutcomeSchema>;

export const reportSchema = schema.object({
  fund_id: schema.uuid(),
  fund_name: schema.string(),
  currency: schema.string(),
  as_of: schema.day(),
  quarter: schema.optional(schema.integer()),
  ...givingSummaryFields,
  nonprofit_count: schema.integer(),
  anonymous_grant_count: schema.integer(),
  /** What came back in this period, whenever it was paid. */
  returned_minor: schema.minor(),
  previous: schema.object(totalFields),
  /** Largest first. */
  by_region: schema.array(schema.object({ region: schema.string(), total_minor: schema.minor() })),
  /** The names of the nonprofits that received the most. */
  top_recipients: schema.array(schema.string()),
  /** The same, with anonymous grants left out of both the list and its order. */
  top_public_recipients: schema.array(schema.string()),
  /** The latest MAX_REPORT_OUTCOMES of the `outcome_count` that were reported in this period. */
  outcomes: schema.array(reportedOutcomeSchema),
  outcome_count: schema.integer(),
});
export type Report = schema.Infer<typeof reportSchema>;

export const reportedGrantSchema = schema.object({
  id: schema.uuid(),
  nonprofit_name: schema.string(),
  cause_label: schema.string(),
  paid_on: schema.day(),
  amount_minor: schema.minor(),
  /** Up to today, in any period. */
  returned_minor: schema.minor(),
});
export type ReportedGrant = schema.Infer<typeof reportedGrantSchema>;
