import { defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { causeSlugSchema } from '../causes/endpoints';
import { GRANT_STATUSES } from './lifecycle';
import {
  grantDetailSchema,
  grantSchema,
  MAX_PURPOSE_LENGTH,
  queuedGrantSchema,
  RESTRICTIONS,
} from './schemas';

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
      nonprofit_id: schema.uuid(),
      amount_minor: schema.amount(),
      purpose: schema.text({ max: MAX_PURPOSE_LENGTH }),
      restriction: schema.oneOf(RESTRICTIONS),
      cause: schema.optional(causeSlugSchema),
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
    input: idSchema,
    output: grantDetailSchema,
    isStoredOffline: true,
  }),
  cancelGrant: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/cancel',
    summary: 'Cancel a submitted grant, as its recommender or the owner',
    access: { fundRole: 'recommend', fundOf: 'grant' },
    input: idSchema,
    output: grantSchema,
  }),
  listGrantQueue: defineEndpoint({
    method: 'GET',
    path: '/queues/grants',
    summary: 'List the grants of all funds in one status. Open ones come oldest first',
    access: 'staff_read',
    input: schema.object({ status: schema.optional(schema.oneOf(GRANT_STATUSES)), ...pageFields }),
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
