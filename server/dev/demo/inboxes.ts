import { DAY_MS } from '@philanthropy/core/calendar/day';
import { sql } from 'kysely';
import { ANNOUNCE_ACTIVITY_JOB_NAME } from '../../src/activity/announcer';
import { getNow, type Services } from '../../src/services';
import type { Demo } from './demo';

const INBOX_DAYS = 60;
const UNREAD_DAYS = 2.5;

/** Drops the announcements of older activity, which would take most of the seeding time. */
export function limitInboxHistory(demo: Demo): void {
  demo.scheduleStep(INBOX_DAYS, () =>
    sql`
      SELECT FROM graphile_worker.complete_jobs(array(
        SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${ANNOUNCE_ACTIVITY_JOB_NAME}))
    `.execute(demo.db),
  );
}

/** Runs after the queued announcements have been delivered. */
export async function markOlderNotificationsRead(services: Services): Promise<void> {
  await services.db
    .updateTable('notifications')
    .set({ is_read: true })
    .where('created_at', '<', getNow(services, -UNREAD_DAYS * DAY_MS))
    .execute();
}
