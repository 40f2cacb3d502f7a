import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { CallerContext } from '../../services';
import { getPost } from './post-queries';

export async function markGroupRead(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<void> {
  await db
    .updateTable('group_members')
    .set({
      read_post_sequence: db.selectFrom('groups').select('last_post_sequence').where('id', '=', id),
    })
    .where('user_id', '=', caller.id)
    .where('group_id', '=', id)
    .returning('group_id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function markThreadRead(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<void> {
  const post = await getPost(db, caller.id, id);
  const threadId = post.parent_id ?? post.id;
  const read_post_sequence = db
    .selectFrom('posts')
    .select('latest_sequence')
    .where('id', '=', threadId);
  await db
    .insertInto('thread_reads')
    .values({ user_id: caller.id, post_id: threadId, read_post_sequence })
    .onConflict((conflict) =>
      conflict.columns(['post_id', 'user_id']).doUpdateSet({ read_post_sequence }),
    )
    .execute();
}
