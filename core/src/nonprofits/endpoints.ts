import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageFields, pageFields, searchField } from '../api/page';
import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import {
  countrySchema,
  nonprofitInputFields,
  nonprofitSchema,
  nonprofitSummarySchema,
  themeSchema,
} from './schemas';

export const nonprofitEndpoints = {
  searchNonprofits: defineEndpoint({
    method: 'GET',
    path: '/nonprofits',
    summary: 'Search nonprofits by name or registration ID, in name order',
    access: 'member',
    input: schema.object({
      ...searchField,
      cause: schema.optional(causeSlugSchema),
      country: schema.optional(countrySchema),
      region: nonprofitInputFields.region,
      theme: schema.optional(themeSchema),
      vetted: schema.optional(schema.boolean()),
      ...pageFields,
    }),
    output: schema.object({
      ...createPageFields(nonprofitSummarySchema),
      /** Where `q` has no match, a spelling of it that has one. */
      corrected_q: schema.optional(schema.string()),
    }),
  }),
  getNonprofit: defineEndpoint({
    method: 'GET',
    path: '/nonprofits/{id}',
    summary: 'Read a nonprofit',
    access: 'member',
    input: idSchema,
    output: nonprofitSchema,
  }),
  getThemes: defineEndpoint({
    method: 'GET',
    path: '/themes',
    summary: 'Read the themes of vetted nonprofits',
    access: 'member',
    input: emptySchema,
    output: schema.object({ themes: schema.array(schema.string()) }),
  }),
  createNonprofit: defineEndpoint({
    method: 'POST',
    path: '/nonprofits',
    summary: 'Add a nonprofit',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object(nonprofitInputFields),
    output: nonprofitSchema,
  }),
  updateNonprofit: defineEndpoint({
    method: 'PATCH',
    path: '/nonprofits/{id}',
    summary: 'Edit a nonprofit. Setting `eligible` counts as vetting it today',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(nonprofitInputFields) }),
    output: nonprofitSchema,
  }),
};
