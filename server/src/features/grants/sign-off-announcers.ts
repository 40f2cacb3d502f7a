import type { Announcer, Announcers } from '../../activity/announcer';
import { getActivityFund } from '../notifications/announcers/get-activity-fund';
import { createGrantAnnouncer } from '../notifications/announcers/grant-announcers';

const describeRequest = createGrantAnnouncer({
  title: 'A grant needs your sign-off',
  predicate: 'needs your sign-off. It was recommended',
  shouldNameActor: true,
});

const announceRequestToOwner: Announcer = async (services, activity) => {
  const { owner_id } = await getActivityFund(services.db, activity);
  const announcements = await describeRequest(services, activity);
  return announcements.map((announcement) => ({ ...announcement, recipientIds: [owner_id] }));
};

export const signOffAnnouncers: Announcers = {
  'grant.sign_off_cancelled': createGrantAnnouncer({
    title: 'A grant won’t go ahead',
    predicate: 'was cancelled before sign-off',
    shouldNameActor: true,
  }),
  'grant.sign_off_requested': announceRequestToOwner,
  'grant.signed_off': createGrantAnnouncer({
    title: 'A grant was signed off',
    predicate: 'has the owner’s sign-off, and is now with the advisory team',
  }),
};
