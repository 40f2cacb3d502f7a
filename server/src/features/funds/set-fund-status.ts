import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import { requireTransition } from '@philanthropy/core/api/transition';
import { checkFundCanClose } from '@philanthropy/core/closing/rules';
import type { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { checkConflictOfInterest, FUND_TRANSITIONS } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { recordActivity } from '../../activity/record-activity';
import { lockFund } from '../../ledger/lock-fund';
import { getFundRole, type CallerContext } from '../../services';
import { getFund } from './queries';

export async function setFundStatus(
  context: CallerContext,
  { id, status, reason }: InputOf<typeof fundEndpoints.setFundStatus>,
): Promise<Fund> {
  enforceRule(checkConflictOfInterest(getFundRole(context.caller, id)));

  await context.db.transaction().execute(async (transaction) => {
    const fund = await lockFund(transaction, id);
    const transition = requireTransition(FUND_TRANSITIONS, {
      from: fund.status,
      to: status,
      reason,
    });
    if (status === 'closed') enforceRule(checkFundCanClose(fund));

    await transaction
      .updateTable('funds')
      .set({ status, status_reason: reason ?? null })
      .where('id', '=', id)
      .execute();
    await recordActivity(transaction, context, {
      kind: transition.activity,
      subjectId: id,
      fundId: id,
      details: { reason },
      shouldAnnounce: true,
    });
  });
  return getFund(context, id);
}
