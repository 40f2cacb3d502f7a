import type { PersonalData } from '../feature';
import { erasePosts } from './delete-post';

export const communityPersonalData: PersonalData = {
  async exportData(db, userId) {
    return {
      groups: await db
        .selectFrom('group_members')
        .innerJoin('groups', 'groups.id', 'group_members.group_id')
        .select(['groups.name', 'groups.topic'])
        .where('user_id', '=', userId)
        .execute(),
      posts: await db
        .selectFrom('posts')
        .innerJoin('groups', 'groups.id', 'posts.group_id')
        .select(['groups.name as group_name', 'body', 'hidden', 'posts.created_at'])
        .where('author_id', '=', userId)
        .orderBy('posts.sequence')
        .execute(),
      post_reports: await db
        .selectFrom('post_reports')
        .select(['reason', 'created_at'])
        .where('reporter_id', '=', userId)
        .execute(),
      blocked_people: await db
        .selectFrom('blocks')
        .innerJoin('users', 'users.id', 'blocks.blocked_id')
        .select(['users.display_name', 'blocks.created_at'])
        .where('blocker_id', '=', userId)
        .execute(),
    };
  },

  async eraseData(transaction, { caller }) {
    await erasePosts(transaction, { author_id: caller.id });
    await transaction.deleteFrom('post_reports').where('reporter_id', '=', caller.id).execute();
    await transaction.deleteFrom('thread_reads').where('user_id', '=', caller.id).execute();
    await transaction.deleteFrom('group_members').where('user_id', '=', caller.id).execute();
    await transaction
      .deleteFrom('blocks')
      .where((where) => where.or({ blocker_id: caller.id, blocked_id: caller.id }))
      .execute();
  },
};
