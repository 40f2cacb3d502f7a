import { enforceRule } from '@philanthropy/core/api/refusal';
import { recordActivity } from '../../activity/record-activity';
import { createCsv, toCsvAmount } from '../../documents/csv';
import type { FileResponse } from '../../http/route';
import { getToday, type CallerContext } from '../../services';
import { lockHeldItems } from './lock-payments';
import { checkPayment } from './payment-facts';

/** The file leaves the organisation, so it holds nothing about a member or a fund. */
export function downloadPaymentFile(
  context: CallerContext,
  { id }: { id: string },
): Promise<FileResponse> {
  return context.db.transaction().execute(async (transaction) => {
    const items = await lockHeldItems(transaction, { id }, getToday(context));
    // The run can be days old, or someone else's.
    for (const item of items) enforceRule(checkPayment(item, context.caller));

    const { number } = await transaction
      .updateTable('payment_runs')
      .set((expression) => ({ download_count: expression('download_count', '+', 1) }))
      .where('id', '=', id)
      .returning('number')
      .executeTakeFirstOrThrow();
    await recordActivity(transaction, context, {
      kind: 'payment_run.downloaded',
      subjectId: id,
      details: { run_number: number, grant_count: items.length },
    });

    const body = createCsv<(typeof items)[number]>(
      [
        { header: 'Reference', getValue: (item) => item.reference },
        { header: 'Recipient', getValue: (item) => item.nonprofit_name },
        { header: 'Registration ID', getValue: (item) => item.registration_id },
        { header: 'Country', getValue: (item) => item.country },
        { header: 'Amount', getValue: (item) => toCsvAmount(item.amount_minor, item.currency) },
        { header: 'Currency', getValue: (item) => item.currency },
      ],
      items,
    );
    return { fileName: `payment-run-${number}.csv`, body };
  });
}
