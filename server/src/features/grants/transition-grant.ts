import { createNotFoundError, enforceRule, type Refusal } from '@philanthropy/core/api/refusal';
import { checkReason } from '@philanthropy/core/api/transition';
import type { Day } from '@philanthropy/core/calendar/day';
import { GRANT_TRANSITIONS, type GrantTransitionName } from '@philanthropy/core/grants/lifecycle';
import { checkGrantCanProceed, checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { checkHold, checkSecondPerson } from '@philanthropy/core/payments/rules';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { lockFund, type LockedFund } from '../../ledger/lock-fund';
import { getFundRole, getToday, type CallerContext } from '../../services';
import { getRecipientFacts } from '../nonprofits/queries';
import { enqueueGrantLetter } from '../outcome-requests/send-request';
import { checkPayment, getPaymentFacts, TWO_PERSON_THRESHOLD } from '../payments/payment-facts';
import { moveGrantMoney } from './move-grant-money';
import { getGrant } from './queries';

export interface GrantChange {
  grantId: string;
  transition: GrantTransitionName;
  reason?: string;
  paidOn?: Day;
  /** The payment run through which the grant is paid. */
  runId?: string;
}

/** Locks the grant's fund, and then reads the grant, so its status cannot change until the commit. */
export async function lockGrant(
  transaction: Transaction,
  grantId: string,
): Promise<{ fund: LockedFund; grant: Grant }> {
  const { fund_id } = await transaction
    .selectFrom('grants')
    .select('fund_id')
    .where('id', '=', grantId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const fund = await lockFund(transaction, fund_id);
  return { fund, grant: await getGrant(transaction, grantId) };
}

/** For paying an approved grant, or withdrawing its approval. */
async function checkPaymentControls(
  transaction: Transaction,
  context: CallerContext,
  { grantId, transition, runId }: GrantChange,
): Promise<Refusal | undefined> {
  const { caller } = context;
  const facts = await getPaymentFacts(transaction, grantId, getToday(context));
  const holdRefusal = checkHold(facts, runId ?? null);
  if (holdRefusal || transition !== 'pay') return holdRefusal;
  // A run was checked at its export. Money that the bank has since sent must still be recordable.
  return runId ? checkSecondPerson(facts, caller.id) : checkPayment(facts, caller);
}

/** Applies one row of the lifecycle table: the status, the movement and the activity together. */
export async function transitionGrant(
  transaction: Transaction,
  context: CallerContext,
  change: GrantChange,
): Promise<Grant> {
  const { caller } = context;
  const { reason } = change;
  const transition = GRANT_TRANSITIONS[change.transition];

  const { fund, grant } = await lockGrant(transaction, change.grantId);
  enforceRule(
    checkGrantTransition(transition, grant, { ...caller, fundRole: getFundRole(caller, fund.id) }),
  );
  enforceRule(checkReason(transition, reason));
  if (transition.from === 'approved') {
    enforceRule(await checkPaymentControls(transaction, context, change));
  }
  if (change.transition === 'signOff' || change.transition === 'approve') {
    const nonprofit = await getRecipientFacts(transaction, grant.nonprofit_id, getToday(context));
    enforceRule(checkGrantCanProceed(fund, nonprofit));
  }

  const columns = {
    status: transition.to,
    is_hidden_from_staff: change.transition === 'cancelBeforeSignOff',
    decline_reason: transition.to === 'declined' ? (reason ?? null) : null,
    paid_on: change.paidOn ?? null,
  };
  await transaction
    .updateTable('grants')
    .set(columns)
    .$if(change.transition === 'approve', (query) =>
      query.set({ approved_by: caller.id, two_person_threshold_major: TWO_PERSON_THRESHOLD }),
    )
    .where('id', '=', grant.id)
    .where('status', '=', transition.from)
    .returning('id')
    .executeTakeFirstOrThrow();
  await moveGrantMoney(transaction, fund, grant, change.transition);
  await recordActivity(transaction, context, {
    kind: transition.activity,
    subjectId: grant.id,
    fundId: fund.id,
    details: { amount_minor: grant.amount_minor, reason },
    shouldAnnounce: true,
  });
  if (transition.to === 'paid') await enqueueGrantLetter(transaction, context, grant);
  return { ...grant, ...columns };
}
