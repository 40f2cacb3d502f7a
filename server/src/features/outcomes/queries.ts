import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { Outcome } from '@philanthropy/core/outcomes/schemas';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { FundContext } from '../../services';

export function selectOutcomes(db: Database) {
  return db
    .selectFrom('outcomes')
    .innerJoin('grants', 'grants.id', 'outcomes.grant_id')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .selectAll('outcomes')
    .select(['nonprofits.name as nonprofit_name', 'grants.cause']);
}

export function getOutcome(db: Database, outcomeId: string): Promise<Outcome> {
  return selectOutcomes(db)
    .where('outcomes.id', '=', outcomeId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listOutcomes(
  { db, fundId }: FundContext,
  input: InputOf<typeof outcomeEndpoints.listOutcomes>,
): Promise<Page<Outcome>> {
  let query = selectOutcomes(db).where('outcomes.fund_id', '=', fundId);
  if (input.grant_id) query = query.where('outcomes.grant_id', '=', input.grant_id);
  return fetchPage(query, input, {
    direction: 'desc',
    keys: { 'outcomes.reported_on': 'day', 'outcomes.sequence': 'integer' },
  });
}
