import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Payment } from '@philanthropy/core/payments/schemas';
import type { ReactNode } from 'react';
import { usePaymentDayChecks } from '@/features/payments/use-payment-day-checks';
import { BankDayField } from '@/forms/bank-day-field';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { formatVisibleAmount } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Text } from '@/ui/text';

export function PaymentForm({
  payment,
  onSuccess,
}: {
  payment: Payment;
  onSuccess: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: grantEndpoints.reviewGrant,
    defaultValues: { id: payment.id, status: 'paid', paid_on: useToday() },
    ...usePaymentDayChecks([payment]),
    successMessage: 'Payment recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Record payment">
      <Text>
        Record that the bank has sent {formatVisibleAmount(payment.amount_minor, payment.currency)}{' '}
        to {payment.nonprofit_name}. This can’t be undone.
      </Text>
      <Fact label="Reference">{payment.reference}</Fact>
      <BankDayField form={form} name="paid_on" label="Paid on" />
    </Form>
  );
}
