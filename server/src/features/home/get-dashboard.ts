import { getYear } from '@philanthropy/core/calendar/day';
import type { Dashboard } from '@philanthropy/core/home/endpoints';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import { toMinor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isInYear, sumAmounts } from '../../db/expressions';
import { prepareQuery, type Placeholders } from '../../db/prepare-query';
import { getToday, type FundContext } from '../../services';
import { selectReportedOutcomes } from '../reports/queries';
import { summarizeGiving } from '../reports/summarize-giving';

const FEED_LENGTH = 4;

/** One statement, so the figures are of one instant. It reads no more for a longer history. */
const readFigures = prepareQuery(
  (db, { fundId, year }: Placeholders<{ fundId: string; year: number }>) => {
    const totalsQuery = db
      .selectFrom('paid_grant_totals')
      .select(['year', 'quarter as interval', 'cause', 'total_minor', 'grant_count'])
      .where('fund_id', '=', fundId)
      .where('year', '>=', sql<number>`${year} - 1`);
    const returnedQuery = db
      .selectFrom('grant_returns')
      .innerJoin('grants', 'grants.id', 'grant_returns.grant_id')
      .select(sumAmounts('grant_returns.amount_minor').as('total'))
      .where('grant_returns.fund_id', '=', fundId)
      .where(isInYear('returned_on', year))
      .where(isInYear('history_on', year));
    const awaitingOwnerQuery = db
      .selectFrom('grants')
      .select(db.fn.countAll<number>().as('count'))
      .where('fund_id', '=', fundId)
      .where('grants.status', '=', sql.lit('awaiting_owner'));
    const outcomesQuery = selectReportedOutcomes(db, fundId).limit(sql.lit(FEED_LENGTH));

    return db
      .selectFrom('funds')
      .select([
        'id as fund_id',
        'currency',
        'balance_minor',
        'available_minor',
        'yearly_goal_minor',
      ])
      .select([
        jsonArrayFrom(totalsQuery).as('totals'),
        returnedQuery.$asScalar().$notNull().as('returned_minor'),
        awaitingOwnerQuery.$asScalar().$notNull().as('awaiting_owner_count'),
        jsonArrayFrom(outcomesQuery).as('outcomes'),
      ])
      .where('id', '=', fundId);
  },
);

export async function getDashboard(context: FundContext): Promise<Dashboard> {
  const year = getYear(getToday(context));
  const [figures] = await readFigures(context.db, { fundId: context.fundId, year });
  if (!figures) throw createNotFoundError();
  const { totals, returned_minor, ...fund } = figures;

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
