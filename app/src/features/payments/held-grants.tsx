import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import type { Payment, PaymentRunDetail } from '@philanthropy/core/payments/schemas';
import { useState, type ReactNode } from 'react';
import { SelectAllButton } from '@/features/queues/select-all-button';
import { BankDayField } from '@/forms/bank-day-field';
import { Form } from '@/forms/form';
import { ReasonButton } from '@/forms/reason-button';
import { useApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { formatVisibleAmount, useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { describePayments } from './describe-payments';
import { PaymentChecklist } from './payment-checklist';
import { usePaymentDayChecks } from './use-payment-day-checks';

interface RunPaymentFormProps {
  run: PaymentRunDetail;
  payments: Payment[];
  onSuccess: () => void;
}

function RunPaymentForm({ run, payments, onSuccess }: RunPaymentFormProps): ReactNode {
  const form = useApiForm({
    endpoint: paymentEndpoints.payRunGrants,
    defaultValues: { id: run.id, grant_ids: payments.map(({ id }) => id), paid_on: useToday() },
    ...usePaymentDayChecks(payments),
    successMessage: 'Payments recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Record payments">
      <Text>
        Record that the bank has sent{' '}
        {describePayments(payments, run.currency, formatVisibleAmount)}. This can’t be undone.
      </Text>
      <BankDayField form={form} name="paid_on" label="Paid on" />
    </Form>
  );
}

export function HeldGrants({ run }: { run: PaymentRunDetail }): ReactNode {
  const formatAmount = useAmountFormatter();
  const heldItems = run.items.filter((item) => item.status === 'held');
  const heldIds = heldItems.map((item) => item.id);
  const [selectedIds, setSelectedIds] = useState(heldIds);
  const selectedItems = heldItems.filter((item) => selectedIds.includes(item.id));

  return (
    <Section
      title="Held grants"
      action={
        <SelectAllButton allIds={heldIds} selectedIds={selectedIds} onChange={setSelectedIds} />
      }
    >
      <PaymentChecklist
        canSelectBlocked
        payments={heldItems}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <Fact isTotal label="Selected">
        {describePayments(selectedItems, run.currency, formatAmount)}
      </Fact>
      {selectedItems.length > 0 && (
        <ButtonRow>
          <DialogButton variant={run.download_count > 0 ? 'filled' : 'outlined'} label="Mark paid">
            {(close) => <RunPaymentForm run={run} payments={selectedItems} onSuccess={close} />}
          </DialogButton>
          <ReasonButton
            label="Release"
            title="Release from this run"
            message="Release only what the bank has not sent and will not send. A released grant stays approved, and can be paid again. Only staff read your reason."
            endpoint={paymentEndpoints.releaseRunGrants}
            input={{ id: run.id, grant_ids: selectedIds }}
            reasonField="reason"
            successMessage="Released from the run."
          />
        </ButtonRow>
      )}
    </Section>
  );
}
