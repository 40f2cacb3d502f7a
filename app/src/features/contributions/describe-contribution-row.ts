import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { formatLocalDay } from '@/platform/locale';
import type { AmountFormatter } from '@/ui/amount';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export function getContributionStatus({ reversed_on, replacement_id }: Contribution): Status {
  if (replacement_id) return { label: 'Replaced', tone: 'muted' };
  if (reversed_on) return { label: 'Reversed', tone: 'danger' };
  return { label: 'Received', tone: 'positive' };
}

export function describeContributionRow(
  contribution: Contribution,
  formatAmount: AmountFormatter,
  maskAmounts: (text: string) => string,
): ListRowProps {
  return {
    title: contribution.donor_name,
    subtitle: joinDetails(
      formatLocalDay(contribution.received_on),
      maskAmounts(contribution.reversal_reason ?? contribution.note),
    ),
    value: formatAmount(contribution.amount_minor, contribution.currency),
    status: getContributionStatus(contribution),
  };
}
