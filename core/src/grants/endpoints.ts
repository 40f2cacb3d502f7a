import { defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields, searchField } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { causeSlugSchema } from '../causes/endpoints';
import { CURRENCY_CODES } from '../money/currencies';
import { GRANT_STATUSES } from './lifecycle';
import { grantDetailSchema, grantInputFields, grantSchema, queuedGrantSchema } from './schemas';

export const grantEndpoints = {
  recommendGrant: defineEndpoint({
    method: 'POST',
    path: '/grants',
    summary: 'Recommend a grant, which holds its amount until it is decided',
    access: { fundRole: 'recommend' },
    status: 201,
    isIdempotent: true,
    input: schema.object({
      ...fundIdField,
      ...grantInputFields,
      /** Ignored with `pool_id`: a pool grant belongs to the pool's campaign. */
      campaign_id: schema.optional(schema.nullable(schema.uuid())),
      pool_id: schema.optional(schema.nullable(schema.uuid())),
    }),
    output: grantSchema,
  }),
  listGrants: defineEndpoint({
    method: 'GET',
    path: '/grants',
    summary: 'List the grants of a fund, latest first by day paid or else submitted',
    access: { fundRole: 'view', allowsStaff: true },
    input: schema.object({
      ...fundIdField,
      year: schema.optional(schema.year()),
      status: schema.optional(schema.oneOf(GRANT_STATUSES)),
      cause: schema.optional(causeSlugSchema),
      nonprofit_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(grantSchema),
    isStoredOffline: true,
  }),
  getGrant: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}',
    summary: 'Read a grant with its timeline',
    access: { fundRole: 'view', fundOf: 'grant', allowsStaff: true },
    input: schema.object({ id: schema.uuid(), ...fundIdField }),
    output: grantDetailSchema,
    isStoredOffline: true,
  }),
  cancelGrant: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/cancel',
    summary: 'Cancel a grant that awaits sign-off or review, as its recommender or the owner',
    access: { fundRole: 'recommend', fundOf: 'grant' },
    input: schema.object({ id: schema.uuid(), reason: schema.optional(reasonSchema) }),
    output: grantSchema,
  }),
  signOffGrant: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/sign-off',
    summary: 'Agree to a delegate’s grant, which submits it to staff',
    access: { fundRole: 'owner', fundOf: 'grant' },
    input: idSchema,
    output: grantSchema,
  }),
  listGrantQueue: defineEndpoint({
    method: 'GET',
    path: '/queues/grants',
    summary: 'List or search the grants of all funds. An open status lists the oldest first',
    access: 'staff_read',
    input: schema.object({
      /** A grant's reference, or part of its nonprofit's name. */
      ...searchField,
      nonprofit_id: schema.optional(schema.uuid()),
      /** Defaults to every status with `q` or `nonprofit_id`, and otherwise to `submitted`. */
      status: schema.optional(schema.oneOf(GRANT_STATUSES)),
      currency: schema.optional(schema.oneOf(CURRENCY_CODES)),
      ...pageFields,
    }),
    output: createPageSchema(queuedGrantSchema),
  }),
  reviewGrant: defineEndpoint({
    method: 'PATCH',
    path: '/grants/{id}',
    summary: 'Approve, decline or pay a grant',
    access: 'staff',
    input: schema.object({
      id: schema.uuid(),
      status: schema.oneOf(['approved', 'declined', 'paid']),
      decline_reason: schema.optional(reasonSchema),
      paid_on: schema.optional(schema.day()),
    }),
    output: grantSchema,
  }),
  withdrawApproval: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/withdraw-approval',
    summary: 'Return an approved grant to review',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), reason: reasonSchema }),
    output: grantSchema,
  }),
};
