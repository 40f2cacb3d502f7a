import { MAX_TOPIC_LENGTH, type Group } from '@philanthropy/core/community/schemas';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import type { ReactNode } from 'react';
import { MemberField } from '@/features/members/staff/member-field';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, type ApiForm } from '@/forms/use-api-form';
import { Screen } from '@/ui/screen';
import { useSelection } from '@/views/list-detail';

interface GroupFormProps {
  group: Group;
  onSuccess: () => void;
}

function GroupFields<Values extends { name?: string; topic?: string }>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label="Name" />
      <TextField
        form={form}
        name="topic"
        label="Topic"
        kind="paragraph"
        maxLength={MAX_TOPIC_LENGTH}
        isOptional
      />
    </>
  );
}

export function NewGroupPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const form = useApiForm({
    endpoint: communityStaffEndpoints.createGroup,
    defaultValues: { topic: '', member_ids: [] },
    successMessage: 'Group created.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen title="New group">
      <Form form={form} submitLabel="Create group">
        <GroupFields form={form} />
        <MemberField
          isMultiple
          form={form}
          name="member_ids"
          label="Members"
          hint="They’re notified, and see each other’s names only on posts."
        />
      </Form>
    </Screen>
  );
}

export function EditGroupForm({
  group: { id, name, topic },
  onSuccess,
}: GroupFormProps): ReactNode {
  const form = useApiForm({
    endpoint: communityStaffEndpoints.updateGroup,
    defaultValues: { id, name, topic },
    successMessage: 'Group saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <GroupFields form={form} />
    </Form>
  );
}

export function AddMembersForm({ group, onSuccess }: GroupFormProps): ReactNode {
  const form = useApiForm({
    endpoint: communityStaffEndpoints.addGroupMembers,
    defaultValues: { id: group.id, member_ids: [] },
    successMessage: 'Added to the group.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Add to group">
      <MemberField
        isMultiple
        form={form}
        name="member_ids"
        label="Members"
        hint="They’re notified, and can read everything already posted."
      />
    </Form>
  );
}
