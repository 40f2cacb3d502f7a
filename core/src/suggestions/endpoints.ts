import { defineEndpoint, emptySchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import { nonprofitInputFields, nonprofitSummarySchema } from '../nonprofits/schemas';
import { MAX_SUGGESTION_NOTE_LENGTH, staffSuggestionSchema, suggestionSchema } from './schemas';

const identityFields = {
  name: nonprofitInputFields.name,
  country: nonprofitInputFields.country,
  registration_id: nonprofitInputFields.registration_id,
};

const identitySchema = schema.object(identityFields);
/** What the duplicate check compares. */
export type NonprofitIdentity = schema.Infer<typeof identitySchema>;

export const suggestionEndpoints = {
  suggestNonprofit: defineEndpoint({
    method: 'POST',
    path: '/suggestions',
    summary: 'Suggest a nonprofit for vetting',
    access: 'member',
    status: 201,
    isIdempotent: true,
    input: schema.object({
      ...identityFields,
      cause: causeSlugSchema,
      website: schema.optional(schema.line({ max: 300 })),
      note: schema.optional(schema.text({ max: MAX_SUGGESTION_NOTE_LENGTH, allowEmpty: true })),
    }),
    output: suggestionSchema,
  }),
  listMySuggestions: defineEndpoint({
    method: 'GET',
    path: '/suggestions',
    summary: 'List the suggestions of the caller, latest first',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(suggestionSchema),
  }),
  findSimilarNonprofits: defineEndpoint({
    method: 'GET',
    path: '/similar-nonprofits',
    summary: 'Find likely duplicates in one country. Members get vetted nonprofits only',
    access: 'member',
    input: identitySchema,
    output: schema.object({ nonprofits: schema.array(nonprofitSummarySchema) }),
  }),
  listSuggestionQueue: defineEndpoint({
    method: 'GET',
    path: '/queues/suggestions',
    summary: 'List the nonprofits with a pending suggestion, oldest first',
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(nonprofitSummarySchema),
  }),
  listNonprofitSuggestions: defineEndpoint({
    method: 'GET',
    path: '/nonprofits/{id}/suggestions',
    summary: 'List the suggestions of one nonprofit, latest first',
    access: 'staff_read',
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(staffSuggestionSchema),
  }),
  mergeSuggestions: defineEndpoint({
    method: 'POST',
    path: '/nonprofits/{id}/suggestions/merge',
    summary: 'Move the pending suggestions of a duplicate to the nonprofit `target_id`',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), target_id: schema.uuid() }),
    output: emptySchema,
  }),
};
