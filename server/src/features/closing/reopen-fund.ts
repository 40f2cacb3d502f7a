import { recordActivity, type ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { LockedFund } from '../../ledger/lock-fund';

/** A closed fund has a zero balance, so a late return or reversal makes it active again. */
export async function reopenFundIfClosed(
  transaction: Transaction,
  context: ActorContext,
  fund: LockedFund,
): Promise<void> {
  if (fund.status !== 'closed') return;
  await transaction
    .updateTable('funds')
    .set({ status: 'active', status_reason: null })
    .where('id', '=', fund.id)
    .execute();
  await recordActivity(transaction, context, {
    kind: 'fund.reopened',
    subjectId: fund.id,
    fundId: fund.id,
    shouldAnnounce: true,
  });
}
