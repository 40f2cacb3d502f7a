import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { formatLocalDay } from '@/platform/locale';
import type { AmountFormatter } from '@/ui/amount';
import { joinDetails, type ListRowProps } from '@/ui/list-row';

export function describeContributionRow(
  contribution: Contribution,
  formatAmount: AmountFormatter,
): ListRowProps {
  return {
    title: contribution.donor_name,
    subtitle: joinDetails(formatLocalDay(contribution.received_on), contribution.note),
    value: formatAmount(contribution.amount_minor, contribution.currency),
    status: { label: 'Received', tone: 'positive' },
  };
}
