import { homeEndpoints, type Dashboard } from '@philanthropy/core/home/endpoints';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { useApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Text } from '@/ui/text';

interface GoalFormProps {
  dashboard: Dashboard;
  onSuccess: () => void;
}

export function GoalForm({ dashboard, onSuccess }: GoalFormProps): ReactNode {
  const { fund_id: id, currency, yearly_goal_minor, last_year } = dashboard;
  const lastYearTotal = useAmountFormatter()(last_year.total_minor, currency);
  const form = useApiForm({
    endpoint: homeEndpoints.setGoal,
    defaultValues: { id, amount_minor: yearly_goal_minor ?? undefined },
    successMessage: 'Goal saved.',
    onSuccess,
  });
  return (
    <>
      <Text tone="muted">
        How much would you like to grant each calendar year? A goal holds no money, and progress
        starts again every January.
      </Text>
      <Form form={form} submitLabel="Save goal">
        <AmountField
          form={form}
          name="amount_minor"
          label="Amount"
          currency={currency}
          hint={
            last_year.grant_count > 0
              ? `You granted ${lastYearTotal} in ${last_year.year}.`
              : undefined
          }
        />
      </Form>
      {yearly_goal_minor !== null && (
        <ActionButton
          variant="plain"
          label="Remove goal"
          endpoint={homeEndpoints.removeGoal}
          input={{ id }}
          successMessage="Goal removed."
          onSuccess={onSuccess}
        />
      )}
    </>
  );
}
