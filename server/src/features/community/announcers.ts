import type { ModeratedPost } from '@philanthropy/core/community/schemas';
import type { Activity, Announcement, Announcer, Announcers } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import type { Services } from '../../services';
import { listStaffIds } from '../staff-accounts/queries';
import { findModeratedPost } from './moderation';

// No text here names a member or quotes a post, since a notification outlives a deletion.
type PostAnnouncement = Omit<Announcement, 'category'>;
type AuthoredPost = ModeratedPost & { author_id: string };

/** Announces nothing for a post that was deleted before the job ran. */
function createPostAnnouncer(
  describePost: (db: Database, post: AuthoredPost) => Promise<PostAnnouncement>,
): Announcer {
  return async ({ db }, activity) => {
    const post = await findModeratedPost(db, activity.subject_id);
    if (!post?.author_id) return [];
    return [
      {
        ...(await describePost(db, { ...post, author_id: post.author_id })),
        category: 'community',
      },
    ];
  };
}

function buildThreadPath(post: ModeratedPost): string {
  return `/community?id=${post.group_id}&thread=${post.parent_id ?? post.id}`;
}

/** The others who wrote in the thread, are still in the group and have not blocked the author. */
async function listParticipantIds(db: Database, reply: AuthoredPost): Promise<string[]> {
  const authorIds = db
    .selectFrom('posts')
    .select('author_id')
    .where((where) => where('id', '=', reply.parent_id).or('parent_id', '=', reply.parent_id));
  const blockerIds = db
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocked_id', '=', reply.author_id);
  const participants = await db
    .selectFrom('group_members')
    .select('user_id')
    .where('group_id', '=', reply.group_id)
    .where('user_id', 'in', authorIds)
    .where('user_id', 'not in', blockerIds)
    .where('user_id', '<>', reply.author_id)
    .execute();
  return participants.map((participant) => participant.user_id);
}

async function announceMembersAdded({ db }: Services, activity: Activity): Promise<Announcement[]> {
  const group = await db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where('id', '=', activity.subject_id)
    .executeTakeFirst();
  if (!group) return [];
  return [
    {
      recipientIds: activity.details.user_ids ?? [],
      category: 'community',
      title: 'You’ve been added to a group',
      body: `The advisory team has added you to ${group.name}.`,
      path: `/community?id=${group.id}`,
    },
  ];
}

export const communityAnnouncers: Announcers = {
  'group.members_added': announceMembersAdded,
  'post.replied': createPostAnnouncer(async (db, reply) => ({
    recipientIds: await listParticipantIds(db, reply),
    title: 'There’s a new reply',
    body: `Someone has replied in a thread that you’re part of, in ${reply.group_name}.`,
    path: buildThreadPath(reply),
  })),
  'post.reported': createPostAnnouncer(async (db, post) => ({
    recipientIds: await listStaffIds(db),
    title: 'A post has been reported',
    body: `A member has reported a post in ${post.group_name}.`,
    path: `/staff/moderation?id=${post.id}`,
  })),
  'post.hidden': createPostAnnouncer(async (_db, post) => ({
    recipientIds: [post.author_id],
    title: 'One of your posts was removed',
    body: `The advisory team has removed one of your posts in ${post.group_name}.`,
    path: buildThreadPath(post),
  })),
};
