import type { Period } from '@philanthropy/core/calendar/period';
import { getPreviousPeriod } from '@philanthropy/core/reports/periods';
import {
  MAX_REPORT_OUTCOMES,
  MAX_TOP_RECIPIENTS,
  type Report,
} from '@philanthropy/core/reports/schemas';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/connect';
import { isInPeriod, sumAmounts } from '../../db/expressions';
import { getToday, type FundContext } from '../../services';
import { selectPaidGrants, selectReportedOutcomes } from './queries';
import { summarizeGiving } from './summarize-giving';

type GrantsQuery = ReturnType<typeof selectPaidGrants>;

const TOTAL = sumAmounts('amount_minor').as('total_minor');
const GRANT_COUNT = sql<number>`count(*)`.as('grant_count');

function selectSubtotals(grants: GrantsQuery, period: Period) {
  const interval = period.quarter
    ? sql<number>`(extract(month FROM paid_on)::integer - 1) % 3 + 1`
    : sql<number>`extract(quarter FROM paid_on)::integer`;
  return grants
    .select(['cause', interval.as('interval'), TOTAL, GRANT_COUNT])
    .groupBy(['cause', 'interval']);
}

function selectRegionTotals(grants: GrantsQuery) {
  return grants
    .select(['recipient_region as region', TOTAL])
    .groupBy('region')
    .orderBy('total_minor', 'desc')
    .orderBy('region');
}

function selectTopRecipients(db: Database, grants: GrantsQuery) {
  const totals = grants
    .select(['nonprofit_id', TOTAL])
    .groupBy('nonprofit_id')
    .orderBy('total_minor', 'desc')
    .orderBy('nonprofit_id')
    .limit(MAX_TOP_RECIPIENTS);
  const names = db
    .selectFrom(totals.as('totals'))
    .innerJoin('nonprofits', 'nonprofits.id', 'totals.nonprofit_id')
    .select('name')
    .orderBy('total_minor', 'desc')
    .orderBy('name');
  return sql<string[]>`array(${names})`;
}

/** One statement, so the totals and every breakdown are of one instant. */
export async function getReport(context: FundContext, period: Period): Promise<Report> {
  const { db, fundId } = context;
  const grants = selectPaidGrants(db, fundId, period);
  const publicGrants = grants.where('recognition', '!=', 'anonymous');
  const previousGrants = selectPaidGrants(db, fundId, getPreviousPeriod(period));
  const outcomes = selectReportedOutcomes(db, fundId, period).limit(MAX_REPORT_OUTCOMES);

  const grantCounts = grants.select([
    sql<number>`count(DISTINCT nonprofit_id)`.as('nonprofit_count'),
    sql<number>`count(*) FILTER (WHERE recognition = 'anonymous')`.as('anonymous_grant_count'),
  ]);
  const returnTotal = db
    .selectFrom('grant_returns')
    .select(sumAmounts('amount_minor').as('returned_minor'))
    .where('fund_id', '=', fundId)
    .where(isInPeriod('returned_on', period));
  const outcomeCount = db
    .selectFrom('outcomes')
    .select(sql<number>`count(*)`.as('outcome_count'))
    .where('fund_id', '=', fundId)
    .where(isInPeriod('reported_on', period));

  const { subtotals, ...report } = await db
    .selectFrom([
      'funds',
      grantCounts.as('grant_counts'),
      returnTotal.as('return_total'),
      outcomeCount.as('outcome_total'),
    ])
    .select(['funds.id as fund_id', 'funds.name as fund_name', 'funds.currency'])
    .select(['nonprofit_count', 'anonymous_grant_count', 'returned_minor', 'outcome_count'])
    .select([
      jsonArrayFrom(selectSubtotals(grants, period)).as('subtotals'),
      jsonArrayFrom(selectRegionTotals(grants)).as('by_region'),
      jsonArrayFrom(outcomes).as('outcomes'),
      jsonObjectFrom(previousGrants.select([TOTAL, GRANT_COUNT]))
        .$notNull()
        .as('previous'),
      selectTopRecipients(db, grants).as('top_recipients'),
      selectTopRecipients(db, publicGrants).as('top_public_recipients'),
    ])
    .where('funds.id', '=', fundId)
    .executeTakeFirstOrThrow();

  return {
    ...report,
    ...summarizeGiving(period, subtotals),
    quarter: period.quarter,
    as_of: getToday(context),
  };
}
