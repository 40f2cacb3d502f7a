import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import type { Payment } from '@philanthropy/core/payments/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { useApiQuery } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { ReasonButton } from '@/forms/reason-button';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/views/query-view';
import { PaymentForm } from './payment-form';

function PaymentButtons({
  payment,
  isBlocked,
}: {
  payment: Payment;
  isBlocked: boolean;
}): ReactNode {
  const { id, holding_run_id, blocker } = payment;
  if (holding_run_id) {
    return (
      <Notice
        message={describeRefusal({ error: 'held_by_payment_run' })}
        action={{
          label: 'Open run',
          onPress: () => openRecord('run', holding_run_id),
        }}
      />
    );
  }
  const needsSecondPerson = blocker === 'second_person_required';
  return (
    <>
      {needsSecondPerson && <Notice message={describeRefusal({ error: blocker })} />}
      <ButtonRow>
        <DialogButton
          variant="filled"
          label="Mark paid"
          isDisabled={isBlocked || needsSecondPerson}
        >
          {(close) => <PaymentForm payment={payment} onSuccess={close} />}
        </DialogButton>
        <ReasonButton
          label="Withdraw approval"
          title="Withdraw approval"
          message="The grant goes back to review, where it can be declined. The member will read your reason."
          endpoint={grantEndpoints.withdrawApproval}
          input={{ id }}
          reasonField="reason"
          successMessage="Approval withdrawn."
        />
      </ButtonRow>
    </>
  );
}

/** What staff can do with an approved grant. */
export function PaymentDecisions({
  grantId,
  isBlocked,
}: {
  grantId: string;
  isBlocked: boolean;
}): ReactNode {
  const paymentQuery = useApiQuery(paymentEndpoints.getPayment, { id: grantId });
  return (
    <QueryView query={paymentQuery}>
      {(payment) => <PaymentButtons payment={payment} isBlocked={isBlocked} />}
    </QueryView>
  );
}
