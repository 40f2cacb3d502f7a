import { formatAmount } from '../money/format-amount';
import type { Minor } from '../money/minor';
import type { Recognition, Restriction } from './schemas';

/** What a member affirms by recommending. Each grant stores the wording that applied to it. */
export const AFFIRMATION =
  'No one connected with this fund will benefit personally from this grant, whether by goods, services, tickets or otherwise.';

const ANONYMOUS_DONOR = 'A donor who wishes to remain anonymous';

const PERMITTED_USES: Record<Restriction, string> = {
  general: 'Wherever it is needed most',
  project: 'Only for the purpose of this grant',
};

/** The `credited_as` of a grant: the only name that the nonprofit may see, or null for none. */
export function buildDonorCredit(
  recognition: Recognition,
  fund: { name: string; owner_name: string },
): string | null {
  if (recognition === 'anonymous') return null;
  return recognition === 'fund' ? fund.name : `${fund.owner_name}, through ${fund.name}`;
}

export interface DisclosedTerms {
  credited_as: string | null;
  /** Missing only in the preview of a form that is not filled in yet. */
  amount_minor?: Minor;
  currency: string;
  purpose: string;
  restriction: Restriction;
  dedication: string;
}

export interface RecipientLine {
  label: string;
  text: string;
}

/** A grant letter must never refer to a pledge, so a purpose or dedication that does is withheld. */
export function mentionsPledge(memberText: string): boolean {
  return /pledg/i.test(memberText);
}

function withholdPledgeMention(memberText: string): string {
  return mentionsPledge(memberText) ? '' : memberText;
}

/** All that a nonprofit is told about a grant. The form's preview and the letter both print it. */
export function describeGrantToRecipient(
  grant: DisclosedTerms,
  format: (amount: Minor, currency: string) => string = formatAmount,
): RecipientLine[] {
  const lines = [
    { label: 'From', text: grant.credited_as ?? ANONYMOUS_DONOR },
    { label: 'Amount', text: grant.amount_minor ? format(grant.amount_minor, grant.currency) : '' },
    { label: 'Purpose', text: withholdPledgeMention(grant.purpose) },
    { label: 'To be used', text: PERMITTED_USES[grant.restriction] },
    { label: 'Dedication', text: withholdPledgeMention(grant.dedication) },
  ];
  return lines.filter(({ text }) => text !== '');
}
