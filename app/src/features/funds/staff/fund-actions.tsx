import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { AuditLogButton } from '@/features/audit/audit-log-button';
import { ContributionForm } from '@/features/contributions/staff/contribution-form';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Notice } from '@/ui/notice';

function ActivationButtons({ id }: { id: string }): ReactNode {
  return (
    <>
      <ActionButton
        variant="filled"
        label="Activate"
        endpoint={fundEndpoints.setFundStatus}
        input={{ id, status: 'active' }}
        successMessage="Fund activated."
      />
      <ReasonButton
        label="Decline"
        title="Decline fund"
        message="The member will read your reason, and can set up another fund."
        endpoint={fundEndpoints.setFundStatus}
        input={{ id, status: 'declined' }}
        reasonField="reason"
        successMessage="Fund declined."
      />
    </>
  );
}

export function FundActions({ fund }: { fund: Fund }): ReactNode {
  const canManage = useCanManage();
  const conflict = checkConflictOfInterest(fund.my_role);
  const canDecide = canManage && !conflict;

  return (
    <>
      {canManage && conflict && <Notice message={describeRefusal(conflict)} />}
      <ButtonRow>
        {canDecide && fund.status === 'pending' && <ActivationButtons id={fund.id} />}
        {canDecide && fund.status === 'active' && (
          <DialogButton variant="filled" label="Record contribution">
            {(close) => <ContributionForm fund={fund} onSuccess={close} />}
          </DialogButton>
        )}
        <AuditLogButton filters={{ fund: { value: fund.id, label: fund.name } }} />
      </ButtonRow>
    </>
  );
}
