import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { getContributionPath } from '@philanthropy/core/contributions/path';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Announcer, Announcers } from '../../activity/announcer';
import { appendReason } from '../../activity/append-reason';
import { getActivityFund } from '../funds/get-activity-fund';
import { getContribution } from './queries';

function describeContribution({ amount_minor, currency, received_on }: Contribution): string {
  return `${formatAmount(amount_minor, currency)} on ${formatDay(received_on)}`;
}

const announceContribution: Announcer = async ({ db }, activity) => {
  const { name, recipientIds } = await getActivityFund(db, activity);
  const contribution = await getContribution(db, String(activity.subject_id));
  return [
    {
      recipientIds,
      category: 'fund',
      title: 'A contribution has arrived',
      body: `${name} received a contribution of ${describeContribution(contribution)}.`,
      path: getContributionPath(contribution.id),
    },
  ];
};

const announceReversal: Announcer = async ({ db }, activity) => {
  const { name, recipientIds } = await getActivityFund(db, activity);
  const original = await getContribution(db, String(activity.subject_id));
  const replacement =
    original.replacement_id && (await getContribution(db, original.replacement_id));

  const predicate = replacement
    ? `was corrected to ${describeContribution(replacement)}, with a new receipt`
    : 'was reversed, and its receipt is void';
  const sentence = `The contribution to ${name} of ${describeContribution(original)} ${predicate}.`;
  return [
    {
      recipientIds,
      category: 'fund',
      title: replacement ? 'A contribution was corrected' : 'A contribution was reversed',
      body: appendReason(sentence, activity),
      path: getContributionPath(original.replacement_id ?? original.id),
    },
  ];
};

export const contributionAnnouncers: Announcers = {
  'contribution.corrected': announceReversal,
  'contribution.recorded': announceContribution,
  'contribution.reversed': announceReversal,
};
