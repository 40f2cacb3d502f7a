import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Transaction } from '../../db/connect';
import type { CallerContext } from '../../services';

/** Erases the text and author of the matching posts, and their reports, which can quote the text. Returns the post count. */
export async function erasePosts(
  transaction: Transaction,
  filter: { author_id: string; id?: string },
): Promise<number> {
  const erasedPosts = await transaction
    .updateTable('posts')
    .set({ body: null, author_id: null, hidden: false, has_open_report: false })
    .where((where) => where.and(filter))
    .returning('id')
    .execute();
  const postIds = erasedPosts.map((post) => post.id);
  await transaction
    .deleteFrom('post_reports')
    .where((where) => where('post_id', '=', where.fn.any(where.val(postIds))))
    .execute();
  return postIds.length;
}

export function deletePost({ db, caller }: CallerContext, { id }: { id: string }): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const erasedCount = await erasePosts(transaction, { id, author_id: caller.id });
    if (erasedCount === 0) throw createNotFoundError();
  });
}
