import type { InputOf, OutputOf } from '@philanthropy/core/api/endpoint';
import type { authEndpoints } from '@philanthropy/core/auth/endpoints';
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

  return {
    token: await startSession(context, user, device_name),
    user: await getCurrentUser(context, user.id),
  };
}
