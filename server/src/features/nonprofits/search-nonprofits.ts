import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { sql } from 'kysely';
import { buildContainsPattern } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { CallerContext } from '../../services';
import { canonicalizeRegion } from './regions';
import { selectNonprofitSummaries } from './queries';

export function searchNonprofits(
  context: CallerContext,
  input: InputOf<typeof nonprofitEndpoints.searchNonprofits>,
): Promise<Page<NonprofitSummary>> {
  let query = selectNonprofitSummaries(context);

  const isVetted = context.caller.role === 'member' ? true : input.vetted;
  if (isVetted !== undefined) query = query.where('vetted_on', isVetted ? 'is not' : 'is', null);
  if (input.q) query = query.where('search_text', 'like', buildContainsPattern(input.q));
  if (input.cause) query = query.where('causes', '@>', sql.val([input.cause]));
  if (input.theme) query = query.where('themes', '@>', sql.val([input.theme]));
  if (input.country) query = query.where('country', '=', input.country);
  if (input.region) query = query.where('region', '=', canonicalizeRegion(input.region));

  return fetchPage(query, input, {
    direction: 'asc',
    keys: { search_text: 'text', 'nonprofits.id': 'uuid' },
  });
}
