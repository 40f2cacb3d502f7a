import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../src/db/connect';

const MEDIA_PREFIX = '/demo-media/';
export const DEMO_CLIP_PATH = `${MEDIA_PREFIX}how-a-grant-works.mp4`;

/** Stands in for a video host. It answers range requests, without which iOS does not play. */
export async function serveDemoClip(server: FastifyInstance): Promise<void> {
  await server.register(async (scope) => {
    // In development the app has another origin, which the API's default policy would block.
    scope.addHook('onSend', async (_request, reply) => {
      reply.header('cross-origin-resource-policy', 'cross-origin');
    });
    await scope.register(fastifyStatic, {
      root: fileURLToPath(new URL('media', import.meta.url)),
      prefix: MEDIA_PREFIX,
      decorateReply: false,
    });
  });
}

/** The demo is seeded once, but `serverUrl` changes with PORT and --lan. */
export async function updateDemoClipUrl(db: Database, serverUrl: string): Promise<void> {
  await db
    .updateTable('resources')
    .set({ media_url: serverUrl + DEMO_CLIP_PATH })
    .where('media_url', 'like', `%${DEMO_CLIP_PATH}`)
    .execute();
}
