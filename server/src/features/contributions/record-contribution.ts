import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type {
  Contribution,
  contributionEndpoints,
} from '@philanthropy/core/contributions/endpoints';
import { checkContribution } from '@philanthropy/core/contributions/rules';
import { checkBankDay, checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { lockFund } from '../../ledger/lock-fund';
import { getFundRole, getNow, getToday, type CallerContext } from '../../services';
import { getUser } from '../members/queries';
import { getContribution } from './queries';

export async function recordContribution(
  context: CallerContext,
  { id: fundId, ...input }: InputOf<typeof contributionEndpoints.recordContribution>,
): Promise<Contribution> {
  const { amount_minor } = input;
  enforceRule(checkConflictOfInterest(getFundRole(context.caller, fundId)));
  enforceRule(checkBankDay('received_on', input.received_on, getToday(context)));

  const contributionId = await createOnce(context, async (transaction, id) => {
    const fund = await lockFund(transaction, fundId);
    enforceRule(checkContribution(fund, amount_minor));

    await transaction
      .insertInto('contributions')
      .values({
        ...input,
        id,
        fund_id: fundId,
        donor_name: input.donor_name || (await getUser(transaction, fund.owner_id)).display_name,
        recorded_by: context.caller.id,
        recorded_at: getNow(context),
      })
      .execute();
    await fund.moveMoney('receiveContribution', [{ id, amount_minor }]);
    await recordActivity(transaction, context, {
      kind: 'contribution.recorded',
      subjectId: id,
      fundId,
      details: { amount_minor },
      shouldAnnounce: true,
    });
  });
  return getContribution(context.db, contributionId);
}
