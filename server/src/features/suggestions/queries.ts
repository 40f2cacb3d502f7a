import type { Page, PageInput } from '@philanthropy/core/api/page';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import type { StaffSuggestion, Suggestion } from '@philanthropy/core/suggestions/schemas';
import { sql } from 'kysely';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import type { CallerContext } from '../../services';
import { getNonprofit, selectNonprofitSummaries } from '../nonprofits/queries';

const LATEST_FIRST: PageOrder = { direction: 'desc', keys: { 'suggestions.sequence': 'integer' } };

export function selectMySuggestions({ db, caller }: CallerContext) {
  return db
    .selectFrom('nonprofit_suggestions as suggestions')
    .select(['id', 'name', 'status', 'created_at'])
    .select(
      sql<string | null>`CASE WHEN status <> 'pending' THEN nonprofit_id END`.as('nonprofit_id'),
    )
    .where('user_id', '=', caller.id);
}

export function listMySuggestions(
  context: CallerContext,
  input: PageInput,
): Promise<Page<Suggestion>> {
  return fetchPage(selectMySuggestions(context), input, LATEST_FIRST);
}

export async function listNonprofitSuggestions(
  context: CallerContext,
  { id, ...page }: PageInput & { id: string },
): Promise<Page<StaffSuggestion>> {
  const nonprofit = await getNonprofit(context, { id });
  const query = context.db
    .selectFrom('nonprofit_suggestions as suggestions')
    .innerJoin('users', 'users.id', 'suggestions.user_id')
    .selectAll('suggestions')
    .select('users.display_name as member_name')
    .where('suggestions.nonprofit_id', '=', nonprofit.id);
  return fetchPage(query, page, LATEST_FIRST);
}

export function listSuggestionQueue(
  context: CallerContext,
  input: PageInput,
): Promise<Page<NonprofitSummary>> {
  const isFirstPending = sql<boolean>`pending.sequence <= ALL(
    SELECT sequence FROM nonprofit_suggestions
    WHERE nonprofit_id = pending.nonprofit_id AND status = 'pending'
  )`;
  const query = selectNonprofitSummaries(context)
    .innerJoin('nonprofit_suggestions as pending', 'pending.nonprofit_id', 'nonprofits.id')
    .where('pending.status', '=', 'pending')
    .where(isFirstPending);
  return fetchPage(query, input, {
    direction: 'asc',
    keys: { 'pending.sequence': 'integer' },
  });
}
