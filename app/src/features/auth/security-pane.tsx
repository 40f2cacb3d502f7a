import type { ReactNode } from 'react';
import { SecondFactorSection } from '@/features/second-factor/second-factor-section';
import { useCurrentUser } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ChangeEmailSteps } from './change-email-steps';

export function SecurityPane(): ReactNode {
  const { email } = useCurrentUser();
  return (
    <Screen title="Sign-in & security">
      <Section title="E-mail address">
        <Row wrap justify="space-between">
          <Text selectable>{email}</Text>
          <DialogButton label="Change address">
            {(close) => <ChangeEmailSteps onSuccess={close} />}
          </DialogButton>
        </Row>
      </Section>
      <SecondFactorSection />
    </Screen>
  );
}
