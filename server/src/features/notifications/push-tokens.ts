import { RefusalError } from '@philanthropy/core/api/refusal';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import type { CallerContext } from '../../services';

/** A session has one token, and a token belongs to the session that registered it last. */
export function registerPushToken(
  { db, caller }: CallerContext,
  { token }: { token: string },
): Promise<void> {
  const session_id = caller.sessionId;
  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', session_id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new RefusalError({ error: 'unauthorized' }));

    await transaction.deleteFrom('push_tokens').where('session_id', '=', session_id).execute();
    await transaction
      .insertInto('push_tokens')
      .values({ token, session_id })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ session_id }))
      .execute();
  });
}

export async function deletePushTokens(db: Database, tokens: string[]): Promise<void> {
  await db
    .deleteFrom('push_tokens')
    .where('token', '=', sql<string>`ANY(${tokens}::text[])`)
    .execute();
}
