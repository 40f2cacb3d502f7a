import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantCanProceed, checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { DialogButton } from '@/ui/dialog-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useGrantActor } from '../use-grant-actor';
import { PaymentForm } from './payment-form';

export function GrantDecisions({
  grant,
  fund,
  nonprofit,
}: {
  grant: Grant;
  fund: Fund;
  nonprofit: Nonprofit;
}): ReactNode {
  const actor = useGrantActor(fund.id);
  const { id, status } = grant;
  if (status !== 'submitted' && status !== 'approved') return null;

  const isAllowed = (name: keyof typeof GRANT_TRANSITIONS): boolean =>
    !checkGrantTransition(GRANT_TRANSITIONS[name], grant, actor);
  const refusal = checkConflictOfInterest(actor.fundRole) ?? checkGrantCanProceed(fund, nonprofit);
  const isBlocked = refusal !== undefined;

  return (
    <Column>
      {refusal && <Notice tone="caution" message={describeRefusal(refusal)} />}
      <Row wrap>
        {isAllowed('approve') && (
          <ActionButton
            variant="filled"
            label="Approve"
            isDisabled={isBlocked}
            endpoint={grantEndpoints.reviewGrant}
            input={{ id, status: 'approved' }}
            successMessage="Grant approved."
          />
        )}
        {isAllowed('decline') && (
          <ReasonButton
            label="Decline"
            title="Decline grant"
            message="The member will read your reason, and the amount becomes available to them again."
            endpoint={grantEndpoints.reviewGrant}
            input={{ id, status: 'declined' }}
            reasonField="decline_reason"
            successMessage="Grant declined."
          />
        )}
        {isAllowed('pay') && (
          <DialogButton variant="filled" label="Mark paid" isDisabled={isBlocked}>
            {(close) => <PaymentForm grant={grant} onSuccess={close} />}
          </DialogButton>
        )}
        {isAllowed('withdrawApproval') && (
          <ReasonButton
            label="Withdraw approval"
            title="Withdraw approval"
            message="The grant goes back to review, where it can be declined. The member will read your reason."
            endpoint={grantEndpoints.withdrawApproval}
            input={{ id }}
            reasonField="reason"
            successMessage="Approval withdrawn."
          />
        )}
      </Row>
    </Column>
  );
}
