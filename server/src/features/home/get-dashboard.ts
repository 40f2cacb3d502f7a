import { getYear } from '@philanthropy/core/calendar/day';
import type { Dashboard } from '@philanthropy/core/home/endpoints';
import { toMinor } from '@philanthropy/core/money/minor';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isInPeriod, sumAmounts } from '../../db/expressions';
import { getToday, type FundContext } from '../../services';
import { selectReportedOutcomes } from '../reports/queries';
import { summarizeGiving } from '../reports/summarize-giving';

const FEED_LENGTH = 4;

/** One statement, so the figures are of one instant. It reads no more for a longer history. */
export async function getDashboard(context: FundContext): Promise<Dashboard> {
  const { db, fundId } = context;
  const year = getYear(getToday(context));

  const totalsQuery = db
    .selectFrom('paid_grant_totals')
    .select(['year', 'quarter as interval', 'cause', 'total_minor', 'grant_count'])
    .where('fund_id', '=', fundId)
    .where('year', '>=', year - 1);
  const returnedQuery = db
    .selectFrom('grant_returns')
    .innerJoin('grants', 'grants.id', 'grant_returns.grant_id')
    .select(sumAmounts('grant_returns.amount_minor').as('total'))
    .where('grant_returns.fund_id', '=', fundId)
    .where(isInPeriod('returned_on', { year }))
    .where(isInPeriod('history_on', { year }));
  const awaitingOwnerQuery = db
    .selectFrom('grants')
    .select(db.fn.countAll<number>().as('count'))
    .where('fund_id', '=', fundId)
    .where('grants.status', '=', 'awaiting_owner');

  const { totals, returned_minor, ...fund } = await db
    .selectFrom('funds')
    .select(['id as fund_id', 'currency', 'balance_minor', 'available_minor', 'yearly_goal_minor'])
    .select([
      jsonArrayFrom(totalsQuery).as('totals'),
      returnedQuery.$asScalar().$notNull().as('returned_minor'),
      awaitingOwnerQuery.$asScalar().$notNull().as('awaiting_owner_count'),
      jsonArrayFrom(selectReportedOutcomes(db, fundId).limit(FEED_LENGTH)).as('outcomes'),
    ])
    .where('id', '=', fundId)
    .executeTakeFirstOrThrow();

  const summarizeYear = (summaryYear: number) =>
    summarizeGiving(
      { year: summaryYear },
      totals.filter((total) => total.year === summaryYear),
    );
  const thisYear = summarizeYear(year);
  return {
    ...fund,
    this_year: thisYear,
    last_year: summarizeYear(year - 1),
    goal_progress_minor: toMinor(thisYear.total_minor - returned_minor),
  };
}
