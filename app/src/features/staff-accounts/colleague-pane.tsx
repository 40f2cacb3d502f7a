import type { User } from '@philanthropy/core/members/schemas';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import type { ReactNode } from 'react';
import { AuditLogButton } from '@/features/audit/audit-log-button';
import { getUserName } from '@/features/members/labels';
import { ActionButton } from '@/forms/action-button';
import { useCanManage, useCurrentUser } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { describeColleague, getRole, getRoleChip, ROLE_OPTIONS } from './labels';

export function ColleaguePane({
  user,
  isLastStaff,
}: {
  user: User;
  isLastStaff: boolean;
}): ReactNode {
  const canManage = useCanManage();
  const { clearSelection } = useSelection();
  const isSelf = useCurrentUser().id === user.id;
  const otherRole = user.role === 'staff' ? 'auditor' : 'staff';
  return (
    <Screen
      isName
      title={getUserName(user)}
      eyebrow={isSelf ? 'You' : 'Colleague'}
      subtitle={describeColleague(user)}
      actions={<StatusChip {...getRoleChip(user)} />}
    >
      <Text>{ROLE_OPTIONS[getRole(user)].description}</Text>
      {canManage && isLastStaff && (
        <Notice message="The only member of staff can’t be removed or made an auditor." />
      )}
      <ButtonRow>
        {canManage && !isLastStaff && (
          <>
            <ActionButton
              label={`Make ${otherRole}`}
              endpoint={staffAccountEndpoints.addStaff}
              input={{ email: user.email, role: otherRole }}
              confirmation={{
                title: isSelf ? 'Change your own role?' : 'Change their role?',
                message: `${ROLE_OPTIONS[otherRole].label}: ${ROLE_OPTIONS[otherRole].description}`,
                confirmLabel: 'Change role',
              }}
              successMessage="Role changed."
            />
            <ActionButton
              variant="danger"
              label="Remove from team"
              endpoint={staffAccountEndpoints.removeStaff}
              input={{ id: user.id }}
              confirmation={{
                title: isSelf ? 'Remove yourself from the team?' : 'Remove from the team?',
                message: 'Access to the console ends at once. Past actions stay in the audit log.',
                confirmLabel: 'Remove',
              }}
              successMessage="Removed from the team."
              onSuccess={clearSelection}
            />
          </>
        )}
        <AuditLogButton filters={{ actor: { value: user.id, label: getUserName(user) } }} />
      </ButtonRow>
    </Screen>
  );
}
