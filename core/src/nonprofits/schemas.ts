import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import { COUNTRY_CODES } from '../geography/countries';

export const MAX_NONPROFIT_TEXT_LENGTH = 5000;

export const countrySchema = schema.oneOf(COUNTRY_CODES);
export const themeSchema = schema.line({ max: 60 });

export const nonprofitInputFields = {
  name: schema.line({ max: 300 }),
  country: countrySchema,
  causes: schema.uniqueArray(causeSlugSchema, { min: 1, max: 20 }),
  /** Leaving it out of a create puts the nonprofit in the vetting queue. */
  eligible: schema.optional(schema.boolean()),
  registration_id: schema.optional(schema.line({ max: 100, allowEmpty: true })),
  region: schema.optional(schema.line({ max: 100 })),
  themes: schema.optional(schema.uniqueArray(themeSchema, { max: 20 })),
  description: schema.optional(schema.text({ max: MAX_NONPROFIT_TEXT_LENGTH, allowEmpty: true })),
  impact_notes: schema.optional(schema.text({ max: MAX_NONPROFIT_TEXT_LENGTH, allowEmpty: true })),
  contact_email: schema.optional(schema.nullable(schema.email())),
};

export const nonprofitSummaryFields = {
  id: schema.uuid(),
  name: schema.string(),
  registration_id: schema.nullable(schema.string()),
  country: schema.string(),
  region: schema.string(),
  causes: schema.array(schema.string()),
  themes: schema.array(schema.string()),
  /** False once the vetting has expired. */
  eligible: schema.boolean(),
  vetted_on: schema.nullable(schema.day()),
  is_favorite: schema.boolean(),
};

export const nonprofitSummarySchema = schema.object(nonprofitSummaryFields);
export type NonprofitSummary = schema.Infer<typeof nonprofitSummarySchema>;

export const nonprofitSchema = schema.object({
  ...nonprofitSummaryFields,
  description: schema.string(),
  impact_notes: schema.string(),
  vetting_expires_on: schema.nullable(schema.day()),
  /** Null unless the caller is staff. */
  contact_email: schema.nullable(schema.string()),
});
export type Nonprofit = schema.Infer<typeof nonprofitSchema>;
