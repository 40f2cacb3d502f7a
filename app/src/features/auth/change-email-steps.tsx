import { emailChangeEndpoints } from '@philanthropy/core/auth/email-change-endpoints';
import { CODE_DIGIT_COUNT } from '@philanthropy/core/auth/endpoints';
import { useState, type ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

function AddressStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const form = useApiForm({
    endpoint: emailChangeEndpoints.requestEmailChange,
    defaultValues: {},
    onSuccess: (_output, { email }) => onCodeSent(email),
  });
  return (
    <Form form={form} submitLabel="Send code">
      <TextField
        form={form}
        name="email"
        label="New e-mail address"
        hint="We’ll send a code there, to be sure it’s yours."
        kind="email"
        inputProps={{ enterKeyHint: 'send' }}
      />
    </Form>
  );
}

function ConfirmationStep({
  email,
  onSuccess,
}: {
  email: string;
  onSuccess: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: emailChangeEndpoints.confirmEmailChange,
    defaultValues: { email },
    successMessage: 'Your address has been changed.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Confirm address">
      <Text>
        We sent {CODE_DIGIT_COUNT} digits to {email}. Once you confirm, we tell your old address and
        sign out your other devices.
      </Text>
      <TextField
        form={form}
        name="code"
        label="Code"
        kind="code"
        inputProps={{ autoFocus: true }}
      />
    </Form>
  );
}

export function ChangeEmailSteps({ onSuccess }: { onSuccess: () => void }): ReactNode {
  const [email, setEmail] = useState<string>();
  if (!email) return <AddressStep onCodeSent={setEmail} />;
  return (
    <>
      <ConfirmationStep email={email} onSuccess={onSuccess} />
      <Button variant="plain" label="Start again" onPress={() => setEmail(undefined)} />
    </>
  );
}
