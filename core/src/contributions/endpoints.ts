import { defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';

export const contributionInputFields = {
  amount_minor: schema.amount(),
  received_on: schema.day(),
  note: schema.optional(schema.text({ max: 500, allowEmpty: true })),
  donor_name: schema.optional(schema.line({ max: 200, allowEmpty: true })),
};

export const contributionSchema = schema.object({
  id: schema.uuid(),
  fund_id: schema.uuid(),
  amount_minor: schema.minor(),
  currency: schema.string(),
  received_on: schema.day(),
  note: schema.string(),
  donor_name: schema.string(),
  recorded_by: schema.nullable(schema.uuid()),
  recorded_at: schema.timestamp(),
  receipt_number: schema.string(),
  reversed_on: schema.nullable(schema.day()),
  reversal_reason: schema.nullable(schema.string()),
  /** The contribution that a correction recorded instead of this one. */
  replacement_id: schema.nullable(schema.uuid()),
});
export type Contribution = schema.Infer<typeof contributionSchema>;

const reversalSchema = schema.object({
  id: schema.uuid(),
  contribution_id: schema.uuid(),
  fund_id: schema.uuid(),
  amount_minor: schema.minor(),
  reversed_on: schema.day(),
  reason: schema.string(),
});
export type Reversal = schema.Infer<typeof reversalSchema>;

const payInDetailsSchema = schema.object({
  /** Identifies the fund on a bank transfer without naming it. */
  reference: schema.string(),
  payee_name: schema.string(),
  instructions: schema.string(),
});
export type PayInDetails = schema.Infer<typeof payInDetailsSchema>;

export const contributionEndpoints = {
  recordContribution: defineEndpoint({
    method: 'POST',
    path: '/funds/{id}/contributions',
    summary: 'Record money received for a fund',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({ id: schema.uuid(), ...contributionInputFields }),
    output: contributionSchema,
  }),
  listContributions: defineEndpoint({
    method: 'GET',
    path: '/contributions',
    summary: 'List the contributions to a fund, latest first',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object({ ...fundIdField, year: schema.optional(schema.year()), ...pageFields }),
    output: createPageSchema(contributionSchema),
    isStoredOffline: true,
  }),
  getContribution: defineEndpoint({
    method: 'GET',
    path: '/contributions/{id}',
    summary: 'Read a contribution',
    access: { fundRole: 'view', fundOf: 'contribution', allowsStaff: true },
    input: idSchema,
    output: contributionSchema,
    isStoredOffline: true,
  }),
  reverseContribution: defineEndpoint({
    method: 'POST',
    path: '/contributions/{id}/reversal',
    summary: 'Reverse a wrong or bounced contribution, by default as of today',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({
      id: schema.uuid(),
      reason: reasonSchema,
      reversed_on: schema.optional(schema.day()),
    }),
    output: reversalSchema,
  }),
  correctContribution: defineEndpoint({
    method: 'POST',
    path: '/contributions/{id}/correction',
    summary: 'Reverse a contribution and record its replacement in one transaction',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({ id: schema.uuid(), reason: reasonSchema, ...contributionInputFields }),
    output: contributionSchema,
  }),
  getPayInDetails: defineEndpoint({
    method: 'GET',
    path: '/fund/pay-in',
    summary: 'Read how to send money to a fund',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object(fundIdField),
    output: payInDetailsSchema,
    isStoredOffline: true,
  }),
};
