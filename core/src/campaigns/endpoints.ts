import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { campaignInputFields, campaignSchema } from './schemas';

export const campaignEndpoints = {
  listCampaigns: defineEndpoint({
    method: 'GET',
    path: '/campaigns',
    summary: 'List campaigns by their last day, latest first. Members need the pools flag',
    access: 'member',
    input: schema.object({ has_ended: schema.optional(schema.boolean()), ...pageFields }),
    output: createPageSchema(campaignSchema),
  }),
  getCampaign: defineEndpoint({
    method: 'GET',
    path: '/campaigns/{id}',
    summary: 'Read a campaign with its progress. Members need the pools flag',
    access: 'member',
    input: idSchema,
    output: campaignSchema,
  }),
  createCampaign: defineEndpoint({
    method: 'POST',
    path: '/campaigns',
    summary: 'Create a campaign',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object(campaignInputFields),
    output: campaignSchema,
  }),
  updateCampaign: defineEndpoint({
    method: 'PATCH',
    path: '/campaigns/{id}',
    summary: 'Edit a campaign',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(campaignInputFields) }),
    output: campaignSchema,
  }),
};
