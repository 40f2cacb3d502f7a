import {
  DELEGATE_ROLES,
  delegateEndpoints,
  type Delegate,
} from '@philanthropy/core/delegates/endpoints';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { RadioField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './labels';

const ROLE_OPTIONS = DELEGATE_ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

const REMOVAL = {
  label: 'Remove delegate',
  successMessage: 'Delegate removed.',
  confirmation: {
    title: 'Remove this delegate?',
    message:
      'They lose access at once, and their scheduled grants end. Grants that they’ve already recommended stay.',
    confirmLabel: 'Remove',
  },
};
const WITHDRAWAL = { label: 'Withdraw invitation', successMessage: 'Invitation withdrawn.' };

export function InviteForm({
  fundId,
  onSuccess,
}: {
  fundId: string;
  onSuccess: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: delegateEndpoints.inviteDelegate,
    defaultValues: { id: fundId, role: 'view' },
    successMessage: 'Invitation sent.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Send invitation">
      <TextField
        form={form}
        name="email"
        kind="email"
        label="E-mail address"
        hint="Our e-mail names neither you nor your fund. They see both only as an approved member."
      />
      <RadioField form={form} name="role" label="Role" options={ROLE_OPTIONS} />
    </Form>
  );
}

export function DelegateEditor({
  delegate: { id, role, accepted, display_name, invited_email },
  onSuccess,
}: {
  delegate: Delegate;
  onSuccess: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: delegateEndpoints.changeDelegateRole,
    defaultValues: { id, role },
    successMessage: 'Role saved.',
    onSuccess,
  });
  return (
    <Column gap="md">
      <Form form={form} submitLabel="Save role">
        <Text variant="strong">{display_name || invited_email}</Text>
        <RadioField form={form} name="role" label="Role" options={ROLE_OPTIONS} />
      </Form>
      <ActionButton
        {...(accepted ? REMOVAL : WITHDRAWAL)}
        variant="danger"
        endpoint={delegateEndpoints.removeDelegate}
        input={{ id }}
        onSuccess={onSuccess}
      />
    </Column>
  );
}
