import type { OutputOf } from '@philanthropy/core/api/endpoint';
import type { bookEndpoints, CurrencyTotals } from '@philanthropy/core/books/endpoints';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import type { Services } from '../../services';

function listCurrencyTotals(db: Database): Promise<CurrencyTotals[]> {
  return db
    .selectFrom('funds')
    .select([
      'currency',
      sql<number>`count(*)`.as('fund_count'),
      sql<number>`count(*) FILTER (WHERE available_minor < 0)`.as('overdrawn_count'),
      sql<Minor>`sum(balance_minor + approved_minor)::bigint`.as('bank_minor'),
      sumAmounts('available_minor').as('available_minor'),
      sumAmounts('pledged_minor').as('pledged_minor'),
      sumAmounts('reserved_minor').as('reserved_minor'),
      sumAmounts('approved_minor').as('approved_minor'),
      sql<Minor>`(
        SELECT ${sumAmounts('grants.amount_minor')}
        FROM payment_run_items items
        JOIN payment_runs ON payment_runs.id = items.run_id
        JOIN grants ON grants.id = items.grant_id
        WHERE items.status = 'held' AND payment_runs.currency = funds.currency
      )`.as('in_runs_minor'),
    ])
    .where('status', '=', 'active')
    .groupBy('currency')
    .orderBy('fund_count', 'desc')
    .orderBy('currency')
    .execute();
}

/** Steps back through the index a year at a time, where DISTINCT would read every grant. */
async function listPaidYears(db: Database): Promise<number[]> {
  const { rows } = await sql<{ year: number }>`
    WITH RECURSIVE latest AS (
      SELECT max(paid_on) AS day FROM grants
      UNION ALL
      SELECT (SELECT max(paid_on) FROM grants WHERE paid_on < date_trunc('year', day)::date)
      FROM latest WHERE day IS NOT NULL
    )
    SELECT extract(year FROM day)::integer AS year FROM latest WHERE day IS NOT NULL ORDER BY 1 DESC
  `.execute(db);
  return rows.map((row) => row.year);
}

export async function getOverview({
  db,
}: Services): Promise<OutputOf<typeof bookEndpoints.getOverview>> {
  const [currencies, paid_years] = await Promise.all([listCurrencyTotals(db), listPaidYears(db)]);
  return { currencies, paid_years };
}
