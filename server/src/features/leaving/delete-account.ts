import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type { DeletionObstacle } from '@philanthropy/core/leaving/endpoints';
import { recordActivity } from '../../activity/record-activity';
import type { Database } from '../../db/connect';
import type { CallerContext } from '../../services';
import { endSessions } from '../auth/sessions';
import type { PersonalData } from '../feature';
import { hasOpenFund } from '../funds/queries';
import { lockUser } from '../members/queries';
import { listStaffIds, requireOtherStaff } from '../staff-accounts/queries';

export async function findDeletionObstacle(
  db: Database,
  userId: string,
): Promise<DeletionObstacle | null> {
  const staffIds = await listStaffIds(db);
  if (staffIds.length === 1 && staffIds[0] === userId) return 'last_staff';

  return (await hasOpenFund(db, userId)) ? 'fund_still_open' : null;
}

export async function deleteAccount(
  context: CallerContext,
  { email }: { email: string },
  sources: readonly PersonalData[],
): Promise<void> {
  const { db, caller } = context;
  if (email !== caller.email) {
    throw new RefusalError(createFieldRefusal('email', 'Enter the address that you sign in with.'));
  }

  await db.transaction().execute(async (transaction) => {
    // These locks keep a colleague from leaving, and a fund from being set up, in the meantime.
    if (caller.role === 'staff') await requireOtherStaff(transaction, caller.id);
    const user = await lockUser(transaction, caller.id);
    if (user.status === 'deleted') return;

    const obstacle = await findDeletionObstacle(transaction, caller.id);
    if (obstacle) throw new RefusalError({ error: obstacle });

    for (const source of sources) await source.eraseData?.(transaction, context);
    // Last, since a feature can find its rows through the sessions.
    await endSessions(transaction, caller.id);
    await recordActivity(transaction, context, { kind: 'account.deleted', subjectId: caller.id });
  });
}
