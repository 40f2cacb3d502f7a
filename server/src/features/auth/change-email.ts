import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type { emailChangeEndpoints } from '@philanthropy/core/auth/email-change-endpoints';
import { HOUR_MS } from '@philanthropy/core/calendar/day';
import type { CurrentUser } from '@philanthropy/core/members/schemas';
import pg from 'pg';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { enqueueMail } from '../../jobs/send-mail';
import type { CallerContext } from '../../services';
import { getCurrentUser } from '../members/queries';
import { redeemCode } from './codes';
import { sendCode } from './send-code';
import { endSessions } from './sessions';

const MAX_CODE_REQUESTS_PER_HOUR = 10;
const UNIQUE_VIOLATION = '23505';

// The new address is left out, since the old mailbox can be in someone else's hands.
const NOTICE_TEXT = [
  'The e-mail address of your account was changed. This address no longer signs in to it.',
  '',
  'If you did not do this, contact the advisory team at once.',
].join('\n');

/** A scope of its own, so the code signs no one in and its limits reveal nothing about sign-ins. */
function buildCodeScope(userId: string, email: string): string {
  return `email-change ${userId} ${email}`;
}

export async function requestEmailChange(
  context: CallerContext,
  { email }: { email: string },
): Promise<void> {
  const { db, caller } = context;
  if (email === caller.email) {
    throw new RefusalError(createFieldRefusal('email', 'That’s already your address.'));
  }
  await enforceRateLimit(db, context, {
    key: `email-change:${caller.id}`,
    maxRequests: MAX_CODE_REQUESTS_PER_HOUR,
    windowMs: HOUR_MS,
  });
  await sendCode(context, {
    to: email,
    scope: buildCodeScope(caller.id, email),
    codeName: 'confirmation code',
  });
}

/** Only someone who has read the code learns of `email_in_use`, and they could sign in with that mailbox anyway. */
async function saveEmail(transaction: Transaction, userId: string, email: string): Promise<void> {
  try {
    await transaction
      .updateTable('users')
      .set({ email })
      .where('id', '=', userId)
      .where('status', '=', 'approved')
      .returning('id')
      .executeTakeFirstOrThrow(() => new RefusalError({ error: 'not_approved' }));
  } catch (error) {
    const isInUse = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isInUse ? new RefusalError({ error: 'email_in_use' }) : error;
  }
}

export async function confirmEmailChange(
  context: CallerContext,
  { email, code }: InputOf<typeof emailChangeEndpoints.confirmEmailChange>,
): Promise<CurrentUser> {
  const { db, caller } = context;
  await redeemCode(context, buildCodeScope(caller.id, email), code);

  await db.transaction().execute(async (transaction) => {
    await saveEmail(transaction, caller.id, email);
    await endSessions(transaction, caller.id, { exceptSessionId: caller.sessionId });
    await enqueueMail(transaction, context, {
      to: caller.email,
      subject: 'Your e-mail address was changed',
      text: NOTICE_TEXT,
    });
    await recordActivity(transaction, context, {
      kind: 'account.email_changed',
      subjectId: caller.id,
    });
  });
  return getCurrentUser(context, caller);
}
