import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { CallerContext } from '../../services';
import { getPost } from './post-queries';

/** The author of a post that the caller can read and did not write. A withheld author is `not_found`. */
export async function getOtherAuthorId(
  { db, caller }: CallerContext,
  postId: string,
): Promise<string> {
  const post = await getPost(db, caller.id, postId);
  if (post.author_id === null) throw createNotFoundError();
  if (post.is_mine) throw new RefusalError({ error: 'forbidden' });
  return post.author_id;
}
