import type { Minor } from '../money/minor';
import type { FieldMessages } from './validate-input';

/** The request itself cannot be served. Each code has its own HTTP status. */
export type RequestRefusal =
  | { error: 'invalid_input'; fields: FieldMessages }
  | { error: 'unauthorized' }
  | { error: 'invalid_code' }
  | { error: 'forbidden'; reason?: 'own_fund' }
  | { error: 'not_approved' }
  | { error: 'feature_off' }
  | { error: 'second_factor_required' }
  | { error: 'not_found' }
  | { error: 'too_large' }
  | { error: 'idempotency_mismatch' }
  | { error: 'unavailable' }
  | { error: 'locked'; retry_after_seconds: number }
  | { error: 'rate_limited'; retry_after_seconds: number };

/** A valid request breaks a business rule. The HTTP status is 409. */
export type RuleRefusal =
  | { error: 'already_exists' }
  | { error: 'already_in_fund' }
  | { error: 'already_introduced' }
  | { error: 'already_invited' }
  | { error: 'already_reversed' }
  | { error: 'below_minimum'; minimum_minor: Minor; currency: string }
  | { error: 'campaign_ended' }
  | { error: 'cannot_introduce' }
  | { error: 'closing_grant_unavailable' }
  | { error: 'currency_mismatch'; currency: string }
  | { error: 'email_in_use' }
  | { error: 'fund_already_open' }
  | { error: 'fund_limit_reached' }
  | { error: 'fund_not_active' }
  | { error: 'fund_not_empty' }
  | { error: 'fund_overdrawn' }
  | { error: 'fund_still_open' }
  | { error: 'grant_not_paid' }
  | { error: 'held_by_payment_run' }
  | { error: 'insufficient_available'; available_minor: Minor; currency: string }
  | { error: 'invalid_transition'; status: string }
  | { error: 'last_staff' }
  | { error: 'no_contact_email' }
  | { error: 'nonprofit_already_listed'; nonprofit_id: string }
  | { error: 'nonprofit_not_eligible' }
  | { error: 'occasion_cancelled' }
  | { error: 'occasion_ended' }
  | { error: 'occasion_full' }
  | { error: 'pool_closed' }
  | { error: 'return_exceeds_grant'; returnable_minor: Minor; currency: string }
  | { error: 'second_person_required' };

export type Refusal = RequestRefusal | RuleRefusal;

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Request refused: ${refusal.error}`);
  }
}

/** Throws the result of a `check...` rule, if it is a refusal. */
export function enforceRule(refusal: Refusal | undefined): void {
  if (refusal) throw new RefusalError(refusal);
}

/** For `executeTakeFirstOrThrow(createNotFoundError)`. */
export function createNotFoundError(): RefusalError {
  return new RefusalError({ error: 'not_found' });
}

export function createFieldRefusal(fieldName: string, message: string): Refusal {
  return { error: 'invalid_input', fields: { [fieldName]: message } };
}
