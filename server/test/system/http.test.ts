import { expect, test } from 'vitest';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function postText(url, payload) {
  return app.server.inject({
    method: 'POST',
    url,
    payload,
    headers: { 'content-type': 'application/json' },
  });
}

test('the token is checked before the input', async () => {
  expect((await postText('/api/grants', '{broken')).statusCode).toBe(401);
});

test.each(['{broken', '[]', '"text"', '{"__proto__":{}}'])(
  'the body %s is a 400',
  async (payload) => {
    expect((await postText('/api/auth/code', payload)).json().error).toBe('invalid_input');
  },
);

test('a body over 1 MiB is a 413', async () => {
  expect(
    (await postText('/api/auth/code', JSON.stringify({ email: 'x'.repeat(2 ** 20) }))).statusCode,
  ).toBe(413);
});

test('an unknown API path is not_found', async () => {
  expect((await app.server.inject('/api/nothing')).json()).toEqual({ error: 'not_found' });
});

test('the OpenAPI document splits an input into path and body', async () => {
  const operation = (await app.server.inject('/api/openapi.json')).json().paths['/grants/{id}']
    .patch;

  expect(operation.parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
  expect(operation.requestBody.content['application/json'].schema.required).toEqual(['status']);
});
