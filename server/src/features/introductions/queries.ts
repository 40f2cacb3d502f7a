import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Introduction, MyIntroduction } from '@philanthropy/core/introductions/endpoints';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import type { CallerContext, Services } from '../../services';

const LATEST_FIRST: PageOrder = {
  direction: 'desc',
  keys: { 'introductions.sequence': 'integer' },
};

export function isParty(userId: string): RawBuilder<boolean> {
  return sql<boolean>`${userId} IN (introductions.from_id, introductions.to_id)`;
}

function revealOnceAccepted(column: string): RawBuilder<string | null> {
  return sql`CASE WHEN introductions.status = 'accepted' THEN ${sql.ref(column)} END`;
}

/** The introductions of `userId`, with only what that person may know of the other. */
export function selectMyIntroductions(db: Database, userId: string) {
  const status = sql<MyIntroduction['status']>`
    CASE introductions.status WHEN 'declined' THEN 'closed' ELSE introductions.status::text END`;
  return db
    .selectFrom('introductions')
    .innerJoin('users as other', (join) =>
      join.on(
        'other.id',
        '=',
        sql<string>`CASE WHEN from_id = ${userId} THEN to_id ELSE from_id END`,
      ),
    )
    .select([
      'introductions.id',
      'introductions.note',
      'introductions.created_at',
      status.as('status'),
      sql<boolean>`${userId} = ANY (consenting_ids)`.as('has_my_consent'),
      'other.sector as other_sector',
      'other.region as other_region',
      revealOnceAccepted('other.display_name').as('other_name'),
      revealOnceAccepted('other.email').as('other_email'),
    ])
    .where(isParty(userId));
}

export function getMyIntroduction(
  db: Database,
  userId: string,
  id: string,
): Promise<MyIntroduction> {
  return selectMyIntroductions(db, userId)
    .where('introductions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listMyIntroductions(
  { db, caller }: CallerContext,
  page: PageInput,
): Promise<Page<MyIntroduction>> {
  return fetchPage(selectMyIntroductions(db, caller.id), page, LATEST_FIRST);
}

export function countUnansweredIntroductions(userId: string): RawBuilder<number> {
  return sql<number>`(SELECT count(*) FROM introductions
    WHERE ${isParty(userId)} AND status = 'proposed' AND ${userId} <> ALL (consenting_ids))`;
}

function selectIntroductions(db: Database) {
  return db
    .selectFrom('introductions')
    .innerJoin('users as from_user', 'from_user.id', 'introductions.from_id')
    .innerJoin('users as to_user', 'to_user.id', 'introductions.to_id')
    .selectAll('introductions')
    .select(['from_user.display_name as from_name', 'to_user.display_name as to_name']);
}

export function getIntroduction(db: Database, id: string): Promise<Introduction> {
  return selectIntroductions(db)
    .where('introductions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listIntroductions({ db }: Services, page: PageInput): Promise<Page<Introduction>> {
  return fetchPage(selectIntroductions(db), page, LATEST_FIRST);
}

export async function hasBlockBetween(
  db: Database,
  { from_id, to_id }: { from_id: string; to_id: string },
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('id')
    .where('blocker_id', 'in', [from_id, to_id])
    .where('blocked_id', 'in', [from_id, to_id])
    .executeTakeFirst();
  return block !== undefined;
}
