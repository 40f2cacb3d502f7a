import type { Transaction } from '../../db/connect';
import type { PersonalData } from '../feature';
import { getUser } from './queries';

/** Anyone who was ever staff keeps a name, or deleting the account would hide who approved a payment. */
async function getRetainedName(transaction: Transaction, userId: string): Promise<string> {
  const appointment = await transaction
    .selectFrom('activity')
    .select('id')
    .where('subject_id', '=', userId)
    .where('kind', '=', 'staff.added')
    .executeTakeFirst();
  if (!appointment) return 'Former member';

  const user = await getUser(transaction, userId);
  return user.display_name || user.email;
}

export const memberPersonalData: PersonalData = {
  async exportData(db, userId) {
    const profile = await db
      .selectFrom('users')
      .select(['email', 'display_name', 'role', 'member_type', 'sector', 'region'])
      .select(['status', 'status_reason', 'applied_at', 'created_at'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return { profile };
  },

  // The row stays, since money records and the audit log refer to it.
  async eraseData(transaction, { caller }) {
    await transaction
      .updateTable('users')
      .set({
        // Unique and not an address, so no one can sign in to the row.
        email: `deleted-${caller.id}`,
        display_name: await getRetainedName(transaction, caller.id),
        search_name: '',
        role: 'member',
        member_type: null,
        sector: '',
        region: '',
        status: 'deleted',
        status_reason: null,
        applied_at: null,
      })
      .where('id', '=', caller.id)
      .execute();
  },
};
