import type { OutputOf } from '@philanthropy/core/api/endpoint';
import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { CodeForm } from './code-form';
import { EnrolmentSteps } from './enrolment-steps';
import { RECOVERY_CODES_MESSAGE, RecoveryCodes } from './recovery-codes';

const TITLE = 'Two-step sign-in';

interface EnrolledSettingsProps {
  secondFactor: OutputOf<typeof secondFactorEndpoints.getSecondFactor>;
  onCodesRenewed: (recoveryCodes: string[]) => void;
}

function EnrolledSettings({ secondFactor, onCodesRenewed }: EnrolledSettingsProps): ReactNode {
  const { is_required, recovery_code_count } = secondFactor;
  const removalLabel = is_required ? 'Replace authenticator' : 'Turn off';
  return (
    <>
      <Fact label="Authenticator app">
        <StatusChip label="On" tone="positive" />
      </Fact>
      <Fact label="Unused recovery codes">{recovery_code_count}</Fact>
      <ButtonRow>
        <DialogButton label="New recovery codes">
          {() => (
            <>
              <Text>Your present recovery codes will stop working.</Text>
              <CodeForm
                endpoint={secondFactorEndpoints.renewRecoveryCodes}
                submitLabel="Replace codes"
                onSuccess={({ recovery_codes }) => onCodesRenewed(recovery_codes)}
              />
            </>
          )}
        </DialogButton>
        <DialogButton variant="danger" label={removalLabel}>
          {(close) => (
            <>
              <Text>
                {is_required
                  ? 'You’ll set up the new authenticator next.'
                  : 'The e-mailed code alone will sign you in again.'}{' '}
                Your other devices are signed out.
              </Text>
              <CodeForm
                endpoint={secondFactorEndpoints.removeSecondFactor}
                submitLabel={removalLabel}
                onSuccess={close}
              />
            </>
          )}
        </DialogButton>
      </ButtonRow>
    </>
  );
}

export function SecondFactorSection(): ReactNode {
  const secondFactorQuery = useApiQuery(secondFactorEndpoints.getSecondFactor, {});
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  if (recoveryCodes) {
    return (
      <Section title={TITLE}>
        <Text tone="muted">{RECOVERY_CODES_MESSAGE}</Text>
        <RecoveryCodes codes={recoveryCodes} onDone={() => setRecoveryCodes(undefined)} />
      </Section>
    );
  }
  return (
    <Section title={TITLE}>
      <Text tone="muted">
        Signing in also takes a code from an authenticator app, so reading your e-mail isn’t enough
        to get in.
      </Text>
      <QueryView query={secondFactorQuery}>
        {(secondFactor) =>
          secondFactor.is_enrolled ? (
            <EnrolledSettings secondFactor={secondFactor} onCodesRenewed={setRecoveryCodes} />
          ) : (
            <EnrolmentSteps onEnrolled={setRecoveryCodes} />
          )
        }
      </QueryView>
    </Section>
  );
}
