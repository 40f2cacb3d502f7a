import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { buildServer } from '../../src/build-server';
import type { CallerKind } from './fixture/callers';
import { getResult } from './fixture/sandbox';
import { setUpFixture } from './fixture/set-up-fixture';

const { app, calls, callers, sendRequests } = await setUpFixture();
const callerKinds = Object.keys(callers) as CallerKind[];

/** Asks Fastify, so a route that bypasses the endpoint declarations is found too. */
async function listRegisteredRoutes(): Promise<string[]> {
  const keys = new Set<string>();
  function recordRoutes(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify serves HEAD through the hooks and the handler of GET.
      keys.add(`${method === 'HEAD' ? 'GET' : method} ${url.replace(/:(\w+)/g, '{$1}')}`);
    });
  }
  subscribe('fastify.initialization', recordRoutes);
  const server = await buildServer(app);
  unsubscribe('fastify.initialization', recordRoutes);
  await server.ready();
  await server.close();
  return [...keys];
}

test('every route is listed in a call table under fixture/', async () => {
  const corsPreflight = 'OPTIONS *';
  const expected = [corsPreflight, ...calls.map(({ key }) => key.replace(' ', ' /api'))];

  expect((await listRegisteredRoutes()).sort()).toEqual(expected.sort());
});

test('only five calls outside /public/ need no token', () => {
  const openCalls = calls.filter(
    ({ key, audience }) => audience.noToken === 'ok' && !key.includes(' /public/'),
  );

  expect(openCalls.map(({ key }) => key)).toEqual([
    'GET /health',
    'GET /openapi.json',
    'GET /flags',
    'POST /auth/code',
    'POST /auth/verify',
  ]);
});

for (const { key, audience, buildRequest } of calls) {
  test(`${key} admits its audience, and changes nothing for other callers`, async () => {
    const { responses, changedTables } = await sendRequests(
      callerKinds.map((kind) => buildRequest(kind)),
    );
    const results = responses.map((response, index) => [callerKinds[index], getResult(response)]);

    expect(Object.fromEntries(results)).toEqual(audience);
    expect(changedTables).toEqual([]);
  });
}

test('a grant that awaits its owner is a 404 to staff at every endpoint', async () => {
  const grant = await app.db
    .selectFrom('grants')
    .select('id')
    .where('status', '=', 'awaiting_owner')
    .executeTakeFirstOrThrow();
  const grantCalls = calls.filter(({ key }) => key.includes(' /grants/{id}'));

  const { responses } = await sendRequests(
    grantCalls.map((call) => call.buildRequest('staff', grant)),
  );

  const otherCalls = grantCalls.filter((_, index) => responses[index]?.statusCode !== 404);
  expect(otherCalls.map(({ key }) => key)).toEqual([]);
});
