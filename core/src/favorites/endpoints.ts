import { defineEndpoint, emptySchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { nonprofitSchema } from '../nonprofits/schemas';

const favoriteInput = schema.object({ nonprofit_id: schema.uuid() });

export const favoriteEndpoints = {
  listFavorites: defineEndpoint({
    method: 'GET',
    path: '/favorites',
    summary: 'List the favorite nonprofits of the caller, latest first',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(nonprofitSchema),
    isStoredOffline: true,
  }),
  addFavorite: defineEndpoint({
    method: 'PUT',
    path: '/favorites/{nonprofit_id}',
    summary: 'Save a nonprofit as a favorite',
    access: 'member',
    input: favoriteInput,
    output: nonprofitSchema,
  }),
  removeFavorite: defineEndpoint({
    method: 'DELETE',
    path: '/favorites/{nonprofit_id}',
    summary: 'Remove a favorite',
    access: 'member',
    input: favoriteInput,
    output: emptySchema,
  }),
};
