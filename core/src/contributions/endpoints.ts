import { defineEndpoint, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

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
});
export type Contribution = schema.Infer<typeof contributionSchema>;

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
};
