import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { nonprofitSchema } from '../nonprofits/schemas';

export const MAX_VETTING_SELECTION = 500;
export const MAX_BASIS_LENGTH = 1000;
export const EXPIRY_WARNING_DAYS = 30;

const vettingSchema = schema.object({
  id: schema.uuid(),
  vetted_by_name: schema.string(),
  vetted_on: schema.day(),
  /** Null where the nonprofit was found not eligible. */
  eligible_until: schema.nullable(schema.day()),
  basis: schema.string(),
  sanctions_checked: schema.boolean(),
});
export type Vetting = schema.Infer<typeof vettingSchema>;

export const vettingEndpoints = {
  vetNonprofits: defineEndpoint({
    method: 'POST',
    path: '/vettings',
    summary: 'Record one vetting decision for a selection of nonprofits',
    access: 'staff',
    status: 201,
    input: schema.object({
      nonprofit_ids: schema.uniqueArray(schema.uuid(), { min: 1, max: MAX_VETTING_SELECTION }),
      eligible: schema.boolean(),
      basis: schema.text({ max: MAX_BASIS_LENGTH }),
      sanctions_checked: schema.boolean(),
      eligible_until: schema.optional(schema.day()),
    }),
    output: schema.object({ vetted_count: schema.integer() }),
  }),
  listVettings: defineEndpoint({
    method: 'GET',
    path: '/nonprofits/{id}/vettings',
    summary: 'List the vetting decisions on a nonprofit, latest first',
    access: 'staff_read',
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(vettingSchema),
  }),
  listExpiringNonprofits: defineEndpoint({
    method: 'GET',
    path: '/queues/expiring',
    summary: `List the nonprofits whose vetting has expired or expires within ${EXPIRY_WARNING_DAYS} days`,
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(nonprofitSchema),
  }),
};
