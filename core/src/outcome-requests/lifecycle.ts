import type { Refusal } from '../api/refusal';
import type { Day } from '../calendar/day';

export const OUTCOME_REQUEST_STATUSES = [
  'awaiting',
  'waived',
  'submitted',
  'published',
  'discarded',
] as const;
export type OutcomeRequestStatus = (typeof OUTCOME_REQUEST_STATUSES)[number];

/** The statuses from which a request can move to each status. */
const PREVIOUS_STATUSES: Record<OutcomeRequestStatus, readonly OutcomeRequestStatus[]> = {
  awaiting: ['awaiting', 'waived', 'published', 'discarded'],
  waived: ['awaiting'],
  // Staff no longer expect a report for a waived request, but its link still accepts one.
  submitted: ['awaiting', 'waived'],
  published: ['submitted'],
  discarded: ['submitted'],
};

export function checkRequestTransition(
  { status }: { status: OutcomeRequestStatus },
  nextStatus: OutcomeRequestStatus,
): Refusal | undefined {
  return PREVIOUS_STATUSES[nextStatus].includes(status)
    ? undefined
    : { error: 'invalid_transition', status };
}

export function isRequestOverdue(
  request: { status: OutcomeRequestStatus; due_on: Day },
  today: Day,
): boolean {
  return request.status === 'awaiting' && request.due_on < today;
}
