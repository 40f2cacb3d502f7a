import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { blockSchema, MAX_POST_LENGTH, myGroupSchema, postSchema } from './schemas';

export const COMMUNITY_ACCESS = { access: 'member', flag: 'community' } as const;

export const communityEndpoints = {
  listMyGroups: defineEndpoint({
    method: 'GET',
    path: '/groups',
    summary: 'List the groups of the caller, by name',
    ...COMMUNITY_ACCESS,
    input: schema.object(pageFields),
    output: createPageSchema(myGroupSchema),
  }),
  getMyGroup: defineEndpoint({
    method: 'GET',
    path: '/groups/{id}',
    summary: 'Read a group of the caller',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: myGroupSchema,
  }),
  markGroupRead: defineEndpoint({
    method: 'PUT',
    path: '/groups/{id}/read',
    summary: 'Clear the unread count of a group',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: emptySchema,
  }),
  leaveGroup: defineEndpoint({
    method: 'DELETE',
    path: '/groups/{id}/membership',
    summary: 'Leave a group',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: emptySchema,
  }),
  listThreads: defineEndpoint({
    method: 'GET',
    path: '/groups/{id}/threads',
    summary: 'List the first post of each thread, the thread with the latest post first',
    ...COMMUNITY_ACCESS,
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(postSchema),
  }),
  listPosts: defineEndpoint({
    method: 'GET',
    path: '/groups/{id}/posts',
    summary: 'List all posts of a group, latest first, or the replies to parent_id, oldest first',
    ...COMMUNITY_ACCESS,
    input: schema.object({
      id: schema.uuid(),
      parent_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(postSchema),
  }),
  createPost: defineEndpoint({
    method: 'POST',
    path: '/groups/{id}/posts',
    summary: 'Start a thread, or reply in the thread of parent_id',
    ...COMMUNITY_ACCESS,
    status: 201,
    isIdempotent: true,
    input: schema.object({
      id: schema.uuid(),
      body: schema.text({ max: MAX_POST_LENGTH }),
      parent_id: schema.optional(schema.nullable(schema.uuid())),
    }),
    output: postSchema,
  }),
  getPost: defineEndpoint({
    method: 'GET',
    path: '/posts/{id}',
    summary: 'Read a post',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: postSchema,
  }),
  markThreadRead: defineEndpoint({
    method: 'PUT',
    path: '/posts/{id}/read',
    summary: 'Clear the unread reply count of a thread',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: emptySchema,
  }),
  deletePost: defineEndpoint({
    method: 'DELETE',
    path: '/posts/{id}',
    summary: 'Erase the text and author of a post of the caller. Its replies stay',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: emptySchema,
  }),
  reportPost: defineEndpoint({
    method: 'PUT',
    path: '/posts/{id}/report',
    summary: 'Report a post to staff. A second report by the same member changes nothing',
    ...COMMUNITY_ACCESS,
    input: schema.object({ id: schema.uuid(), reason: reasonSchema }),
    output: emptySchema,
  }),
  // By post, not by user ID, so that blocking cannot test whether someone is a member.
  blockAuthor: defineEndpoint({
    method: 'POST',
    path: '/blocks',
    summary: 'Block the author of a post',
    ...COMMUNITY_ACCESS,
    status: 201,
    input: schema.object({ post_id: schema.uuid() }),
    output: blockSchema,
  }),
  listBlocks: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom the caller has blocked',
    ...COMMUNITY_ACCESS,
    input: schema.object(pageFields),
    output: createPageSchema(blockSchema),
  }),
  removeBlock: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/{id}',
    summary: 'Unblock a person',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: emptySchema,
  }),
};
