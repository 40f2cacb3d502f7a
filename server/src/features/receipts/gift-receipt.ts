import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import type { Database } from '../../db/connect';
import type { FileResponse } from '../../http/route';
import type { Services } from '../../services';
import { getContribution } from '../contributions/queries';
import { renderReceipt } from './render-receipt';

async function getVoidNotice(db: Database, gift: Contribution): Promise<string | undefined> {
  if (gift.reversed_on === null) return undefined;
  if (gift.replacement_id === null) {
    return `This contribution was reversed on ${formatDay(gift.reversed_on)}.`;
  }
  const { receipt_number } = await getContribution(db, gift.replacement_id);
  return `This contribution was corrected. Receipt ${receipt_number} replaces this one.`;
}

export async function getGiftReceipt(
  services: Services,
  { id }: { id: string },
): Promise<FileResponse> {
  const gift = await getContribution(services.db, id);
  return renderReceipt(services, {
    title: 'Receipt for a contribution',
    number: gift.receipt_number,
    issuedAt: gift.recorded_at,
    donorName: gift.donor_name,
    amountMinor: gift.amount_minor,
    currency: gift.currency,
    facts: [{ label: 'Received on', value: formatDay(gift.received_on) }],
    voidNotice: await getVoidNotice(services.db, gift),
  });
}
