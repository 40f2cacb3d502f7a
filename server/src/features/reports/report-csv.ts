import type { Period } from '@philanthropy/core/calendar/period';
import { buildReportFileName } from '@philanthropy/core/reports/periods';
import { createCsv, toCsvAmount } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import type { FileResponse } from '../../http/route';
import { getToday, type FundContext } from '../../services';
import { getFund } from '../funds/queries';
import { PAYMENT_ORDER_KEYS, selectReportedGrants } from './queries';

export async function createReportCsv(context: FundContext, period: Period): Promise<FileResponse> {
  const { currency } = await getFund(context, context.fundId);
  const today = getToday(context);
  const query = selectReportedGrants(context.db, context.fundId, period).select([
    'nonprofits.registration_id',
    'grants.recipient_region',
    'grants.restriction',
    'grants.recognition',
  ]);

  return {
    fileName: buildReportFileName({ ...period, as_of: today }, 'csv'),
    body: createCsv(
      [
        { header: 'Paid on', getValue: (grant) => grant.paid_on },
        { header: 'Recipient', getValue: (grant) => grant.nonprofit_name },
        { header: 'Amount', getValue: (grant) => toCsvAmount(grant.amount_minor, currency) },
        { header: 'Currency', getValue: () => currency },
        { header: 'Cause', getValue: (grant) => grant.cause_label },
        { header: 'Region', getValue: (grant) => grant.recipient_region },
        { header: 'Purpose', getValue: (grant) => grant.purpose },
        { header: 'Restriction', getValue: (grant) => grant.restriction },
        { header: 'Recognition', getValue: (grant) => grant.recognition },
        { header: 'Registration ID', getValue: (grant) => grant.registration_id },
        {
          header: 'Returned since',
          getValue: (grant) => toCsvAmount(grant.returned_minor, currency),
        },
        { header: 'As of', getValue: () => today },
      ],
      iterateRows(query, { direction: 'asc', keys: PAYMENT_ORDER_KEYS }),
    ),
  };
}
