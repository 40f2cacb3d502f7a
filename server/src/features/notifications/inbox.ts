import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Notification } from '@philanthropy/core/notifications/endpoints';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { CallerContext } from '../../services';
import { selectReadableNotifications } from './queries';

const MAX_UNREAD_COUNT = 1000;

export function selectInbox(db: Database, userId: string) {
  return selectReadableNotifications(db).where('notifications.user_id', '=', userId);
}

export function listNotifications(
  { db, caller }: CallerContext,
  input: PageInput,
): Promise<Page<Notification>> {
  // Jobs finish in any order, so the order is that of the activity.
  return fetchPage(selectInbox(db, caller.id).selectAll('notifications'), input, {
    direction: 'desc',
    keys: { 'notifications.activity_id': 'integer', 'notifications.announcement_index': 'integer' },
  });
}

export function getUnreadCount({ db, caller }: CallerContext): Promise<{ unread_count: number }> {
  const unread = selectInbox(db, caller.id)
    .select('notifications.user_id')
    .where('notifications.is_read', '=', false)
    .limit(MAX_UNREAD_COUNT);
  return db
    .selectFrom(unread.as('unread'))
    .select(({ fn }) => fn.countAll<number>().as('unread_count'))
    .executeTakeFirstOrThrow();
}

export async function markRead(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<Notification> {
  const notification = await selectInbox(db, caller.id)
    .selectAll('notifications')
    .where('notifications.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  await db.updateTable('notifications').set({ is_read: true }).where('id', '=', id).execute();
  return { ...notification, is_read: true };
}

export async function markAllRead({ db, caller }: CallerContext): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ is_read: true })
    .where('user_id', '=', caller.id)
    .where('is_read', '=', false)
    .execute();
}
