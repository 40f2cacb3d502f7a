import * as schema from '../api/schema';
import { CURRENCY_CODES } from '../money/currencies';

export const MAX_DESCRIPTION_LENGTH = 2000;

export const descriptionSchema = schema.text({ max: MAX_DESCRIPTION_LENGTH, allowEmpty: true });

export const campaignInputFields = {
  title: schema.line({ max: 200 }),
  theme: schema.line({ max: 200 }),
  description: schema.optional(descriptionSchema),
  starts_on: schema.day(),
  ends_on: schema.day(),
  goal_minor: schema.amount(),
  currency: schema.oneOf(CURRENCY_CODES),
};

const currencyTotalSchema = schema.object({
  currency: schema.string(),
  paid_minor: schema.minor(),
});

export const campaignSchema = schema.object({
  id: schema.uuid(),
  title: schema.string(),
  theme: schema.string(),
  description: schema.string(),
  starts_on: schema.day(),
  ends_on: schema.day(),
  goal_minor: schema.minor(),
  currency: schema.string(),
  /** Paid grants in `currency`, net of returns. */
  paid_minor: schema.minor(),
  /** Paid grants in other currencies, which never count towards the goal. */
  other_currencies: schema.array(currencyTotalSchema),
});
export type Campaign = schema.Infer<typeof campaignSchema>;
