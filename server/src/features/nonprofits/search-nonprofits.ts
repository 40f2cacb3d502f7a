import type { InputOf, OutputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { Day } from '@philanthropy/core/calendar/day';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql } from 'kysely';
import { escapeLikePattern } from '../../db/expressions';
import { preparePageQuery } from '../../db/fetch-page';
import type { Placeholders, PrepareOptions } from '../../db/prepare-query';
import { getToday, type CallerContext } from '../../services';
import { correctSpelling } from './correct-spelling';
import { selectSummariesForUser } from './queries';
import { canonicalizeRegion } from './regions';
import { hasFilter, selectPageIds, type SearchCriteria } from './select-page-ids';

type SearchEndpoint = typeof nonprofitEndpoints.searchNonprofits;

// Such a term has a trigram only at the start of a word. Scripts without spaces are not restricted.
const WORD_START_TERM = /^[a-z\d]{1,2}$/;
const INDEXED_TEXT = /[\p{L}\d]{3}| [\p{L}\d]/u;

function prepareSearch(options?: PrepareOptions) {
  return preparePageQuery(
    (
      db,
      { userId, today, ...criteria }: Placeholders<SearchCriteria & { userId: string; today: Day }>,
      bounds,
    ) =>
      selectSummariesForUser(db, userId, today).where(
        sql<boolean>`nonprofits.id = ANY(${selectPageIds(db, criteria, bounds)})`,
      ),
    { direction: 'asc', keys: { search_text: 'text', 'nonprofits.id': 'uuid' } },
    options,
  );
}

const fetchUnfilteredPage = prepareSearch();
// One country can hold nearly every nonprofit or none, and the planner's statistics say which.
const fetchFilteredPage = prepareSearch({ needsCustomPlan: true });

function buildTermCriteria(term: string): SearchCriteria {
  if (!term) return {};
  const infix = WORD_START_TERM.test(term) ? ` ${term}` : term;
  return { term, pattern: `%${escapeLikePattern(infix)}%`, hasTrigram: INDEXED_TEXT.test(infix) };
}

function findMatches(
  context: CallerContext,
  { q = '', vetted, cause, theme, country, region, ...page }: InputOf<SearchEndpoint>,
): Promise<Page<NonprofitSummary>> {
  const { db, caller } = context;
  const criteria: SearchCriteria = {
    ...buildTermCriteria(normalizeForSearch(q)),
    isVetted: caller.role === 'member' ? true : vetted,
    cause,
    theme,
    country,
    region: region && canonicalizeRegion(region),
  };
  const fetchMatches = hasFilter(criteria) ? fetchFilteredPage : fetchUnfilteredPage;
  return fetchMatches(db, { ...criteria, userId: caller.id, today: getToday(context) }, page);
}

export async function searchNonprofits(
  context: CallerContext,
  input: InputOf<SearchEndpoint>,
): Promise<OutputOf<SearchEndpoint>> {
  const page = await findMatches(context, input);
  if (page.items.length > 0 || !input.q || input.cursor) return page;

  const corrected_q = await correctSpelling(context.db, input.q);
  if (!corrected_q) return page;
  const correctedPage = await findMatches(context, { ...input, q: corrected_q, limit: 1 });
  return correctedPage.items.length > 0 ? { ...page, corrected_q } : page;
}
