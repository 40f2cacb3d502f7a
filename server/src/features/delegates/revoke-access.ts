import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Transaction } from '../../db/connect';
import { lockFund } from '../../ledger/lock-fund';
import type { CallerContext, FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';
import { getDelegate, selectInvitations } from './queries';
import {
  recordDelegateActivity,
  type DelegateActivityKind,
  type DelegatedAccess,
} from './record-delegate-activity';

/** The caller holds the fund's lock. */
async function revokeAccess(
  transaction: Transaction,
  context: CallerContext,
  kind: DelegateActivityKind,
  access: DelegatedAccess,
): Promise<void> {
  await transaction.deleteFrom('fund_access').where('id', '=', access.id).execute();
  await recordDelegateActivity(transaction, context, kind, access);
}

export function removeDelegate(context: FundContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    await revokeAccess(
      transaction,
      context,
      'delegate.removed',
      await getDelegate(transaction, id),
    );
  });
}

/** Throws `forbidden` for the owner, who leaves only by a hand-over. */
export async function leaveFund(
  transaction: Transaction,
  context: CallerContext,
  fundId: string,
): Promise<void> {
  await lockFund(transaction, fundId);
  const access = await selectInvitations(transaction, context.caller)
    .where('fund_access.fund_id', '=', fundId)
    .where('fund_access.user_id', '=', context.caller.id)
    .executeTakeFirstOrThrow(() => new RefusalError({ error: 'forbidden' }));
  await revokeAccess(transaction, context, 'delegate.left', access);
}
