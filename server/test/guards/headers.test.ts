import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildRawRequest } from '../support/raw-request';
import { setUpTestApp } from '../support/set-up-test-app';

const webDirectory = await mkdtemp(join(tmpdir(), 'philanthropy-web-'));
await writeFile(join(webDirectory, 'index.html'), '<!doctype html>');
afterAll(() => rm(webDirectory, { recursive: true }));
const app = await setUpTestApp({ webDirectory });

const API_POLICY = "default-src 'none';frame-ancestors 'none'";
const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' https:",
  "connect-src 'self'",
  "font-src 'self'",
  "manifest-src 'self'",
  "worker-src 'self'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join(';');

test.each([
  ['/', PAGE_POLICY],
  ['/fund', PAGE_POLICY],
  ['/api/health', API_POLICY],
  ['/api/me', API_POLICY],
  ['/api/nothing', API_POLICY],
])('%s has the security headers', async (url, expectedPolicy) => {
  expect((await app.server.inject(url)).headers).toMatchObject({
    'content-security-policy': expectedPolicy,
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
  });
});

test.each([
  ['an answer', 'GET /me'],
  ['a download', 'GET /audit-log.csv'],
  ['a refusal', 'GET /fund'],
])('no cache may store %s', async (_description, key) => {
  const { headers } = await app.server.inject(buildRawRequest(key, {}, app.staff.token));

  expect(headers['cache-control']).toBe('no-store');
});

test.each([
  ['https://members.example.test', 'https://members.example.test'],
  ['https://elsewhere.example.test', undefined],
])('a page at %s gets the allowed origin %s', async (origin, expected) => {
  const { headers } = await app.server.inject({ url: '/api/flags', headers: { origin } });

  expect(headers['access-control-allow-origin']).toBe(expected);
});

test.each([
  '/%00',
  '/%E0%A4%A',
  '/api/grants/%ED%A0%80',
  `/api/grants/${'a'.repeat(500)}`,
  `/${'a'.repeat(500)}.js`,
])('the malformed URL %# is refused', async (url) => {
  expect((await app.server.inject(url)).statusCode).toBeOneOf([400, 404]);
});
