import type { Announcer, Announcers } from '../../activity/announcer';
import { createAccountAnnouncer } from '../../activity/create-account-announcer';

const announceNewRole: Announcer = (services, activity) => {
  const announce = createAccountAnnouncer({
    title: 'You have access to the staff console',
    body:
      activity.details.role === 'auditor'
        ? 'You are now an auditor: you can read the console and change nothing.'
        : 'You are now a member of staff.',
    path: '/staff',
    isSecurityNotice: true,
  });
  return announce(services, activity);
};

export const staffAnnouncers: Announcers = {
  'staff.added': announceNewRole,
  // Removing the only colleague lifts the two-person rule, so it must not go unnoticed.
  'staff.removed': createAccountAnnouncer({
    title: 'Your access to the staff console has ended',
    body: 'If you didn’t expect this, contact the advisory team at once.',
    isSecurityNotice: true,
  }),
};
