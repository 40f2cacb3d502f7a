import type { Announcer, Announcers } from '../../activity/announcer';
import { getActivityFund } from '../funds/get-activity-fund';

// The reason stays in the audit log: it can be about a death or a dispute.
const announceHandOver: Announcer = async ({ db }, activity) => {
  const { name, recipientIds } = await getActivityFund(db, activity);
  const newOwnerId = String(activity.details.new_owner_id);
  const previousOwnerId = String(activity.details.previous_owner_id);
  return [
    {
      recipientIds: [newOwnerId],
      category: 'fund',
      title: 'A fund was handed over to you',
      body: `You are now the owner of ${name}. Please review its delegates and its giving preferences in Settings.`,
      path: '/',
    },
    {
      recipientIds: [previousOwnerId],
      fundId: null,
      category: 'account',
      isSecurityNotice: true,
      title: 'Your fund has a new owner',
      body: 'The advisory team has handed your fund over to its new owner. If you didn’t expect this, please contact them at once.',
      path: '/funds',
    },
    {
      recipientIds: recipientIds.filter((id) => id !== newOwnerId && id !== previousOwnerId),
      category: 'fund',
      title: 'A fund has a new owner',
      body: `${name} was handed over to a new owner. Your role in it is unchanged.`,
      path: '/fund?id=overview',
    },
  ];
};

// The owner is told of their own change, in case someone else made it on their device.
const announceSuccessorChange: Announcer = async ({ db }, activity) => {
  const { name } = await getActivityFund(db, activity);
  return [
    {
      recipientIds: [String(activity.actor_id)],
      category: 'account',
      isSecurityNotice: true,
      title: 'Your succession plan changed',
      body: `The succession plan of ${name} was changed. If that wasn’t you, please contact the advisory team at once.`,
      path: '/settings?id=succession',
    },
  ];
};

export const successionAnnouncers: Announcers = {
  'fund.handed_over': announceHandOver,
  'successor.named': announceSuccessorChange,
  'successor.removed': announceSuccessorChange,
};
