import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendRefusal } from './handle-error';

function isPageRequest({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return method === 'GET' && !path.startsWith('/api/') && !path.includes('.');
}

/** Serves the exported web app where there is one, and answers `not_found` for everything else. */
export async function serveWebApp(
  server: FastifyInstance,
  webDirectory: string | undefined,
): Promise<void> {
  if (webDirectory) await server.register(fastifyStatic, { root: webDirectory });

  server.setNotFoundHandler((request, reply) =>
    webDirectory && isPageRequest(request)
      ? reply.sendFile('index.html')
      : sendRefusal(reply, { error: 'not_found' }),
  );
}
