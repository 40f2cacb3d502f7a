import { RefusalError } from '@philanthropy/core/api/refusal';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/connect';
import { prepareQuery, type Placeholders } from '../db/prepare-query';
import type { Caller, Services } from '../services';
import { getSecondFactorState } from './second-factor-state';

const findSessions = prepareQuery(
  (db, { sessionIds }: Placeholders<{ sessionIds: readonly string[] }>) =>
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
      // As a subquery, the number of IDs cannot affect the plan, so PostgreSQL keeps one plan.
      .where(sql<boolean>`sessions.id = ANY((SELECT ${sessionIds}::uuid[])::uuid[])`),
);

type Session = Awaited<ReturnType<typeof findSessions>>[number];

/** Requests that arrive together share one query. It starts after they arrive, and is not cached. */
function createSessionLoader(db: Database): DataLoader<string, Session | undefined> {
  return new DataLoader(
    async (sessionIds) => {
      const sessions = await findSessions(db, { sessionIds });
      return sessionIds.map((id) => sessions.find((session) => session.sessionId === id));
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
  );
}

const sessionLoaders = new WeakMap<Database, ReturnType<typeof createSessionLoader>>();

function loadSession(db: Database, sessionId: string): Promise<Session | undefined> {
  const loader = sessionLoaders.get(db) ?? createSessionLoader(db);
  sessionLoaders.set(db, loader);
  return loader.load(sessionId);
}

/** Reads the session, the user and their fund roles in one query, so a revocation holds at once. */
export async function authenticateToken(
  { db, tokens, clock, config }: Services,
  token: string | undefined,
): Promise<Caller> {
  const claims = token ? tokens.verifyToken(token, clock.now()) : undefined;
  if (!claims) throw new RefusalError({ error: 'unauthorized' });

  const row = await loadSession(db, claims.jti);
  if (!row || row.id !== claims.sub) throw new RefusalError({ error: 'unauthorized' });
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
