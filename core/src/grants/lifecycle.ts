import type { ActivityKind } from '../activity/activity-kinds';
import type { Transition } from '../api/transition';

export const GRANT_STATUSES = [
  'awaiting_owner',
  'submitted',
  'approved',
  'paid',
  'declined',
  'cancelled',
] as const;
export type GrantStatus = (typeof GRANT_STATUSES)[number];

export interface GrantTransition extends Transition<GrantStatus> {
  actor: 'staff' | 'owner' | 'recommender_or_owner';
}

export const GRANT_TRANSITIONS = {
  signOff: {
    from: 'awaiting_owner',
    to: 'submitted',
    actor: 'owner',
    activity: 'grant.signed_off',
  },
  cancelBeforeSignOff: {
    from: 'awaiting_owner',
    to: 'cancelled',
    actor: 'recommender_or_owner',
    activity: 'grant.sign_off_cancelled',
  },
  approve: { from: 'submitted', to: 'approved', actor: 'staff', activity: 'grant.approved' },
  decline: {
    from: 'submitted',
    to: 'declined',
    actor: 'staff',
    activity: 'grant.declined',
    reasonField: 'decline_reason',
  },
  pay: { from: 'approved', to: 'paid', actor: 'staff', activity: 'grant.paid' },
  withdrawApproval: {
    from: 'approved',
    to: 'submitted',
    actor: 'staff',
    activity: 'grant.approval_withdrawn',
    reasonField: 'reason',
  },
  cancel: {
    from: 'submitted',
    to: 'cancelled',
    actor: 'recommender_or_owner',
    activity: 'grant.cancelled',
  },
} as const satisfies Record<string, GrantTransition>;

export type GrantTransitionName = keyof typeof GRANT_TRANSITIONS;

/** Activity about grants that the owner may never sign off. No staff screen or export shows it. */
export const ACTIVITY_HIDDEN_FROM_STAFF: readonly ActivityKind[] = [
  'grant.sign_off_requested',
  'grant.sign_off_cancelled',
  'schedule.grant_recommended',
];

export function getCancelTransitionName(status: GrantStatus): GrantTransitionName {
  return status === 'awaiting_owner' ? 'cancelBeforeSignOff' : 'cancel';
}
