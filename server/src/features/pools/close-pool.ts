import { enforceRule } from '@philanthropy/core/api/refusal';
import { checkPoolOpen } from '@philanthropy/core/pools/rules';
import type { Pool } from '@philanthropy/core/pools/schemas';
import { recordActivity } from '../../activity/record-activity';
import { lockFunds } from '../../ledger/lock-fund';
import type { CallerContext } from '../../services';
import { endPledge } from './end-pledge';
import { lockPool } from './lock-pool';
import { getPool } from './pool-queries';

export async function closePool(context: CallerContext, { id }: { id: string }): Promise<Pool> {
  await context.db.transaction().execute(async (transaction) => {
    enforceRule(checkPoolOpen(await lockPool(transaction, id, 'exclusive')));
    await transaction.updateTable('pools').set({ status: 'closed' }).where('id', '=', id).execute();
    await recordActivity(transaction, context, { kind: 'pool.closed', subjectId: id });

    const pledges = await transaction
      .selectFrom('pool_pledges')
      .select('fund_id')
      .where('pool_id', '=', id)
      .where('ended_at', 'is', null)
      .execute();
    await lockFunds(transaction, pledges);
    for (const { fund_id } of pledges) {
      await endPledge(transaction, context, {
        poolId: id,
        fundId: fund_id,
        kind: 'pledge.released',
      });
    }
  });
  return getPool(context, { id });
}
