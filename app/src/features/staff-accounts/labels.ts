import type { User } from '@philanthropy/core/members/schemas';
import type { StaffRole } from '@philanthropy/core/staff-accounts/endpoints';
import { USER_STATUS_CHIPS } from '@/features/members/labels';
import type { Status } from '@/ui/status-chip';

export const ROLE_OPTIONS = {
  staff: { value: 'staff', label: 'Staff', description: 'Reads, decides and records everything.' },
  auditor: {
    value: 'auditor',
    label: 'Auditor',
    description: 'Reads the console and its exports, and changes nothing.',
  },
} as const;

export function getRole(user: User): StaffRole {
  return user.role === 'staff' ? 'staff' : 'auditor';
}

export function getRoleChip(user: User): Status {
  if (user.status !== 'approved') return USER_STATUS_CHIPS[user.status];
  return {
    label: ROLE_OPTIONS[getRole(user)].label,
    tone: user.role === 'staff' ? 'accent' : 'brass',
  };
}

/** Without a name, the address is already the title. */
export function describeColleague({ display_name, email }: User): string {
  return display_name === '' ? 'No name yet' : email;
}
