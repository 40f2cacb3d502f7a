import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { outcomeContentFields } from '../outcomes/schemas';
import { OUTCOME_QUEUES, outcomeLinkSchema, outcomeRequestSchema } from './schemas';

// The token travels in a request body, so that it reaches no access log.
const tokenField = { token: schema.line({ max: 200 }) };

export const outcomeRequestEndpoints = {
  readOutcomeLink: defineEndpoint({
    method: 'POST',
    path: '/public/outcome-link',
    summary: 'Read the grant that a reporting link is for. An expired link is not found',
    access: 'anyone',
    input: schema.object(tokenField),
    output: outcomeLinkSchema,
  }),
  submitOutcomeReport: defineEndpoint({
    method: 'POST',
    path: '/public/outcome-report',
    summary: 'Submit the report of a nonprofit for review, once for each link',
    access: 'anyone',
    input: schema.object({ ...tokenField, ...outcomeContentFields }),
    output: emptySchema,
  }),
  listOutcomeQueue: defineEndpoint({
    method: 'GET',
    path: '/queues/outcome-requests',
    summary: 'List the outcome requests in one queue, earliest due first',
    access: 'staff_read',
    input: schema.object({ queue: schema.optional(schema.oneOf(OUTCOME_QUEUES)), ...pageFields }),
    output: createPageSchema(outcomeRequestSchema),
  }),
  getOutcomeRequest: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}/outcome-request',
    summary: 'Read the outcome request of a grant, which is null until one is sent',
    access: 'staff_read',
    input: idSchema,
    output: schema.object({ request: schema.nullable(outcomeRequestSchema) }),
  }),
  sendOutcomeRequest: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/outcome-request',
    summary: 'Mail the nonprofit the grant letter and a new link, which replaces the last one',
    access: 'staff',
    isIdempotent: true,
    input: idSchema,
    output: outcomeRequestSchema,
  }),
  waiveOutcomeRequest: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/outcome-request/waive',
    summary: 'Stop expecting a report. The link keeps working',
    access: 'staff',
    input: idSchema,
    output: outcomeRequestSchema,
  }),
  publishOutcomeReport: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/outcome-request/publish',
    summary: 'Publish the report of a nonprofit as an outcome, with the text as reviewed',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...outcomeContentFields }),
    output: outcomeRequestSchema,
  }),
  discardOutcomeReport: defineEndpoint({
    method: 'POST',
    path: '/grants/{id}/outcome-request/discard',
    summary: 'Discard the report of a nonprofit without publishing it',
    access: 'staff',
    input: idSchema,
    output: outcomeRequestSchema,
  }),
};
