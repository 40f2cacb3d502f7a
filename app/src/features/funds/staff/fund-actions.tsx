import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { ContributionForm } from '@/features/contributions/staff/contribution-form';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { useCanManage } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

export function FundActions({ fund }: { fund: Fund }): ReactNode {
  if (!useCanManage()) return null;
  const conflict = checkConflictOfInterest(fund.my_role);
  if (conflict) return <Notice message={describeRefusal(conflict)} />;

  const { id } = fund;
  if (fund.status === 'pending') {
    return (
      <Row wrap>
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
      </Row>
    );
  }
  if (fund.status !== 'active') return null;
  return (
    <Row wrap>
      <DialogButton variant="filled" label="Record contribution">
        {(close) => <ContributionForm fund={fund} onSuccess={close} />}
      </DialogButton>
    </Row>
  );
}
