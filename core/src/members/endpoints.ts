import { USER_STATUSES } from '../api/access';
import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields, searchField } from '../api/page';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { profileFields, userSchema } from './schemas';

export const memberEndpoints = {
  submitApplication: defineEndpoint({
    method: 'POST',
    path: '/applications',
    summary: 'Apply for membership',
    access: 'signed_in',
    status: 201,
    input: schema.object(profileFields),
    output: userSchema,
  }),
  // A POST, so that the name searched for stays out of URLs.
  searchUsers: defineEndpoint({
    method: 'POST',
    path: '/users/search',
    summary: 'Search users by name or e-mail address',
    access: 'staff_read',
    input: schema.object({
      ...searchField,
      status: schema.optional(schema.oneOf(USER_STATUSES)),
      ...pageFields,
    }),
    output: createPageSchema(userSchema),
  }),
  getUser: defineEndpoint({
    method: 'GET',
    path: '/users/{id}',
    summary: 'Read a user',
    access: 'staff_read',
    input: idSchema,
    output: userSchema,
  }),
  setUserStatus: defineEndpoint({
    method: 'PUT',
    path: '/users/{id}/status',
    summary: 'Approve, decline, suspend or reinstate a user',
    access: 'staff',
    input: schema.object({
      id: schema.uuid(),
      status: schema.oneOf(USER_STATUSES),
      reason: schema.optional(reasonSchema),
    }),
    output: userSchema,
  }),
};
