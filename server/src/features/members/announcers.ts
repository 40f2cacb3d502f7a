import type { Announcers } from '../../activity/announcer';
import { createAccountAnnouncer } from '../../activity/create-account-announcer';

export const memberAnnouncers: Announcers = {
  'application.approved': createAccountAnnouncer({
    title: 'Your application was approved',
    body: 'Welcome. Your application was approved, and your membership is now open.',
  }),
  'application.declined': createAccountAnnouncer({
    title: 'A decision on your application',
    body: 'Thank you for applying. We’re sorry to say that your application was declined.',
  }),
  'member.suspended': createAccountAnnouncer({
    title: 'A change to your membership',
    body: 'Your membership is suspended. Your records are safe, and the advisory team can tell you more.',
    isSecurityNotice: true,
  }),
  'member.reinstated': createAccountAnnouncer({
    title: 'Your membership is open again',
    body: 'Your membership was reinstated. Welcome back.',
  }),
};
