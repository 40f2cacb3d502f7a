import type { Page, PageInput } from '@philanthropy/core/api/page';
import { addDays, getYear } from '@philanthropy/core/calendar/day';
import {
  RECENT_GRANT_DAYS,
  type GrantSummary,
} from '@philanthropy/core/delegates/overview-endpoints';
import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import { sql, type Expression } from 'kysely';
import { isInPeriod, sumAmounts } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { getToday, type CallerContext } from '../../services';

const GRANT_COUNT = sql<number>`count(*)`;

/** A subquery over the grants of the outer query's fund that have `status` and meet `condition`. */
function aggregateGrants<Value>(
  aggregate: Expression<Value>,
  status: GrantStatus,
  condition: Expression<boolean> = sql.lit(true),
) {
  return sql<Value>`(
    SELECT ${aggregate} FROM grants
    WHERE grants.fund_id = fund_access.fund_id AND status = ${sql.lit(status)} AND ${condition})`;
}

export function listGrantSummaries(
  context: CallerContext,
  input: PageInput,
): Promise<Page<GrantSummary>> {
  const today = getToday(context);
  const isThisYear = isInPeriod('history_on', { year: getYear(today) });
  const isRecent = sql<boolean>`history_on >= ${addDays(today, -RECENT_GRANT_DAYS)}`;

  const query = context.db
    .selectFrom('fund_access')
    .select([
      'fund_id',
      aggregateGrants(sumAmounts('amount_minor'), 'paid', isThisYear).as('paid_this_year_minor'),
      aggregateGrants(GRANT_COUNT, 'awaiting_owner').as('awaiting_owner_count'),
      aggregateGrants(GRANT_COUNT, 'submitted').as('in_review_count'),
      aggregateGrants(GRANT_COUNT, 'declined', isRecent).as('recently_declined_count'),
    ])
    .where('user_id', '=', context.caller.id);
  return fetchPage(query, input, { direction: 'asc', keys: { fund_id: 'uuid' } });
}
