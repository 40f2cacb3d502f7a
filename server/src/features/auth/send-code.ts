import { CODE_LIFETIME_MINUTES } from '@philanthropy/core/auth/endpoints';
import { enqueueMail } from '../../jobs/send-mail';
import { getNow, type Services } from '../../services';
import { CODE_LIFETIME_MS, issueCode } from './codes';

interface CodeRequest {
  to: string;
  /** The only scope for which `redeemCode` accepts the code. */
  scope: string;
  /** What the mail calls the code. */
  codeName: 'sign-in code' | 'confirmation code';
}

/** Never reads `users`, so neither the answer nor its timing reveals who is a member. */
export function sendCode(services: Services, { to, scope, codeName }: CodeRequest): Promise<void> {
  return services.db.transaction().execute(async (transaction) => {
    const code = await issueCode(transaction, services, scope);
    // Short ASCII lines are sent unencoded, so no transfer encoding can split the digits.
    const text = [
      `Your ${codeName} is ${code}`,
      '',
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n');
    await enqueueMail(
      transaction,
      services,
      { to, subject: `Your ${codeName}`, text },
      getNow(services, CODE_LIFETIME_MS),
    );
  });
}
