import type { InputOf, OutputOf } from '@philanthropy/core/api/endpoint';
import type { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { authenticateToken } from '../../http/authenticate';
import { getNow, type PublicContext } from '../../services';
import { getCurrentUser } from '../members/queries';
import { redeemCode } from './codes';
import { startSession } from './sessions';
import { enforceClientRateLimit } from './sign-in-limits';

export async function verifyCode(
  context: PublicContext,
  { email, code, device_name }: InputOf<typeof authEndpoints.verifyCode>,
): Promise<OutputOf<typeof authEndpoints.verifyCode>> {
  await enforceClientRateLimit(context);
  await redeemCode(context, email, code);

  const user = await context.db
    .insertInto('users')
    .values({ email, created_at: getNow(context) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();

  const token = await startSession(context, user, device_name);
  const caller = await authenticateToken(context, token);
  return { token, user: await getCurrentUser(context, caller) };
}
