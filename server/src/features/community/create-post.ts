import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import type { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Post } from '@philanthropy/core/community/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { getNow, type CallerContext } from '../../services';
import { lockGroup } from './group-queries';
import { requireGroupMember } from './membership';
import { getPost } from './post-queries';

const MAX_POSTS_PER_MINUTE = 30;

/** Threads are one level deep, so a reply to a reply joins the same thread. */
async function getThreadId(
  transaction: Transaction,
  groupId: string,
  postId: string,
): Promise<string> {
  const post = await transaction
    .selectFrom('posts')
    .select(['id', 'parent_id'])
    .where('id', '=', postId)
    .where('group_id', '=', groupId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return post.parent_id ?? post.id;
}

export async function createPost(
  context: CallerContext,
  { id: groupId, body, parent_id }: InputOf<typeof communityEndpoints.createPost>,
): Promise<Post> {
  const { caller } = context;

  const postId = await createOnce(context, async (transaction, id) => {
    await requireGroupMember(transaction, caller.id, groupId);
    await enforceRateLimit(transaction, context, {
      key: `post:${caller.id}`,
      maxRequests: MAX_POSTS_PER_MINUTE,
      windowMs: MINUTE_MS,
    });
    await lockGroup(transaction, groupId);
    const threadId = parent_id ? await getThreadId(transaction, groupId, parent_id) : null;

    const { sequence } = await transaction
      .insertInto('posts')
      .values({
        id,
        group_id: groupId,
        parent_id: threadId,
        author_id: caller.id,
        body,
        created_at: getNow(context),
      })
      .returning('sequence')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('groups')
      .set({ last_post_sequence: sequence })
      .where('id', '=', groupId)
      .execute();
    if (!threadId) return;

    await transaction
      .updateTable('posts')
      .set((builder) => ({
        reply_count: builder('reply_count', '+', 1),
        last_reply_sequence: sequence,
      }))
      .where('id', '=', threadId)
      .execute();
    await recordActivity(transaction, context, {
      kind: 'post.replied',
      subjectId: id,
      shouldAnnounce: true,
    });
  });
  return getPost(context.db, caller.id, postId);
}
