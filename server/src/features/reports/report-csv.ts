import type { Day } from '@philanthropy/core/calendar/day';
import type { Period } from '@philanthropy/core/calendar/period';
import { buildReportFileName } from '@philanthropy/core/reports/periods';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connect';
import { createCsv, toCsvAmount, type CsvColumn } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import type { FileResponse } from '../../http/route';
import { getToday, type FundContext } from '../../services';
import { PAYMENT_ORDER_KEYS, selectReportedGrants } from './queries';

function selectCsvGrants(db: Database, fundId: string, period: Period | undefined) {
  return selectReportedGrants(db, fundId, period)
    .innerJoin('funds', 'funds.id', 'grants.fund_id')
    .select([
      'funds.name as fund_name',
      'funds.currency',
      'nonprofits.registration_id',
      'grants.recipient_region',
      'grants.restriction',
      'grants.recognition',
    ]);
}

type CsvGrant = InferResult<ReturnType<typeof selectCsvGrants>>[number];

/** The paid grants of each fund in turn, earliest first. Without a `period`, all of them. */
export async function* iterateCsvGrants(
  db: Database,
  fundIds: readonly string[],
  period?: Period,
): AsyncGenerator<CsvGrant> {
  for (const fundId of fundIds) {
    const query = selectCsvGrants(db, fundId, period);
    yield* iterateRows(query, { direction: 'asc', keys: PAYMENT_ORDER_KEYS });
  }
}

export function listGrantCsvColumns(today: Day): CsvColumn<CsvGrant>[] {
  return [
    { header: 'Paid on', getValue: (grant) => grant.paid_on },
    { header: 'Recipient', getValue: (grant) => grant.nonprofit_name },
    { header: 'Amount', getValue: (grant) => toCsvAmount(grant.amount_minor, grant.currency) },
    { header: 'Currency', getValue: (grant) => grant.currency },
    { header: 'Cause', getValue: (grant) => grant.cause_label },
    { header: 'Region', getValue: (grant) => grant.recipient_region },
    { header: 'Purpose', getValue: (grant) => grant.purpose },
    { header: 'Restriction', getValue: (grant) => grant.restriction },
    { header: 'Recognition', getValue: (grant) => grant.recognition },
    { header: 'Registration ID', getValue: (grant) => grant.registration_id },
    {
      header: 'Returned since',
      getValue: (grant) => toCsvAmount(grant.returned_minor, grant.currency),
    },
    { header: 'As of', getValue: () => today },
  ];
}

export async function createReportCsv(context: FundContext, period: Period): Promise<FileResponse> {
  const today = getToday(context);
  const grants = iterateCsvGrants(context.db, [context.fundId], period);
  return {
    fileName: buildReportFileName({ ...period, as_of: today }, 'csv'),
    body: createCsv(listGrantCsvColumns(today), grants),
  };
}
