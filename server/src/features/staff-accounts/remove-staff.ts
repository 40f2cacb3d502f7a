import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { User } from '@philanthropy/core/members/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { CallerContext } from '../../services';
import { lockUser } from '../members/queries';
import { requireOtherStaff } from './queries';

async function hasMembership(transaction: Transaction, userId: string): Promise<boolean> {
  const approval = await transaction
    .selectFrom('activity')
    .select('id')
    .where('subject_id', '=', userId)
    .where('kind', 'in', ['application.approved', 'import.member_added'])
    .executeTakeFirst();
  const ownFund = await transaction
    .selectFrom('funds')
    .select('id')
    .where('owner_id', '=', userId)
    .executeTakeFirst();
  return approval !== undefined || ownFund !== undefined;
}

/** Someone who was approved only as staff does not become a member by leaving: they can apply. */
export function removeStaff(context: CallerContext, { id }: { id: string }): Promise<User> {
  return context.db.transaction().execute(async (transaction) => {
    await requireOtherStaff(transaction, id);
    const user = await lockUser(transaction, id);
    if (user.role === 'member') throw createNotFoundError();

    const keepsStatus = user.status !== 'approved' || (await hasMembership(transaction, id));
    await recordActivity(transaction, context, {
      kind: 'staff.removed',
      subjectId: id,
      details: { role: user.role },
      shouldAnnounce: true,
    });
    return transaction
      .updateTable('users')
      .set({ role: 'member', status: keepsStatus ? user.status : 'new' })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
