import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

export const DELEGATE_ROLES = ['view', 'recommend'] as const;
export type DelegateRole = (typeof DELEGATE_ROLES)[number];

export const delegateRoleSchema = schema.oneOf(DELEGATE_ROLES);

const accessFields = {
  id: schema.uuid(),
  fund_id: schema.uuid(),
  role: delegateRoleSchema,
  accepted: schema.boolean(),
  created_at: schema.timestamp(),
};

/** As the owner sees it. Until it is accepted, nothing shows whether the address is a member's. */
const delegateSchema = schema.object({
  ...accessFields,
  invited_email: schema.string(),
  user_id: schema.nullable(schema.uuid()),
  display_name: schema.nullable(schema.string()),
});
export type Delegate = schema.Infer<typeof delegateSchema>;

/** As the invitee and staff see it. */
const invitationSchema = schema.object({
  ...accessFields,
  fund_name: schema.string(),
  owner_name: schema.string(),
});
export type Invitation = schema.Infer<typeof invitationSchema>;

export const delegateEndpoints = {
  inviteDelegate: defineEndpoint({
    method: 'POST',
    path: '/funds/{id}/delegates',
    summary: 'Invite an address to a fund. The answer is the same for every address',
    access: { fundRole: 'owner', fundOf: 'fund' },
    status: 201,
    isIdempotent: true,
    input: schema.object({ id: schema.uuid(), email: schema.email(), role: delegateRoleSchema }),
    output: delegateSchema,
  }),
  listDelegates: defineEndpoint({
    method: 'GET',
    path: '/funds/{id}/delegates',
    summary: 'List the delegates of a fund and its unanswered invitations, oldest first',
    access: { fundRole: 'owner', fundOf: 'fund', allowsStaff: true },
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(delegateSchema),
  }),
  changeDelegateRole: defineEndpoint({
    method: 'PATCH',
    path: '/delegates/{id}',
    summary: 'Change the role of a delegate or an invitation',
    access: { fundRole: 'owner', fundOf: 'delegate' },
    input: schema.object({ id: schema.uuid(), role: delegateRoleSchema }),
    output: delegateSchema,
  }),
  removeDelegate: defineEndpoint({
    method: 'DELETE',
    path: '/delegates/{id}',
    summary: 'Remove a delegate, or withdraw an invitation',
    access: { fundRole: 'owner', fundOf: 'delegate' },
    input: idSchema,
    output: emptySchema,
  }),
  leaveFund: defineEndpoint({
    method: 'POST',
    path: '/funds/{id}/leave',
    summary: 'Give up the role of delegate in a fund',
    access: { fundRole: 'view', fundOf: 'fund' },
    input: idSchema,
    output: emptySchema,
  }),
  listInvitations: defineEndpoint({
    method: 'GET',
    path: '/invitations',
    summary: 'List the fund invitations that wait for the answer of the caller',
    access: 'member',
    input: schema.object(pageFields),
    output: createPageSchema(invitationSchema),
  }),
  acceptInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/{id}/accept',
    summary: 'Accept an invitation to a fund',
    access: 'member',
    input: idSchema,
    output: invitationSchema,
  }),
  declineInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/{id}/decline',
    summary: 'Decline an invitation. To the owner it still shows as unanswered',
    access: 'member',
    input: idSchema,
    output: emptySchema,
  }),
  listUserInvitations: defineEndpoint({
    method: 'GET',
    path: '/users/{id}/invitations',
    summary: 'List the funds that a user advises or is invited to',
    access: 'staff_read',
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(invitationSchema),
  }),
};
