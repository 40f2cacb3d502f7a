import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { userSchema } from '../members/schemas';

const staffRoleSchema = schema.oneOf(['staff', 'auditor']);
export type StaffRole = schema.Infer<typeof staffRoleSchema>;

export const staffAccountEndpoints = {
  listStaff: defineEndpoint({
    method: 'GET',
    path: '/staff',
    summary: 'List staff and auditors',
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(userSchema),
  }),
  addStaff: defineEndpoint({
    method: 'POST',
    path: '/staff',
    summary: 'Give an address a staff or auditor account, or change its role',
    access: 'staff',
    status: 201,
    input: schema.object({ email: schema.email(), role: staffRoleSchema }),
    output: userSchema,
  }),
  removeStaff: defineEndpoint({
    method: 'DELETE',
    path: '/staff/{id}',
    summary: 'Take the staff or auditor role away',
    access: 'staff',
    input: idSchema,
    output: userSchema,
  }),
};
