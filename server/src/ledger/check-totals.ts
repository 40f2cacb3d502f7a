import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import type { Database } from '../db/connect';

interface TotalDifference {
  subject: string;
  figure: string;
  records_total: Minor;
  stored_total: Minor;
}

const PAID_GRANT_ENTRIES = sql`
  SELECT source, 'Fund ' || fund_id AS subject,
    format('%s in %s Q%s for %s', measure, year, quarter, cause) AS figure, value
  FROM (
    SELECT 'stored' AS source, fund_id, year, quarter, cause, total_minor, grant_count
    FROM paid_grant_totals
    UNION ALL
    SELECT 'records', fund_id, extract(year FROM paid_on)::integer,
      extract(quarter FROM paid_on)::integer, cause, sum(amount_minor), count(*)
    FROM grants WHERE status = 'paid' GROUP BY 2, 3, 4, 5
  ) totals,
  LATERAL (VALUES ('amount paid', total_minor), ('grants paid', grant_count)) AS entry (measure, value)
`;

const COLLECTIVE_ENTRIES = sql`
  SELECT source, 'Fund ' || fund_id,
    'amount paid through pool or campaign ' || collective_id, paid_minor
  FROM (
    SELECT 'stored' AS source, fund_id, collective_id, paid_minor FROM collective_totals
    UNION ALL
    SELECT 'records', fund_id, unnest(ARRAY[pool_id, campaign_id]), amount_minor - (
      SELECT coalesce(sum(amount_minor), 0) FROM grant_returns WHERE grant_id = grants.id)
    FROM grants WHERE status = 'paid' AND coalesce(pool_id, campaign_id) IS NOT NULL
  ) totals
  WHERE collective_id IS NOT NULL
`;

/** The paid amounts are compared with the totals by fund, which COLLECTIVE_ENTRIES checks. */
const SUBTOTAL_ENTRIES = sql`
  SELECT source, 'Pool or campaign ' || collective_id, figure, value
  FROM (
    SELECT 'stored' AS source, collective_id, paid_minor, pledged_minor FROM collective_subtotals
    UNION ALL
    SELECT 'records', collective_id, paid_minor, 0 FROM collective_totals
    UNION ALL
    SELECT 'records', pool_id, 0, amount_minor
    FROM pool_pledges JOIN pledge_amounts ON pledge_id = pool_pledges.id WHERE ended_at IS NULL
  ) totals,
  LATERAL (VALUES ('amount paid', paid_minor), ('amount pledged', pledged_minor)) AS entry (figure, value)
`;

const PAYMENT_RUN_ENTRIES = sql`
  SELECT source, 'Payment run ' || id, figure, value
  FROM (
    SELECT 'stored' AS source, id, held_count, paid_count, total_minor FROM payment_runs
    UNION ALL
    SELECT 'records', run_id, count(*) FILTER (WHERE items.status = 'held'),
      count(*) FILTER (WHERE items.status = 'paid'), sum(amount_minor)
    FROM payment_run_items items JOIN grants ON grants.id = grant_id
    WHERE items.status <> 'released' GROUP BY run_id
  ) totals,
  LATERAL (
    VALUES ('grants held', held_count), ('grants paid', paid_count), ('amount', total_minor)
  ) AS entry (figure, value)
`;

/** Compares the running totals of Home, pools, campaigns and payment runs with their records. */
export async function findTotalDifferences(db: Database): Promise<string[]> {
  const { rows } = await sql<TotalDifference>`
    SELECT * FROM (
      SELECT subject, figure,
        coalesce(sum(value) FILTER (WHERE source = 'records'), 0)::bigint AS records_total,
        coalesce(sum(value) FILTER (WHERE source = 'stored'), 0)::bigint AS stored_total
      FROM (
        ${PAID_GRANT_ENTRIES} UNION ALL ${COLLECTIVE_ENTRIES} UNION ALL ${SUBTOTAL_ENTRIES}
        UNION ALL ${PAYMENT_RUN_ENTRIES}
      ) entries
      GROUP BY subject, figure
    ) compared
    WHERE records_total <> stored_total
    ORDER BY subject, figure
  `.execute(db);
  return rows.map(
    ({ subject, figure, records_total, stored_total }) =>
      `${subject}, ${figure}: records ${records_total}, running total ${stored_total}`,
  );
}
