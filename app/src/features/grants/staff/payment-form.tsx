import { checkBankDay } from '@philanthropy/core/funds/rules';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { formatLocalDay } from '@/platform/locale';
import { useToday } from '@/session/current-user';
import { formatVisibleAmount } from '@/ui/amount';
import { Text } from '@/ui/text';

export function PaymentForm({
  grant,
  onSuccess,
}: {
  grant: Grant;
  onSuccess: () => void;
}): ReactNode {
  const today = useToday();
  const earlyDayConfirmation = {
    title: 'Paid before it was recommended?',
    message: `This grant was recommended on ${formatLocalDay(grant.submitted_on)}. The day paid can’t be changed afterwards.`,
    confirmLabel: 'Use this day',
  };
  const form = useApiForm({
    endpoint: grantEndpoints.reviewGrant,
    defaultValues: { id: grant.id, status: 'paid', paid_on: today },
    checkInput: ({ paid_on = today }) => checkBankDay('paid_on', paid_on, today),
    getConfirmation: ({ paid_on = today }) =>
      paid_on < grant.submitted_on ? earlyDayConfirmation : undefined,
    successMessage: 'Payment recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Record payment">
      <Text>
        Record that the bank has sent {formatVisibleAmount(grant.amount_minor, grant.currency)} to{' '}
        {grant.nonprofit_name}. This can’t be undone.
      </Text>
      <DateField
        form={form}
        name="paid_on"
        label="Paid on"
        maxDay={today}
        hint="The date on the bank statement."
      />
    </Form>
  );
}
