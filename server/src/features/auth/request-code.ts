import { CODE_LIFETIME_MINUTES } from '@philanthropy/core/auth/endpoints';
import { enqueueMail } from '../../jobs/send-mail';
import { getNow, type PublicContext } from '../../services';
import { CODE_LIFETIME_MS, issueCode } from './codes';
import { enforceClientRateLimit } from './sign-in-limits';

/** Never reads `users`, so neither the answer nor its timing reveals who is a member. */
export async function requestCode(
  context: PublicContext,
  { email }: { email: string },
): Promise<void> {
  await enforceClientRateLimit(context);

  await context.db.transaction().execute(async (transaction) => {
    const code = await issueCode(transaction, context, email);
    // Short ASCII lines are sent unencoded, so no transfer encoding can split the digits.
    const text = [
      `Your sign-in code is ${code}`,
      '',
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n');
    await enqueueMail(
      transaction,
      context,
      { to: email, subject: 'Your sign-in code', text },
      getNow(context, CODE_LIFETIME_MS),
    );
  });
}
