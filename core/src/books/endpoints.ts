import { createFileSchema, defineEndpoint, emptySchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { CURRENCY_CODES } from '../money/currencies';

/** A fund is dormant once it has held money for this long without making a grant. */
export const DORMANT_AFTER_MONTHS = 12;

const currencyTotalsSchema = schema.object({
  currency: schema.string(),
  fund_count: schema.integer(),
  overdrawn_count: schema.integer(),
  /** What the bank should hold: the sum of the next four. */
  bank_minor: schema.minor(),
  available_minor: schema.minor(),
  pledged_minor: schema.minor(),
  reserved_minor: schema.minor(),
  approved_minor: schema.minor(),
  /** The part of `approved_minor` that payment runs hold, which may have left the bank. */
  in_runs_minor: schema.minor(),
});
export type CurrencyTotals = schema.Infer<typeof currencyTotalsSchema>;

const flaggedFundSchema = schema.object({
  id: schema.uuid(),
  name: schema.string(),
  balance_minor: schema.minor(),
  available_minor: schema.minor(),
  last_grant_on: schema.nullable(schema.day()),
});
export type FlaggedFund = schema.Infer<typeof flaggedFundSchema>;

export const bookEndpoints = {
  getOverview: defineEndpoint({
    method: 'GET',
    path: '/books',
    summary: 'Read the totals of all active funds, for each currency',
    access: 'staff_read',
    input: emptySchema,
    output: schema.object({
      currencies: schema.array(currencyTotalsSchema),
      /** The years in which a grant was paid, newest first. */
      paid_years: schema.array(schema.year()),
    }),
  }),
  listFlaggedFunds: defineEndpoint({
    method: 'GET',
    path: '/books/funds',
    summary: 'List the dormant or the overdrawn funds in a currency, oldest first',
    access: 'staff_read',
    input: schema.object({
      currency: schema.oneOf(CURRENCY_CODES),
      flag: schema.oneOf(['dormant', 'overdrawn']),
      ...pageFields,
    }),
    output: createPageSchema(flaggedFundSchema),
  }),
  export360Giving: defineEndpoint({
    method: 'GET',
    path: '/exports/360giving.json',
    summary: 'Download the grants paid in a year, in the 360Giving Data Standard',
    access: 'staff_read',
    input: schema.object({ year: schema.year() }),
    output: createFileSchema('application/json; charset=utf-8'),
  }),
};
