import type { Announcer, Announcers } from '../../activity/announcer';
import { appendReason } from '../../activity/append-reason';
import { getActivityFund } from './get-activity-fund';

function createStatusAnnouncer(title: string, predicate: string): Announcer {
  return async ({ db }, activity) => {
    const { name, recipientIds } = await getActivityFund(db, activity);
    const body = appendReason(`${name} ${predicate}`, activity);
    return [{ recipientIds, category: 'fund', title, body, path: '/' }];
  };
}

export const fundAnnouncers: Announcers = {
  'fund.activated': createStatusAnnouncer(
    'Your fund is open',
    'was approved. It is now active and can receive contributions.',
  ),
  'fund.closed': createStatusAnnouncer(
    'Your fund is closed',
    'is now closed. Its history and reports stay available to you.',
  ),
  'fund.declined': createStatusAnnouncer('A decision on your fund', 'was declined.'),
  'fund.reopened': createStatusAnnouncer(
    'Your fund is open again',
    'was reopened, because its records changed after it closed.',
  ),
};
