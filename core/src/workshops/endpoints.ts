import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { occasionFields, occasionInputFields, timeframeField } from '../occasions/schemas';

const workshopInputFields = {
  ...occasionInputFields,
  series: schema.line({ max: 100 }),
  join_url: schema.httpUrl(),
};

const workshopSchema = schema.object({
  ...occasionFields,
  series: schema.string(),
  is_registered: schema.boolean(),
  /** Null unless the caller is registered or is staff. */
  join_url: schema.nullable(schema.string()),
});
export type Workshop = schema.Infer<typeof workshopSchema>;

export const workshopEndpoints = {
  listWorkshops: defineEndpoint({
    method: 'GET',
    path: '/workshops',
    summary: 'List workshops, nearest first',
    access: 'member',
    input: schema.object({ ...timeframeField, ...pageFields }),
    output: createPageSchema(workshopSchema),
  }),
  getWorkshop: defineEndpoint({
    method: 'GET',
    path: '/workshops/{id}',
    summary: 'Read a workshop',
    access: 'member',
    input: idSchema,
    output: workshopSchema,
  }),
  createRegistration: defineEndpoint({
    method: 'PUT',
    path: '/workshops/{id}/registration',
    summary: 'Register for a workshop that has a free seat',
    access: 'member',
    input: idSchema,
    output: workshopSchema,
  }),
  cancelRegistration: defineEndpoint({
    method: 'DELETE',
    path: '/workshops/{id}/registration',
    summary: 'Cancel the caller’s registration',
    access: 'member',
    input: idSchema,
    output: workshopSchema,
  }),
  createWorkshop: defineEndpoint({
    method: 'POST',
    path: '/workshops',
    summary: 'Add a workshop',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object(workshopInputFields),
    output: workshopSchema,
  }),
  updateWorkshop: defineEndpoint({
    method: 'PATCH',
    path: '/workshops/{id}',
    summary: 'Edit a workshop',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(workshopInputFields) }),
    output: workshopSchema,
  }),
};
