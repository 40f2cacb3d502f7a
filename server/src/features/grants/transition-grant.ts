import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkReason } from '@philanthropy/core/api/transition';
import type { Day } from '@philanthropy/core/calendar/day';
import { GRANT_TRANSITIONS, type GrantTransitionName } from '@philanthropy/core/grants/lifecycle';
import { checkGrantCanProceed, checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { lockFund, type LockedFund } from '../../ledger/lock-fund';
import { getFundRole, getToday, type CallerContext } from '../../services';
import { getRecipientFacts } from '../nonprofits/queries';
import { moveGrantMoney } from './move-grant-money';
import { getGrant } from './queries';

export interface GrantChange {
  grantId: string;
  transition: GrantTransitionName;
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
  if (['signOff', 'approve', 'pay'].includes(change.transition)) {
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
  await moveGrantMoney(transaction, fund, grant, change.transition);
  await recordActivity(transaction, context, {
    kind: transition.activity,
    subjectId: grant.id,
    fundId: fund.id,
    details: { amount_minor: grant.amount_minor, reason },
    shouldAnnounce: true,
  });
  return { ...grant, ...columns };
}
