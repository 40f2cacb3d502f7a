import { getYear, type Timestamp } from '@philanthropy/core/calendar/day';
import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import { sumMinor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import { createParagraph, type PdfBlock } from '../../documents/pdf-blocks';
import { createTable } from '../../documents/pdf-table';
import type { FileResponse } from '../../http/route';
import type { FundContext } from '../../services';
import { getContribution } from '../contributions/queries';
import { selectContributionsOfYear } from './queries';
import { renderReceipt } from './render-receipt';

const CHANGED_AT = sql<Timestamp>`coalesce(reversals.recorded_at, contributions.recorded_at)`;

function createGiftTable(gifts: Contribution[], totalText: string): PdfBlock {
  return createTable<Contribution>({
    columns: [
      { header: 'Received on', width: 142, getValue: (gift) => formatDay(gift.received_on) },
      { header: 'Single receipt', getValue: (gift) => gift.receipt_number },
      {
        header: 'Amount',
        align: 'right',
        getValue: (gift) => formatGroupedAmount(gift.amount_minor, gift.currency),
      },
    ],
    rows: gifts.toSorted((left, right) => left.received_on.localeCompare(right.received_on)),
    totals: ['Total', '', totalText],
  });
}

function createRevisionNote(reversedGifts: Contribution[], year: number): PdfBlock {
  const sentences = [
    `This replaces any earlier receipt for all of ${year} for this donor and fund.`,
    'It covers the same gifts as the single receipts, so count each gift once.',
  ];
  if (reversedGifts.length > 0) {
    const numbers = reversedGifts.map((gift) => gift.receipt_number).join(', ');
    sentences.push(`Reversed and left out: ${numbers}.`);
  }
  return createParagraph(sentences.join(' '), { tone: 'muted' });
}

export async function getAnnualReceipt(
  context: FundContext,
  { id }: { id: string },
): Promise<FileResponse> {
  const requestedGift = await getContribution(context.db, id);
  const { donor_name, currency } = requestedGift;
  const year = getYear(requestedGift.received_on);
  const gifts = await selectContributionsOfYear(context.db, context.fundId, year)
    .select(sql<Timestamp>`max(${CHANGED_AT}) OVER ()`.as('last_changed_at'))
    .where('contributions.donor_name', '=', donor_name)
    .orderBy('contributions.sequence')
    .execute();
  const [firstGift] = gifts;
  if (!firstGift) throw new Error(`Contribution ${id} is missing from the gifts of its own year`);

  const validGifts = gifts.filter((gift) => gift.reversed_on === null);
  const reversedGifts = gifts.filter((gift) => gift.reversed_on !== null);
  const total = sumMinor(validGifts.map((gift) => gift.amount_minor));
  // Both tables are append-only, so each change raises the revision, and a number has one content.
  const revision = gifts.length + reversedGifts.length;

  return renderReceipt(context, {
    title: `Receipt for ${year}`,
    number: `Y${year}-${firstGift.sequence}-${revision}`,
    issuedAt: firstGift.last_changed_at,
    donorName: donor_name,
    amountMinor: total,
    currency,
    facts: [{ label: 'Calendar year', value: String(year) }],
    blocks: [
      createGiftTable(validGifts, formatGroupedAmount(total, currency)),
      createRevisionNote(reversedGifts, year),
    ],
    voidNotice: validGifts.length === 0 ? 'Every contribution on it was reversed.' : undefined,
  });
}
