import { checkUserAccess } from '@philanthropy/core/api/access';
import { getEndpointKey, PATH_PARAMETER, type Endpoint } from '@philanthropy/core/api/endpoint';
import { enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { isSecondFactorPending } from '@philanthropy/core/second-factor/state';
import compileSerializer, { type Schema as SerializerSchema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { enforceFlag } from '../db/flags';
import { RenderedJson } from '../db/rendered-json';
import { retryOnDeadlock } from '../db/retry-on-deadlock';
import type { Caller, Services } from '../services';
import { authenticateCaller } from './authenticate';
import { authorizeFund } from './authorize-fund';
import { toJsonSchema } from './json-schema';
import { readIdempotency, readInput } from './read-request';
import type { FileResponse, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

async function admitRequest(
  services: Services,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<void> {
  if (endpoint.access !== 'anyone') {
    request.caller = await authenticateCaller(services, request.headers.authorization);
    if (isSecondFactorPending(request.caller.secondFactor) && !endpoint.allowsPendingSecondFactor) {
      throw new RefusalError({ error: 'second_factor_required' });
    }
    enforceRule(checkUserAccess(request.caller, endpoint.access));
  }
  if (endpoint.flag) await enforceFlag(services.db, endpoint.flag);
}

async function runUseCase(
  services: Services,
  route: Route,
  request: FastifyRequest,
): Promise<unknown> {
  const { endpoint } = route;
  const { caller } = request;
  const input = readInput(endpoint, request);
  if (!caller) return route.handle({ ...services, clientAddress: request.ip }, input);

  const { access } = endpoint;
  const fundId =
    typeof access === 'string'
      ? undefined
      : await authorizeFund(services.db, caller, access, input);
  // The default fund can change, and a replay must not return a record of one that the caller has left.
  const idempotency = readIdempotency(endpoint, request, { ...input, fundId });
  return route.handle({ ...services, caller, idempotency, fundId }, input);
}

function addRoute(server: FastifyInstance, services: Services, route: Route): void {
  const { endpoint } = route;
  if (!endpoint.access) throw new Error(`${getEndpointKey(endpoint)} declares no access`);

  // The serializer writes declared fields only. Compiling it at first use keeps start-up short.
  let serialize: ((output: unknown) => string) | undefined;

  server.route({
    method: endpoint.method,
    url: `/api${endpoint.path.replace(PATH_PARAMETER, ':$1')}`,
    bodyLimit: endpoint.maxUploadBytes,
    // This hook runs before the body is read, so an unauthenticated body is never parsed.
    onRequest: (request) => admitRequest(services, endpoint, request),
    async handler(request, reply) {
      const output = await retryOnDeadlock(() => runUseCase(services, route, request));
      reply.code(endpoint.status ?? 200).header('cache-control', 'no-store');

      if (endpoint.output.contentType) {
        const { fileName, body } = output as FileResponse;
        reply.header(
          'content-disposition',
          `attachment; filename="${encodeURIComponent(fileName)}"`,
        );
        return reply.type(endpoint.output.contentType).send(body);
      }
      reply.type('application/json; charset=utf-8');
      if (output instanceof RenderedJson) return reply.send(output.text);
      serialize ??= compileSerializer(toJsonSchema(endpoint.output) as SerializerSchema);
      return reply.send(serialize(output ?? {}));
    },
  });
}

export function registerRoute(server: FastifyInstance, services: Services, route: Route): void {
  if (!route.endpoint.maxUploadBytes) return addRoute(server, services, route);

  // Body parsers are scoped to a plugin, so no other route accepts raw bytes.
  void server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    addRoute(scope, services, route);
  });
}
