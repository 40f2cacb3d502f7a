import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Group, Post } from '@philanthropy/core/community/schemas';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import {
  introductionEndpoints,
  type Introduction,
} from '@philanthropy/core/introductions/endpoints';
import type { Account, StaffedServer } from './account-factories';

export function createGroup(
  app: StaffedServer,
  members: Account[],
  { name = 'Youth sport', topic = 'Coaching and access' } = {},
): Promise<Group> {
  const member_ids = members.map((member) => member.id);
  return app.staff.call(communityStaffEndpoints.createGroup, { name, topic, member_ids });
}

export function createPost(
  author: Account,
  group: { id: string },
  body = 'Who funds coaches?',
): Promise<Post> {
  return author.call(communityEndpoints.createPost, { id: group.id, body });
}

export function createReply(author: Account, parent: Post, body = 'We do.'): Promise<Post> {
  return author.call(communityEndpoints.createPost, {
    id: parent.group_id,
    parent_id: parent.id,
    body,
  });
}

export function createIntroduction(
  app: StaffedServer,
  from: Account,
  to: Account,
  note = 'You both fund youth coaching.',
): Promise<Introduction> {
  return app.staff.call(introductionEndpoints.proposeIntroduction, {
    from_id: from.id,
    to_id: to.id,
    note,
  });
}
