import { defineEndpoint, emptySchema, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { CURRENCY_CODES } from '../money/currencies';
import { editablePoolFields, pledgeSchema, POOL_STATUSES, poolSchema } from './schemas';

export const poolEndpoints = {
  listPools: defineEndpoint({
    method: 'GET',
    path: '/pools',
    summary: 'List pools with the figures of one fund, newest first. Members need the pools flag',
    access: 'member',
    input: schema.object({
      ...fundIdField,
      status: schema.optional(schema.oneOf(POOL_STATUSES)),
      campaign_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(poolSchema),
  }),
  getPool: defineEndpoint({
    method: 'GET',
    path: '/pools/{id}',
    summary: 'Read a pool with the figures of one fund. Members need the pools flag or a pledge',
    access: 'member',
    input: schema.object({ id: schema.uuid(), ...fundIdField }),
    output: poolSchema,
  }),
  createPool: defineEndpoint({
    method: 'POST',
    path: '/pools',
    summary: 'Open a pool',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({ ...editablePoolFields, currency: schema.oneOf(CURRENCY_CODES) }),
    output: poolSchema,
  }),
  updatePool: defineEndpoint({
    method: 'PATCH',
    path: '/pools/{id}',
    summary: 'Edit a pool. Its campaign is fixed once it has a grant',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(editablePoolFields) }),
    output: poolSchema,
  }),
  closePool: defineEndpoint({
    method: 'POST',
    path: '/pools/{id}/close',
    summary: 'Close a pool permanently, which releases every unfulfilled pledge',
    access: 'staff',
    input: idSchema,
    output: poolSchema,
  }),
  listPoolPledges: defineEndpoint({
    method: 'GET',
    path: '/pools/{id}/pledges',
    summary: 'List the open and ended pledges to a pool, newest first',
    access: 'staff_read',
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(pledgeSchema),
  }),
  joinPool: defineEndpoint({
    method: 'POST',
    path: '/pools/{id}/pledges',
    summary: 'Pledge to a pool, or add to the open pledge',
    access: { fundRole: 'owner' },
    status: 201,
    isIdempotent: true,
    flag: 'pools',
    input: schema.object({ id: schema.uuid(), ...fundIdField, amount_minor: schema.amount() }),
    output: pledgeSchema,
  }),
  // The next two have no flag, so that switching pools off never strands pledged money.
  leavePool: defineEndpoint({
    method: 'DELETE',
    path: '/pools/{id}/pledges',
    summary: 'End the open pledge, if there is one, and release its unfulfilled part',
    access: { fundRole: 'owner' },
    input: schema.object({ id: schema.uuid(), ...fundIdField }),
    output: emptySchema,
  }),
  listFundPledges: defineEndpoint({
    method: 'GET',
    path: '/pledges',
    summary: 'List the open pledges of a fund, newest first',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object({ ...fundIdField, ...pageFields }),
    output: createPageSchema(pledgeSchema),
    isStoredOffline: true,
  }),
};
