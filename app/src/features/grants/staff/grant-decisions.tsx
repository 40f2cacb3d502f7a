import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantCanProceed, checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { GrantLetterButton } from '@/features/grant-letters/grant-letter-button';
import { RecordReturnButton } from '@/features/returns/staff/record-return-button';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { ButtonRow } from '@/ui/button-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useGrantActor } from '../use-grant-actor';
import { PaymentDecisions } from './payment-decisions';

interface GrantDecisionsProps {
  grant: Grant;
  fund: Fund;
  nonprofit: Nonprofit;
}

export function GrantDecisions({ grant, fund, nonprofit }: GrantDecisionsProps): ReactNode {
  const actor = useGrantActor(fund.id);
  const { id, status } = grant;
  if (status === 'paid') {
    return (
      <ButtonRow>
        <GrantLetterButton grantId={id} />
        <RecordReturnButton grant={grant} fund={fund} />
      </ButtonRow>
    );
  }
  if (status !== 'submitted' && status !== 'approved') return null;

  const isAllowed = (name: keyof typeof GRANT_TRANSITIONS): boolean =>
    !checkGrantTransition(GRANT_TRANSITIONS[name], grant, actor);
  const refusal = checkConflictOfInterest(actor.fundRole) ?? checkGrantCanProceed(fund, nonprofit);
  const isBlocked = refusal !== undefined;

  return (
    <Column>
      {refusal && <Notice tone="caution" message={describeRefusal(refusal)} />}
      {isAllowed('approve') && (
        <ButtonRow>
          <ActionButton
            variant="filled"
            label="Approve"
            isDisabled={isBlocked}
            endpoint={grantEndpoints.reviewGrant}
            input={{ id, status: 'approved' }}
            successMessage="Grant approved."
          />
          <ReasonButton
            label="Decline"
            title="Decline grant"
            message="The member will read your reason, and the amount becomes available to them again."
            endpoint={grantEndpoints.reviewGrant}
            input={{ id, status: 'declined' }}
            reasonField="decline_reason"
            successMessage="Grant declined."
          />
        </ButtonRow>
      )}
      {isAllowed('pay') && <PaymentDecisions grantId={id} isBlocked={isBlocked} />}
    </Column>
  );
}
