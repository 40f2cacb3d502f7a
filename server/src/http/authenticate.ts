import { RefusalError } from '@philanthropy/core/api/refusal';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller, Services } from '../services';

/** Reads the session, the user and their fund roles afresh, so a revocation holds at once. */
export async function authenticateCaller(
  { db, tokens, clock }: Services,
  authorizationHeader: string | undefined,
): Promise<Caller> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const claims = token ? tokens.verifyToken(token, clock.now()) : undefined;
  if (!claims) throw new RefusalError({ error: 'unauthorized' });

  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'sessions.id as sessionId', 'users.email', 'users.role', 'users.status'])
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('fund_access')
          .innerJoin('funds', 'funds.id', 'fund_access.fund_id')
          .select(['funds.id', 'fund_access.role as my_role', 'funds.status'])
          .whereRef('fund_access.user_id', '=', 'users.id')
          .orderBy('funds.sequence', 'desc'),
      ).as('funds'),
    )
    .where('sessions.id', '=', claims.jti)
    .where('users.id', '=', claims.sub)
    .executeTakeFirstOrThrow(() => new RefusalError({ error: 'unauthorized' }));
}
