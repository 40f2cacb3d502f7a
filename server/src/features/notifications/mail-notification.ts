import { getNotificationPath } from '@philanthropy/core/notifications/endpoints';
import type { Job } from '../../jobs/job';
import { selectDeliverableNotifications } from './queries';

/** Reads the address and the user's access at each attempt, since either can change during an outage. */
export const mailNotificationJob: Job<{ notification_id: string }> = {
  name: 'mail-notification',
  async run({ db, mailer, config }, { notification_id }) {
    const notification = await selectDeliverableNotifications(db, 'email')
      .select(['users.email', 'notifications.title', 'notifications.body'])
      .where('notifications.id', '=', notification_id)
      .executeTakeFirst();
    if (!notification) return;

    const paragraphs = [
      notification.body,
      `Open it in the app:\n${config.publicUrl}${getNotificationPath(notification_id)}`,
      `Choose what we e-mail you about:\n${config.publicUrl}/settings?id=notifications`,
    ];
    await mailer.sendMail({
      to: notification.email,
      subject: notification.title,
      text: paragraphs.join('\n\n'),
    });
  },
};
