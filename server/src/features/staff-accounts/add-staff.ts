import type { User } from '@philanthropy/core/members/schemas';
import { recordActivity, type ActorContext } from '../../activity/record-activity';
import { getNow, type Services } from '../../services';
import { lockStaff, requireOtherStaff } from './queries';

/** Makes the account of `email` an approved staff account, creating it if need be. */
export function addStaff(
  context: ActorContext & Pick<Services, 'db'>,
  { email, role }: { email: string; role: 'staff' | 'auditor' },
): Promise<User> {
  return context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction);
    const rights = { role, status: 'approved', status_reason: null } as const;
    const user = await transaction
      .insertInto('users')
      .values({ email, ...rights, created_at: getNow(context) })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(rights))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (role === 'auditor') await requireOtherStaff(transaction, user.id);
    await recordActivity(transaction, context, {
      kind: 'staff.added',
      subjectId: user.id,
      details: { role },
      // The operator's command prints its own confirmation.
      shouldAnnounce: context.caller !== undefined,
    });
    return user;
  });
}
