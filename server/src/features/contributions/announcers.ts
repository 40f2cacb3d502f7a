import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Announcement, Announcers } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import { listFundUserIds } from '../funds/queries';
import { getContribution } from './queries';

function describeGift({ amount_minor, currency, donor_name, received_on }: Contribution): string {
  return `${formatAmount(amount_minor, currency)} from ${donor_name} on ${formatDay(received_on)}`;
}

async function buildAnnouncements(
  db: Database,
  contribution: Contribution,
  text: Pick<Announcement, 'title' | 'body'>,
): Promise<Announcement[]> {
  const recipientIds = await listFundUserIds(db, contribution.fund_id);
  const path = `/fund?id=contribution-${contribution.id}`;
  return [{ recipientIds, category: 'fund', path, ...text }];
}

export const contributionAnnouncers: Announcers = {
  async 'contribution.recorded'({ db }, { subject_id }) {
    const contribution = await getContribution(db, String(subject_id));
    return buildAnnouncements(db, contribution, {
      title: 'A contribution has arrived',
      body: `We received ${describeGift(contribution)}.`,
    });
  },
  async 'contribution.reversed'({ db }, { subject_id }) {
    const contribution = await getContribution(db, String(subject_id));
    return buildAnnouncements(db, contribution, {
      title: 'A contribution was reversed',
      body: `We reversed the contribution of ${describeGift(contribution)}, and its receipt is void. Reason: ${contribution.reversal_reason}`,
    });
  },
  async 'contribution.corrected'({ db }, { subject_id }) {
    const original = await getContribution(db, String(subject_id));
    const replacement = await getContribution(db, String(original.replacement_id));
    return buildAnnouncements(db, replacement, {
      title: 'A contribution was corrected',
      body: `We had recorded ${describeGift(original)}. It now reads ${describeGift(replacement)}, with a new receipt. Reason: ${original.reversal_reason}`,
    });
  },
};
