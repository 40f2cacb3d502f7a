import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant, QueuedGrant } from '@philanthropy/core/grants/schemas';
import type { Database } from '../../db/connect';
import { isInPeriod } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { getFundRole, type FundContext, type Services } from '../../services';

export function selectGrants(db: Database) {
  return db
    .selectFrom('grants')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .innerJoin('funds', 'funds.id', 'grants.fund_id')
    .selectAll('grants')
    .select(['nonprofits.name as nonprofit_name', 'funds.currency']);
}

export function getGrant(db: Database, grantId: string): Promise<Grant> {
  return selectGrants(db)
    .where('grants.id', '=', grantId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listGrants(
  { db, caller, fundId }: FundContext,
  input: InputOf<typeof grantEndpoints.listGrants>,
): Promise<Page<Grant>> {
  let query = selectGrants(db).where('grants.fund_id', '=', fundId);
  if (!getFundRole(caller, fundId)) query = query.where('is_hidden_from_staff', '=', false);
  if (input.year) query = query.where(isInPeriod('grants.history_on', { year: input.year }));
  if (input.status) query = query.where('grants.status', '=', input.status);
  if (input.cause) query = query.where('grants.cause', '=', input.cause);
  if (input.nonprofit_id) query = query.where('grants.nonprofit_id', '=', input.nonprofit_id);
  return fetchPage(query, input, {
    direction: 'desc',
    keys: { 'grants.history_on': 'day', 'grants.sequence': 'integer' },
  });
}

export function listGrantQueue(
  { db }: Services,
  { status = 'submitted', currency, ...page }: InputOf<typeof grantEndpoints.listGrantQueue>,
): Promise<Page<QueuedGrant>> {
  let query = selectGrants(db)
    .select('funds.name as fund_name')
    .where('grants.status', '=', status)
    .where('is_hidden_from_staff', '=', false);
  if (currency) query = query.where('funds.currency', '=', currency);
  const isOpen = status === 'submitted' || status === 'approved';
  return fetchPage(query, page, {
    direction: isOpen ? 'asc' : 'desc',
    keys: { 'grants.sequence': 'integer' },
  });
}
