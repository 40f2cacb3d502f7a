import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { expect, test } from 'vitest';
import { createStaff } from '../support/account-factories';
import { createReply } from '../support/community-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';
import { setUpGroup } from './set-up-group';

const app = await setUpTestApp();
const WITHHELD = { body: null, author_id: null, author_name: null };

function setHidden(post, hidden) {
  return app.staff.call(communityStaffEndpoints.moderatePost, { id: post.id, hidden });
}

function reportPost(reporter, post) {
  return reporter.call(communityEndpoints.reportPost, { id: post.id, reason: 'Off topic' });
}

async function listReportedIds(group) {
  const { items } = await app.staff.call(communityStaffEndpoints.listModeratedPosts, {
    group_id: group.id,
  });
  return items.map(({ id }) => id);
}

test.each(['listPosts', 'listThreads'])(
  '%s withholds the text and author of a hidden post',
  async (endpointName) => {
    const { reader, group, post } = await setUpGroup(app);

    await setHidden(post, true);

    expect(
      (await reader.call(communityEndpoints[endpointName], { id: group.id })).items,
    ).toMatchObject([{ ...WITHHELD, state: 'hidden', hidden: true }]);
  },
);

test('a restored post is readable again', async () => {
  const { reader, post } = await setUpGroup(app);
  await setHidden(post, true);

  await setHidden(post, false);

  expect((await reader.call(communityEndpoints.getPost, { id: post.id })).body).toBe(post.body);
});

test('the author is told that their post was hidden', async () => {
  const { author, post } = await setUpGroup(app);

  await setHidden(post, true);

  expect((await readNotifications(app, author))[0].title).toBe('One of your posts was removed');
});

test('staff read a report with its reason and reporter', async () => {
  const { reader, group, post } = await setUpGroup(app);

  await reportPost(reader, post);

  expect(await listReportedIds(group)).toEqual([post.id]);
  expect(
    (await app.staff.call(communityStaffEndpoints.getModeratedPost, { id: post.id })).reports,
  ).toMatchObject([{ reason: 'Off topic', reporter_name: 'Remy Reader' }]);
});

test('staff are notified of a report', async () => {
  const { reader, post } = await setUpGroup(app);

  await reportPost(reader, post);

  expect((await readNotifications(app, app.staff))[0].path).toBe(`/staff/moderation?id=${post.id}`);
});

test.each([true, false])('the decision hidden=%s takes a post out of the queue', async (hidden) => {
  const { reader, group, post } = await setUpGroup(app);
  await reportPost(reader, post);

  await setHidden(post, hidden);

  expect(await listReportedIds(group)).toEqual([]);
});

test('the same reporter cannot reopen a decided report', async () => {
  const { reader, group, post } = await setUpGroup(app);
  await reportPost(reader, post);
  await setHidden(post, false);

  await reportPost(reader, post);

  expect(await listReportedIds(group)).toEqual([]);
});

test('an auditor reads the queue and cannot hide a post', async () => {
  const { post } = await setUpGroup(app);
  const auditor = await createStaff(app, { role: 'auditor' });

  expect((await auditor.request(communityStaffEndpoints.listModeratedPosts)).status).toBe(200);
  expect(
    (await auditor.request(communityStaffEndpoints.moderatePost, { id: post.id, hidden: true }))
      .status,
  ).toBe(403);
});

test('the posts of a blocked person are withheld from the blocker', async () => {
  const { reader, post } = await setUpGroup(app);

  await reader.call(communityEndpoints.blockAuthor, { post_id: post.id });

  expect(await reader.call(communityEndpoints.getPost, { id: post.id })).toMatchObject({
    ...WITHHELD,
    state: 'blocked',
  });
});

test('a blocked person sees no change', async () => {
  const { author, reader, post } = await setUpGroup(app);
  const reply = await createReply(reader, post);

  await reader.call(communityEndpoints.blockAuthor, { post_id: post.id });

  expect((await author.call(communityEndpoints.getPost, { id: reply.id })).state).toBe('visible');
});

test('a reply by a blocked person sends no notification', async () => {
  const { author, reader, post } = await setUpGroup(app);
  await createReply(reader, post);
  await reader.call(communityEndpoints.blockAuthor, { post_id: post.id });

  await createReply(author, post);

  expect((await readNotifications(app, reader)).map(({ title }) => title)).not.toContain(
    'There’s a new reply',
  );
});

test('unblocking shows the posts again', async () => {
  const { reader, post } = await setUpGroup(app);
  const block = await reader.call(communityEndpoints.blockAuthor, { post_id: post.id });

  await reader.call(communityEndpoints.removeBlock, { id: block.id });

  expect((await reader.call(communityEndpoints.getPost, { id: post.id })).state).toBe('visible');
});

test('blocking cannot reveal the author of a hidden post', async () => {
  const { reader, post } = await setUpGroup(app);
  await setHidden(post, true);

  expect((await reader.request(communityEndpoints.blockAuthor, { post_id: post.id })).status).toBe(
    404,
  );
});

test('a member cannot block themselves', async () => {
  const { author, post } = await setUpGroup(app);

  expect((await author.request(communityEndpoints.blockAuthor, { post_id: post.id })).status).toBe(
    403,
  );
});
