import { lockFunds } from '../../ledger/lock-fund';
import type { PersonalData } from '../feature';
import { selectInvitations } from './queries';
import { leaveFund } from './revoke-access';

export const delegatePersonalData: PersonalData = {
  async exportData(db, userId) {
    // No fund is named: a suspended user can download their data, and may not read a fund.
    const delegate_roles = await db
      .selectFrom('fund_access')
      .select(['fund_id', 'role', 'invited_email', 'created_at'])
      .where('user_id', '=', userId)
      .where('role', '<>', 'owner')
      .orderBy('sequence')
      .execute();
    return { delegate_roles };
  },

  async eraseData(transaction, context) {
    const { caller } = context;
    const roleQuery = selectInvitations(transaction, caller).where(
      'fund_access.user_id',
      '=',
      caller.id,
    );
    await lockFunds(transaction, await roleQuery.execute());
    // Read again under the locks, since an owner can have removed a role in the meantime.
    for (const { fund_id } of await roleQuery.execute()) {
      await leaveFund(transaction, context, fund_id);
    }

    // Deleting an invitation would tell its sender that the address had an account.
    await transaction
      .updateTable('fund_access')
      .set({ is_declined: false })
      .where('invited_email', '=', caller.email)
      .where('user_id', 'is', null)
      .execute();
  },
};
