import type { Refusal } from './refusal';

export const USER_ROLES = ['member', 'staff', 'auditor'] as const;
export const USER_STATUSES = [
  'new',
  'pending',
  'approved',
  'declined',
  'suspended',
  'deleted',
] as const;
/** In ascending order of rights. */
export const FUND_ROLES = ['view', 'recommend', 'owner'] as const;

export type UserRole = (typeof USER_ROLES)[number];
export type UserStatus = (typeof USER_STATUSES)[number];
export type FundRole = (typeof FUND_ROLES)[number];

/** The kinds of record whose `id` identifies a fund. */
export type FundRecordKind = 'fund' | 'grant' | 'contribution' | 'delegate' | 'schedule';

export interface FundAccess {
  /** The lowest role in the fund that may call. */
  fundRole: FundRole;
  /** The record that the input's `id` names. Without it, the fund is `fund_id` or the default one. */
  fundOf?: FundRecordKind;
  /** Staff and auditors may call for any fund. Only for reads. */
  allowsStaff?: boolean;
}

/** `member` is any approved user. `staff_read` also admits auditors, and `staff` does not. */
export type Access = 'anyone' | 'signed_in' | 'member' | 'staff_read' | 'staff' | FundAccess;

export function hasFundRole(role: FundRole | null, requiredRole: FundRole): boolean {
  return role !== null && FUND_ROLES.indexOf(role) >= FUND_ROLES.indexOf(requiredRole);
}

/** Checks the part of `access` that does not depend on a fund. */
export function checkUserAccess(
  user: { role: UserRole; status: UserStatus },
  access: Access,
): Refusal | undefined {
  if (access === 'anyone' || access === 'signed_in') return undefined;
  if (user.status !== 'approved') return { error: 'not_approved' };
  if (access === 'staff' && user.role !== 'staff') return { error: 'forbidden' };
  if (access === 'staff_read' && user.role === 'member') return { error: 'forbidden' };
  return undefined;
}
