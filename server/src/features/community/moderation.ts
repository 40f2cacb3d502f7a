import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { ModeratedPost, ModeratedPostDetail } from '@philanthropy/core/community/schemas';
import type { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { recordActivity } from '../../activity/record-activity';
import type { Database, Transaction } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { CallerContext, Services } from '../../services';

const MAX_LISTED_REPORTS = 50;

function selectModeratedPosts(db: Database) {
  return db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.group_id')
    .leftJoin('users as author', 'author.id', 'posts.author_id')
    .selectAll('posts')
    .select(['groups.name as group_name', 'author.display_name as author_name']);
}

export function findModeratedPost(
  db: Database,
  postId: string | null,
): Promise<ModeratedPost | undefined> {
  return selectModeratedPosts(db).where('posts.id', '=', postId).executeTakeFirst();
}

export function lockPost(transaction: Transaction, postId: string): Promise<ModeratedPost> {
  return selectModeratedPosts(transaction)
    .where('posts.id', '=', postId)
    .forNoKeyUpdate('posts')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listModeratedPosts(
  { db }: Services,
  {
    filter = 'reported',
    group_id,
    ...page
  }: InputOf<typeof communityStaffEndpoints.listModeratedPosts>,
): Promise<Page<ModeratedPost>> {
  let query = selectModeratedPosts(db).where('posts.body', 'is not', null);
  if (filter === 'reported') query = query.where('posts.has_open_report', '=', true);
  if (filter === 'hidden') query = query.where('posts.hidden', '=', true);
  if (group_id) query = query.where('posts.group_id', '=', group_id);
  return fetchPage(query, page, {
    direction: filter === 'reported' ? 'asc' : 'desc',
    keys: { 'posts.sequence': 'integer' },
  });
}

export async function getModeratedPost(
  { db }: Services,
  { id }: { id: string },
): Promise<ModeratedPostDetail> {
  const post = await findModeratedPost(db, id);
  if (!post) throw createNotFoundError();

  const reports = await db
    .selectFrom('post_reports')
    .innerJoin('users', 'users.id', 'post_reports.reporter_id')
    .select([
      'post_reports.id',
      'reason',
      'post_reports.created_at',
      'users.display_name as reporter_name',
    ])
    .where('post_id', '=', id)
    .orderBy('post_reports.created_at', 'desc')
    .limit(MAX_LISTED_REPORTS)
    .execute();
  return { ...post, reports, parent: (await findModeratedPost(db, post.parent_id)) ?? null };
}

function getDecisionKind(wasHidden: boolean, isHidden: boolean): ActivityKind {
  if (isHidden) return 'post.hidden';
  return wasHidden ? 'post.restored' : 'post.kept';
}

export function moderatePost(
  context: CallerContext,
  { id, hidden }: InputOf<typeof communityStaffEndpoints.moderatePost>,
): Promise<ModeratedPost> {
  return context.db.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, id);
    if (post.body === null)
      throw new RefusalError({ error: 'invalid_transition', status: 'deleted' });

    const changes = { hidden, has_open_report: false };
    await transaction.updateTable('posts').set(changes).where('id', '=', id).execute();
    await recordActivity(transaction, context, {
      kind: getDecisionKind(post.hidden, hidden),
      subjectId: id,
      shouldAnnounce: hidden && !post.hidden,
    });
    return { ...post, ...changes };
  });
}
