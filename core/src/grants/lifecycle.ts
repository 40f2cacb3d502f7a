import type { Transition } from '../api/transition';

export const GRANT_STATUSES = ['submitted', 'approved', 'paid', 'declined', 'cancelled'] as const;
export type GrantStatus = (typeof GRANT_STATUSES)[number];

export interface GrantTransition extends Transition<GrantStatus> {
  actor: 'staff' | 'recommender_or_owner';
}

export const GRANT_TRANSITIONS = {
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
