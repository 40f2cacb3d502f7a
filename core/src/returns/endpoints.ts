import { defineEndpoint, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';

const grantReturnSchema = schema.object({
  id: schema.uuid(),
  grant_id: schema.uuid(),
  fund_id: schema.uuid(),
  amount_minor: schema.minor(),
  returned_on: schema.day(),
  reason: schema.string(),
});
export type GrantReturn = schema.Infer<typeof grantReturnSchema>;

export const returnEndpoints = {
  recordReturn: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/returns',
    summary: 'Record that all or part of a paid grant came back',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({
      id: schema.uuid(),
      amount_minor: schema.amount(),
      returned_on: schema.day(),
      reason: reasonSchema,
    }),
    output: grantReturnSchema,
  }),
  listReturns: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}/returns',
    summary: 'List the returns of a grant, in the order recorded',
    access: { fundRole: 'view', fundOf: 'grant', allowsStaff: true },
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(grantReturnSchema),
  }),
  getReturnedTotal: defineEndpoint({
    method: 'GET',
    path: '/fund/returned',
    summary: 'Read the total of all payments that came back to a fund',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object(fundIdField),
    output: schema.object({ returned_minor: schema.minor() }),
    isStoredOffline: true,
  }),
};
