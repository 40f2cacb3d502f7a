import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { TOTP } from 'otpauth';
import type { Account, RunningServer } from './account-factories';

export const TOTP_PERIOD_MS = 30_000;

/** The code that an authenticator with `secret` shows, `offsetMs` from the server's time. */
export function generateAuthenticatorCode(
  app: RunningServer,
  secret: string,
  offsetMs = 0,
): string {
  return new TOTP({ secret }).generate({ timestamp: app.clock.now().getTime() + offsetMs });
}

/** Enrols `account`, then advances the clock past the code that the enrolment used. */
export async function enrolSecondFactor(app: RunningServer, account: Account) {
  const { secret } = await account.call(secondFactorEndpoints.startEnrolment);
  const { recovery_codes } = await account.call(secondFactorEndpoints.confirmEnrolment, {
    code: generateAuthenticatorCode(app, secret),
  });
  app.clock.advanceTime(TOTP_PERIOD_MS);
  return { secret, recoveryCodes: recovery_codes };
}
