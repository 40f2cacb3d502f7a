import { USER_ROLES, USER_STATUSES } from '../api/access';
import * as schema from '../api/schema';
import { SECOND_FACTOR_STATES } from '../second-factor/state';

export const MEMBER_TYPES = ['individual', 'family', 'brand', 'agency', 'advisor'] as const;
export type MemberType = (typeof MEMBER_TYPES)[number];

export const profileFields = {
  display_name: schema.line({ max: 200 }),
  member_type: schema.oneOf(MEMBER_TYPES),
  sector: schema.line({ max: 100 }),
  region: schema.line({ max: 100 }),
};

export const userFields = {
  id: schema.uuid(),
  email: schema.string(),
  display_name: schema.string(),
  role: schema.oneOf(USER_ROLES),
  member_type: schema.nullable(schema.oneOf(MEMBER_TYPES)),
  sector: schema.string(),
  region: schema.string(),
  status: schema.oneOf(USER_STATUSES),
  status_reason: schema.nullable(schema.string()),
  applied_at: schema.nullable(schema.timestamp()),
  created_at: schema.timestamp(),
};

export const userSchema = schema.object(userFields);
export type User = schema.Infer<typeof userSchema>;

/** The signed-in user. `time_zone` is the organisation's, which defines "today". */
export const currentUserSchema = schema.object({
  ...userFields,
  time_zone: schema.string(),
  second_factor: schema.oneOf(SECOND_FACTOR_STATES),
});
export type CurrentUser = schema.Infer<typeof currentUserSchema>;
