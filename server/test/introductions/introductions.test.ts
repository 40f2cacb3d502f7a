import { randomUUID } from 'node:crypto';
import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createGroup, createIntroduction, createPost } from '../support/community-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { acceptIntroduction, declineIntroduction, getMyIntroduction } = introductionEndpoints;

async function setUpIntroduction() {
  const athlete = await createMember(app, { display_name: 'Ada Athlete' });
  const singer = await createMember(app, {
    display_name: 'Sol Singer',
    sector: 'Music',
    region: 'Caribbean',
  });
  const { id } = await createIntroduction(app, athlete, singer, 'You both fund coaches.');
  return { athlete, singer, id };
}

async function blockMember(blocker, blocked) {
  const post = await createPost(blocked, await createGroup(app, [blocker, blocked]));
  await blocker.call(communityEndpoints.blockAuthor, { post_id: post.id });
}

test('a proposal shows only the note and the sector and region of the other', async () => {
  const { athlete, id } = await setUpIntroduction();

  expect((await athlete.call(introductionEndpoints.listMyIntroductions)).items).toEqual([
    {
      id,
      note: 'You both fund coaches.',
      created_at: expect.any(String),
      status: 'proposed',
      has_my_consent: false,
      other_sector: 'Music',
      other_region: 'Caribbean',
      other_name: null,
      other_email: null,
    },
  ]);
});

test('the consent of one person changes nothing for the other', async () => {
  const { athlete, singer, id } = await setUpIntroduction();
  const expected = await singer.call(getMyIntroduction, { id });

  await athlete.call(acceptIntroduction, { id });

  expect(await singer.call(getMyIntroduction, { id })).toEqual(expected);
});

test('accepting twice does not count as two consents', async () => {
  const { athlete, id } = await setUpIntroduction();
  await athlete.call(acceptIntroduction, { id });

  expect(await athlete.call(acceptIntroduction, { id })).toMatchObject({
    status: 'proposed',
    other_name: null,
  });
});

test('two simultaneous consents share the names and addresses', async () => {
  const { athlete, singer, id } = await setUpIntroduction();

  await Promise.all([athlete, singer].map((party) => party.call(acceptIntroduction, { id })));

  expect(await athlete.call(getMyIntroduction, { id })).toMatchObject({
    status: 'accepted',
    other_name: 'Sol Singer',
    other_email: singer.email,
  });
});

test('a decline shows as closed, without a name', async () => {
  const { athlete, singer, id } = await setUpIntroduction();
  await athlete.call(acceptIntroduction, { id });

  await singer.call(declineIntroduction, { id });

  expect(await athlete.call(getMyIntroduction, { id })).toMatchObject({
    status: 'closed',
    other_name: null,
    other_email: null,
  });
});

test('a withdrawn introduction cannot be accepted', async () => {
  const { athlete, id } = await setUpIntroduction();

  await app.staff.call(introductionEndpoints.withdrawIntroduction, { id });

  expect((await athlete.request(acceptIntroduction, { id })).body).toEqual({
    error: 'invalid_transition',
    status: 'closed',
  });
});

test.each(['getMyIntroduction', 'acceptIntroduction', 'declineIntroduction'])(
  '%s is a 404 for a third person, staff included',
  async (endpointName) => {
    const { id } = await setUpIntroduction();

    expect((await app.staff.request(introductionEndpoints[endpointName], { id })).status).toBe(404);
  },
);

test('a pair has one open introduction, in either order', async () => {
  const { athlete, singer } = await setUpIntroduction();

  await expect(createIntroduction(app, singer, athlete)).rejects.toThrow('already_introduced');
});

test('an introduction needs two different approved members', async () => {
  const member = await createMember(app);

  await expect(createIntroduction(app, member, member)).rejects.toThrow('two different');
  await expect(createIntroduction(app, member, { id: randomUUID() })).rejects.toThrow(
    'approved members',
  );
});

test('a member is not introduced to someone whom they blocked', async () => {
  const [blocker, blocked] = [await createMember(app), await createMember(app)];
  await blockMember(blocker, blocked);

  await expect(createIntroduction(app, blocked, blocker)).rejects.toThrow('cannot_introduce');
});

test('a block made after the proposal stops the names from being shared', async () => {
  const { athlete, singer, id } = await setUpIntroduction();
  await athlete.call(acceptIntroduction, { id });
  await blockMember(athlete, singer);

  expect(await singer.call(acceptIntroduction, { id })).toMatchObject({
    status: 'closed',
    other_email: null,
  });
});

test('both are notified of the proposal and of the acceptance', async () => {
  const { athlete, singer, id } = await setUpIntroduction();
  await athlete.call(acceptIntroduction, { id });
  await singer.call(acceptIntroduction, { id });

  for (const party of [athlete, singer]) {
    const titles = (await readNotifications(app, party)).map(({ title }) => title);
    expect(titles.slice(0, 2)).toEqual([
      'You’ve been introduced',
      'We’d like to introduce you to someone',
    ]);
  }
});
