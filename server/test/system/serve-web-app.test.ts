import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { serveWebApp } from '../../src/http/serve-web-app';

const SCRIPT_NAME = 'entry-0123456789abcdef0123456789abcdef.js';
const FILE_NAMES = ['index.html', 'sw.js', SCRIPT_NAME, `${SCRIPT_NAME}.br`, `${SCRIPT_NAME}.gz`];

const server = fastify();

beforeAll(async () => {
  const webDirectory = await mkdtemp(join(tmpdir(), 'web-export-'));
  for (const name of FILE_NAMES) await writeFile(join(webDirectory, name), name);
  await serveWebApp(server, webDirectory);
  return () => rm(webDirectory, { recursive: true });
});

function requestFile(url: string, acceptedEncodings = 'gzip, br') {
  return server.inject({ url, headers: { 'accept-encoding': acceptedEncodings } });
}

test.each([
  ['gzip, deflate, br', `${SCRIPT_NAME}.br`],
  ['gzip, deflate', `${SCRIPT_NAME}.gz`],
  ['identity', SCRIPT_NAME],
])('a client that accepts "%s" gets %s', async (acceptedEncodings, expectedFileName) => {
  const response = await requestFile(`/${SCRIPT_NAME}`, acceptedEncodings);
  expect(response.body).toBe(expectedFileName);
});

test('a hashed file is cached as immutable', async () => {
  const response = await requestFile(`/${SCRIPT_NAME}`);
  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['/', 'index.html'],
  ['/staff/grants', 'index.html'],
  ['/sw.js', 'sw.js'],
])('%s serves %s, to be revalidated at every use', async (url, expectedFileName) => {
  const { body, headers } = await requestFile(url);
  expect([body, headers['cache-control']]).toEqual([expectedFileName, 'no-cache']);
});

test('a hashed file of an earlier release is an uncached 404', async () => {
  const { statusCode, headers } = await requestFile(`/entry-${'f'.repeat(32)}.js`);
  expect(headers['cache-control'] ?? '').not.toContain('immutable');
  expect(statusCode).toBe(404);
});
