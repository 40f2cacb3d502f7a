import { getNow, type Services } from '../../src/services';

// Far enough ahead that moving the clock does not end the session.
const EXPIRES_AT = '2999-01-01T00:00:00.000Z';

/** Issues a signed JWT with `sub` and `email`, without the e-mailed code. */
export async function issueToken(
  services: Services,
  email: string,
): Promise<{ id: string; token: string }> {
  const created_at = getNow(services);
  const user = await services.db
    .insertInto('users')
    .values({ email, created_at })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const session = await services.db
    .insertInto('sessions')
    .values({ user_id: user.id, device_name: 'Test device', created_at, expires_at: EXPIRES_AT })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    id: user.id,
    token: services.tokens.issueToken(
      { sub: user.id, email, jti: session.id },
      new Date(EXPIRES_AT),
    ),
  };
}
