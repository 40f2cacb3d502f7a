import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { getUserName } from '@/features/members/labels';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { Screen } from '@/ui/screen';
import { BlankPane } from '@/views/blank-pane';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser } from '@/views/record-browser';
import { ColleaguePane } from './colleague-pane';
import { describeColleague, getRoleChip, ROLE_OPTIONS } from './labels';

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

export function TeamScreen(): ReactNode {
  const canManage = useCanManage();
  const staff = useApiList(staffAccountEndpoints.listStaff, {});
  const activeStaff = (staff.data ?? []).filter(
    ({ role, status }) => role === 'staff' && status === 'approved',
  );
  return (
    <RecordBrowser
      title="Team"
      backHref="/staff"
      list={staff}
      describeRow={(user) => ({
        title: getUserName(user),
        subtitle: describeColleague(user),
        status: getRoleChip(user),
      })}
      renderDetail={(_id, user) =>
        user ? (
          <ColleaguePane user={user} isLastStaff={activeStaff.every(({ id }) => id === user.id)} />
        ) : (
          <BlankPane />
        )
      }
      create={canManage && { label: 'New colleague', render: () => <NewColleaguePane /> }}

      empty={{ title: 'No staff' }}
    />
  );
}
