import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { Minor } from '@philanthropy/core/money/minor';
import type { GrantReturn, returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { FundContext, Services } from '../../services';

/** All that has come back from a row of `grants`. */
export const RETURNED_AMOUNT = sql<Minor>`(
  SELECT ${sumAmounts('grant_returns.amount_minor')} FROM grant_returns WHERE grant_id = grants.id
)`;

export function selectReturns(db: Database, grantId: string) {
  return db.selectFrom('grant_returns').selectAll().where('grant_id', '=', grantId);
}

export function listReturns(
  { db }: Services,
  { id, ...page }: InputOf<typeof returnEndpoints.listReturns>,
): Promise<Page<GrantReturn>> {
  return fetchPage(selectReturns(db, id), page, {
    direction: 'asc',
    keys: { sequence: 'integer' },
  });
}

export function getReturnedTotal({ db, fundId }: FundContext): Promise<{ returned_minor: Minor }> {
  return db
    .selectFrom('grant_returns')
    .select(sumAmounts('amount_minor').as('returned_minor'))
    .where('fund_id', '=', fundId)
    .executeTakeFirstOrThrow();
}
