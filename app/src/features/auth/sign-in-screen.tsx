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
import { readDeviceName } from '@/platform/device-name';
import { startSession } from '@/session/session';
import { Button } from '@/ui/button';
import { EntryScreen } from '@/ui/entry-screen';
import { Row } from '@/ui/layout';

const FAILURE_MESSAGE = "Can't reach sign-in, try again";

interface CodeRequest {
  email: string;
  deviceName: string | undefined;
}

function EmailStep({ onCodeSent }: { onCodeSent: (request: CodeRequest) => void }): ReactNode {
  const form = useApiForm({
    endpoint: authEndpoints.requestCode,
    defaultValues: {},
    onSuccess: async (_output, { email }) =>
      onCodeSent({ email, deviceName: await readDeviceName() }),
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
          inputProps={{ enterKeyHint: 'send' }}
        />
      </Form>
    </EntryScreen>
  );
}

function CodeStep({
  email,
  deviceName,
  onChangeAddress,
}: CodeRequest & {
  onChangeAddress: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: authEndpoints.verifyCode,
    defaultValues: { email, device_name: deviceName },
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
          inputProps={{ autoFocus: true }}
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
  const [codeRequest, setCodeRequest] = useState<CodeRequest>();
  return codeRequest ? (
    <CodeStep {...codeRequest} onChangeAddress={() => setCodeRequest(undefined)} />
  ) : (
    <EmailStep onCodeSent={setCodeRequest} />
  );
}
