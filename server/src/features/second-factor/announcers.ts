import type { Announcer, Announcers } from '../../activity/announcer';
import { createAccountAnnouncer } from '../../activity/create-account-announcer';

function createSecurityAnnouncer(title: string, description: string): Announcer {
  return createAccountAnnouncer({
    title,
    body: `${description} If you didn’t ask for this, contact the advisory team at once.`,
    path: '/settings',
    isSecurityNotice: true,
  });
}

export const secondFactorAnnouncers: Announcers = {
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
};
