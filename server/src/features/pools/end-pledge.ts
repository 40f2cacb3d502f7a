import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { lockFund } from '../../ledger/lock-fund';
import { getNow, type CallerContext, type FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';
import { findOpenPledge, requirePoolExists } from './pledge-queries';

interface PledgeEnding {
  poolId: string;
  fundId: string;
  kind: 'pledge.left' | 'pledge.released';
}

/** Ends the fund's open pledge, if it has one, and makes the unfulfilled part available again. */
export async function endPledge(
  transaction: Transaction,
  context: CallerContext,
  { poolId, fundId, kind }: PledgeEnding,
): Promise<void> {
  const fund = await lockFund(transaction, fundId);
  const pledge = await findOpenPledge(transaction, poolId, fundId);
  if (!pledge) return;

  const { id, unfulfilled_minor: amount_minor } = pledge;
  await transaction
    .updateTable('pool_pledges')
    .set({ ended_at: getNow(context) })
    .where('id', '=', id)
    .execute();
  if (amount_minor > 0) await fund.moveMoney('releasePledge', [{ id, amount_minor }]);
  await recordActivity(transaction, context, {
    kind,
    subjectId: poolId,
    fundId,
    details: { amount_minor },
    shouldAnnounce: kind === 'pledge.released',
  });
}

export async function leavePool(context: FundContext, { id }: { id: string }): Promise<void> {
  await requirePoolExists(context.db, id);
  await context.db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    await endPledge(transaction, context, {
      poolId: id,
      fundId: context.fundId,
      kind: 'pledge.left',
    });
  });
}
