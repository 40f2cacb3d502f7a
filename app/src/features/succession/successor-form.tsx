import {
  MAX_WISHES_LENGTH,
  successionEndpoints,
  type Successor,
} from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';

interface SuccessorFormProps {
  fundId: string;
  successor: Successor | null;
  onSuccess: () => void;
}

export function SuccessorForm({ fundId, successor, onSuccess }: SuccessorFormProps): ReactNode {
  const { name, email, wishes } = successor ?? {};
  const form = useApiForm({
    endpoint: successionEndpoints.nameSuccessor,
    defaultValues: { id: fundId, name, email, wishes },
    successMessage: 'Successor saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save successor">
      <TextField form={form} name="name" kind="name" label="Full name" />
      <TextField
        form={form}
        name="email"
        kind="email"
        label="E-mail address"
        hint="We don’t write to them now, and they needn’t be a member yet."
      />
      <TextField
        form={form}
        name="wishes"
        kind="paragraph"
        label="Your wishes"
        hint="For the advisory team: when to hand over, and what to pass on."
        maxLength={MAX_WISHES_LENGTH}
        isOptional
      />
    </Form>
  );
}
