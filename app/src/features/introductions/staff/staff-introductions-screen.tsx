import { introductionEndpoints, MAX_NOTE_LENGTH } from '@philanthropy/core/introductions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { MemberField } from '@/features/members/staff/member-field';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { Screen } from '@/ui/screen';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser } from '@/views/record-browser';
import { INTRODUCTION_STATUS_CHIPS, StaffIntroductionDetail } from './staff-introduction-detail';

function NewIntroductionPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const form = useApiForm({
    endpoint: introductionEndpoints.proposeIntroduction,
    defaultValues: {},
    successMessage: 'Both members have been asked.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen
      title="New introduction"
      subtitle="Until both accept, each sees only your note and the other’s sector and region."
    >
      <Form form={form} submitLabel="Propose introduction">
        <MemberField form={form} name="from_id" label="First member" />
        <MemberField form={form} name="to_id" label="Second member" />
        <TextField
          form={form}
          name="note"
          label="Note"
          hint="Both read this. Leave out names, and anything else that would identify either."
          kind="paragraph"
          maxLength={MAX_NOTE_LENGTH}
        />
      </Form>
    </Screen>
  );
}

export function StaffIntroductionsScreen(): ReactNode {
  const canManage = useCanManage();
  const introductions = useApiList(introductionEndpoints.listIntroductions, {});
  return (
    <RecordBrowser
      title="Introductions"
      backHref="/staff"
      list={introductions}
      describeRow={({ from_name, to_name, created_at, status }) => ({
        title: `${from_name} and ${to_name}`,
        subtitle: formatLocalTimestamp(created_at),
        status: INTRODUCTION_STATUS_CHIPS[status],
      })}
      renderDetail={(id) => <StaffIntroductionDetail id={id} />}
      create={canManage && { label: 'New introduction', render: () => <NewIntroductionPane /> }}
      empty={{
        title: 'No introductions yet',
        message: 'Propose one for two members who should meet.',
      }}
    />
  );
}
