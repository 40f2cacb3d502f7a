import {
  authEndpoints,
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
} from '@philanthropy/core/auth/endpoints';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { getDeviceName } from '@/platform/device';
import { startSession } from '@/session/session';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Row } from '@/ui/layout';

const FAILURE_MESSAGE = "Can't reach sign-in, try again";

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const form = useApiForm({
    endpoint: authEndpoints.requestCode,
    defaultValues: {},
    onSuccess: (_output, { email }) => onCodeSent(email),
  });
  return (
    <EntryScreen
      title="Sign in"
      message="We’ll e-mail you a one-time code. If you’re new, you can apply once you have it."
    >
      <Form form={form} submitLabel="Send code" failureMessage={FAILURE_MESSAGE}>
        <TextField
          form={form}
          name="email"
          label="E-mail address"
          kind="email"
          inputProps={{ onSubmitEditing: form.submit, enterKeyHint: 'send' }}
        />
      </Form>
    </EntryScreen>
  );
}

function CodeStep({
  email,
  onChangeAddress,
}: {
  email: string;
  onChangeAddress: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: authEndpoints.verifyCode,
    defaultValues: { email, device_name: getDeviceName() },
    onSuccess: startSession,
  });
  return (
    <EntryScreen
      title="Check your e-mail"
      message={`We sent ${CODE_DIGIT_COUNT} digits to ${email}. They work for ${CODE_LIFETIME_MINUTES} minutes.`}
    >
      <Form form={form} submitLabel="Sign in" failureMessage={FAILURE_MESSAGE}>
        <TextField
          form={form}
          name="code"
          label="Code"
          kind="code"
          inputProps={{ autoFocus: true, onSubmitEditing: form.submit }}
        />
      </Form>
      <Row wrap justify="space-between">
        <ActionButton
          variant="plain"
          label="Send another code"
          endpoint={authEndpoints.requestCode}
          input={{ email }}
          successMessage="Another code is on its way."
        />
        <Button variant="plain" label="Use another address" onPress={onChangeAddress} />
      </Row>
    </EntryScreen>
  );
}

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeStep email={email} onChangeAddress={() => setEmail(undefined)} />
  ) : (
    <EmailStep onCodeSent={setEmail} />
  );
}
