import type { User } from '@philanthropy/core/members/schemas';
import { staffAccountEndpoints, type StaffRole } from '@philanthropy/core/staff-accounts/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { getUserName, USER_STATUS_CHIPS } from '@/features/members/labels';
import { ActionButton } from '@/forms/action-button';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { StatusChip, type Status } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser } from '@/views/record-browser';

const PLACEHOLDER = 'Choose a colleague';

const ROLE_OPTIONS = {
  staff: { value: 'staff', label: 'Staff', description: 'Reads, decides and records everything.' },
  auditor: {
    value: 'auditor',
    label: 'Auditor',
    description: 'Reads the console and its exports, and changes nothing.',
  },
} as const;

function getRole(user: User): StaffRole {
  return user.role === 'staff' ? 'staff' : 'auditor';
}

function getRoleChip(user: User): Status {
  if (user.status !== 'approved') return USER_STATUS_CHIPS[user.status];
  return {
    label: ROLE_OPTIONS[getRole(user)].label,
    tone: user.role === 'staff' ? 'accent' : 'brass',
  };
}

function NewColleaguePane(): ReactNode {
  const { replaceSelection } = useSelection();
  const form = useApiForm({
    endpoint: staffAccountEndpoints.addStaff,
    defaultValues: { role: 'staff' },
    getConfirmation: ({ email }) => ({
      title: 'Give access?',
      message: `Whoever reads mail at ${email} will see every member and every fund.`,
      confirmLabel: 'Give access',
    }),
    successMessage: 'We’ve e-mailed them.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen title="New colleague" subtitle="They sign in with their e-mail address.">
      <Form form={form} submitLabel="Add colleague">
        <TextField form={form} name="email" label="E-mail address" kind="email" />
        <RadioField form={form} name="role" label="Role" options={Object.values(ROLE_OPTIONS)} />
      </Form>
    </Screen>
  );
}

function ColleaguePane({ user }: { user: User }): ReactNode {
  const canManage = useCanManage();
  const { clearSelection } = useSelection();
  const otherRole = user.role === 'staff' ? 'auditor' : 'staff';
  return (
    <Screen
      isName
      title={getUserName(user)}
      subtitle={user.email}
      actions={<StatusChip {...getRoleChip(user)} />}
    >
      <Text>{ROLE_OPTIONS[getRole(user)].description}</Text>
      {canManage && (
        <Row wrap>
          <ActionButton
            label={`Make ${otherRole}`}
            endpoint={staffAccountEndpoints.addStaff}
            input={{ email: user.email, role: otherRole }}
            confirmation={{
              title: 'Change their role?',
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
              title: 'Remove from the team?',
              message: 'They lose the console at once. What they did stays in the audit log.',
              confirmLabel: 'Remove',
            }}
            successMessage="Removed from the team."
            onSuccess={clearSelection}
          />
        </Row>
      )}
    </Screen>
  );
}

export function TeamScreen(): ReactNode {
  const canManage = useCanManage();
  const staff = useApiList(staffAccountEndpoints.listStaff, {});
  return (
    <RecordBrowser
      title="Team"
      backHref="/staff"
      list={staff}
      describeRow={(user) => ({
        title: getUserName(user),
        subtitle: user.email,
        status: getRoleChip(user),
      })}
      renderDetail={(_id, user) =>
        user ? <ColleaguePane user={user} /> : <EmptyState title={PLACEHOLDER} />
      }
      create={canManage && { label: 'New colleague', render: () => <NewColleaguePane /> }}
      placeholder={PLACEHOLDER}
      empty={{ title: 'No staff' }}
    />
  );
}
