import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Enrolment } from '@philanthropy/core/second-factor/endpoints';
import { Secret, TOTP } from 'otpauth';
import { renderSVG } from 'uqr';
import { recordActivity } from '../../activity/record-activity';
import { getNow, type CallerContext } from '../../services';
import { endSessions } from '../auth/sessions';
import { replaceRecoveryCodes } from './recovery-codes';
import { runWithCode } from './run-with-code';
import { markSessionVerified } from './verify-second-factor';

const ISSUER = 'Philanthropy Membership';
/** The quiet zone that the QR code standard requires, in modules. */
const QR_CODE_BORDER = 4;

export async function startEnrolment({ db, cipher, caller }: CallerContext): Promise<Enrolment> {
  const secret = new Secret();
  const encrypted_secret = cipher.encryptText(secret.base32);
  await db
    .insertInto('second_factors')
    .values({ user_id: caller.id, encrypted_secret })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet({ encrypted_secret })
        .where('second_factors.confirmed_at', 'is', null),
    )
    .returning('user_id')
    .executeTakeFirstOrThrow(() => new RefusalError({ error: 'already_exists' }));

  const otpauth_uri = new TOTP({ issuer: ISSUER, label: caller.email, secret }).toString();
  return {
    secret: secret.base32,
    otpauth_uri,
    qr_code_svg: renderSVG(otpauth_uri, { border: QR_CODE_BORDER }),
  };
}

export function confirmEnrolment(
  context: CallerContext,
  { code }: { code: string },
): Promise<{ recovery_codes: string[] }> {
  const { caller } = context;
  return runWithCode(context, { code, isEnrolment: true }, async (transaction) => {
    await transaction
      .updateTable('second_factors')
      .set({ confirmed_at: getNow(context) })
      .where('user_id', '=', caller.id)
      .execute();
    await markSessionVerified(transaction, caller);
    await endSessions(transaction, caller.id, { exceptSessionId: caller.sessionId });
    await recordActivity(transaction, context, {
      kind: 'second_factor.enrolled',
      subjectId: caller.id,
      shouldAnnounce: true,
    });
    return { recovery_codes: await replaceRecoveryCodes(transaction, context) };
  });
}
