import { DAY_MS } from '@philanthropy/core/calendar/day';
import type { Database } from '../../db/connect';
import { getNow, type CallerContext, type Services } from '../../services';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** Returns the token of a new session. */
export async function startSession(
  services: Services,
  user: { id: string; email: string },
  deviceName = 'Unknown device',
): Promise<string> {
  const session = await services.db
    .insertInto('sessions')
    .values({
      user_id: user.id,
      device_name: deviceName,
      created_at: getNow(services),
      expires_at: getNow(services, SESSION_LIFETIME_MS),
    })
    .returning(['id', 'expires_at'])
    .executeTakeFirstOrThrow();
  return services.tokens.issueToken(
    { sub: user.id, email: user.email, jti: session.id },
    new Date(session.expires_at),
  );
}

export async function endSession({ db, caller }: CallerContext): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}

export async function endSessions(
  db: Database,
  userId: string,
  { exceptSessionId }: { exceptSessionId?: string } = {},
): Promise<void> {
  let query = db.deleteFrom('sessions').where('user_id', '=', userId);
  if (exceptSessionId) query = query.where('id', '<>', exceptSessionId);
  await query.execute();
}
