import * as schema from '../api/schema';

export const MAX_OUTCOME_SUMMARY_LENGTH = 2000;
export const MAX_METRIC_LABEL_LENGTH = 120;

/** What an outcome says, whether staff or the nonprofit wrote it. */
export const outcomeContentFields = {
  summary: schema.text({ max: MAX_OUTCOME_SUMMARY_LENGTH }),
  metric_label: schema.optional(schema.nullable(schema.line({ max: MAX_METRIC_LABEL_LENGTH }))),
  metric_value: schema.optional(schema.nullable(schema.number())),
};

export const outcomeContentSchema = schema.object(outcomeContentFields);
export type OutcomeContent = schema.Infer<typeof outcomeContentSchema>;

export const outcomeSchema = schema.object({
  id: schema.uuid(),
  grant_id: schema.uuid(),
  fund_id: schema.uuid(),
  nonprofit_name: schema.string(),
  cause: schema.string(),
  summary: schema.string(),
  metric_label: schema.nullable(schema.string()),
  metric_value: schema.nullable(schema.number()),
  reported_on: schema.day(),
  source: schema.oneOf(['staff', 'nonprofit']),
});
export type Outcome = schema.Infer<typeof outcomeSchema>;
