import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Post, PostState } from '@philanthropy/core/community/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import type { CallerContext } from '../../services';
import { requireGroupMember } from './membership';
import { countUnreadPosts, isBlockedBy } from './visibility';

/** The posts in the groups of `readerId`. Every row must pass through `withholdContent`. */
function selectPosts(db: Database, readerId: string) {
  const readSequence = sql`greatest(thread_reads.read_post_sequence, membership.joined_post_sequence)`;
  // The first condition skips the count for a post without new replies.
  const isUnreadReply = sql`posts.last_reply_sequence > ${readSequence}
    AND unread.parent_id = posts.id AND unread.sequence > ${readSequence}`;
  const state = sql<PostState>`CASE
    WHEN posts.body IS NULL THEN 'deleted'
    WHEN posts.hidden THEN 'hidden'
    WHEN ${isBlockedBy(readerId, 'posts.author_id')} THEN 'blocked'
    ELSE 'visible' END`;

  return db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.group_id')
    .innerJoin('group_members as membership', 'membership.group_id', 'posts.group_id')
    .leftJoin('users as author', 'author.id', 'posts.author_id')
    .leftJoin('thread_reads', (join) =>
      join.onRef('thread_reads.post_id', '=', 'posts.id').on('thread_reads.user_id', '=', readerId),
    )
    .selectAll('posts')
    .select([
      'groups.name as group_name',
      'author.display_name as author_name',
      state.as('state'),
      sql<boolean>`posts.author_id IS NOT DISTINCT FROM ${readerId}`.as('is_mine'),
      sql<boolean>`author.role IS NOT DISTINCT FROM 'staff'`.as('is_by_staff'),
      countUnreadPosts(readerId, isUnreadReply).as('unread_reply_count'),
    ])
    .where('membership.user_id', '=', readerId);
}

function withholdContent(post: Post): Post {
  return post.state === 'visible'
    ? post
    : { ...post, body: null, author_id: null, author_name: null, is_by_staff: false };
}

async function fetchPostPage(
  query: ReturnType<typeof selectPosts>,
  pageInput: PageInput,
  order: PageOrder,
): Promise<Page<Post>> {
  const page = await fetchPage(query, pageInput, order);
  return { ...page, items: page.items.map(withholdContent) };
}

/** Throws `not_found` for a post outside the groups of `readerId`. */
export async function getPost(db: Database, readerId: string, postId: string): Promise<Post> {
  const post = await selectPosts(db, readerId)
    .where('posts.id', '=', postId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return withholdContent(post);
}

export async function listThreads(
  { db, caller }: CallerContext,
  { id, ...page }: InputOf<typeof communityEndpoints.listThreads>,
): Promise<Page<Post>> {
  await requireGroupMember(db, caller.id, id);
  const query = selectPosts(db, caller.id)
    .where('posts.group_id', '=', id)
    .where('posts.parent_id', 'is', null)
    // A deleted post needs its stub only above replies.
    .where((where) => where('posts.body', 'is not', null).or('posts.reply_count', '>', 0));
  return fetchPostPage(query, page, {
    direction: 'desc',
    keys: { 'posts.latest_sequence': 'integer' },
  });
}

export async function listPosts(
  { db, caller }: CallerContext,
  { id, parent_id, ...page }: InputOf<typeof communityEndpoints.listPosts>,
): Promise<Page<Post>> {
  await requireGroupMember(db, caller.id, id);
  let query = selectPosts(db, caller.id).where('posts.group_id', '=', id);
  if (parent_id) query = query.where('posts.parent_id', '=', parent_id);
  return fetchPostPage(query, page, {
    direction: parent_id ? 'asc' : 'desc',
    keys: { 'posts.sequence': 'integer' },
  });
}
