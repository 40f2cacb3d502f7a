import cors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { features } from './features/features';
import { buildOpenApiDocument } from './http/build-openapi-document';
import { handleError } from './http/handle-error';
import { createProxyTrust } from './http/proxy-trust';
import { registerRoute } from './http/register-route';
import { addSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/serve-web-app';
import { redactError } from './redact-error';
import type { Services } from './services';

export interface ServerOptions {
  /** The exported web app. */
  webDirectory?: string;
  /** Browser origins that may call the API, beside `config.publicUrl`. */
  extraOrigins?: string[];
  trustedProxyCount?: number;
}

const MAX_BODY_BYTES = 1024 * 1024;

// Fastify's own log lines use this too, such as the one for a download that fails halfway.
function serializeError(error: Error) {
  const { message, stack = '' } = redactError(error);
  return { type: error.name, message, stack };
}

// Many HTTP clients send the JSON content type with every request, also with an empty body.
function acceptEmptyJsonBody(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
}

export async function buildServer(
  services: Services,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const { webDirectory, extraOrigins = [], trustedProxyCount } = options;
  const server = fastify({
    // Request lines are logged at `info`, and would hold client addresses and search terms.
    logger: { level: 'warn', serializers: { err: serializeError } },
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: createProxyTrust(trustedProxyCount),
    frameworkErrors: handleError,
  });
  server.decorateRequest('caller', null);
  server.setErrorHandler(handleError);
  acceptEmptyJsonBody(server);

  server.addHook('onRequest', addSecurityHeaders);
  await server.register(cors, {
    origin: [new URL(services.config.publicUrl).origin, ...extraOrigins],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
  });

  const routes = features.flatMap((feature) => feature.routes);
  for (const route of routes) registerRoute(server, services, route);

  let openApiDocument: object | undefined;
  server.get(
    '/api/openapi.json',
    () => (openApiDocument ??= buildOpenApiDocument(routes.map((route) => route.endpoint))),
  );

  await serveWebApp(server, webDirectory);
  return server;
}
