import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields, searchField } from '../api/page';
import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import { resourceInputFields, resourceSchema, resourceSummarySchema, topicSchema } from './schemas';

export const libraryEndpoints = {
  listResources: defineEndpoint({
    method: 'GET',
    path: '/resources',
    summary: 'Search published resources, newest first. Staff can list the drafts instead',
    access: 'member',
    input: schema.object({
      ...searchField,
      kind: schema.optional(resourceInputFields.kind),
      topic: schema.optional(topicSchema),
      cause: schema.optional(causeSlugSchema),
      status: schema.optional(schema.oneOf(['published', 'draft'])),
      ...pageFields,
    }),
    output: createPageSchema(resourceSummarySchema),
  }),
  getResource: defineEndpoint({
    method: 'GET',
    path: '/resources/{id}',
    summary: 'Read a guide, a case study or a video',
    access: 'member',
    input: idSchema,
    output: resourceSchema,
  }),
  getLibrary: defineEndpoint({
    method: 'GET',
    path: '/library',
    summary: 'Read every topic, and the newest resources in full for offline reading',
    access: 'member',
    input: emptySchema,
    output: schema.object({
      topics: schema.array(schema.string()),
      resources: schema.array(resourceSchema),
    }),
    isStoredOffline: true,
  }),
  createResource: defineEndpoint({
    method: 'POST',
    path: '/resources',
    summary: 'Add a resource',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object(resourceInputFields),
    output: resourceSchema,
  }),
  updateResource: defineEndpoint({
    method: 'PATCH',
    path: '/resources/{id}',
    summary: 'Edit, publish or unpublish a resource',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(resourceInputFields) }),
    output: resourceSchema,
  }),
  deleteResource: defineEndpoint({
    method: 'DELETE',
    path: '/resources/{id}',
    summary: 'Delete a resource',
    access: 'staff',
    input: idSchema,
    output: emptySchema,
  }),
};
