import { formatAmount } from '@philanthropy/core/money/format-amount';
import { toMinor } from '@philanthropy/core/money/minor';
import type { Activity, Announcement } from '../../activity/announcer';
import type { Services } from '../../services';
import { listFundUserIds } from '../funds/queries';
import { getGrant } from '../grants/queries';

export async function announceReturn(
  { db }: Services,
  { subject_id, details }: Activity,
): Promise<Announcement[]> {
  const grant = await getGrant(db, String(subject_id));
  const amountText = formatAmount(toMinor(Number(details.amount_minor)), grant.currency);
  return [
    {
      recipientIds: await listFundUserIds(db, grant.fund_id),
      category: 'grants',
      title: 'A payment was returned',
      body: `${amountText} of the grant to ${grant.nonprofit_name} is back in the fund. Reason: ${details.reason}`,
      path: `/fund?id=${grant.id}`,
    },
  ];
}
