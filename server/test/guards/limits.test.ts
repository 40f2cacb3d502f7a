import { afterAll, describe, expect, test } from 'vitest';
import { buildServer } from '../../src/build-server';
import { createMember } from '../support/account-factories';
import { createGroup } from '../support/community-factories';
import { createFund } from '../support/giving-factories';
import {
  buildProductionSettings,
  killServer,
  startProductionServer,
  startSmtpServer,
} from '../support/processes';
import {
  buildRawRequest,
  fetchRawRequest,
  type RawInput,
  type RawRequest,
} from '../support/raw-request';
import { setUpTestApp } from '../support/set-up-test-app';

// Two processes on one database, with the default settings. The test acts as their proxy.
const app = await setUpTestApp();
const smtp = await startSmtpServer();
afterAll(() => smtp.stop());
const secondServer = await startProductionServer(
  buildProductionSettings(app.databaseUrl, smtp.url),
);
afterAll(() => killServer(secondServer));
const origins = [await app.server.listen({ host: '127.0.0.1', port: 0 }), secondServer.url];

const MEBIBYTE = 2 ** 20;

function buildForwardedRequest(key: string, input: RawInput, forwardedFor: string): RawRequest {
  const request = buildRawRequest(key, input);
  return { ...request, headers: { ...request.headers, 'x-forwarded-for': forwardedFor } };
}

/** Alternates between the servers until one answers 429. */
async function sendUntilLimited(buildRequest: (index: number) => RawRequest) {
  for (let index = 0; index < 200; index += 1) {
    const response = await fetchRawRequest(String(origins[index % 2]), buildRequest(index));
    const { error } = (await response.json()) as { error?: string };
    if (response.status === 429) {
      const retryAfterMinutes = Math.ceil(Number(response.headers.get('retry-after')) / 60);
      return { admittedCount: index, error, retryAfterMinutes };
    }
  }
  throw new Error('200 requests met no limit');
}

describe('across two servers', () => {
  test('an e-mail address gets 5 unused codes in 15 minutes, whichever clients ask', async () => {
    const result = await sendUntilLimited((index) =>
      buildForwardedRequest('POST /auth/code', { email: 'codes@example.test' }, `192.0.2.${index}`),
    );

    expect(result).toEqual({ admittedCount: 5, error: 'rate_limited', retryAfterMinutes: 15 });
  });

  test('5 wrong codes lock an e-mail address for 15 minutes', async () => {
    const input = { email: 'locked@example.test', code: '00000000' };
    const result = await sendUntilLimited((index) =>
      buildForwardedRequest('POST /auth/verify', input, `192.0.2.${index}`),
    );

    expect(result).toEqual({ admittedCount: 5, error: 'locked', retryAfterMinutes: 15 });
  });

  test('a client gets 120 sign-in requests a minute, whatever it adds to X-Forwarded-For', async () => {
    const result = await sendUntilLimited((index) =>
      buildForwardedRequest(
        'POST /auth/code',
        { email: `${index}@example.test` },
        `192.0.2.${index}, 198.51.100.1`,
      ),
    );

    expect(result).toEqual({ admittedCount: 120, error: 'rate_limited', retryAfterMinutes: 1 });
  });

  test('a user gets 30 posts a minute', async () => {
    const member = await createMember(app);
    const { id } = await createGroup(app, [member]);
    const result = await sendUntilLimited(() =>
      buildRawRequest('POST /groups/{id}/posts', { id, body: 'Hello' }, member.token),
    );

    expect(result).toEqual({ admittedCount: 30, error: 'rate_limited', retryAfterMinutes: 1 });
  });

  test('a fund gets 50 invitations a day', async () => {
    const { id, owner } = await createFund(app);
    const result = await sendUntilLimited((index) =>
      buildRawRequest(
        'POST /funds/{id}/delegates',
        { id, email: `${index}@example.test`, role: 'view' },
        owner.token,
      ),
    );

    expect(result).toEqual({
      admittedCount: 50,
      error: 'rate_limited',
      retryAfterMinutes: 24 * 60,
    });
  });
});

test.each([
  { trustedProxyCount: undefined, peer: '127.0.0.1', expected: '192.0.2.3' },
  { trustedProxyCount: undefined, peer: '::ffff:127.0.0.1', expected: '192.0.2.3' },
  { trustedProxyCount: undefined, peer: '::1', expected: '192.0.2.3' },
  { trustedProxyCount: undefined, peer: '203.0.113.1', expected: '203.0.113.1' },
  { trustedProxyCount: 0, peer: '127.0.0.1', expected: '127.0.0.1' },
  { trustedProxyCount: 2, peer: '203.0.113.1', expected: '192.0.2.2' },
])(
  'with trustedProxyCount $trustedProxyCount, the client behind $peer is $expected',
  async ({ trustedProxyCount, peer, expected }) => {
    const server = await buildServer(app, { trustedProxyCount });
    server.get('/client-address', (request) => request.ip);

    const response = await server.inject({
      url: '/client-address',
      remoteAddress: peer,
      headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2, 192.0.2.3' },
    });

    expect(response.body).toBe(expected);
  },
);

test.each([
  [MEBIBYTE, 200],
  [MEBIBYTE + 1, 413],
])('a JSON body of %d bytes is a %d', async (byteCount, expected) => {
  const request = buildRawRequest('PATCH /flags', {}, app.staff.token);

  const response = await app.server.inject({ ...request, body: '{}'.padEnd(byteCount) });

  expect(response.statusCode).toBe(expected);
});

test('an upload over 50 MiB is a 413', async () => {
  const input = { kind: 'nonprofits', file: Buffer.alloc(50 * MEBIBYTE + 1) };

  const response = await app.server.inject(
    buildRawRequest('POST /imports', input, app.staff.token),
  );

  expect([response.statusCode, response.json()]).toEqual([413, { error: 'too_large' }]);
});
