import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { profileFields, userSchema } from '../members/schemas';

const sessionSchema = schema.object({
  id: schema.uuid(),
  device_name: schema.string(),
  created_at: schema.timestamp(),
  /** The session of this request. */
  is_current: schema.boolean(),
});
export type Session = schema.Infer<typeof sessionSchema>;

export const settingsEndpoints = {
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Edit the profile of the caller',
    access: 'member',
    input: schema.object(schema.partial(profileFields)),
    output: userSchema,
  }),
  listSessions: defineEndpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'List the devices on which the caller is signed in, newest first',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(sessionSchema),
  }),
  revokeSession: defineEndpoint({
    method: 'DELETE',
    path: '/sessions/{id}',
    summary: 'Sign one device of the caller out',
    access: 'member',
    input: idSchema,
    output: emptySchema,
  }),
  revokeOtherSessions: defineEndpoint({
    method: 'POST',
    path: '/sessions/revoke-others',
    summary: 'Sign the caller out everywhere but on the device of this request',
    access: 'member',
    input: emptySchema,
    output: emptySchema,
  }),
};
