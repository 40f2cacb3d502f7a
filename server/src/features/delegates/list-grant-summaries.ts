import type { Page, PageInput } from '@philanthropy/core/api/page';
import { addDays, getYear } from '@philanthropy/core/calendar/day';
import {
  RECENT_GRANT_DAYS,
  type GrantSummary,
} from '@philanthropy/core/delegates/overview-endpoints';
import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import type { ExpressionBuilder } from 'kysely';
import { sumAmounts } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { DB } from '../../db/tables';
import { getToday, type CallerContext } from '../../services';

/** A subquery on the fund of the outer query's row. */
function countGrants(builder: ExpressionBuilder<DB, 'fund_access'>, status: GrantStatus) {
  return builder
    .selectFrom('grants')
    .select(({ fn }) => fn.countAll<number>().as('grant_count'))
    .whereRef('grants.fund_id', '=', 'fund_access.fund_id')
    .where('status', '=', status);
}

export function listGrantSummaries(
  context: CallerContext,
  input: PageInput,
): Promise<Page<GrantSummary>> {
  const today = getToday(context);
  const query = context.db
    .selectFrom('fund_access')
    .select((builder) => [
      'fund_id',
      builder
        .selectFrom('paid_grant_totals as totals')
        .select(sumAmounts('total_minor').as('total'))
        .whereRef('totals.fund_id', '=', 'fund_access.fund_id')
        .where('year', '=', getYear(today))
        .as('paid_this_year_minor'),
      countGrants(builder, 'awaiting_owner').as('awaiting_owner_count'),
      countGrants(builder, 'submitted').as('in_review_count'),
      countGrants(builder, 'declined')
        .where('history_on', '>=', addDays(today, -RECENT_GRANT_DAYS))
        .as('recently_declined_count'),
    ])
    .where('user_id', '=', context.caller.id)
    // An aggregate subquery always returns a row.
    .$narrowType<GrantSummary>();
  return fetchPage(query, input, { direction: 'asc', keys: { fund_id: 'uuid' } });
}
