import { RefusalError } from '@philanthropy/core/api/refusal';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import type { Transaction } from '../../db/connect';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { getNow, getSecondsUntil, type PublicContext, type Services } from '../../services';

const MAX_REQUESTS_PER_CLIENT_MINUTE = 120;
const MAX_WRONG_ATTEMPTS = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

export interface SignInAttempts {
  email_hash: string;
  wrong_count: number;
}

export function enforceClientRateLimit(context: PublicContext): Promise<void> {
  return enforceRateLimit(context.db, context, {
    key: `sign-in:${context.cipher.hashText(context.clientAddress)}`,
    maxRequests: MAX_REQUESTS_PER_CLIENT_MINUTE,
    windowMs: MINUTE_MS,
  });
}

/** Takes the row lock that serializes sign-in for `scope`. Throws `locked` during a lockout. */
export async function lockSignInAttempts(
  transaction: Transaction,
  services: Services,
  scope: string,
): Promise<SignInAttempts> {
  const now = getNow(services);
  const attempts = await transaction
    .insertInto('sign_in_attempts')
    .values({ email_hash: services.cipher.hashText(scope), updated_at: now })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ updated_at: now }))
    .returningAll()
    .executeTakeFirstOrThrow();

  if (attempts.locked_until && attempts.locked_until > now) {
    throw new RefusalError({
      error: 'locked',
      retry_after_seconds: getSecondsUntil(services, attempts.locked_until),
    });
  }
  return attempts;
}

export async function recordWrongAttempt(
  transaction: Transaction,
  services: Services,
  attempts: SignInAttempts,
): Promise<void> {
  const wrongCount = attempts.wrong_count + 1;
  await transaction
    .updateTable('sign_in_attempts')
    .set(
      wrongCount < MAX_WRONG_ATTEMPTS
        ? { wrong_count: wrongCount }
        : { wrong_count: 0, locked_until: getNow(services, LOCKOUT_MS) },
    )
    .where('email_hash', '=', attempts.email_hash)
    .execute();
}
