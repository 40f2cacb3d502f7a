import { listNextStatuses } from '@philanthropy/core/api/transition';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { USER_TRANSITIONS } from '@philanthropy/core/members/lifecycle';
import type { User } from '@philanthropy/core/members/schemas';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { ReasonButton } from '@/forms/reason-button';
import { useCanManage, useCurrentUser } from '@/session/current-user';

const endpoint = memberEndpoints.setUserStatus;

export function MemberDecisions({ user: { id, status } }: { user: User }): ReactNode {
  const isSelf = useCurrentUser().id === id;
  if (!useCanManage() || isSelf) return null;
  const nextStatuses = listNextStatuses(USER_TRANSITIONS, status);
  return (
    <>
      {nextStatuses.includes('approved') && (
        <ActionButton
          variant="filled"
          label={status === 'suspended' ? 'Reinstate' : 'Approve'}
          endpoint={endpoint}
          input={{ id, status: 'approved' }}
          successMessage="Their membership is active."
        />
      )}
      {nextStatuses.includes('declined') && (
        <ReasonButton
          label="Decline"
          title="Decline application"
          message="The applicant will read your reason."
          endpoint={endpoint}
          input={{ id, status: 'declined' }}
          reasonField="reason"
          successMessage="Application declined."
        />
      )}
      {nextStatuses.includes('suspended') && (
        <ReasonButton
          isOptional
          label="Suspend"
          title="Suspend member"
          message="They lose access at once, on every device, and will read your reason."
          endpoint={endpoint}
          input={{ id, status: 'suspended' }}
          reasonField="reason"
          successMessage="Member suspended."
        />
      )}
    </>
  );
}
