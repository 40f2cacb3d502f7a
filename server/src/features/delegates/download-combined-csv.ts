import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import { createCsv } from '../../documents/csv';
import type { FileResponse } from '../../http/route';
import { getToday, type CallerContext } from '../../services';
import { iterateCsvGrants, listGrantCsvColumns } from '../reports/report-csv';

export async function downloadCombinedCsv(
  context: CallerContext,
  { year }: InputOf<typeof overviewEndpoints.downloadCombinedCsv>,
): Promise<FileResponse> {
  const today = getToday(context);
  const fundIds = context.caller.funds.map((fund) => fund.id);
  return {
    fileName: `grants-all-funds-${year ?? 'all-years'}-as-of-${today}.csv`,
    body: createCsv(
      [{ header: 'Fund', getValue: (grant) => grant.fund_name }, ...listGrantCsvColumns(today)],
      iterateCsvGrants(context.db, fundIds, year ? { year } : undefined),
    ),
  };
}
