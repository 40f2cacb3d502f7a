import { MAX_UNREAD_COUNT } from '@philanthropy/core/community/schemas';
import { sql, type RawBuilder } from 'kysely';

/** True where `readerId` has blocked the user in `authorColumn`. */
export function isBlockedBy(readerId: string, authorColumn: string): RawBuilder<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${readerId} AND blocked_id = ${sql.ref(authorColumn)})`;
}

/** Counts other people's posts that `readerId` can read. `condition` refers to them as `unread`. */
export function countUnreadPosts(
  readerId: string,
  condition: RawBuilder<unknown>,
): RawBuilder<number> {
  return sql<number>`(SELECT count(*) FROM (
    SELECT FROM posts unread
    WHERE ${condition}
      AND unread.author_id <> ${readerId}
      AND NOT unread.hidden
      AND NOT ${isBlockedBy(readerId, 'unread.author_id')}
    ORDER BY unread.sequence DESC
    LIMIT ${MAX_UNREAD_COUNT}) counted)`;
}
