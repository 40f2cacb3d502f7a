import { createFileSchema, defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { CURRENCY_CODES } from '../money/currencies';
import {
  MAX_GRANTS_PER_RUN,
  paymentRunDetailSchema,
  paymentRunSchema,
  paymentSchema,
} from './schemas';

const grantIdsSchema = schema.uniqueArray(schema.uuid(), { min: 1, max: MAX_GRANTS_PER_RUN });

/** Without `grant_ids`, the selection is every grant that the run still holds. */
const selectionFields = { id: schema.uuid(), grant_ids: schema.optional(grantIdsSchema) };

export const paymentEndpoints = {
  listDuePayments: defineEndpoint({
    method: 'GET',
    path: '/payments',
    summary: 'List the approved grants that no payment run holds, oldest first',
    access: 'staff_read',
    input: schema.object({
      currency: schema.optional(schema.oneOf(CURRENCY_CODES)),
      ...pageFields,
    }),
    output: createPageSchema(paymentSchema),
  }),
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}/payment',
    summary: 'Read the payment reference of a grant, and what keeps the caller from paying it',
    access: 'staff_read',
    input: idSchema,
    output: paymentSchema,
  }),
  createPaymentRun: defineEndpoint({
    method: 'POST',
    path: '/payment-runs',
    summary: 'Check approved grants in one currency for payment, and hold them for export',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({ grant_ids: grantIdsSchema }),
    output: paymentRunDetailSchema,
  }),
  listPaymentRuns: defineEndpoint({
    method: 'GET',
    path: '/payment-runs',
    summary: 'List payment runs, newest first. An open run still holds a grant',
    access: 'staff_read',
    input: schema.object({ is_open: schema.optional(schema.boolean()), ...pageFields }),
    output: createPageSchema(paymentRunSchema),
  }),
  getPaymentRun: defineEndpoint({
    method: 'GET',
    path: '/payment-runs/{id}',
    summary: 'Read a payment run with its grants',
    access: 'staff_read',
    input: idSchema,
    output: paymentRunDetailSchema,
  }),
  downloadPaymentFile: defineEndpoint({
    // A POST, because each download is counted and logged.
    method: 'POST',
    path: '/payment-runs/{id}/payments.csv',
    summary: 'Download the grants that a payment run still holds, for the bank',
    access: 'staff',
    input: idSchema,
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
  payRunGrants: defineEndpoint({
    method: 'POST',
    path: '/payment-runs/{id}/pay',
    summary: 'Mark grants of a payment run paid, all or none',
    access: 'staff',
    input: schema.object({ ...selectionFields, paid_on: schema.optional(schema.day()) }),
    output: paymentRunDetailSchema,
  }),
  releaseRunGrants: defineEndpoint({
    method: 'POST',
    path: '/payment-runs/{id}/release',
    summary: 'Release grants that the bank did not send. They stay approved',
    access: 'staff',
    input: schema.object({ ...selectionFields, reason: reasonSchema }),
    output: paymentRunDetailSchema,
  }),
};
