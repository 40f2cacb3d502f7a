import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { Minor } from '@philanthropy/core/money/minor';
import type { AnnualReceipt, receiptEndpoints } from '@philanthropy/core/receipts/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { isInPeriod } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { FundContext } from '../../services';
import { selectContributions } from '../contributions/queries';

export function selectContributionsOfYear(db: Database, fundId: string, year: number) {
  return selectContributions(db)
    .where('contributions.fund_id', '=', fundId)
    .where(isInPeriod('contributions.received_on', { year }));
}

export function listAnnualReceipts(
  { db, fundId }: FundContext,
  input: InputOf<typeof receiptEndpoints.listAnnualReceipts>,
): Promise<Page<AnnualReceipt>> {
  const receipts = db
    .selectFrom(selectContributionsOfYear(db, fundId, input.year).as('gifts'))
    .select([
      'donor_name',
      sql<number>`min(sequence)`.as('first_sequence'),
      sql<string>`(array_agg(id ORDER BY sequence))[1]`.as('id'),
      sql<number>`count(*) FILTER (WHERE reversed_on IS NULL)`.as('gift_count'),
      sql<Minor>`coalesce(sum(amount_minor) FILTER (WHERE reversed_on IS NULL), 0)::bigint`.as(
        'total_minor',
      ),
    ])
    .groupBy('donor_name');
  return fetchPage(db.selectFrom(receipts.as('receipts')).selectAll(), input, {
    direction: 'asc',
    keys: { first_sequence: 'integer' },
  });
}
