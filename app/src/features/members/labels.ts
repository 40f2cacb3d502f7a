import type { UserStatus } from '@philanthropy/core/api/access';
import type { MemberType, User } from '@philanthropy/core/members/schemas';
import type { Status } from '@/ui/status-chip';

export const MEMBER_TYPE_LABELS: Record<MemberType, string> = {
  individual: 'Individual',
  family: 'Family',
  brand: 'Brand',
  agency: 'Agency',
  advisor: 'Advisor',
};

export const USER_ROLE_LABELS: Record<User['role'], string> = {
  member: 'Member',
  staff: 'Staff',
  auditor: 'Auditor',
};

export const USER_STATUS_CHIPS: Record<UserStatus, Status> = {
  new: { label: 'Not applied', tone: 'muted' },
  pending: { label: 'Pending', tone: 'caution' },
  approved: { label: 'Approved', tone: 'positive' },
  declined: { label: 'Declined', tone: 'muted' },
  suspended: { label: 'Suspended', tone: 'danger' },
  deleted: { label: 'Account deleted', tone: 'muted' },
};

/** Staff made by the operator have no name until they enter one. */
export function getUserName(user: Pick<User, 'display_name' | 'email'>): string {
  return user.display_name || user.email;
}
