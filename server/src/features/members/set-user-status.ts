import type { InputOf } from '@philanthropy/core/api/endpoint';
import { requireTransition } from '@philanthropy/core/api/transition';
import type { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { USER_TRANSITIONS } from '@philanthropy/core/members/lifecycle';
import type { User } from '@philanthropy/core/members/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { CallerContext } from '../../services';
import { requireOtherStaff } from '../staff-accounts/queries';
import { lockUser } from './queries';

export function setUserStatus(
  context: CallerContext,
  { id, status, reason }: InputOf<typeof memberEndpoints.setUserStatus>,
): Promise<User> {
  return context.db.transaction().execute(async (transaction) => {
    if (status === 'suspended') await requireOtherStaff(transaction, id);
    const user = await lockUser(transaction, id);
    const transition = requireTransition(USER_TRANSITIONS, {
      from: user.status,
      to: status,
      reason,
    });

    await recordActivity(transaction, context, {
      kind: transition.activity,
      subjectId: id,
      details: { reason },
      shouldAnnounce: true,
    });
    return transaction
      .updateTable('users')
      .set({ status, status_reason: reason ?? null })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
