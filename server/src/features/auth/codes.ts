import { randomInt } from 'node:crypto';
import { RefusalError } from '@philanthropy/core/api/refusal';
import { CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES } from '@philanthropy/core/auth/endpoints';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import type { Transaction } from '../../db/connect';
import { getNow, getSecondsUntil, type Services } from '../../services';
import { lockSignInAttempts, recordWrongAttempt } from './sign-in-limits';

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_UNUSED_CODES = 5;
const UNUSED_CODE_WINDOW_MS = 15 * MINUTE_MS;

function hashCode({ cipher }: Services, scope: string, code: string): string {
  return cipher.hashText(`${scope} ${code}`);
}

/**
 * Stores the hash of a new code and returns the code. Earlier codes stay valid. Codes and their
 * limits belong to a `scope`, which for sign-in is the e-mail address.
 */
export async function issueCode(
  transaction: Transaction,
  services: Services,
  scope: string,
): Promise<string> {
  const { email_hash } = await lockSignInAttempts(transaction, services, scope);

  const limitingCode = await transaction
    .selectFrom('sign_in_codes')
    .select('created_at')
    .where('email_hash', '=', email_hash)
    .where('created_at', '>', getNow(services, -UNUSED_CODE_WINDOW_MS))
    .orderBy('created_at', 'desc')
    .offset(MAX_UNUSED_CODES - 1)
    .executeTakeFirst();
  if (limitingCode) {
    const retry_after_seconds =
      getSecondsUntil(services, limitingCode.created_at) + UNUSED_CODE_WINDOW_MS / 1000;
    throw new RefusalError({ error: 'rate_limited', retry_after_seconds });
  }

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await transaction
    .insertInto('sign_in_codes')
    .values({
      email_hash,
      code_hash: hashCode(services, scope, code),
      created_at: getNow(services),
    })
    .execute();
  return code;
}

/** Uses up every code of `scope` if `code` is one of them. Otherwise throws `invalid_code`. */
export async function redeemCode(services: Services, scope: string, code: string): Promise<void> {
  // The refusal is thrown after the commit, since a rollback would forget the wrong attempt.
  const isValid = await services.db.transaction().execute(async (transaction) => {
    const attempts = await lockSignInAttempts(transaction, services, scope);
    const match = await transaction
      .selectFrom('sign_in_codes')
      .select('created_at')
      .where('email_hash', '=', attempts.email_hash)
      .where('code_hash', '=', hashCode(services, scope, code))
      .where('created_at', '>', getNow(services, -CODE_LIFETIME_MS))
      .executeTakeFirst();

    if (!match) {
      await recordWrongAttempt(transaction, services, attempts);
      return false;
    }
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', attempts.email_hash)
      .execute();
    await transaction
      .deleteFrom('sign_in_attempts')
      .where('email_hash', '=', attempts.email_hash)
      .execute();
    return true;
  });
  if (!isValid) throw new RefusalError({ error: 'invalid_code' });
}
