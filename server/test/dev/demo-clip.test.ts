import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_CLIP_PATH, serveDemoClip, updateDemoClipUrl } from '../../dev/serve-demo-clip';
import { buildServer } from '../../src/build-server';
import { createResource } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

test('the dev server answers a range request for the clip, from any origin', async () => {
  const server = await buildServer(app);
  onTestFinished(() => server.close());
  await serveDemoClip(server);

  const response = await server.inject({ url: DEMO_CLIP_PATH, headers: { range: 'bytes=4-7' } });

  expect(response.statusCode).toBe(206);
  expect(response.body).toBe('ftyp');
  expect(response.headers['cross-origin-resource-policy']).toBe('cross-origin');
});

test('the production server does not serve the clip', async () => {
  expect((await app.server.inject(DEMO_CLIP_PATH)).statusCode).toBe(404);
});

test('the clip’s URL follows the address of the dev server', async () => {
  const media_url = `http://localhost:8081${DEMO_CLIP_PATH}`;
  const { id } = await createResource(app, { kind: 'video', media_url });

  await updateDemoClipUrl(app.db, 'http://localhost:4100');

  const resource = await app.staff.call(libraryEndpoints.getResource, { id });
  expect(resource.media_url).toBe(`http://localhost:4100${DEMO_CLIP_PATH}`);
});
