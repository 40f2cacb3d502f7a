import type { InputOf } from '@philanthropy/core/api/endpoint';
import {
  createFieldRefusal,
  createNotFoundError,
  enforceRule,
  RefusalError,
} from '@philanthropy/core/api/refusal';
import type { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { checkHold } from '@philanthropy/core/payments/rules';
import type { PaymentRunDetail } from '@philanthropy/core/payments/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { getNow, getToday, type CallerContext } from '../../services';
import { lockFundsOfGrants } from './lock-payments';
import { checkPayment, selectPaymentFacts } from './payment-facts';
import { getPaymentRun, refreshRunTotals } from './run-queries';

function requireOneCurrency(grants: readonly { currency: string }[]): string {
  const [currency, otherCurrency] = new Set(grants.map((grant) => grant.currency));
  if (currency === undefined || otherCurrency !== undefined) {
    throw new RefusalError(createFieldRefusal('grant_ids', 'Choose grants in one currency.'));
  }
  return currency;
}

export async function createPaymentRun(
  context: CallerContext,
  { grant_ids }: InputOf<typeof paymentEndpoints.createPaymentRun>,
): Promise<PaymentRunDetail> {
  const { caller } = context;

  const runId = await createOnce(context, async (transaction, run_id) => {
    await lockFundsOfGrants(transaction, grant_ids);
    const grants = await selectPaymentFacts(transaction, getToday(context))
      .where('grants.id', 'in', grant_ids)
      .execute();
    if (grants.length < grant_ids.length) throw createNotFoundError();
    for (const grant of grants) enforceRule(checkHold(grant, null) ?? checkPayment(grant, caller));

    const { number } = await transaction
      .insertInto('payment_runs')
      .values({
        id: run_id,
        currency: requireOneCurrency(grants),
        created_by: caller.id,
        created_at: getNow(context),
      })
      .returning('number')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('payment_run_items')
      .values(grant_ids.map((grant_id) => ({ run_id, grant_id })))
      .execute();
    await refreshRunTotals(transaction, run_id);
    for (const { id, fund_id, amount_minor } of grants) {
      await recordActivity(transaction, context, {
        kind: 'grant.held_for_payment',
        subjectId: id,
        fundId: fund_id,
        details: { amount_minor, run_number: number },
      });
    }
  });
  return getPaymentRun(context, { id: runId });
}
