import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type { Database } from '../../db/connect';

/** Throws `invalid_input` at `fieldName` unless each of the distinct, non-empty `userIds` is approved. */
export async function requireApprovedUsers(
  db: Database,
  fieldName: string,
  userIds: string[],
): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('status', '=', 'approved')
    .execute();
  if (users.length < userIds.length) {
    throw new RefusalError(createFieldRefusal(fieldName, 'Choose from the approved members.'));
  }
}
