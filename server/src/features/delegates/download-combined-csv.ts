import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import type { QueuedGrant } from '@philanthropy/core/grants/schemas';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import { isInPeriod, sumAmounts } from '../../db/expressions';
import { createCsv, toCsvAmount, type CsvColumn } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import type { FileResponse } from '../../http/route';
import { getToday, type CallerContext } from '../../services';
import { selectGrants } from '../grants/queries';

type PaidGrant = QueuedGrant & { cause_label: string | null; returned_minor: Minor };

const COLUMNS: CsvColumn<PaidGrant>[] = [
  { header: 'Fund', getValue: (grant) => grant.fund_name },
  { header: 'Paid on', getValue: (grant) => grant.paid_on },
  { header: 'Recipient', getValue: (grant) => grant.nonprofit_name },
  { header: 'Currency', getValue: (grant) => grant.currency },
  { header: 'Amount', getValue: (grant) => toCsvAmount(grant.amount_minor, grant.currency) },
  {
    header: 'Returned since',
    getValue: (grant) => toCsvAmount(grant.returned_minor, grant.currency),
  },
  { header: 'Cause', getValue: (grant) => grant.cause_label },
  { header: 'Purpose', getValue: (grant) => grant.purpose },
];

async function* iteratePaidGrants(
  { db, caller }: CallerContext,
  year: number | undefined,
): AsyncGenerator<PaidGrant> {
  let query = selectGrants(db)
    .leftJoin('causes', 'causes.slug', 'grants.cause')
    .select(['funds.name as fund_name', 'causes.label as cause_label'])
    .select(
      sql<Minor>`(
        SELECT ${sumAmounts('grant_returns.amount_minor')} FROM grant_returns WHERE grant_id = grants.id
      )`.as('returned_minor'),
    )
    .where('grants.status', '=', 'paid');
  if (year) query = query.where(isInPeriod('grants.history_on', { year }));

  for (const fund of caller.funds) {
    yield* iterateRows(query.where('grants.fund_id', '=', fund.id), {
      direction: 'asc',
      keys: { 'grants.history_on': 'day', 'grants.sequence': 'integer' },
    });
  }
}

export async function downloadCombinedCsv(
  context: CallerContext,
  { year }: InputOf<typeof overviewEndpoints.downloadCombinedCsv>,
): Promise<FileResponse> {
  return {
    fileName: `grants-all-funds-${year ?? 'all-years'}-as-of-${getToday(context)}.csv`,
    body: createCsv(COLUMNS, iteratePaidGrants(context, year)),
  };
}
