import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Minor } from '@philanthropy/core/money/minor';
import type { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pledge } from '@philanthropy/core/pools/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import type { FundContext, Services } from '../../services';

const NEWEST_FIRST: PageOrder = { direction: 'desc', keys: { 'pool_pledges.sequence': 'integer' } };

const PLEDGED_AMOUNT = sql<Minor>`(
  SELECT ${sumAmounts('amount_minor')} FROM pledge_amounts WHERE pledge_id = pool_pledges.id
)`;

const DRAWN_AMOUNT = sql<Minor>`(
  SELECT ${sumAmounts('drawn_minor')} FROM grants
  WHERE pledge_id = pool_pledges.id AND grants.status NOT IN ('declined', 'cancelled')
)`;

const UNFULFILLED_AMOUNT = sql<Minor>`
  CASE WHEN pool_pledges.ended_at IS NULL THEN ${PLEDGED_AMOUNT} - ${DRAWN_AMOUNT} ELSE 0 END
`;

export function selectPledges(db: Database) {
  return db
    .selectFrom('pool_pledges')
    .innerJoin('pools', 'pools.id', 'pool_pledges.pool_id')
    .innerJoin('funds', 'funds.id', 'pool_pledges.fund_id')
    .selectAll('pool_pledges')
    .select([
      'pools.name as pool_name',
      'pools.currency',
      'funds.name as fund_name',
      PLEDGED_AMOUNT.as('amount_minor'),
      UNFULFILLED_AMOUNT.as('unfulfilled_minor'),
    ]);
}

export function selectOpenPledges(db: Database) {
  return selectPledges(db).where('pool_pledges.ended_at', 'is', null);
}

/** A write must hold the lock on `fundId` first, since that lock also guards its pledges. */
export function findOpenPledge(
  db: Database,
  poolId: string,
  fundId: string,
): Promise<Pledge | undefined> {
  return selectOpenPledges(db)
    .where('pool_pledges.pool_id', '=', poolId)
    .where('pool_pledges.fund_id', '=', fundId)
    .executeTakeFirst();
}

export function listFundPledges(
  { db, fundId }: FundContext,
  page: PageInput,
): Promise<Page<Pledge>> {
  const query = selectOpenPledges(db).where('pool_pledges.fund_id', '=', fundId);
  return fetchPage(query, page, NEWEST_FIRST);
}

export async function requirePoolExists(db: Database, poolId: string): Promise<void> {
  await db
    .selectFrom('pools')
    .select('id')
    .where('id', '=', poolId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listPoolPledges(
  { db }: Services,
  { id, ...page }: InputOf<typeof poolEndpoints.listPoolPledges>,
): Promise<Page<Pledge>> {
  await requirePoolExists(db, id);
  return fetchPage(selectPledges(db).where('pool_pledges.pool_id', '=', id), page, NEWEST_FIRST);
}
