import type { InputOf, OutputOf } from '@philanthropy/core/api/endpoint';
import type { Day } from '@philanthropy/core/calendar/day';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import {
  nonprofitSummaryFields,
  type NonprofitSummary,
} from '@philanthropy/core/nonprofits/schemas';
import { sql } from 'kysely';
import { preparePageQuery, type RenderedPage } from '../../db/prepare-page-query';
import type { Placeholders } from '../../db/prepare-query';
import { getToday, type CallerContext } from '../../services';
import { correctSpelling } from './correct-spelling';
import { buildTermCriteria, FILTER_NAMES, type SearchCriteria } from './match-conditions';
import { selectSummariesForUser } from './queries';
import { canonicalizeRegion } from './regions';
import { selectPageIds } from './select-page-ids';

type SearchEndpoint = typeof nonprofitEndpoints.searchNonprofits;

const fetchMatches = preparePageQuery(
  (
    db,
    { userId, today, ...criteria }: Placeholders<SearchCriteria & { userId: string; today: Day }>,
    bounds,
  ) =>
    selectSummariesForUser(db, userId, today).where(
      sql<boolean>`nonprofits.id = ANY(${selectPageIds(db, criteria, bounds)})`,
    ),
  {
    order: { direction: 'asc', keys: { search_text: 'text', 'nonprofits.id': 'uuid' } },
    itemFields: nonprofitSummaryFields,
    skewedValueNames: FILTER_NAMES,
  },
);

function findMatches(
  context: CallerContext,
  { q = '', vetted, cause, theme, country, region, ...page }: InputOf<SearchEndpoint>,
): Promise<RenderedPage<NonprofitSummary>> {
  const { db, caller } = context;
  const criteria: SearchCriteria = {
    ...buildTermCriteria(q),
    isVetted: caller.role === 'member' ? true : vetted,
    cause,
    theme,
    country,
    region: region && canonicalizeRegion(region),
  };
  return fetchMatches(db, { ...criteria, userId: caller.id, today: getToday(context) }, page);
}

export async function searchNonprofits(
  context: CallerContext,
  input: InputOf<SearchEndpoint>,
): Promise<OutputOf<SearchEndpoint> | RenderedPage<NonprofitSummary>> {
  const page = await findMatches(context, input);
  if (!page.isEmpty || !input.q || input.cursor) return page;

  const corrected_q = await correctSpelling(context.db, input.q);
  if (!corrected_q) return page;
  const correctedPage = await findMatches(context, { ...input, q: corrected_q, limit: 1 });
  return correctedPage.isEmpty ? page : { items: [], next_cursor: null, corrected_q };
}
