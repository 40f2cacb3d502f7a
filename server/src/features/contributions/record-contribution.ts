import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type {
  Contribution,
  contributionEndpoints,
} from '@philanthropy/core/contributions/endpoints';
import { checkContribution } from '@philanthropy/core/contributions/rules';
import { checkBankDay, checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { lockFund } from '../../ledger/lock-fund';
import { getFundRole, getNow, getToday, type CallerContext } from '../../services';
import { getUser } from '../members/queries';
import { getContribution } from './queries';

type NewContribution = Pick<Contribution, 'id' | 'fund_id' | 'amount_minor' | 'received_on'> &
  Partial<Pick<Contribution, 'donor_name' | 'note'>>;

/** Checks the rules, stores `contribution` and credits its fund. The caller records the activity. */
export async function insertContribution(
  transaction: Transaction,
  context: CallerContext,
  contribution: NewContribution,
): Promise<void> {
  enforceRule(checkConflictOfInterest(getFundRole(context.caller, contribution.fund_id)));
  enforceRule(checkBankDay('received_on', contribution.received_on, getToday(context)));
  const fund = await lockFund(transaction, contribution.fund_id);
  enforceRule(checkContribution(fund, contribution.amount_minor));

  await transaction
    .insertInto('contributions')
    .values({
      ...contribution,
      donor_name:
        contribution.donor_name || (await getUser(transaction, fund.owner_id)).display_name,
      recorded_by: context.caller.id,
      recorded_at: getNow(context),
    })
    .execute();
  await fund.moveMoney('receiveContribution', [contribution]);
}

export async function recordContribution(
  context: CallerContext,
  { id: fundId, ...input }: InputOf<typeof contributionEndpoints.recordContribution>,
): Promise<Contribution> {
  const contributionId = await createOnce(context, async (transaction, id) => {
    await insertContribution(transaction, context, { ...input, id, fund_id: fundId });
    await recordActivity(transaction, context, {
      kind: 'contribution.recorded',
      subjectId: id,
      fundId,
      details: { amount_minor: input.amount_minor },
      shouldAnnounce: true,
    });
  });
  return getContribution(context.db, contributionId);
}
