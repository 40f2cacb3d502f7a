import type { Page, PageInput } from '@philanthropy/core/api/page';
import type { Period } from '@philanthropy/core/calendar/period';
import type { ReportedGrant } from '@philanthropy/core/reports/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { isInPeriod } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { Operand } from '../../db/prepare-query';
import type { FundContext } from '../../services';
import { RETURNED_AMOUNT } from '../returns/queries';

export const PAYMENT_ORDER_KEYS = {
  'grants.history_on': 'day',
  'grants.sequence': 'integer',
} as const;

/** For a paid grant, `history_on` is `paid_on`, and it is the column that the fund's index has. */
export function selectPaidGrants(db: Database, fundId: string, period?: Period) {
  const query = db
    .selectFrom('grants')
    .where('grants.fund_id', '=', fundId)
    .where('grants.status', '=', 'paid');
  return period ? query.where(isInPeriod('grants.history_on', period)) : query;
}

export function selectReportedGrants(db: Database, fundId: string, period?: Period) {
  return selectPaidGrants(db, fundId, period)
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .leftJoin('causes', 'causes.slug', 'grants.cause')
    .select(['grants.id', 'grants.history_on as paid_on', 'grants.amount_minor', 'grants.purpose'])
    .select((builder) => [
      'nonprofits.name as nonprofit_name',
      builder.fn.coalesce('causes.label', 'grants.cause').as('cause_label'),
      RETURNED_AMOUNT.as('returned_minor'),
    ]);
}

export function listReportedGrants(
  { db, fundId }: FundContext,
  input: Period & PageInput,
): Promise<Page<ReportedGrant>> {
  const query = selectReportedGrants(db, fundId, input);
  return fetchPage(query, input, { direction: 'desc', keys: PAYMENT_ORDER_KEYS });
}

/** Latest first. */
export function selectReportedOutcomes(db: Database, fundId: Operand<string>, period?: Period) {
  const query = db
    .selectFrom('outcomes')
    .innerJoin('grants', 'grants.id', 'outcomes.grant_id')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .select(['outcomes.id', 'grant_id', 'summary', 'metric_label', 'metric_value', 'reported_on'])
    .select([
      'nonprofits.name as nonprofit_name',
      sql<boolean>`grants.recognition = 'anonymous'`.as('is_anonymous'),
    ])
    .where('outcomes.fund_id', '=', fundId)
    .orderBy('reported_on', 'desc')
    .orderBy('outcomes.sequence', 'desc');
  return period ? query.where(isInPeriod('reported_on', period)) : query;
}
