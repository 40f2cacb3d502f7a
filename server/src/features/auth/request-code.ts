import type { PublicContext } from '../../services';
import { sendCode } from './send-code';
import { enforceClientRateLimit } from './sign-in-limits';

export async function requestCode(
  context: PublicContext,
  { email }: { email: string },
): Promise<void> {
  await enforceClientRateLimit(context);
  await sendCode(context, { to: email, scope: email, codeName: 'sign-in code' });
}
