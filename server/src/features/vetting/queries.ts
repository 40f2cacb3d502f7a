import type { Page, PageInput } from '@philanthropy/core/api/page';
import { addDays } from '@philanthropy/core/calendar/day';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { EXPIRY_WARNING_DAYS, type Vetting } from '@philanthropy/core/vetting/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { fetchPage } from '../../db/fetch-page';
import { getToday, type CallerContext, type Services } from '../../services';
import { selectUserName } from '../members/queries';
import { getNonprofit, selectNonprofits } from '../nonprofits/queries';

export function isVettingExpiring(services: Services): RawBuilder<boolean> {
  return sql<boolean>`nonprofits.eligible_until <= ${addDays(getToday(services), EXPIRY_WARNING_DAYS)}`;
}

export function listExpiringNonprofits(
  context: CallerContext,
  input: PageInput,
): Promise<Page<Nonprofit>> {
  const query = selectNonprofits(context).where(isVettingExpiring(context));
  return fetchPage(query, input, {
    direction: 'asc',
    keys: { eligible_until: 'day', 'nonprofits.id': 'uuid' },
  });
}

export async function listVettings(
  context: CallerContext,
  input: PageInput & { id: string },
): Promise<Page<Vetting>> {
  const nonprofit = await getNonprofit(context, input);
  const query = context.db
    .selectFrom('vettings')
    .selectAll()
    .select(selectUserName('vettings.vetted_by').$notNull().as('vetted_by_name'))
    .where('nonprofit_id', '=', nonprofit.id);
  return fetchPage(query, input, { direction: 'desc', keys: { sequence: 'integer' } });
}
