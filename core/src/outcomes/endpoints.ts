import { defineEndpoint, emptySchema, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { outcomeContentFields, outcomeSchema } from './schemas';

const outcomeInputSchema = schema.object({
  id: schema.uuid(),
  ...outcomeContentFields,
  reported_on: schema.day(),
});

export const outcomeEndpoints = {
  recordOutcome: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/outcomes',
    summary: 'Record an outcome of a paid grant',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: outcomeInputSchema,
    output: outcomeSchema,
  }),
  listOutcomes: defineEndpoint({
    method: 'GET',
    path: '/outcomes',
    summary: 'List the outcomes of a fund or of one of its grants, latest first',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object({
      ...fundIdField,
      grant_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(outcomeSchema),
    isStoredOffline: true,
  }),
  updateOutcome: defineEndpoint({
    method: 'PUT',
    path: '/outcomes/{id}',
    summary: 'Correct an outcome',
    access: 'staff',
    input: outcomeInputSchema,
    output: outcomeSchema,
  }),
  deleteOutcome: defineEndpoint({
    method: 'DELETE',
    path: '/outcomes/{id}',
    summary: 'Remove an outcome that was recorded in error',
    access: 'staff',
    input: idSchema,
    output: emptySchema,
  }),
};
