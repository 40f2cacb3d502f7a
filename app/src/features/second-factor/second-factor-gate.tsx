import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { useState, type ReactNode } from 'react';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { useCurrentUser } from '@/session/current-user';
import { EntryScreen } from '@/ui/entry-screen';
import { CodeForm } from './code-form';
import { EnrolmentSteps } from './enrolment-steps';
import { RECOVERY_CODES_MESSAGE, RecoveryCodes } from './recovery-codes';

/** Shows `children` once the session needs nothing more, and any new recovery codes have been seen. */
export function SecondFactorGate({ children }: { children: ReactNode }): ReactNode {
  const state = useCurrentUser().second_factor;
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  if (recoveryCodes) {
    return (
      <EntryScreen title="Your recovery codes" message={RECOVERY_CODES_MESSAGE}>
        <RecoveryCodes codes={recoveryCodes} onDone={() => setRecoveryCodes(undefined)} />
      </EntryScreen>
    );
  }
  if (state === 'enrolment_required') {
    return (
      <EntryScreen
        title="Protect your account"
        message="The advisory team signs in with a second code, from an authenticator app."
      >
        <EnrolmentSteps onEnrolled={setRecoveryCodes} />
        <SignOutButton />
      </EntryScreen>
    );
  }
  if (state === 'code_required') {
    return (
      <EntryScreen
        title="One more step"
        message="Enter the code from your authenticator app. If you’ve lost both the app and your recovery codes, contact the advisory team."
      >
        <CodeForm endpoint={secondFactorEndpoints.verifySecondFactor} submitLabel="Continue" />
        <SignOutButton />
      </EntryScreen>
    );
  }
  return children;
}
