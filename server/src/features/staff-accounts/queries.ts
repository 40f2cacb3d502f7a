import type { Page, PageInput } from '@philanthropy/core/api/page';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { User } from '@philanthropy/core/members/schemas';
import type { Database, Transaction } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { Services } from '../../services';

/** The approved staff, without auditors. */
function selectStaff(db: Database) {
  return db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('status', '=', 'approved');
}

export async function listStaffIds(db: Database): Promise<string[]> {
  return (await selectStaff(db).execute()).map((user) => user.id);
}

/** Serializes changes to who is staff, so that two cannot remove each other. */
export function lockStaff(transaction: Transaction): Promise<{ id: string }[]> {
  return selectStaff(transaction).orderBy('id').forNoKeyUpdate().execute();
}

/** Throws `last_staff` unless staff remain without `userId`. */
export async function requireOtherStaff(transaction: Transaction, userId: string): Promise<void> {
  const staff = await lockStaff(transaction);
  if (staff.every(({ id }) => id === userId)) throw new RefusalError({ error: 'last_staff' });
}

export function listStaffAndAuditors({ db }: Services, input: PageInput): Promise<Page<User>> {
  const query = db.selectFrom('users').selectAll().where('role', '<>', 'member');
  return fetchPage(query, input, { direction: 'asc', keys: { sequence: 'integer' } });
}
