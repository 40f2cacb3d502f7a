import { secondFactorEndpoints, type Enrolment } from '@philanthropy/core/second-factor/endpoints';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { ActionButton } from '@/forms/action-button';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { Button } from '@/ui/button';
import { Column, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

const QR_CODE_SIZE = 200;

interface EnrolmentStepsProps {
  onEnrolled: (recoveryCodes: string[]) => void;
}

/** A device cannot scan its own screen, so the key is handed to an installed authenticator. */
async function openAuthenticator(otpauthUri: string): Promise<void> {
  try {
    await Linking.openURL(otpauthUri);
  } catch {
    showToast({
      tone: 'caution',
      message:
        'There’s no authenticator app on this device. Install one, or scan the code with another.',
    });
  }
}

function AuthenticatorKey({ enrolment }: { enrolment: Enrolment }): ReactNode {
  return (
    <Panel align="center" gap="md">
      <View accessible role="img" aria-label="QR code for your authenticator app">
        <SvgXml xml={enrolment.qr_code_svg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <Column gap="xs" align="center">
        <Text variant="small" tone="muted" isCentered>
          Scan it with the app, or enter this key:
        </Text>
        <Text testID="authenticator-key" variant="label" selectable isCentered>
          {enrolment.secret.replace(/(.{4})(?=.)/g, '$1 ')}
        </Text>
      </Column>
      <Button
        variant="plain"
        label="Open an app on this device"
        onPress={() => openAuthenticator(enrolment.otpauth_uri)}
      />
    </Panel>
  );
}

function ConfirmationForm({
  enrolment,
  onEnrolled,
}: EnrolmentStepsProps & { enrolment: Enrolment }): ReactNode {
  const form = useApiForm({
    endpoint: secondFactorEndpoints.confirmEnrolment,
    defaultValues: {},
    onSuccess: ({ recovery_codes }) => onEnrolled(recovery_codes),
  });
  return (
    <Form form={form} submitLabel="Turn on">
      <AuthenticatorKey enrolment={enrolment} />
      <TextField
        form={form}
        name="code"
        label="Authenticator code"
        hint="The 6 digits that the app now shows."
        kind="code"
      />
    </Form>
  );
}

export function EnrolmentSteps({ onEnrolled }: EnrolmentStepsProps): ReactNode {
  const [enrolment, setEnrolment] = useState<Enrolment>();
  if (enrolment) return <ConfirmationForm enrolment={enrolment} onEnrolled={onEnrolled} />;
  return (
    <ActionButton
      variant="filled"
      label="Set up authenticator"
      endpoint={secondFactorEndpoints.startEnrolment}
      input={{}}
      onSuccess={setEnrolment}
    />
  );
}
