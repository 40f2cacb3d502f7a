import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReportedGrant } from '@philanthropy/core/reports/schemas';
import { createCsv, toCsvAmount, type CsvColumn } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import type { FileResponse } from '../../http/route';
import { getToday, type CallerContext } from '../../services';
import { getFund } from '../funds/queries';
import { PAYMENT_ORDER_KEYS, selectReportedGrants } from '../reports/queries';

interface FundGrant {
  fund: Fund;
  grant: ReportedGrant & { purpose: string };
}

const COLUMNS: CsvColumn<FundGrant>[] = [
  { header: 'Fund', getValue: ({ fund }) => fund.name },
  { header: 'Paid on', getValue: ({ grant }) => grant.paid_on },
  { header: 'Recipient', getValue: ({ grant }) => grant.nonprofit_name },
  { header: 'Currency', getValue: ({ fund }) => fund.currency },
  {
    header: 'Amount',
    getValue: ({ fund, grant }) => toCsvAmount(grant.amount_minor, fund.currency),
  },
  {
    header: 'Returned since',
    getValue: ({ fund, grant }) => toCsvAmount(grant.returned_minor, fund.currency),
  },
  { header: 'Cause', getValue: ({ grant }) => grant.cause_label },
  { header: 'Purpose', getValue: ({ grant }) => grant.purpose },
];

async function* iteratePaidGrants(
  context: CallerContext,
  year: number | undefined,
): AsyncGenerator<FundGrant> {
  for (const { id } of context.caller.funds) {
    const fund = await getFund(context, id);
    const query = selectReportedGrants(context.db, id, year ? { year } : undefined);
    for await (const grant of iterateRows(query, { direction: 'asc', keys: PAYMENT_ORDER_KEYS })) {
      yield { fund, grant };
    }
  }
}

export async function downloadCombinedCsv(
  context: CallerContext,
  { year }: InputOf<typeof overviewEndpoints.downloadCombinedCsv>,
): Promise<FileResponse> {
  const today = getToday(context);
  const columns = [...COLUMNS, { header: 'As of', getValue: () => today }];
  return {
    fileName: `grants-all-funds-${year ?? 'all-years'}-as-of-${today}.csv`,
    body: createCsv(columns, iteratePaidGrants(context, year)),
  };
}
