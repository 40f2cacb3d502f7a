import type { Database } from '../../db/connect';

/** The approved staff, without auditors. */
export async function listStaffIds(db: Database): Promise<string[]> {
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('status', '=', 'approved')
    .execute();
  return staff.map((user) => user.id);
}
