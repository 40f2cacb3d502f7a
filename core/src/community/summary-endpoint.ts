import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

/** In a module of its own, since the navigation loads it before any Community screen. */
export const communitySummaryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/community/summary',
  summary: 'Count the unread posts and the introductions that wait for the caller',
  access: 'member',
  flag: 'community',
  input: emptySchema,
  output: schema.object({ unread_count: schema.integer(), introduction_count: schema.integer() }),
});
