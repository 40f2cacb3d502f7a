import type { Dashboard } from '@philanthropy/core/home/endpoints';
import { toMinor, type Minor } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { useAmountFormatter } from '@/ui/amount';
import { DialogButton } from '@/ui/dialog-button';
import { Column, Row } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { GoalForm } from './goal-form';

function GoalProgress({ dashboard, goal }: { dashboard: Dashboard; goal: Minor }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { currency, this_year, goal_progress_minor: progress } = dashboard;
  const remainingText = `${formatAmount(toMinor(goal - progress), currency)} to go`;
  const isReached = progress >= goal;
  const hasReturns = progress < this_year.total_minor;
  return (
    <Column fill gap="sm" style={{ paddingVertical: space.md }}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="label">
          {this_year.year} goal: {formatAmount(goal, currency)}
        </Text>
        <Text variant="small" tone={isReached ? 'positive' : 'muted'}>
          {joinDetails(isReached ? 'Goal reached' : remainingText, hasReturns && 'after returns')}
        </Text>
      </Row>
      <ProgressBar label="Progress towards the goal" value={progress} max={goal} />
    </Column>
  );
}

export function YearlyGoal({
  dashboard,
  canEdit,
}: {
  dashboard: Dashboard;
  canEdit: boolean;
}): ReactNode {
  const goal = dashboard.yearly_goal_minor;
  return (
    <Row gap="xl" justify="space-between" role="group" aria-label="Yearly goal">
      {goal === null ? (
        <Text variant="small" tone="muted">
          Choose how much you’d like to give each year.
        </Text>
      ) : (
        <GoalProgress dashboard={dashboard} goal={goal} />
      )}
      {canEdit && (
        <DialogButton
          variant="plain"
          title="Yearly giving goal"
          label={goal === null ? 'Set a goal' : 'Edit goal'}
        >
          {(close) => <GoalForm dashboard={dashboard} onSuccess={close} />}
        </DialogButton>
      )}
    </Row>
  );
}
