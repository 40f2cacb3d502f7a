import type { Fund, FundStatus } from '@philanthropy/core/funds/schemas';
import type { AmountFormatter } from '@/ui/amount';
import type { ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export const FUND_STATUS_CHIPS: Record<FundStatus, Status> = {
  pending: { label: 'Pending', tone: 'caution' },
  active: { label: 'Active', tone: 'positive' },
  declined: { label: 'Declined', tone: 'danger' },
  closed: { label: 'Closed', tone: 'muted' },
};

export function describeFundRow(fund: Fund, formatAmount: AmountFormatter): ListRowProps {
  return {
    title: fund.name,
    subtitle: fund.owner_name,
    value: formatAmount(fund.balance_minor, fund.currency),
    status: FUND_STATUS_CHIPS[fund.status],
  };
}
