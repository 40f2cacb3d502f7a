import type { OutputOf } from '@philanthropy/core/api/endpoint';
import type { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { recordActivity } from '../../activity/record-activity';
import { isSecondFactorRequired } from '../../http/second-factor-state';
import type { CallerContext, Services } from '../../services';
import { endSessions } from '../auth/sessions';
import { replaceRecoveryCodes } from './recovery-codes';
import { runWithCode } from './run-with-code';

export async function getSecondFactor({
  db,
  config,
  caller,
}: CallerContext): Promise<OutputOf<typeof secondFactorEndpoints.getSecondFactor>> {
  const codes = await db
    .selectFrom('recovery_codes')
    .select('user_id')
    .where('user_id', '=', caller.id)
    .execute();
  return {
    is_enrolled: caller.secondFactor === 'verified' || caller.secondFactor === 'code_required',
    is_required: isSecondFactorRequired(config, caller.role),
    recovery_code_count: codes.length,
  };
}

export function renewRecoveryCodes(
  context: CallerContext,
  { code }: { code: string },
): Promise<{ recovery_codes: string[] }> {
  return runWithCode(context, { code }, async (transaction) => {
    await recordActivity(transaction, context, {
      kind: 'second_factor.recovery_codes_renewed',
      subjectId: context.caller.id,
      shouldAnnounce: true,
    });
    return { recovery_codes: await replaceRecoveryCodes(transaction, context) };
  });
}

export function removeSecondFactor(
  context: CallerContext,
  { code }: { code: string },
): Promise<void> {
  const { caller } = context;
  return runWithCode(context, { code }, async (transaction) => {
    await transaction.deleteFrom('second_factors').where('user_id', '=', caller.id).execute();
    // A session that never gave its code would otherwise be admitted now.
    await endSessions(transaction, caller.id, { exceptSessionId: caller.sessionId });
    await recordActivity(transaction, context, {
      kind: 'second_factor.removed',
      subjectId: caller.id,
      shouldAnnounce: true,
    });
  });
}

/** The operator's removal, which needs no code and ends every session. Returns false if `email` has no second factor. */
export function resetSecondFactor(
  context: Pick<Services, 'db' | 'clock'>,
  email: string,
): Promise<boolean> {
  return context.db.transaction().execute(async (transaction) => {
    const factor = await transaction
      .deleteFrom('second_factors')
      .where(
        'user_id',
        '=',
        transaction.selectFrom('users').select('id').where('email', '=', email),
      )
      .where('confirmed_at', 'is not', null)
      .returning('user_id')
      .executeTakeFirst();
    if (!factor) return false;

    await endSessions(transaction, factor.user_id);
    await recordActivity(transaction, context, {
      kind: 'second_factor.reset',
      subjectId: factor.user_id,
      shouldAnnounce: true,
    });
    return true;
  });
}
