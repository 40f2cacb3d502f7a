import { formatAmount } from '@philanthropy/core/money/format-amount';
import { toMinor } from '@philanthropy/core/money/minor';
import type { Announcer } from '../../activity/announcer';
import { appendReason } from '../../activity/append-reason';
import { getActivityFund } from '../funds/get-activity-fund';
import { getGrant } from '../grants/queries';

export const announceReturn: Announcer = async ({ db }, activity) => {
  const { name, recipientIds } = await getActivityFund(db, activity);
  const grant = await getGrant(db, String(activity.subject_id));
  const amount = formatAmount(toMinor(Number(activity.details.amount_minor)), grant.currency);
  const sentence = `${amount} of the grant to ${grant.nonprofit_name} is back in ${name}.`;
  return [
    {
      recipientIds,
      category: 'grants',
      title: 'A payment was returned',
      body: appendReason(sentence, activity),
      path: `/fund?id=${grant.id}`,
    },
  ];
};
