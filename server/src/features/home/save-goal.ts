import type { Minor } from '@philanthropy/core/money/minor';
import { recordActivity } from '../../activity/record-activity';
import type { FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';

/** A null `amount` removes the goal. */
export function saveGoal(context: FundContext, amount: Minor | null): Promise<void> {
  const { db, fundId } = context;
  return db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    await transaction
      .updateTable('funds')
      .set({ yearly_goal_minor: amount })
      .where('id', '=', fundId)
      .execute();
    await recordActivity(transaction, context, {
      kind: amount === null ? 'goal.removed' : 'goal.set',
      subjectId: fundId,
      fundId,
      details: { amount_minor: amount ?? undefined },
    });
  });
}
