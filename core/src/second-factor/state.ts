/** Where a session stands. `off` is an account that neither has nor needs a second factor. */
export const SECOND_FACTOR_STATES = [
  'off',
  'enrolment_required',
  'code_required',
  'verified',
] as const;
export type SecondFactorState = (typeof SECOND_FACTOR_STATES)[number];

export function isSecondFactorPending(state: SecondFactorState): boolean {
  return state === 'enrolment_required' || state === 'code_required';
}
