import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { communitySummaryEndpoint } from '@philanthropy/core/community/summary-endpoint';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import {
  createGroup,
  createIntroduction,
  createPost,
  createReply,
} from '../support/community-factories';
import { setUpTestApp } from '../support/set-up-test-app';
import { setUpGroup } from './set-up-group';

const app = await setUpTestApp();

async function getUnreadCount(account, group) {
  return (await account.call(communityEndpoints.getMyGroup, { id: group.id })).unread_count;
}

test('threads and replies are unread for everyone but their author', async () => {
  const { author, reader, group, post } = await setUpGroup(app);
  await createReply(author, post);

  expect(await getUnreadCount(reader, group)).toBe(2);
  expect(await getUnreadCount(author, group)).toBe(0);
});

test('after marking a group read, only later posts count', async () => {
  const { author, reader, group } = await setUpGroup(app);

  await reader.call(communityEndpoints.markGroupRead, { id: group.id });
  await createPost(author, group);

  expect(await getUnreadCount(reader, group)).toBe(1);
});

test('after marking a thread read, only later replies count', async () => {
  const { author, reader, post } = await setUpGroup(app);
  await createReply(author, post);

  await reader.call(communityEndpoints.markThreadRead, { id: post.id });
  await createReply(author, post);

  expect(await reader.call(communityEndpoints.getPost, { id: post.id })).toMatchObject({
    reply_count: 2,
    unread_reply_count: 1,
  });
});

test('posts from before joining are not unread', async () => {
  const { group } = await setUpGroup(app);
  const newcomer = await createMember(app);

  await app.staff.call(communityStaffEndpoints.addGroupMembers, {
    id: group.id,
    member_ids: [newcomer.id],
  });

  expect(await getUnreadCount(newcomer, group)).toBe(0);
});

test('hidden and deleted posts are not unread', async () => {
  const { author, reader, group, post } = await setUpGroup(app);
  const secondPost = await createPost(author, group);

  await app.staff.call(communityStaffEndpoints.moderatePost, { id: post.id, hidden: true });
  await author.call(communityEndpoints.deletePost, { id: secondPost.id });

  expect(await getUnreadCount(reader, group)).toBe(0);
});

test('the summary adds up all groups and the unanswered introductions', async () => {
  const { author, reader } = await setUpGroup(app);
  await createPost(author, await createGroup(app, [author, reader]));
  await createIntroduction(app, author, reader);

  expect(await reader.call(communitySummaryEndpoint)).toEqual({
    unread_count: 2,
    introduction_count: 1,
  });
});

test('the summary of a member without groups is zero', async () => {
  const member = await createMember(app);

  expect(await member.call(communitySummaryEndpoint)).toEqual({
    unread_count: 0,
    introduction_count: 0,
  });
});
