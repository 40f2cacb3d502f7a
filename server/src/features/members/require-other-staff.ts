import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Transaction } from '../../db/connect';

/** Throws `last_staff` unless staff remain without `userId`. The lock stops two from removing each other. */
export async function requireOtherStaff(transaction: Transaction, userId: string): Promise<void> {
  const staff = await transaction
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('status', '=', 'approved')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (staff.every(({ id }) => id === userId)) throw new RefusalError({ error: 'last_staff' });
}
