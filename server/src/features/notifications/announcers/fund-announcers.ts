import { formatDay } from '@philanthropy/core/calendar/format-day';
import { getContributionPath } from '@philanthropy/core/contributions/path';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Announcer, Announcers } from '../../../activity/announcer';
import { getContribution } from '../../contributions/queries';
import { appendReason } from './append-reason';
import { getActivityFund } from './get-activity-fund';

export function createStatusAnnouncer(title: string, predicate: string): Announcer {
  return async ({ db }, activity) => {
    const { name, recipientIds } = await getActivityFund(db, activity);
    const body = appendReason(`${name} ${predicate}`, activity);
    return [{ recipientIds, category: 'fund', title, body, path: '/' }];
  };
}

const announceContribution: Announcer = async ({ db }, activity) => {
  const { name, recipientIds } = await getActivityFund(db, activity);
  const contribution = await getContribution(db, String(activity.subject_id));
  const amount = formatAmount(contribution.amount_minor, contribution.currency);
  return [
    {
      recipientIds,
      category: 'fund',
      title: 'A contribution has arrived',
      body: `${name} received a contribution of ${amount} on ${formatDay(contribution.received_on)}.`,
      path: getContributionPath(contribution.id),
    },
  ];
};

export const fundAnnouncers: Announcers = {
  'contribution.recorded': announceContribution,
  'fund.activated': createStatusAnnouncer(
    'Your fund is open',
    'was approved. It is now active and can receive contributions.',
  ),
  'fund.closed': createStatusAnnouncer(
    'Your fund is closed',
    'is now closed. Its history and reports stay available to you.',
  ),
  'fund.declined': createStatusAnnouncer('A decision on your fund', 'was declined.'),
};
