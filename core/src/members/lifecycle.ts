import type { UserStatus } from '../api/access';
import type { Transition } from '../api/transition';

/** The status changes that staff can make. */
export const USER_TRANSITIONS: readonly Transition<UserStatus>[] = [
  { from: 'pending', to: 'approved', activity: 'application.approved' },
  { from: 'pending', to: 'declined', activity: 'application.declined', reasonField: 'reason' },
  { from: 'declined', to: 'approved', activity: 'application.approved' },
  { from: 'approved', to: 'suspended', activity: 'member.suspended' },
  { from: 'suspended', to: 'approved', activity: 'member.reinstated' },
];

export function canApply(status: UserStatus): boolean {
  return status === 'new' || status === 'pending' || status === 'declined';
}
