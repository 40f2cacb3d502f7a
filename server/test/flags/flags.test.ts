import { randomUUID } from 'node:crypto';
import { getEndpointKey, getPathParameterNames } from '@philanthropy/core/api/endpoint';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { DEFAULT_FLAGS, flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { afterEach, expect, test } from 'vitest';
import { features } from '../../src/features/features';
import { setUpGroup } from '../community/set-up-group';
import { createMember, createStaff } from '../support/account-factories';
import { createGroup, createPost } from '../support/community-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function setFlags(changes) {
  return app.staff.call(flagEndpoints.updateFlags, changes);
}

afterEach(() => setFlags(DEFAULT_FLAGS));

test('all flags start on, and anyone can read them', async () => {
  expect(await app.anonymous.call(flagEndpoints.getFlags)).toEqual({
    community: true,
    pools: true,
    video: true,
  });
});

test('switching one flag leaves the others', async () => {
  expect(await setFlags({ video: false })).toEqual({ community: true, pools: true, video: false });
});

test('neither a member nor an auditor can switch a flag', async () => {
  for (const account of [await createMember(app), await createStaff(app, { role: 'auditor' })]) {
    expect((await account.request(flagEndpoints.updateFlags, { pools: false })).status).toBe(403);
  }
});

const flaggedEndpoints = features
  .flatMap((feature) => feature.routes)
  .filter(({ endpoint }) => endpoint.flag)
  .map(({ endpoint }) => [getEndpointKey(endpoint), endpoint.flag, endpoint]);

test.each(flaggedEndpoints)('%s is refused while %s is off', async (_key, flag, endpoint) => {
  const input = Object.fromEntries(
    getPathParameterNames(endpoint).map((name) => [name, randomUUID()]),
  );
  await setFlags({ [flag]: false });

  expect(await app.staff.request(endpoint, input)).toMatchObject({
    status: 403,
    body: { error: 'feature_off' },
  });
});

test('a member cannot post while Community is off', async () => {
  const { author, group } = await setUpGroup(app);
  await setFlags({ community: false });

  await expect(createPost(author, group)).rejects.toThrow('feature_off');
});

test('posts are back when Community is switched on again', async () => {
  const { reader, post } = await setUpGroup(app);
  await setFlags({ community: false });

  await setFlags({ community: true });

  expect((await reader.call(communityEndpoints.getPost, { id: post.id })).body).toBe(post.body);
});

test('staff still moderate while Community is off', async () => {
  const { post } = await setUpGroup(app);
  await setFlags({ community: false });

  expect(
    (await app.staff.call(communityStaffEndpoints.moderatePost, { id: post.id, hidden: true }))
      .hidden,
  ).toBe(true);
});

test('a group that staff prepare while Community is off notifies no one', async () => {
  const member = await createMember(app);
  await app.staff.call(flagEndpoints.updateFlags, { community: false });
  await createGroup(app, [member]);

  expect(await readNotifications(app, member)).toMatchObject([{ category: 'account' }]);
  expect(app.mailer.listMail(member.email)).toHaveLength(1);
});
