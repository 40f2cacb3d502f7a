import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

export const causeSlugSchema = schema.line({ max: 60 });

const causeSchema = schema.object({ slug: schema.string(), label: schema.string() });
export type Cause = schema.Infer<typeof causeSchema>;

export const causeEndpoints = {
  getCauses: defineEndpoint({
    method: 'GET',
    path: '/causes',
    summary: 'Read every cause',
    access: 'member',
    input: emptySchema,
    output: schema.object({ causes: schema.array(causeSchema) }),
    isStoredOffline: true,
  }),
  createCause: defineEndpoint({
    method: 'POST',
    path: '/causes',
    summary: 'Add a cause',
    access: 'staff',
    status: 201,
    input: schema.object({ label: schema.line({ max: 40 }) }),
    output: causeSchema,
  }),
};
