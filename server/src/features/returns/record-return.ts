import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { GrantReturn, returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { checkReturn, getReturnableAmount } from '@philanthropy/core/returns/rules';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { getFundRole, getNow, getToday, type CallerContext } from '../../services';
import { reopenFundIfClosed } from '../closing/reopen-fund';
import { lockGrant } from '../grants/transition-grant';
import { waiveAwaitedRequest } from '../outcome-requests/waive-awaited-request';
import { selectReturns } from './queries';

export async function recordReturn(
  context: CallerContext,
  { id: grantId, ...input }: InputOf<typeof returnEndpoints.recordReturn>,
): Promise<GrantReturn> {
  const { amount_minor, reason } = input;

  const returnId = await createOnce(context, async (transaction, id) => {
    const { fund, grant } = await lockGrant(transaction, grantId);
    enforceRule(checkConflictOfInterest(getFundRole(context.caller, fund.id)));
    if (grant.is_hidden_from_staff) throw createNotFoundError();
    const returns = await selectReturns(transaction, grantId).execute();
    enforceRule(checkReturn({ ...grant, returns }, input, getToday(context)));

    await transaction
      .insertInto('grant_returns')
      .values({
        ...input,
        id,
        grant_id: grantId,
        fund_id: fund.id,
        recorded_by: context.caller.id,
        recorded_at: getNow(context),
      })
      .execute();
    await fund.moveMoney('returnPayment', [{ id, amount_minor }]);
    await reopenFundIfClosed(transaction, context, fund);
    const isFullyReturned = amount_minor === getReturnableAmount({ ...grant, returns });
    if (isFullyReturned) await waiveAwaitedRequest(transaction, grantId);
    await recordActivity(transaction, context, {
      kind: 'grant.returned',
      subjectId: grantId,
      fundId: fund.id,
      details: { amount_minor, reason },
      shouldAnnounce: true,
    });
  });
  return selectReturns(context.db, grantId).where('id', '=', returnId).executeTakeFirstOrThrow();
}
