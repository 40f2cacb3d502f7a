import { sql, type RawBuilder } from 'kysely';

const GRANT_CONDITIONS = {
  pools: sql`grants.pool_id = pools.id`,
  campaigns: sql`grants.campaign_id = campaigns.id`,
};

/** A correlated subquery of `(fund_id, paid_minor)`, net of returns, for a row of `outerTable`. */
export function selectPaidByFund(outerTable: keyof typeof GRANT_CONDITIONS): RawBuilder<unknown> {
  const isCounted = sql`${GRANT_CONDITIONS[outerTable]} AND grants.status = 'paid'`;
  return sql`(
    SELECT fund_id, sum(amount_minor) AS paid_minor FROM (
      SELECT fund_id, amount_minor FROM grants WHERE ${isCounted}
      UNION ALL
      SELECT grants.fund_id, -grant_returns.amount_minor
      FROM grant_returns JOIN grants ON grants.id = grant_returns.grant_id WHERE ${isCounted}
    ) payments
    GROUP BY fund_id
  )`;
}
