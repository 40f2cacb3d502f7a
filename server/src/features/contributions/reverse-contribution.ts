import { randomUUID } from 'node:crypto';
import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type {
  Contribution,
  contributionEndpoints,
  Reversal,
} from '@philanthropy/core/contributions/endpoints';
import { checkReversal } from '@philanthropy/core/contributions/rules';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { lockFund } from '../../ledger/lock-fund';
import { getFundRole, getNow, getToday, type CallerContext } from '../../services';
import { reopenFundIfClosed } from '../closing/reopen-fund';
import { getContribution } from './queries';
import { insertContribution } from './record-contribution';

type NewReversal = Pick<Reversal, 'id' | 'reversed_on' | 'reason'> & { replacement_id?: string };

async function insertReversal(
  transaction: Transaction,
  context: CallerContext,
  { id: contribution_id, fund_id, amount_minor }: Contribution,
  reversal: NewReversal,
): Promise<void> {
  enforceRule(checkConflictOfInterest(getFundRole(context.caller, fund_id)));
  const fund = await lockFund(transaction, fund_id);
  // Read again under the lock, which shows a reversal that committed while this one waited.
  const contribution = await getContribution(transaction, contribution_id);
  enforceRule(checkReversal(contribution, reversal.reversed_on, getToday(context)));

  await transaction
    .insertInto('contribution_reversals')
    .values({
      ...reversal,
      contribution_id,
      fund_id,
      amount_minor,
      recorded_by: context.caller.id,
      recorded_at: getNow(context),
    })
    .execute();
  await fund.moveMoney('reverseContribution', [{ id: reversal.id, amount_minor }]);
  await reopenFundIfClosed(transaction, context, fund);
}

export async function reverseContribution(
  context: CallerContext,
  input: InputOf<typeof contributionEndpoints.reverseContribution>,
): Promise<Reversal> {
  const { reason, reversed_on = getToday(context) } = input;

  const reversalId = await createOnce(context, async (transaction, id) => {
    const contribution = await getContribution(transaction, input.id);
    await insertReversal(transaction, context, contribution, { id, reason, reversed_on });
    await recordActivity(transaction, context, {
      kind: 'contribution.reversed',
      subjectId: contribution.id,
      fundId: contribution.fund_id,
      details: { amount_minor: contribution.amount_minor, reason },
      shouldAnnounce: true,
    });
  });
  return context.db
    .selectFrom('contribution_reversals')
    .selectAll()
    .where('id', '=', reversalId)
    .executeTakeFirstOrThrow();
}

export async function correctContribution(
  context: CallerContext,
  { id: originalId, reason, ...input }: InputOf<typeof contributionEndpoints.correctContribution>,
): Promise<Contribution> {
  const replacementId = await createOnce(context, async (transaction, replacement_id) => {
    const original = await getContribution(transaction, originalId);
    const { fund_id, donor_name, note } = original;
    await insertReversal(transaction, context, original, {
      id: randomUUID(),
      reason,
      // With a later day, a statement that ends in between would count both contributions.
      reversed_on: original.received_on,
      replacement_id,
    });
    await insertContribution(transaction, context, {
      id: replacement_id,
      fund_id,
      donor_name,
      note,
      ...input,
    });
    await recordActivity(transaction, context, {
      kind: 'contribution.corrected',
      subjectId: originalId,
      fundId: fund_id,
      details: { amount_minor: input.amount_minor, reason, replacement_id },
      shouldAnnounce: true,
    });
  });
  return getContribution(context.db, replacementId);
}
