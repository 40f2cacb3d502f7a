import { randomUUID } from 'node:crypto';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { expect, test } from 'vitest';
import { createApplicant, createMember } from '../support/account-factories';
import { createGroup, createReply } from '../support/community-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';
import { setUpGroup } from './set-up-group';

const app = await setUpTestApp();

test('a member lists only their own groups, by name', async () => {
  const member = await createMember(app);
  await createGroup(app, [member], { name: 'Music' });
  await createGroup(app, [], { name: 'Film' });
  await createGroup(app, [member], { name: 'Dance' });

  expect(
    (await member.call(communityEndpoints.listMyGroups)).items.map(({ name }) => name),
  ).toEqual(['Dance', 'Music']);
});

test('a group member cannot list the other members', async () => {
  const { reader, group } = await setUpGroup(app);

  expect(
    (await reader.request(communityStaffEndpoints.listGroupMembers, { id: group.id })).status,
  ).toBe(403);
});

test('a group takes only approved members', async () => {
  await expect(createGroup(app, [await createApplicant(app)])).rejects.toThrow('member_ids');
  await expect(createGroup(app, [{ id: randomUUID() }])).rejects.toThrow('member_ids');
});

test('adding a member twice notifies them once', async () => {
  const { reader, group } = await setUpGroup(app);

  await app.staff.call(communityStaffEndpoints.addGroupMembers, {
    id: group.id,
    member_ids: [reader.id],
  });

  const notifications = await readNotifications(app, reader);
  expect(notifications.filter(({ category }) => category === 'community')).toMatchObject([
    { title: 'You’ve been added to a group' },
  ]);
});

test('a removed member loses access from the next request', async () => {
  const { reader, group, post } = await setUpGroup(app);

  await app.staff.call(communityStaffEndpoints.removeGroupMember, {
    id: group.id,
    user_id: reader.id,
  });

  expect((await reader.request(communityEndpoints.getPost, { id: post.id })).status).toBe(404);
});

test('a member leaves a group', async () => {
  const { author, reader, group } = await setUpGroup(app);

  await reader.call(communityEndpoints.leaveGroup, { id: group.id });

  expect(
    (await app.staff.call(communityStaffEndpoints.listGroupMembers, { id: group.id })).items,
  ).toMatchObject([{ id: author.id }]);
});

test.each([[{}], [{ name: 'Renamed' }]])(
  'the edit %j changes only the fields that it names',
  async (changes) => {
    const group = await createGroup(app, []);

    expect(
      await app.staff.call(communityStaffEndpoints.updateGroup, { id: group.id, ...changes }),
    ).toEqual({ ...group, ...changes });
  },
);

test('deleting a group deletes its posts', async () => {
  const { reader, group, post } = await setUpGroup(app);
  await createReply(reader, post);
  await reader.call(communityEndpoints.reportPost, { id: post.id, reason: 'Off topic' });

  await app.staff.call(communityStaffEndpoints.deleteGroup, { id: group.id });

  expect(
    await app.db.selectFrom('posts').select('id').where('group_id', '=', group.id).execute(),
  ).toEqual([]);
});

test.each(['getGroup', 'updateGroup', 'deleteGroup', 'listGroupMembers', 'getModeratedPost'])(
  '%s is a 404 for an unknown ID',
  async (endpointName) => {
    expect(
      (await app.staff.request(communityStaffEndpoints[endpointName], { id: randomUUID() })).status,
    ).toBe(404);
  },
);
