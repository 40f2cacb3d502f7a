import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createGroup, createPost, createReply } from '../support/community-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';
import { setUpGroup } from './set-up-group';

const app = await setUpTestApp();

async function listBodies(account, endpoint, input) {
  return (await account.call(endpoint, input)).items.map((post) => post.body);
}

test('a group member reads a post with the name of its author', async () => {
  const { reader, group } = await setUpGroup(app);

  expect((await reader.call(communityEndpoints.listPosts, { id: group.id })).items).toMatchObject([
    { body: 'Who funds coaches?', author_name: 'Ada Author', state: 'visible', is_mine: false },
  ]);
});

test('only a post by staff is marked as such, whatever name a member takes', async () => {
  const member = await createMember(app, { display_name: 'Advisory team' });
  const group = await createGroup(app, [member, app.staff]);

  expect((await createPost(app.staff, group)).is_by_staff).toBe(true);
  expect((await createPost(member, group)).is_by_staff).toBe(false);
});

test.each(['getMyGroup', 'listThreads', 'listPosts', 'markGroupRead', 'leaveGroup'])(
  '%s is a 404 for someone outside the group',
  async (endpointName) => {
    const { group } = await setUpGroup(app);
    const outsider = await createMember(app);

    expect(
      (await outsider.request(communityEndpoints[endpointName], { id: group.id })).status,
    ).toBe(404);
  },
);

test.each(['getPost', 'markThreadRead', 'deletePost'])(
  '%s is a 404 for someone outside the group',
  async (endpointName) => {
    const { post } = await setUpGroup(app);
    const outsider = await createMember(app);

    expect((await outsider.request(communityEndpoints[endpointName], { id: post.id })).status).toBe(
      404,
    );
  },
);

test('someone outside the group cannot post', async () => {
  const { group } = await setUpGroup(app);

  await expect(createPost(await createMember(app), group)).rejects.toThrow('404');
});

test('a post holds 2,000 characters, with an emoji counted once', async () => {
  const { author, group } = await setUpGroup(app);

  expect((await createPost(author, group, '🎺'.repeat(2000))).body).toBe('🎺'.repeat(2000));
  await expect(createPost(author, group, 'a'.repeat(2001))).rejects.toThrow('at most 2,000');
});

test('a reply moves its thread to the top', async () => {
  const { author, reader, group, post } = await setUpGroup(app);
  await createPost(author, group, 'Later thread');
  await createReply(reader, post);

  expect((await reader.call(communityEndpoints.listThreads, { id: group.id })).items).toMatchObject(
    [
      { body: 'Who funds coaches?', reply_count: 1 },
      { body: 'Later thread', reply_count: 0 },
    ],
  );
});

test('replies page oldest first', async () => {
  const { reader, group, post } = await setUpGroup(app);
  for (const body of ['1', '2', '3']) await createReply(reader, post, body);
  const input = { id: group.id, parent_id: post.id, limit: 2 };

  const firstPage = await reader.call(communityEndpoints.listPosts, input);

  expect(firstPage.items.map(({ body }) => body)).toEqual(['1', '2']);
  expect(
    await listBodies(reader, communityEndpoints.listPosts, {
      ...input,
      cursor: firstPage.next_cursor,
    }),
  ).toEqual(['3']);
});

test('a reply to a reply joins the same thread', async () => {
  const { author, reader, post } = await setUpGroup(app);
  const reply = await createReply(reader, post);

  expect((await createReply(author, reply)).parent_id).toBe(post.id);
});

test('a parent in another group is a 404', async () => {
  const { author, post } = await setUpGroup(app);
  const otherGroup = await createGroup(app, [author]);

  await expect(createReply(author, { ...post, group_id: otherGroup.id })).rejects.toThrow('404');
});

test('8 simultaneous copies with one Idempotency-Key make one reply', async () => {
  const { reader, group, post } = await setUpGroup(app);
  const input = { id: group.id, parent_id: post.id, body: 'Once' };
  const headers = { 'idempotency-key': randomUUID() };

  const replies = await Promise.all(
    Array.from({ length: 8 }, () => reader.call(communityEndpoints.createPost, input, headers)),
  );

  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await reader.call(communityEndpoints.getPost, { id: post.id })).reply_count).toBe(1);
});

test('a member posts at most 30 times a minute', async () => {
  const { reader, group } = await setUpGroup(app);
  const sendPost = () =>
    reader.request(communityEndpoints.createPost, { id: group.id, body: 'Hello' });

  const responses = await Promise.all(Array.from({ length: 33 }, sendPost));
  app.clock.advanceTime(MINUTE_MS);

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(30).fill(201),
    429,
    429,
    429,
  ]);
  expect((await sendPost()).status).toBe(201);
});

test('deleting a post erases its text and author from the database', async () => {
  const { author, post } = await setUpGroup(app);

  await author.call(communityEndpoints.deletePost, { id: post.id });

  expect(
    await app.db
      .selectFrom('posts')
      .select(['body', 'author_id'])
      .where('id', '=', post.id)
      .execute(),
  ).toEqual([{ body: null, author_id: null }]);
});

test('replies survive under the stub of a deleted post', async () => {
  const { author, reader, group, post } = await setUpGroup(app);
  await createReply(reader, post, 'We do.');

  await author.call(communityEndpoints.deletePost, { id: post.id });

  expect((await reader.call(communityEndpoints.listThreads, { id: group.id })).items).toMatchObject(
    [{ state: 'deleted' }],
  );
  expect(
    await listBodies(reader, communityEndpoints.listPosts, { id: group.id, parent_id: post.id }),
  ).toEqual(['We do.']);
});

test('a deleted thread without replies leaves the list', async () => {
  const { author, group, post } = await setUpGroup(app);

  await author.call(communityEndpoints.deletePost, { id: post.id });

  expect(await listBodies(author, communityEndpoints.listThreads, { id: group.id })).toEqual([]);
});

test('only the author deletes a post', async () => {
  const { reader, post } = await setUpGroup(app);

  expect((await reader.request(communityEndpoints.deletePost, { id: post.id })).status).toBe(404);
  expect((await app.staff.request(communityEndpoints.deletePost, { id: post.id })).status).toBe(
    404,
  );
});

test('a reply notifies the others in the thread, without its text or author', async () => {
  const { author, reader, group, post } = await setUpGroup(app);

  await createReply(reader, post);

  expect((await readNotifications(app, author))[0]).toMatchObject({
    title: 'There’s a new reply',
    body: 'Someone has replied in a thread that you’re part of, in Youth sport.',
    path: `/community?id=${group.id}&thread=${post.id}`,
  });
  expect(await readNotifications(app, reader)).not.toContainEqual(
    expect.objectContaining({ title: 'There’s a new reply' }),
  );
});
