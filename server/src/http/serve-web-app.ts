import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendRefusal } from './handle-error';

const CONTENT_HASH = /[0-9a-f]{32}/;

function isPageRequest({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return method === 'GET' && !path.startsWith('/api/') && !path.includes('.');
}

// A file with no hash in its name, such as index.html or sw.js, changes with a release.
function setCacheControl(reply: FastifyReply, filePath: string): void {
  const isHashed = CONTENT_HASH.test(basename(filePath));
  reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app where there is one, and answers `not_found` for everything else. */
export async function serveWebApp(
  server: FastifyInstance,
  webDirectory: string | undefined,
): Promise<void> {
  if (webDirectory) {
    await server.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      setHeaders: setCacheControl,
    });
  }

  server.setNotFoundHandler((request, reply) =>
    webDirectory && isPageRequest(request)
      ? reply.sendFile('index.html')
      : sendRefusal(reply, { error: 'not_found' }),
  );
}
