import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createResource } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const member = await createMember(app);
const { deleteResource, getLibrary, getResource, listResources, updateResource } = libraryEndpoints;
const MEDIA_URL = 'https://media.example.test/talk.mp4';

async function listIds(account, input = {}) {
  return (await account.call(listResources, input)).items.map(({ id }) => id);
}

test('a draft is hidden from members everywhere', async () => {
  const { id } = await createResource(app, { published: undefined, topics: ['Unannounced'] });

  expect((await member.request(getResource, { id })).status).toBe(404);
  expect((await member.request(listResources, { status: 'draft' })).status).toBe(403);
  expect(await listIds(member)).not.toContain(id);
  expect(JSON.stringify(await member.call(getLibrary))).not.toContain('Unannounced');
});

test('publishing moves a draft into the library', async () => {
  const { id } = await createResource(app, { published: false });
  expect(await listIds(app.staff, { status: 'draft' })).toContain(id);

  await app.staff.call(updateResource, { id, published: true });

  expect(await listIds(member, { limit: 1 })).toEqual([id]);
});

test('unpublishing hides a resource again', async () => {
  const { id } = await createResource(app);

  await app.staff.call(updateResource, { id, published: false });

  expect((await member.request(getResource, { id })).status).toBe(404);
});

test('an edit keeps the time of publication and the other fields', async () => {
  const resource = await createResource(app, { topics: ['Strategy'], causes: ['arts'] });

  const edited = await app.staff.call(updateResource, { id: resource.id, title: 'Giving better' });

  expect(edited).toEqual({ ...resource, title: 'Giving better' });
});

test('a deleted resource is a 404', async () => {
  const { id } = await createResource(app);

  await app.staff.call(deleteResource, { id });

  expect((await app.staff.request(getResource, { id })).status).toBe(404);
});

test.each([
  ['body', { body: '' }],
  ['media_url', { kind: 'video' }],
  ['media_url', { kind: 'video', media_url: 'ftp://media.example.test/talk.mp4' }],
  ['causes', { causes: ['no-such-cause'] }],
])('%s is refused when publishing %j', async (fieldName, content) => {
  await expect(createResource(app, content)).rejects.toThrow(`"fields":{"${fieldName}"`);
});

test('search reads the body, and ignores case and accents', async () => {
  const { id } = await createResource(app, { body: 'A visit to the ÉCOLE VERTE.' });

  expect(await listIds(member, { q: 'ecole verte' })).toEqual([id]);
});

test('search takes % as plain text', async () => {
  const { id } = await createResource(app, { title: 'Give 5% a year' });

  expect(await listIds(member, { q: '%' })).toEqual([id]);
});

test('the kind, topic and cause filters combine', async () => {
  const content = { kind: 'case_study', topics: ['Family'], causes: ['sport'] };
  const { id } = await createResource(app, content);
  await createResource(app, { ...content, kind: 'guide' });
  await createResource(app, { ...content, topics: [] });
  await createResource(app, { ...content, causes: [] });

  expect(await listIds(member, { kind: 'case_study', topic: 'Family', cause: 'sport' })).toEqual([
    id,
  ]);
});

describe('with the video flag off', () => {
  let id;
  beforeAll(async () => {
    ({ id } = await createResource(app, { kind: 'video', media_url: MEDIA_URL }));
    await createResource(app, { kind: 'guide', media_url: MEDIA_URL });
    await app.staff.call(flagEndpoints.updateFlags, { video: false });
  });
  afterAll(() => app.staff.call(flagEndpoints.updateFlags, { video: true }));

  test('a member’s request for videos is refused', async () => {
    expect((await member.request(getResource, { id })).body).toEqual({ error: 'feature_off' });
    expect((await member.request(listResources, { kind: 'video' })).body).toEqual({
      error: 'feature_off',
    });
  });

  test('no list holds a video or a media link', async () => {
    expect(await listIds(member)).not.toContain(id);
    expect(JSON.stringify(await member.call(getLibrary))).not.toContain(MEDIA_URL);
  });

  test('staff can still read a video', async () => {
    expect((await app.staff.call(getResource, { id })).media_url).toBe(MEDIA_URL);
  });
});

test('the offline library holds the newest resources that fit in 400,000 characters', async () => {
  const ids = [];
  for (let count = 0; count < 15; count++) {
    ids.unshift((await createResource(app, { body: 'x'.repeat(30_000) })).id);
  }

  const { resources } = await member.call(getLibrary);

  expect(resources.map(({ id }) => id)).toEqual(ids.slice(0, 13));
});
