import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type { DelegateRole } from '@philanthropy/core/delegates/endpoints';
import { checkFundAdmitsPeople } from '@philanthropy/core/delegates/rules';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { checkNewOwner } from '@philanthropy/core/succession/rules';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { lockFund, type LockedFund } from '../../ledger/lock-fund';
import { getFundRole, getNow, type CallerContext } from '../../services';
import { getFund } from '../funds/queries';
import { getUser, lockUser } from '../members/queries';
import { deleteSuccessor } from './successor';

/** Delegates stay. Unanswered invitations go, since the new owner did not send them. */
async function replaceOwnerAccess(
  transaction: Transaction,
  context: CallerContext,
  fund: LockedFund,
  newOwnerId: string,
  previousOwnerRole: DelegateRole | undefined,
): Promise<void> {
  await transaction
    .deleteFrom('fund_access')
    .where('fund_id', '=', fund.id)
    .where((where) => where('user_id', 'is', null).or('user_id', 'in', [fund.owner_id, newOwnerId]))
    .execute();

  const access = { fund_id: fund.id, created_at: getNow(context) };
  await transaction
    .insertInto('fund_access')
    .values({ ...access, user_id: newOwnerId, role: 'owner' })
    .execute();

  const { id, email, status } = await getUser(transaction, fund.owner_id);
  if (!previousOwnerRole || status === 'deleted') return;
  await transaction
    .insertInto('fund_access')
    .values({ ...access, user_id: id, invited_email: email, role: previousOwnerRole })
    .execute();
}

export async function handOverFund(
  context: CallerContext,
  input: InputOf<typeof successionEndpoints.handOverFund>,
): Promise<Fund> {
  const { id, new_owner_id, previous_owner_role, reason } = input;
  const { caller } = context;
  enforceRule(checkConflictOfInterest(getFundRole(caller, id)));

  await context.db.transaction().execute(async (transaction) => {
    // The user before the fund, which is the order in which account deletion locks them.
    const newOwner = await lockUser(transaction, new_owner_id);
    const fund = await lockFund(transaction, id);
    enforceRule(checkFundAdmitsPeople(fund) ?? checkNewOwner(fund, newOwner, caller.id));

    await transaction
      .updateTable('funds')
      .set({ owner_id: new_owner_id })
      .where('id', '=', id)
      .execute();
    await replaceOwnerAccess(transaction, context, fund, new_owner_id, previous_owner_role);
    const successorEmail = await deleteSuccessor(transaction, id);

    await recordActivity(transaction, context, {
      kind: 'fund.handed_over',
      subjectId: id,
      fundId: id,
      details: {
        reason,
        new_owner_id,
        previous_owner_id: fund.owner_id,
        previous_owner_role,
        is_named_successor: successorEmail === newOwner.email,
      },
      shouldAnnounce: true,
    });
  });
  return getFund(context, id);
}
