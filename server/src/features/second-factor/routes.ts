import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import type { Announcer } from '../../activity/announcer';
import { createAccountAnnouncer } from '../../activity/create-account-announcer';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { confirmEnrolment, startEnrolment } from './enrolment';
import { getSecondFactor, removeSecondFactor, renewRecoveryCodes } from './manage-second-factor';
import { secondFactorPersonalData } from './personal-data';
import { verifySecondFactor } from './verify-second-factor';

function createSecurityAnnouncer(title: string, description: string): Announcer {
  return createAccountAnnouncer({
    title,
    body: `${description} If you didn’t ask for this, contact the advisory team at once.`,
    path: '/settings',
    isSecurityNotice: true,
  });
}

export const secondFactorFeature: Feature = {
  routes: [
    defineRoute(secondFactorEndpoints.getSecondFactor, getSecondFactor),
    defineRoute(secondFactorEndpoints.startEnrolment, startEnrolment),
    defineRoute(secondFactorEndpoints.confirmEnrolment, confirmEnrolment),
    defineRoute(secondFactorEndpoints.verifySecondFactor, verifySecondFactor),
    defineRoute(secondFactorEndpoints.renewRecoveryCodes, renewRecoveryCodes),
    defineRoute(secondFactorEndpoints.removeSecondFactor, removeSecondFactor),
  ],
  personalData: secondFactorPersonalData,
  announcers: {
    'second_factor.enrolled': createSecurityAnnouncer(
      'Two-step sign-in is on',
      'Signing in now also takes a code from your authenticator app.',
    ),
    'second_factor.recovery_codes_renewed': createSecurityAnnouncer(
      'Your recovery codes were replaced',
      'Your earlier recovery codes no longer work.',
    ),
    'second_factor.removed': createSecurityAnnouncer(
      'Two-step sign-in is off',
      'Your authenticator app was removed from your account.',
    ),
    'second_factor.reset': createSecurityAnnouncer(
      'Two-step sign-in was reset',
      'Your authenticator app was removed from your account, and you were signed out everywhere.',
    ),
  },
};
