import { RefusalError } from '@philanthropy/core/api/refusal';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { prepareQuery, type Placeholders } from '../db/prepare-query';
import type { Caller, Services } from '../services';
import { getSecondFactorState } from './second-factor-state';

const findSession = prepareQuery(
  (db, { sessionId, userId }: Placeholders<{ sessionId: string; userId: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .leftJoin('second_factors', 'second_factors.user_id', 'users.id')
      .select([
        'second_factors.confirmed_at as enrolledAt',
        'sessions.is_second_factor_verified as isVerified',
      ])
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
      .where('sessions.id', '=', sessionId)
      .where('users.id', '=', userId),
);

/** Reads the session, the user and their fund roles in one query, so a revocation holds at once. */
export async function authenticateToken(
  { db, tokens, clock, config }: Services,
  token: string | undefined,
): Promise<Caller> {
  const claims = token ? tokens.verifyToken(token, clock.now()) : undefined;
  if (!claims) throw new RefusalError({ error: 'unauthorized' });

  const [row] = await findSession(db, { sessionId: claims.jti, userId: claims.sub });
  if (!row) throw new RefusalError({ error: 'unauthorized' });
  const { enrolledAt, isVerified, ...caller } = row;

  const session = { role: caller.role, isEnrolled: enrolledAt !== null, isVerified };
  return { ...caller, secondFactor: getSecondFactorState(config, session) };
}

export function authenticateCaller(
  services: Services,
  authorizationHeader: string | undefined,
): Promise<Caller> {
  return authenticateToken(services, authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1]);
}
