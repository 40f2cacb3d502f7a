import { RefusalError } from '@philanthropy/core/api/refusal';
import { DAY_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import { AUTHENTICATOR_CODE_PATTERN } from '@philanthropy/core/second-factor/endpoints';
import type { Selectable, Updateable } from 'kysely';
import { TOTP } from 'otpauth';
import type { Transaction } from '../../db/connect';
import type { DB } from '../../db/tables';
import { getNow, getSecondsUntil, type CallerContext } from '../../services';
import { redeemRecoveryCode } from './recovery-codes';

const WRONG_ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 15 * MINUTE_MS;
const MAX_LOCKOUT_MS = DAY_MS;
/** Accepts the codes of the previous and the next 30 seconds too, for clock drift. */
const DRIFT_WINDOW = 1;

type SecondFactor = Selectable<DB['second_factors']>;
type SecondFactorChanges = Updateable<DB['second_factors']>;

interface Attempt {
  code: string;
  /** The code is the first one of an enrolment, so the secret must still be unconfirmed. */
  isEnrolment?: boolean;
}

async function lockSecondFactor(
  transaction: Transaction,
  context: CallerContext,
  { isEnrolment }: Attempt,
): Promise<SecondFactor> {
  const { caller } = context;
  const factor = await transaction
    .selectFrom('second_factors')
    .selectAll()
    .where('user_id', '=', caller.id)
    .where('confirmed_at', isEnrolment ? 'is' : 'is not', null)
    .forUpdate()
    .executeTakeFirstOrThrow(
      () => new RefusalError({ error: 'invalid_transition', status: caller.secondFactor }),
    );

  if (factor.locked_until && factor.locked_until > getNow(context)) {
    throw new RefusalError({
      error: 'locked',
      retry_after_seconds: getSecondsUntil(context, factor.locked_until),
    });
  }
  return factor;
}

/** Returns the changes that use up `code`, or undefined if it is wrong or was used before. */
async function redeemAnyCode(
  transaction: Transaction,
  context: CallerContext,
  factor: SecondFactor,
  code: string,
): Promise<SecondFactorChanges | undefined> {
  if (!AUTHENTICATOR_CODE_PATTERN.test(code)) {
    return (await redeemRecoveryCode(transaction, context, code)) ? { wrong_count: 0 } : undefined;
  }
  const totp = new TOTP({ secret: context.cipher.decryptText(factor.encrypted_secret) });
  const timestamp = context.clock.now().getTime();
  const drift = totp.validate({ token: code, timestamp, window: DRIFT_WINDOW });
  if (drift === null) return undefined;

  const counter = totp.counter({ timestamp }) + drift;
  return counter > factor.last_used_counter
    ? { wrong_count: 0, last_used_counter: counter }
    : undefined;
}

/** Each lockout is twice as long as the last, since a fixed one would let six digits be guessed in time. */
function countWrongAttempt(context: CallerContext, factor: SecondFactor): SecondFactorChanges {
  const wrong_count = factor.wrong_count + 1;
  if (wrong_count % WRONG_ATTEMPTS_PER_LOCKOUT !== 0) return { wrong_count };

  const earlierLockoutCount = wrong_count / WRONG_ATTEMPTS_PER_LOCKOUT - 1;
  const lockoutMs = Math.min(FIRST_LOCKOUT_MS * 2 ** earlierLockoutCount, MAX_LOCKOUT_MS);
  return { wrong_count, locked_until: getNow(context, lockoutMs) };
}

/** Uses up the code of `attempt` and runs `action` in the same transaction. Throws `invalid_code` or `locked`. */
export async function runWithCode<Result>(
  context: CallerContext,
  attempt: Attempt,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.db.transaction().execute(async (transaction) => {
    const factor = await lockSecondFactor(transaction, context, attempt);
    const redemption = await redeemAnyCode(transaction, context, factor, attempt.code);
    await transaction
      .updateTable('second_factors')
      .set(redemption ?? countWrongAttempt(context, factor))
      .where('user_id', '=', factor.user_id)
      .execute();
    return redemption && { result: await action(transaction) };
  });
  // Thrown after the commit, since a rollback would forget the wrong attempt.
  if (!outcome) throw new RefusalError({ error: 'invalid_code' });
  return outcome.result;
}
