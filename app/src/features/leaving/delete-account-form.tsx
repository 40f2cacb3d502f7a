import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { endSession } from '@/session/session';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

async function returnToSignIn(): Promise<void> {
  router.replace('/');
  await endSession();
  showToast({ message: 'Your account has been deleted.' });
}

export function DeleteAccountForm(): ReactNode {
  const form = useApiForm({
    endpoint: leavingEndpoints.deleteAccount,
    defaultValues: {},
    onSuccess: returnToSignIn,
  });
  return (
    <Form form={form} submitLabel="Delete for good" submitVariant="danger">
      <Text>This happens at once and can’t be undone. To come back, you would apply again.</Text>
      <TextField
        form={form}
        name="email"
        label="Your e-mail address"
        hint="Type it to confirm."
        kind="email"
        inputProps={{ autoComplete: 'off' }}
      />
    </Form>
  );
}
