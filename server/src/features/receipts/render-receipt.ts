import { getDayInTimeZone, type Timestamp } from '@philanthropy/core/calendar/day';
import { formatDay } from '@philanthropy/core/calendar/format-day';
import { getCountryName } from '@philanthropy/core/geography/countries';
import { formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import { hasReceiptDetails } from '@philanthropy/core/organisation/rules';
import {
  createFacts,
  createFigures,
  createHeading,
  createParagraph,
  type PdfBlock,
} from '../../documents/pdf-blocks';
import { renderPdf } from '../../documents/render-pdf';
import type { FileResponse } from '../../http/route';
import type { Services } from '../../services';
import { buildLetterhead } from '../organisation/build-letterhead';
import { getOrganisation } from '../organisation/queries';

interface Receipt {
  title: string;
  number: string;
  issuedAt: Timestamp;
  donorName: string;
  amountMinor: Minor;
  currency: string;
  /** Shown after the donor. */
  facts: { label: string; value: string }[];
  /** Shown after the facts. */
  blocks?: PdfBlock[];
  /** Says why the receipt is void. A valid receipt has none. */
  voidNotice?: string;
}

function buildAcknowledgement(organisation: Organisation): string[] {
  const name = organisation.legal_name || 'The organisation';
  const paragraphs = [
    `${name} thanks you for your giving. Please keep this receipt for your records.`,
  ];
  // Required by sections 170(f)(8) and 170(f)(18) of the Internal Revenue Code.
  if (organisation.country === 'US') {
    paragraphs.push(
      'No goods or services were provided in exchange for any contribution on this receipt.',
      `${name} has exclusive legal control over the contributed assets.`,
    );
  }
  if (!hasReceiptDetails(organisation)) {
    paragraphs.push(
      'The issuer’s details are incomplete. Ask the advisory team before you use this receipt for tax.',
    );
  }
  return paragraphs;
}

export async function renderReceipt(
  { db, config }: Services,
  receipt: Receipt,
): Promise<FileResponse> {
  const { number, currency, voidNotice } = receipt;
  const organisation = await getOrganisation(db);
  const issuedOn = getDayInTimeZone(new Date(receipt.issuedAt), config.timeZone);
  const amountText = `${currency} ${formatGroupedAmount(receipt.amountMinor, currency)}`;
  const closingParagraphs = voidNotice ? [voidNotice] : buildAcknowledgement(organisation);

  const body = await renderPdf({
    ...buildLetterhead(organisation),
    title: receipt.title,
    subtitle: voidNotice && 'This receipt is void and must not be used.',
    watermark: voidNotice && 'VOID',
    metadata: { title: `Receipt ${number}`, author: organisation.legal_name },
    blocks: [
      createFigures([{ label: 'Amount', value: amountText }]),
      createFacts([
        { label: 'Receipt number', value: number },
        { label: 'Issued on', value: formatDay(issuedOn) },
        { label: 'Donor', value: receipt.donorName },
        ...receipt.facts,
      ]),
      ...(receipt.blocks ?? []),
      ...closingParagraphs.map((text) => createParagraph(text)),
      createHeading('Issued by'),
      createFacts([
        { label: 'Organisation', value: organisation.legal_name },
        { label: 'Registration', value: organisation.registration_id },
        { label: 'Address', value: organisation.address },
        { label: 'Country', value: organisation.country && getCountryName(organisation.country) },
      ]),
    ],
  });
  return { fileName: `receipt-${number}${voidNotice ? '-void' : ''}.pdf`, body };
}
