import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Session } from '@philanthropy/core/settings/endpoints';
import { sql } from 'kysely';
import { fetchPage } from '../../db/fetch-page';
import { getNow, type CallerContext } from '../../services';
import { endSessions } from '../auth/sessions';

export function listSessions(context: CallerContext, input: PageInput): Promise<Page<Session>> {
  const { db, caller } = context;
  const query = db
    .selectFrom('sessions')
    .select(['id', 'device_name', 'created_at'])
    .select(sql<boolean>`id = ${caller.sessionId}`.as('is_current'))
    .where('user_id', '=', caller.id)
    .where('expires_at', '>', getNow(context));
  return fetchPage(query, input, {
    direction: 'desc',
    keys: { created_at: 'timestamp', id: 'uuid' },
  });
}

export async function revokeSession(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('user_id', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function revokeOtherSessions({ db, caller }: CallerContext): Promise<void> {
  return endSessions(db, caller.id, { exceptSessionId: caller.sessionId });
}
