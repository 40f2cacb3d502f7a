import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { userSchema } from '../members/schemas';
import {
  groupSchema,
  MAX_TOPIC_LENGTH,
  moderatedPostDetailSchema,
  moderatedPostSchema,
} from './schemas';

export const MODERATION_FILTERS = ['reported', 'hidden', 'all'] as const;
export type ModerationFilter = (typeof MODERATION_FILTERS)[number];

const groupInputFields = {
  name: schema.line({ max: 200 }),
  topic: schema.text({ max: MAX_TOPIC_LENGTH, allowEmpty: true }),
};

const MAX_MEMBERS_PER_REQUEST = 1000;

/** These have no flag, so that staff can prepare and moderate while Community is off. */
export const communityStaffEndpoints = {
  createGroup: defineEndpoint({
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({
      ...groupInputFields,
      member_ids: schema.uniqueArray(schema.uuid(), { max: MAX_MEMBERS_PER_REQUEST }),
    }),
    output: groupSchema,
  }),
  updateGroup: defineEndpoint({
    method: 'PATCH',
    path: '/groups/{id}',
    summary: 'Edit a group',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), ...schema.partial(groupInputFields) }),
    output: groupSchema,
  }),
  deleteGroup: defineEndpoint({
    method: 'DELETE',
    path: '/groups/{id}',
    summary: 'Delete a group with all of its posts',
    access: 'staff',
    input: idSchema,
    output: emptySchema,
  }),
  listGroups: defineEndpoint({
    method: 'GET',
    path: '/moderation/groups',
    summary: 'List all groups, latest first',
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(groupSchema),
  }),
  getGroup: defineEndpoint({
    method: 'GET',
    path: '/moderation/groups/{id}',
    summary: 'Read any group',
    access: 'staff_read',
    input: idSchema,
    output: groupSchema,
  }),
  listGroupMembers: defineEndpoint({
    method: 'GET',
    path: '/groups/{id}/members',
    summary: 'List the members of a group, latest first',
    access: 'staff_read',
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(userSchema),
  }),
  addGroupMembers: defineEndpoint({
    method: 'POST',
    path: '/groups/{id}/members',
    summary: 'Add members to a group',
    access: 'staff',
    input: schema.object({
      id: schema.uuid(),
      member_ids: schema.uniqueArray(schema.uuid(), { min: 1, max: MAX_MEMBERS_PER_REQUEST }),
    }),
    output: groupSchema,
  }),
  removeGroupMember: defineEndpoint({
    method: 'DELETE',
    path: '/groups/{id}/members/{user_id}',
    summary: 'Remove a member from a group. Their posts stay',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), user_id: schema.uuid() }),
    output: emptySchema,
  }),
  listModeratedPosts: defineEndpoint({
    method: 'GET',
    path: '/moderation/posts',
    summary: 'List posts for moderation. Reported ones, the default, come oldest first',
    access: 'staff_read',
    input: schema.object({
      filter: schema.optional(schema.oneOf(MODERATION_FILTERS)),
      group_id: schema.optional(schema.uuid()),
      ...pageFields,
    }),
    output: createPageSchema(moderatedPostSchema),
  }),
  getModeratedPost: defineEndpoint({
    method: 'GET',
    path: '/moderation/posts/{id}',
    summary: 'Read any post with its latest reports',
    access: 'staff_read',
    input: idSchema,
    output: moderatedPostDetailSchema,
  }),
  moderatePost: defineEndpoint({
    method: 'PATCH',
    path: '/posts/{id}',
    summary: 'Hide, restore or keep a post, which closes its reports',
    access: 'staff',
    input: schema.object({ id: schema.uuid(), hidden: schema.boolean() }),
    output: moderatedPostSchema,
  }),
};
