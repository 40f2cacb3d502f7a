import type { ActivityKind } from '../activity/activity-kinds';
import { createFieldRefusal, enforceRule, RefusalError, type Refusal } from './refusal';
import * as schema from './schema';

export const MAX_REASON_LENGTH = 500;
export const reasonSchema = schema.text({ max: MAX_REASON_LENGTH });

/** One row of a lifecycle table. */
export interface Transition<Status extends string> {
  from: Status;
  to: Status;
  activity: ActivityKind;
  /** The input field that must hold a reason, where the change needs one. */
  reasonField?: string;
}

export function listNextStatuses<Status extends string>(
  transitions: readonly Transition<Status>[],
  status: Status,
): Status[] {
  return transitions.filter(({ from }) => from === status).map(({ to }) => to);
}

export function checkReason(
  { reasonField }: Transition<string>,
  reason: string | undefined,
): Refusal | undefined {
  return reasonField && !reason ? createFieldRefusal(reasonField, 'Give a reason.') : undefined;
}

/** Returns the row of `transitions` that allows `change`, or throws the refusal. */
export function requireTransition<Status extends string>(
  transitions: readonly Transition<Status>[],
  change: { from: Status; to: Status; reason?: string },
): Transition<Status> {
  const transition = transitions.find(({ from, to }) => from === change.from && to === change.to);
  if (!transition) throw new RefusalError({ error: 'invalid_transition', status: change.from });
  enforceRule(checkReason(transition, change.reason));
  return transition;
}
