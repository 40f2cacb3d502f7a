import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Transaction } from '../../db/connect';

/** Serializes changes to who is staff, so that two cannot remove each other. */
export function lockStaff(transaction: Transaction): Promise<{ id: string }[]> {
  return transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('status', '=', 'approved')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Throws `last_staff` unless staff remain without `userId`. */
export async function requireOtherStaff(transaction: Transaction, userId: string): Promise<void> {
  const staff = await lockStaff(transaction);
  if (staff.every(({ id }) => id === userId)) throw new RefusalError({ error: 'last_staff' });
}
