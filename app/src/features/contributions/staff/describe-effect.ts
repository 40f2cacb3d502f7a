import type { Fund } from '@philanthropy/core/funds/schemas';
import { sumMinor, toMinor, type Minor } from '@philanthropy/core/money/minor';
import { formatVisibleAmount } from '@/ui/amount';

/** What a reversal or a correction does, where it adds `change` to the fund's available amount. */
export function describeEffect({ available_minor, currency, status }: Fund, change: Minor): string {
  const available = sumMinor([available_minor, change]);
  const sentences = [
    'The original receipt becomes void.',
    available < 0
      ? `The fund will be overdrawn by ${formatVisibleAmount(toMinor(-available), currency)}, which stops its grants.`
      : `The fund will have ${formatVisibleAmount(available, currency)} available.`,
  ];
  if (status === 'closed') sentences.push('It will be reopened.');
  return sentences.join(' ');
}
