import type { Announcer, Announcers } from '../../../activity/announcer';
import { appendReason } from './append-reason';

function createMembershipAnnouncer(title: string, sentence: string): Announcer {
  return async (_services, activity) => [
    {
      recipientIds: activity.subject_id ? [activity.subject_id] : [],
      category: 'account',
      title,
      body: appendReason(sentence, activity),
      path: '/',
    },
  ];
}

export const membershipAnnouncers: Announcers = {
  'application.approved': createMembershipAnnouncer(
    'Your application was approved',
    'Welcome. Your application was approved, and your membership is now open.',
  ),
  'application.declined': createMembershipAnnouncer(
    'A decision on your application',
    'Thank you for applying. We’re sorry to say that your application was declined.',
  ),
  'member.suspended': createMembershipAnnouncer(
    'A change to your membership',
    'Your membership is suspended. Your records are safe, and the advisory team can tell you more.',
  ),
  'member.reinstated': createMembershipAnnouncer(
    'Your membership is open again',
    'Your membership was reinstated. Welcome back.',
  ),
};
