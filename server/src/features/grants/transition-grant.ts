import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkReason } from '@philanthropy/core/api/transition';
import type { Day } from '@philanthropy/core/calendar/day';
import { GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantCanProceed, checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { lockFund, type LockedFund, type MovementKind } from '../../ledger/lock-fund';
import { getFundRole, getToday, type CallerContext } from '../../services';
import { getRecipientFacts } from '../nonprofits/queries';
import { getGrant } from './queries';

type TransitionName = keyof typeof GRANT_TRANSITIONS;

const MOVEMENTS_BY_TRANSITION: Record<TransitionName, MovementKind> = {
  approve: 'approveGrant',
  decline: 'releaseGrant',
  cancel: 'releaseGrant',
  withdrawApproval: 'withdrawApproval',
  pay: 'payGrant',
};

export interface GrantChange {
  grantId: string;
  transition: TransitionName;
  reason?: string;
  paidOn?: Day;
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
  if (transition.to === 'approved' || transition.to === 'paid') {
    enforceRule(
      checkGrantCanProceed(
        fund,
        await getRecipientFacts(transaction, grant.nonprofit_id, getToday(context)),
      ),
    );
  }

  const columns = {
    status: transition.to,
    decline_reason: transition.to === 'declined' ? (reason ?? null) : null,
    paid_on: change.paidOn ?? null,
  };
  await transaction
    .updateTable('grants')
    .set(columns)
    .where('id', '=', grant.id)
    .where('status', '=', transition.from)
    .returning('id')
    .executeTakeFirstOrThrow();
  await fund.moveMoney(MOVEMENTS_BY_TRANSITION[change.transition], [grant]);
  await recordActivity(transaction, context, {
    kind: transition.activity,
    subjectId: grant.id,
    fundId: fund.id,
    details: { amount_minor: grant.amount_minor, reason },
    shouldAnnounce: true,
  });
  return { ...grant, ...columns };
}
