import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { GrantReturn, returnEndpoints } from '@philanthropy/core/returns/endpoints';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { Services } from '../../services';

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
