import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Database } from '../../db/connect';

/** Throws `not_found` unless `userId` belongs to the group, as if the group did not exist. */
export async function requireGroupMember(
  db: Database,
  userId: string,
  groupId: string,
): Promise<void> {
  await db
    .selectFrom('group_members')
    .select('group_id')
    .where('user_id', '=', userId)
    .where('group_id', '=', groupId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Throws `not_found` if `userId` does not belong to the group. */
export async function deleteMembership(
  db: Database,
  userId: string,
  groupId: string,
): Promise<void> {
  await db
    .deleteFrom('group_members')
    .where('user_id', '=', userId)
    .where('group_id', '=', groupId)
    .returning('group_id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
