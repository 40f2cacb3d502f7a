import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { checkPledge } from '@philanthropy/core/pools/rules';
import type { Pledge } from '@philanthropy/core/pools/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { getNow, type FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';
import { lockPool } from './lock-pool';
import { findOpenPledge, selectPledges } from './pledge-queries';

/** Adds `amount_minor` to the fund's open pledge, and opens one first if there is none. */
export async function joinPool(
  context: FundContext,
  { id: poolId, amount_minor }: InputOf<typeof poolEndpoints.joinPool>,
): Promise<Pledge> {
  const { db, caller, fundId } = context;

  const amountId = await createOnce(context, async (transaction, id) => {
    const pool = await lockPool(transaction, poolId, 'shared');
    const fund = await lockOwnedFund(transaction, context);
    enforceRule(checkPledge(pool, fund, amount_minor));

    const now = getNow(context);
    const pledge =
      (await findOpenPledge(transaction, poolId, fundId)) ??
      (await transaction
        .insertInto('pool_pledges')
        .values({ pool_id: poolId, fund_id: fundId, created_at: now })
        .returning('id')
        .executeTakeFirstOrThrow());
    await transaction
      .insertInto('pledge_amounts')
      .values({ id, pledge_id: pledge.id, amount_minor, pledged_by: caller.id, pledged_at: now })
      .execute();
    await fund.moveMoney('makePledge', [{ id, amount_minor }]);
    await recordActivity(transaction, context, {
      kind: 'pledge.made',
      subjectId: poolId,
      fundId,
      details: { amount_minor },
    });
  });

  const pledgeId = db.selectFrom('pledge_amounts').select('pledge_id').where('id', '=', amountId);
  return selectPledges(db).where('pool_pledges.id', '=', pledgeId).executeTakeFirstOrThrow();
}
