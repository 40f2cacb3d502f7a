import type { Fund } from '@philanthropy/core/funds/schemas';
import type { Dashboard } from '@philanthropy/core/home/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMyFunds } from '@/features/funds/selected-fund';
import { CoverPanel } from '@/features/reports/cover-panel';
import { useAmountFormatter } from '@/ui/amount';
import { Figure } from '@/ui/figure';
import { YearlyGoal } from './yearly-goal';

interface FundFiguresProps {
  fund: Fund;
  dashboardQuery: UseQueryResult<Dashboard>;
}

export function FundFigures({ fund, dashboardQuery }: FundFiguresProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { currency } = fund;
  const { data: dashboard, dataUpdatedAt } = dashboardQuery;
  // After a write on another screen, the shell's copy of the fund is newer than the cached dashboard.
  const isDashboardNewer = dataUpdatedAt > useMyFunds().dataUpdatedAt;
  const { balance_minor, available_minor } = dashboard && isDashboardNewer ? dashboard : fund;

  const isOwner = fund.my_role === 'owner';
  const hasGoalRow = dashboard && (isOwner || dashboard.yearly_goal_minor !== null);
  return (
    <CoverPanel
      primaryFigure={
        <Figure isPrimary label="Balance" value={formatAmount(balance_minor, currency)} />
      }
      footer={hasGoalRow && <YearlyGoal dashboard={dashboard} canEdit={isOwner} />}
    >
      <Figure label="Available to recommend" value={formatAmount(available_minor, currency)} />
      <Figure
        label="Granted this year"
        value={dashboard ? formatAmount(dashboard.this_year.total_minor, currency) : '—'}
      />
    </CoverPanel>
  );
}
