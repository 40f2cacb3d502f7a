import { defineEndpoint, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields, searchField } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { grantPreferenceFields } from '../grants/schemas';
import { CURRENCY_CODES } from '../money/currencies';
import { editableFundFields, FUND_STATUSES, fundSchema } from './schemas';

export const fundEndpoints = {
  createFund: defineEndpoint({
    method: 'POST',
    path: '/funds',
    summary: 'Set up a fund, which waits for activation',
    access: 'member',
    status: 201,
    isIdempotent: true,
    input: schema.object({ ...editableFundFields, currency: schema.oneOf(CURRENCY_CODES) }),
    output: fundSchema,
  }),
  getFund: defineEndpoint({
    method: 'GET',
    path: '/fund',
    summary: 'Read a fund with its balance',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object(fundIdField),
    output: fundSchema,
  }),
  listMyFunds: defineEndpoint({
    method: 'GET',
    path: '/funds',
    summary: 'List the funds that the caller owns or advises, newest first',
    access: 'member',
    input: schema.object({ ...fundIdField, ...pageFields }),
    output: createPageSchema(fundSchema),
    isStoredOffline: true,
  }),
  getFundYears: defineEndpoint({
    method: 'GET',
    path: '/fund/years',
    summary: 'Read the years that the history of a fund covers, newest first',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object(fundIdField),
    output: schema.object({ years: schema.array(schema.year()) }),
    isStoredOffline: true,
  }),
  updateFund: defineEndpoint({
    method: 'PATCH',
    path: '/funds/{id}',
    summary: 'Edit a fund',
    access: { fundRole: 'owner', fundOf: 'fund' },
    input: schema.object({
      id: schema.uuid(),
      ...schema.partial(editableFundFields),
      ...schema.partial(grantPreferenceFields),
    }),
    output: fundSchema,
  }),
  setFundStatus: defineEndpoint({
    method: 'PUT',
    path: '/funds/{id}/status',
    summary: 'Activate, decline or close a fund',
    access: 'staff',
    input: schema.object({
      id: schema.uuid(),
      status: schema.oneOf(FUND_STATUSES),
      reason: schema.optional(reasonSchema),
    }),
    output: fundSchema,
  }),
  // A POST, so that the name searched for stays out of URLs.
  searchFunds: defineEndpoint({
    method: 'POST',
    path: '/funds/search',
    summary: 'Search all funds by name or owner',
    access: 'staff_read',
    input: schema.object({
      ...searchField,
      status: schema.optional(schema.oneOf(FUND_STATUSES)),
      owner_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(fundSchema),
  }),
};
