import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import { pickDefaultFund } from '@philanthropy/core/funds/rules';
import type { Minor } from '@philanthropy/core/money/minor';
import { getSharePercent } from '@philanthropy/core/money/share';
import type { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { enforceFlagForMembers } from '../../db/flags';
import { authorizeFund } from '../../http/authorize-fund';
import type { CallerContext } from '../../services';
import { selectOpenPledges } from './pledge-queries';

const POOL_TOTALS = sql<{ paid_minor: Minor; pledged_minor: Minor }>`(
  SELECT ${sumAmounts('paid_minor')} AS paid_minor, ${sumAmounts('pledged_minor')} AS pledged_minor
  FROM collective_subtotals WHERE collective_id = pools.id
)`;

/** The `my_` figures are those of `fundId`, and zero where it is null. */
function selectPools(db: Database, fundId: string | null) {
  const myPledge = selectOpenPledges(db).where('pool_pledges.fund_id', '=', fundId);
  const myPaidAmount = sql<Minor>`(
    SELECT ${sumAmounts('paid_minor')} FROM collective_totals
    WHERE collective_id = pools.id AND fund_id = ${fundId}
  )`;
  return db
    .selectFrom('pools')
    .leftJoin('campaigns', 'campaigns.id', 'pools.campaign_id')
    .leftJoin(myPledge.as('my_pledge'), 'my_pledge.pool_id', 'pools.id')
    .crossJoinLateral(POOL_TOTALS.as('totals'))
    .selectAll('pools')
    .select([
      'campaigns.title as campaign_title',
      'totals.paid_minor',
      'totals.pledged_minor',
      myPaidAmount.as('my_paid_minor'),
      sql<Minor>`coalesce(my_pledge.amount_minor, 0)`.as('my_pledged_minor'),
      sql<Minor>`coalesce(my_pledge.unfulfilled_minor, 0)`.as('my_unfulfilled_minor'),
    ]);
}

function addSharePercent(pool: Omit<Pool, 'my_share_percent'>): Pool {
  return { ...pool, my_share_percent: getSharePercent(pool.my_paid_minor, pool.paid_minor) };
}

/** Null for a caller with no default fund, who can still browse pools. */
async function resolveViewedFundId(
  { db, caller }: CallerContext,
  fund_id: string | undefined,
): Promise<string | null> {
  if (!fund_id) return pickDefaultFund(caller.funds)?.id ?? null;
  return authorizeFund(db, caller, { fundRole: 'view', allowsStaff: true }, { fund_id });
}

export async function getPool(
  context: CallerContext,
  { id, fund_id }: InputOf<typeof poolEndpoints.getPool>,
): Promise<Pool> {
  const pool = await selectPools(context.db, await resolveViewedFundId(context, fund_id))
    .where('pools.id', '=', id)
    .executeTakeFirst();
  // A fund can always see the pool that holds its pledge.
  if (!pool?.my_pledged_minor) await enforceFlagForMembers(context, 'pools');
  if (!pool) throw createNotFoundError();
  return addSharePercent(pool);
}

export async function listPools(
  context: CallerContext,
  input: InputOf<typeof poolEndpoints.listPools>,
): Promise<Page<Pool>> {
  await enforceFlagForMembers(context, 'pools');
  let query = selectPools(context.db, await resolveViewedFundId(context, input.fund_id));
  if (input.status) query = query.where('pools.status', '=', input.status);
  if (input.campaign_id) query = query.where('pools.campaign_id', '=', input.campaign_id);
  const page = await fetchPage(query, input, {
    direction: 'desc',
    keys: { 'pools.sequence': 'integer' },
  });
  return { ...page, items: page.items.map(addSharePercent) };
}
