import type { UserRole } from '@philanthropy/core/api/access';
import type { SecondFactorState } from '@philanthropy/core/second-factor/state';
import type { Config } from '../services';

export function isSecondFactorRequired(config: Config, role: UserRole): boolean {
  return role !== 'member' && config.staffSecondFactor === 'required';
}

export function getSecondFactorState(
  config: Config,
  session: { role: UserRole; isEnrolled: boolean; isVerified: boolean },
): SecondFactorState {
  if (session.isEnrolled) return session.isVerified ? 'verified' : 'code_required';
  return isSecondFactorRequired(config, session.role) ? 'enrolment_required' : 'off';
}
