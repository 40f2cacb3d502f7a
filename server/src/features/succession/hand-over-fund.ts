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
import { anonymizeSchedules } from '../schedules/anonymize-schedules';
import { deleteSuccessor } from './successor';

/** Rows are updated in place, since a person's schedules end when their row is deleted. */
async function demotePreviousOwner(
  transaction: Transaction,
  fund: LockedFund,
  role: DelegateRole | undefined,
): Promise<void> {
  const { id, email, status } = await getUser(transaction, fund.owner_id);
  const access = { fund_id: fund.id, user_id: id };
  if (role && status !== 'deleted') {
    await transaction
      .updateTable('fund_access')
      .set({ role, invited_email: email })
      .where((where) => where.and(access))
      .execute();
  } else {
    await transaction
      .deleteFrom('fund_access')
      .where((where) => where.and(access))
      .execute();
  }
}

async function setNewOwner(
  transaction: Transaction,
  context: CallerContext,
  fundId: string,
  newOwnerId: string,
): Promise<void> {
  // Being named to nonprofits is each owner's own choice, so the default is not inherited.
  await transaction
    .updateTable('funds')
    .set({ owner_id: newOwnerId, default_recognition: 'anonymous' })
    .where('id', '=', fundId)
    .execute();
  await transaction
    .insertInto('fund_access')
    .values({ fund_id: fundId, user_id: newOwnerId, role: 'owner', created_at: getNow(context) })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'fund_id']).doUpdateSet({ role: 'owner', invited_email: null }),
    )
    .execute();
  // Delegates stay. Unanswered invitations go, since the new owner did not send them.
  await transaction
    .deleteFrom('fund_access')
    .where('fund_id', '=', fundId)
    .where('user_id', 'is', null)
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
    await anonymizeSchedules(transaction, id);
    const fund = await lockFund(transaction, id);
    enforceRule(checkFundAdmitsPeople(fund) ?? checkNewOwner(fund, newOwner, caller.id));

    // Again, for a schedule that was created while this transaction waited for the fund's lock.
    await anonymizeSchedules(transaction, id);
    await setNewOwner(transaction, context, id, new_owner_id);
    await demotePreviousOwner(transaction, fund, previous_owner_role);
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
