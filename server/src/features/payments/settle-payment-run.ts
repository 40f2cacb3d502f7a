import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import { checkBankDay, checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import type { PaymentRunDetail } from '@philanthropy/core/payments/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getFundRole, getToday, type CallerContext } from '../../services';
import { transitionGrant } from '../grants/transition-grant';
import { lockFundsOfGrants, lockHeldItems } from './lock-payments';
import { getPaymentRun, refreshRunTotals } from './run-queries';

async function endHolds(
  transaction: Transaction,
  runId: string,
  grantIds: string[],
  result: { status: 'paid' } | { status: 'released'; release_reason: string },
): Promise<void> {
  await transaction
    .updateTable('payment_run_items')
    .set(result)
    .where('grant_id', 'in', grantIds)
    .where('status', '=', 'held')
    .execute();
  await refreshRunTotals(transaction, runId);
}

export async function payRunGrants(
  context: CallerContext,
  input: InputOf<typeof paymentEndpoints.payRunGrants>,
): Promise<PaymentRunDetail> {
  const today = getToday(context);
  const { id: runId, paid_on: paidOn = today } = input;
  enforceRule(checkBankDay('paid_on', paidOn, today));

  await context.db.transaction().execute(async (transaction) => {
    const items = await lockHeldItems(transaction, input, today);
    const grantIds = items.map((item) => item.id);
    await lockFundsOfGrants(transaction, grantIds);
    for (const grantId of grantIds) {
      await transitionGrant(transaction, context, { grantId, transition: 'pay', paidOn, runId });
    }
    await endHolds(transaction, runId, grantIds, { status: 'paid' });
  });
  return getPaymentRun(context, input);
}

export async function releaseRunGrants(
  context: CallerContext,
  input: InputOf<typeof paymentEndpoints.releaseRunGrants>,
): Promise<PaymentRunDetail> {
  const { reason } = input;

  await context.db.transaction().execute(async (transaction) => {
    const items = await lockHeldItems(transaction, input, getToday(context));
    for (const { id, fund_id, amount_minor } of items) {
      enforceRule(checkConflictOfInterest(getFundRole(context.caller, fund_id)));
      await recordActivity(transaction, context, {
        kind: 'grant.released_from_run',
        subjectId: id,
        fundId: fund_id,
        details: { amount_minor, reason },
      });
    }
    const grantIds = items.map((item) => item.id);
    await endHolds(transaction, input.id, grantIds, { status: 'released', release_reason: reason });
  });
  return getPaymentRun(context, input);
}
