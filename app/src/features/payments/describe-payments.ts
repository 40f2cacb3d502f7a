import { sumMinor } from '@philanthropy/core/money/minor';
import type { Payment } from '@philanthropy/core/payments/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { AmountFormatter } from '@/ui/amount';

/** `$1,500.00 for 3 grants`. */
export function describePayments(
  payments: readonly Payment[],
  currency: string,
  formatAmount: AmountFormatter,
): string {
  const total = sumMinor(payments.map((payment) => payment.amount_minor));
  return `${formatAmount(total, currency)} for ${formatCount(payments.length, 'grant')}`;
}
