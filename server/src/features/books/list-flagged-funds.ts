import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import {
  DORMANT_AFTER_MONTHS,
  type bookEndpoints,
  type FlaggedFund,
} from '@philanthropy/core/books/endpoints';
import { addMonths, type Day } from '@philanthropy/core/calendar/day';
import { sql, type RawBuilder } from 'kysely';
import { fetchPage } from '../../db/fetch-page';
import { getToday, type Services } from '../../services';

const LAST_GRANT_DAY = sql<Day | null>`(
  SELECT max(history_on) FROM grants
  WHERE fund_id = funds.id AND grants.status NOT IN ('declined', 'cancelled')
    AND NOT is_hidden_from_staff
)`;

const FIRST_CONTRIBUTION_DAY = sql<Day>`(
  SELECT min(received_on) FROM contributions WHERE fund_id = funds.id
)`;

function isDormantOn(today: Day): RawBuilder<boolean> {
  const cutoffDay = addMonths(today, -DORMANT_AFTER_MONTHS);
  // The last condition implies the one on last_paid_on, which spares most funds its subqueries.
  return sql`balance_minor > 0
    AND (last_paid_on IS NULL OR last_paid_on < ${cutoffDay})
    AND coalesce(${LAST_GRANT_DAY}, ${FIRST_CONTRIBUTION_DAY}) < ${cutoffDay}`;
}

export function listFlaggedFunds(
  context: Services,
  { currency, flag, ...page }: InputOf<typeof bookEndpoints.listFlaggedFunds>,
): Promise<Page<FlaggedFund>> {
  const query = context.db
    .selectFrom('funds')
    .select(['id', 'name', 'balance_minor', 'available_minor', LAST_GRANT_DAY.as('last_grant_on')])
    .where('status', '=', 'active')
    .where('currency', '=', currency)
    .where(flag === 'dormant' ? isDormantOn(getToday(context)) : sql<boolean>`available_minor < 0`);
  return fetchPage(query, page, { direction: 'asc', keys: { sequence: 'integer' } });
}
