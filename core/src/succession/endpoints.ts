import { defineEndpoint, emptySchema, idSchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { reasonSchema } from '../api/transition';
import { delegateRoleSchema } from '../delegates/endpoints';
import { fundSchema } from '../funds/schemas';

export const MAX_WISHES_LENGTH = 2000;

const successorSchema = schema.object({
  name: schema.string(),
  email: schema.string(),
  wishes: schema.string(),
  named_at: schema.timestamp(),
  /** The approved member with that address. Always null unless the caller is staff. */
  member_id: schema.nullable(schema.uuid()),
});
export type Successor = schema.Infer<typeof successorSchema>;

const successionSchema = schema.object({ successor: schema.nullable(successorSchema) });
export type Succession = schema.Infer<typeof successionSchema>;

export const successionEndpoints = {
  getSuccession: defineEndpoint({
    method: 'GET',
    path: '/funds/{id}/successor',
    summary: 'Read the successor that the owner has named, if any',
    access: { fundRole: 'owner', fundOf: 'fund', allowsStaff: true },
    input: idSchema,
    output: successionSchema,
  }),
  nameSuccessor: defineEndpoint({
    method: 'PUT',
    path: '/funds/{id}/successor',
    summary: 'Name the successor of a fund. The successor is not told',
    access: { fundRole: 'owner', fundOf: 'fund' },
    input: schema.object({
      id: schema.uuid(),
      name: schema.line({ max: 200 }),
      email: schema.email(),
      wishes: schema.optional(schema.text({ max: MAX_WISHES_LENGTH, allowEmpty: true })),
    }),
    output: successionSchema,
  }),
  removeSuccessor: defineEndpoint({
    method: 'DELETE',
    path: '/funds/{id}/successor',
    summary: 'Leave a fund without a named successor',
    access: { fundRole: 'owner', fundOf: 'fund' },
    input: idSchema,
    output: emptySchema,
  }),
  handOverFund: defineEndpoint({
    method: 'POST',
    path: '/funds/{id}/hand-over',
    summary: 'Make another approved member the owner of a fund',
    access: 'staff',
    input: schema.object({
      id: schema.uuid(),
      new_owner_id: schema.uuid(),
      reason: reasonSchema,
      /** Without it, the previous owner loses access. */
      previous_owner_role: schema.optional(delegateRoleSchema),
    }),
    output: fundSchema,
  }),
};
