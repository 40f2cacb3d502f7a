import type { Minor } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAmountFormatter } from '@/ui/amount';
import { Figure } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface GoalProgressProps {
  paid: Minor;
  goal: Minor;
  currency: string;
}

/** The headline of a campaign or a pool. */
export function GoalProgress({ paid, goal, currency }: GoalProgressProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const goalText = formatAmount(goal, currency);
  return (
    <Column gap="md">
      <Figure isPrimary label="Granted in all" value={formatAmount(paid, currency)} />
      <ProgressBar label="Progress towards the goal" value={paid} max={goal} />
      <Text variant="small" tone="muted" isNumeric>
        {paid >= goal
          ? `The goal of ${goalText} has been reached`
          : `Towards a goal of ${goalText}`}
      </Text>
    </Column>
  );
}

/** For a list row. A screen reader gets the figures, so the bar is hidden from it. */
export function CompactGoalProgress({ paid, goal, currency }: GoalProgressProps): ReactNode {
  const formatAmount = useAmountFormatter();
  return (
    <Column gap="sm" style={{ paddingTop: space.sm }}>
      <View aria-hidden>
        <ProgressBar label="Progress towards the goal" value={paid} max={goal} />
      </View>
      <Text variant="small" tone="muted" isNumeric>
        {`${formatAmount(paid, currency)} of ${formatAmount(goal, currency)}`}
      </Text>
    </Column>
  );
}
