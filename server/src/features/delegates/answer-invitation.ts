import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { Invitation } from '@philanthropy/core/delegates/endpoints';
import type { Transaction } from '../../db/connect';
import { lockFund } from '../../ledger/lock-fund';
import type { Caller, CallerContext } from '../../services';
import { listFundUserIds } from '../funds/queries';
import { selectInvitations } from './queries';
import { recordDelegateActivity } from './record-delegate-activity';

/** Locks the invitation's fund, and then reads the invitation, so it cannot change until the commit. */
async function lockInvitation(
  transaction: Transaction,
  caller: Caller,
  invitationId: string,
): Promise<Invitation> {
  const query = selectInvitations(transaction, caller).where('fund_access.id', '=', invitationId);
  const { fund_id } = await query.executeTakeFirstOrThrow(createNotFoundError);
  await lockFund(transaction, fund_id);
  return query.executeTakeFirstOrThrow(createNotFoundError);
}

export function acceptInvitation(
  context: CallerContext,
  { id }: { id: string },
): Promise<Invitation> {
  const user_id = context.caller.id;
  return context.db.transaction().execute(async (transaction) => {
    const invitation = await lockInvitation(transaction, context.caller, id);
    if (invitation.accepted) return invitation;
    // After a change of address, a person can be invited to a fund that they are already in.
    if ((await listFundUserIds(transaction, invitation.fund_id)).includes(user_id))
      throw new RefusalError({ error: 'already_in_fund' });

    await transaction.updateTable('fund_access').set({ user_id }).where('id', '=', id).execute();
    await recordDelegateActivity(transaction, context, 'delegate.accepted', {
      ...invitation,
      user_id,
    });
    return { ...invitation, accepted: true };
  });
}

export function declineInvitation(context: CallerContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const invitation = await lockInvitation(transaction, context.caller, id);
    if (invitation.accepted)
      throw new RefusalError({ error: 'invalid_transition', status: 'accepted' });

    await transaction
      .updateTable('fund_access')
      .set({ is_declined: true })
      .where('id', '=', id)
      .execute();
    await recordDelegateActivity(transaction, context, 'delegate.declined', {
      ...invitation,
      user_id: null,
    });
  });
}
