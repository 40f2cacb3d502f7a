import {
  contributionEndpoints,
  type Contribution,
} from '@philanthropy/core/contributions/endpoints';
import { checkReversal } from '@philanthropy/core/contributions/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { BankDayField } from '@/forms/bank-day-field';
import { Form } from '@/forms/form';
import { ReasonField } from '@/forms/reason-field';
import { useApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { Text } from '@/ui/text';
import { describeEffect } from './describe-effect';

interface ReversalFormProps {
  fund: Fund;
  contribution: Contribution;
  onSuccess: () => void;
}

export function ReversalForm({ fund, contribution, onSuccess }: ReversalFormProps): ReactNode {
  const today = useToday();
  const form = useApiForm({
    endpoint: contributionEndpoints.reverseContribution,
    defaultValues: { id: contribution.id, reversed_on: today },
    checkInput: ({ reversed_on = today }) => checkReversal(contribution, reversed_on, today),
    successMessage: 'Contribution reversed.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Reverse contribution">
      <Text>{describeEffect(fund, toMinor(-contribution.amount_minor))} This can’t be undone.</Text>
      <BankDayField
        form={form}
        name="reversed_on"
        label="Reversed on"
        hint="The day it bounced. If the money never arrived, use the day of the entry."
      />
      <ReasonField form={form} />
    </Form>
  );
}
