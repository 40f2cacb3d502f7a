import { sql } from 'kysely';
import {
  ANNOUNCE_ACTIVITY_JOB_NAME,
  type Activity,
  type Announcement,
} from '../../activity/announcer';
import type { Transaction } from '../../db/connect';
import { enqueueJob, type Job } from '../../jobs/job';
import { enqueueMail } from '../../jobs/send-mail';
import type { Services } from '../../services';
import type { Feature } from '../feature';
import { mailNotificationJob } from './mail-notification';
import { enqueuePushes } from './push-notifications';

// Mail runs after other jobs, so a large mailing or a slow mail server does not hold up inboxes.
const MAIL_PRIORITY = 5;

/** Returns the IDs of the new rows only, so a repeated job delivers nothing twice. */
async function insertNotifications(
  transaction: Transaction,
  activity: Activity,
  announcement: Announcement,
  announcementIndex: number,
): Promise<string[]> {
  const { recipientIds, category, title, body, path, fundId = activity.fund_id } = announcement;
  const { rows } = await sql<{ id: string }>`
    INSERT INTO notifications
      (user_id, activity_id, announcement_index, fund_id, category, title, body, path,
        is_security_notice, is_actor_named, created_at)
    SELECT id, ${activity.id}, ${announcementIndex}, ${fundId}, ${category}, ${title}, ${body},
      ${path}, ${announcement.isSecurityNotice ?? false}, ${announcement.isActorNamed ?? false}, ${activity.created_at}
    FROM users WHERE id = ANY(${recipientIds}::uuid[]) AND status <> 'deleted'
    ON CONFLICT DO NOTHING
    RETURNING id
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

function deliverAnnouncements(
  services: Services,
  activity: Activity,
  announcements: readonly Announcement[],
): Promise<void> {
  return services.db.transaction().execute(async (transaction) => {
    for (const [index, announcement] of announcements.entries()) {
      const notificationIds = await insertNotifications(transaction, activity, announcement, index);
      if (announcement.isInboxOnly) continue;
      for (const id of notificationIds) {
        await enqueueJob(transaction, mailNotificationJob, { notification_id: id }, MAIL_PRIORITY);
      }
      await enqueuePushes(transaction, services, notificationIds);

      if (announcement.nonMemberEmail) {
        await enqueueMail(transaction, services, {
          to: announcement.nonMemberEmail,
          subject: announcement.title,
          text: `${announcement.body}\n\n${services.config.publicUrl}${announcement.path}`,
        });
      }
    }
  });
}

/** Turns one activity into notifications, through the announcer of every feature that has one for its kind. */
export function createAnnounceActivityJob(
  features: readonly Feature[],
): Job<{ activity_id: number }> {
  return {
    name: ANNOUNCE_ACTIVITY_JOB_NAME,
    async run(services, { activity_id }) {
      const activity = await services.db
        .selectFrom('activity')
        .selectAll()
        .where('id', '=', activity_id)
        .executeTakeFirstOrThrow();

      const announcements: Announcement[] = [];
      for (const { announcers } of features) {
        const announce = announcers?.[activity.kind];
        if (announce) announcements.push(...(await announce(services, activity)));
      }
      if (announcements.length > 0) await deliverAnnouncements(services, activity, announcements);
    },
  };
}
