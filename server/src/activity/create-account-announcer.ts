import type { Announcement, Announcer } from './announcer';
import { appendReason } from './append-reason';

/** Announces an activity to the user who is its subject. */
export function createAccountAnnouncer(
  message: Pick<Announcement, 'title' | 'body' | 'isSecurityNotice'> & { path?: string },
): Announcer {
  return async (_services, activity) => [
    {
      recipientIds: activity.subject_id ? [activity.subject_id] : [],
      category: 'account',
      path: '/',
      ...message,
      body: appendReason(message.body, activity),
    },
  ];
}
