import { FUND_ROLES } from '../api/access';
import * as schema from '../api/schema';
import { causeSlugSchema } from '../causes/endpoints';
import { grantPreferenceFields } from '../grants/schemas';

export const FUND_STATUSES = ['pending', 'active', 'declined', 'closed'] as const;
export type FundStatus = (typeof FUND_STATUSES)[number];

export const MAX_MISSION_LENGTH = 1000;
export const MAX_FOCUS_CAUSES = 8;

export const editableFundFields = {
  name: schema.line({ max: 200 }),
  mission: schema.text({ max: MAX_MISSION_LENGTH }),
  focus_causes: schema.uniqueArray(causeSlugSchema, { max: MAX_FOCUS_CAUSES }),
};

const fundFields = {
  id: schema.uuid(),
  owner_id: schema.uuid(),
  owner_name: schema.string(),
  name: schema.string(),
  mission: schema.string(),
  focus_causes: schema.array(schema.string()),
  status: schema.oneOf(FUND_STATUSES),
  status_reason: schema.nullable(schema.string()),
  currency: schema.string(),
  created_at: schema.timestamp(),
  ...grantPreferenceFields,
  balance_minor: schema.minor(),
  available_minor: schema.minor(),
  pledged_minor: schema.minor(),
  reserved_minor: schema.minor(),
  approved_minor: schema.minor(),
  paid_minor: schema.minor(),
  /** Null for staff who have no role in the fund. */
  my_role: schema.nullable(schema.oneOf(FUND_ROLES)),
};

export const fundSchema = schema.object(fundFields);
export type Fund = schema.Infer<typeof fundSchema>;
