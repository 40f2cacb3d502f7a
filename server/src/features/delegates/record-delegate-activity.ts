import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { Delegate } from '@philanthropy/core/delegates/endpoints';
import { recordActivity, type ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';

export type DelegateActivityKind = Extract<ActivityKind, `delegate.${string}`>;
export type DelegatedAccess = Pick<Delegate, 'id' | 'fund_id' | 'user_id' | 'role'>;

export function recordDelegateActivity(
  transaction: Transaction,
  context: ActorContext,
  kind: DelegateActivityKind,
  { id, fund_id, user_id, role }: DelegatedAccess,
): Promise<void> {
  return recordActivity(transaction, context, {
    kind,
    subjectId: id,
    fundId: fund_id,
    details: { user_id, role },
    // Telling the owner of a refusal would reveal that the address is a member's.
    shouldAnnounce: kind !== 'delegate.declined',
  });
}
