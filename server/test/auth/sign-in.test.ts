import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { DAY_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import jwt from 'jsonwebtoken';
import { beforeEach, expect, test } from 'vitest';
import { extractCode } from '../stand-ins/mailbox';
import { createMember } from '../support/account-factories';
import { createApiClient } from '../support/api-client';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const WRONG_CODE = '00000000';

let email = '';
beforeEach(({ task }) => {
  email = `sign-in${task.id}@example.test`;
  app.clock.advanceTime(MINUTE_MS);
});

async function requestCode() {
  await app.anonymous.call(authEndpoints.requestCode, { email });
  await app.runJobs();
  return extractCode(app.mailer.listMail(email).at(-1));
}

function verifyCode(code, address = email) {
  return app.anonymous.request(authEndpoints.verifyCode, { email: address, code });
}

test('a code gives a signed token with sub and email, and a new user', async () => {
  const { body } = await verifyCode(await requestCode());

  expect(body.user).toMatchObject({ email, status: 'new' });
  expect(jwt.decode(body.token)).toMatchObject({ sub: body.user.id, email });
});

test('an address matches whatever its case and surrounding spaces', async () => {
  expect((await verifyCode(await requestCode(), ` ${email.toUpperCase()} `)).status).toBe(200);
});

test('a code works once', async () => {
  const code = await requestCode();
  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  app.clock.advanceTime(10 * MINUTE_MS);

  expect((await verifyCode(code)).body).toEqual({ error: 'invalid_code' });
});

test('a resend leaves the earlier code valid', async () => {
  const firstCode = await requestCode();
  await requestCode();

  expect((await verifyCode(firstCode)).status).toBe(200);
});

test('of 20 simultaneous wrong attempts, 5 are checked and the rest are locked out', async () => {
  await requestCode();
  const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(WRONG_CODE)));

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
  expect(responses.filter(({ body }) => body.error === 'locked')).toHaveLength(15);
});

test('a resend does not reset the count of wrong attempts', async () => {
  for (let index = 0; index < 4; index++) await verifyCode(WRONG_CODE);
  const code = await requestCode();
  await verifyCode(WRONG_CODE);

  const response = await verifyCode(code);
  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(14 * 60);
});

test('a lockout ends after 15 minutes', async () => {
  for (let index = 0; index < 5; index++) await verifyCode(WRONG_CODE);
  app.clock.advanceTime(15 * MINUTE_MS);

  expect((await verifyCode(await requestCode())).status).toBe(200);
});

test('a lockout ends no existing session', async () => {
  const member = await createMember(app, { email });
  for (let index = 0; index < 5; index++) await verifyCode(WRONG_CODE);

  expect((await member.request(authEndpoints.getCurrentUser)).status).toBe(200);
});

test('a sixth unused code in 15 minutes is refused', async () => {
  for (let index = 0; index < 5; index++) await requestCode();

  expect((await app.anonymous.request(authEndpoints.requestCode, { email })).body.error).toBe(
    'rate_limited',
  );
});

test('a client address gets 120 sign-in requests a minute', async () => {
  const responses = await Promise.all(
    Array.from({ length: 121 }, (_, index) => verifyCode(WRONG_CODE, `${index}${email}`)),
  );

  expect(responses.filter(({ body }) => body.error === 'rate_limited')).toHaveLength(1);
});

test('neither the code nor the address is readable in the database while the mail is queued', async () => {
  await app.anonymous.call(authEndpoints.requestCode, { email });
  const { rows } = await app.pool.query(
    'SELECT payload::text AS stored FROM graphile_worker._private_jobs UNION ALL SELECT codes::text FROM sign_in_codes codes',
  );
  await app.runJobs();

  const storedText = JSON.stringify(rows);
  expect(storedText).toContain('encrypted_mail');
  expect(storedText).not.toContain(extractCode(app.mailer.listMail(email)[0]));
  expect(storedText).not.toContain(email);
});

test('a token expires after 30 days', async () => {
  const { body } = await verifyCode(await requestCode());
  app.clock.advanceTime(30 * DAY_MS);

  expect(
    (await createApiClient(app.server, body.token).request(authEndpoints.getCurrentUser)).status,
  ).toBe(401);
});

test('a token signed with another secret is refused', async () => {
  const member = await createMember(app);
  const forgedToken = jwt.sign(jwt.decode(member.token), 'another-secret');

  expect(
    (await createApiClient(app.server, forgedToken).request(authEndpoints.getCurrentUser)).status,
  ).toBe(401);
});

test('sign-out holds from the next request', async () => {
  const member = await createMember(app);
  await member.call(authEndpoints.signOut);

  expect((await member.request(authEndpoints.getCurrentUser)).status).toBe(401);
});
