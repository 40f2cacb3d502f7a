import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';

export const RESOURCE_KINDS = ['guide', 'case_study', 'video'] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

export const MAX_SUMMARY_LENGTH = 300;
export const MAX_BODY_LENGTH = 30_000;

export const topicSchema = schema.line({ max: 40 });

export const resourceInputFields = {
  kind: schema.oneOf(RESOURCE_KINDS),
  title: schema.line({ max: 200 }),
  summary: schema.optional(schema.line({ max: MAX_SUMMARY_LENGTH, allowEmpty: true })),
  /** Markdown. */
  body: schema.optional(schema.text({ max: MAX_BODY_LENGTH, allowEmpty: true })),
  media_url: schema.optional(schema.nullable(schema.httpUrl())),
  topics: schema.optional(schema.uniqueArray(topicSchema, { max: 8 })),
  causes: schema.optional(schema.uniqueArray(causeSlugSchema, { max: 8 })),
  /** Leaving it out of a create makes a draft. */
  published: schema.optional(schema.boolean()),
};

export const resourceSummaryFields = {
  id: schema.uuid(),
  kind: schema.oneOf(RESOURCE_KINDS),
  title: schema.string(),
  summary: schema.string(),
  topics: schema.array(schema.string()),
  causes: schema.array(schema.string()),
  /** Null for a draft. */
  published_at: schema.nullable(schema.timestamp()),
};
export const resourceSummarySchema = schema.object(resourceSummaryFields);
export type ResourceSummary = schema.Infer<typeof resourceSummarySchema>;

export const resourceSchema = schema.object({
  ...resourceSummaryFields,
  body: schema.string(),
  /** Null unless `kind` is `video`. */
  media_url: schema.nullable(schema.string()),
});
export type Resource = schema.Infer<typeof resourceSchema>;
