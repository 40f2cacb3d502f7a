import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { expect, test } from 'vitest';
import { createMember, signIn } from '../support/account-factories';
import {
  enrolSecondFactor,
  generateAuthenticatorCode,
  TOTP_PERIOD_MS,
} from '../support/authenticator';
import { readNotifications } from '../support/read-notifications';
import { findColumnsContaining } from '../support/search-database';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const WRONG_CODE = 'AAAA-AAAA-AAAA-AAAA';

async function createEnrolledMember() {
  const member = await createMember(app);
  return { member, ...(await enrolSecondFactor(app, member)) };
}

async function verifyInNewSession(member, code) {
  const session = await signIn(app, member.email);
  return session.request(secondFactorEndpoints.verifySecondFactor, { code });
}

async function verifyConcurrently(member, code, attemptCount) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => verifyInNewSession(member, code)),
  );
  return responses.map(({ status }) => status).sort();
}

test('the test vector of RFC 6238 verifies a session', async () => {
  const { member } = await createEnrolledMember();
  await app.db
    .updateTable('second_factors')
    .set({
      encrypted_secret: app.cipher.encryptText('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'),
      last_used_counter: 0,
    })
    .where('user_id', '=', member.id)
    .execute();
  app.clock.setTime('2033-05-18T03:33:20Z');
  const session = await signIn(app, member.email);

  await session.call(secondFactorEndpoints.verifySecondFactor, { code: '279037' });

  expect((await session.call(authEndpoints.getCurrentUser)).second_factor).toBe('verified');
});

test('an unconfirmed enrolment leaves the second factor off', async () => {
  const member = await createMember(app);

  await member.call(secondFactorEndpoints.startEnrolment);

  expect((await member.call(authEndpoints.getCurrentUser)).second_factor).toBe('off');
});

test('neither the secret nor a recovery code is readable in the database', async () => {
  const { secret, recoveryCodes } = await createEnrolledMember();

  for (const text of [secret, recoveryCodes[0], recoveryCodes[0].replaceAll('-', '')]) {
    expect(await findColumnsContaining(app.db, text)).toEqual([]);
  }
});

test('an authenticator code works once among simultaneous attempts', async () => {
  const { member, secret } = await createEnrolledMember();

  expect(await verifyConcurrently(member, generateAuthenticatorCode(app, secret), 4)).toEqual([
    200, 401, 401, 401,
  ]);
});

test('a recovery code works once among simultaneous attempts', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();

  expect(await verifyConcurrently(member, recoveryCodes[0], 4)).toEqual([200, 401, 401, 401]);
  expect((await member.call(secondFactorEndpoints.getSecondFactor)).recovery_code_count).toBe(9);
});

test('a recovery code is accepted in lower case and without hyphens', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();

  expect(
    (await verifyInNewSession(member, recoveryCodes[0].toLowerCase().replaceAll('-', ''))).status,
  ).toBe(200);
});

test('a recovery code is accepted with 0 typed for O and 1 for I', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();

  for (const code of recoveryCodes) {
    expect(
      (await verifyInNewSession(member, code.replaceAll('O', '0').replaceAll('I', '1'))).status,
    ).toBe(200);
  }
});

test('the recovery code of another member is refused', async () => {
  const { member } = await createEnrolledMember();
  const { recoveryCodes } = await createEnrolledMember();

  expect((await verifyInNewSession(member, recoveryCodes[0])).status).toBe(401);
});

test.each([
  [1, 200],
  [4, 401],
])('a code from %i periods ahead gets %i', async (periodCount, expected) => {
  const { member, secret } = await createEnrolledMember();
  const code = generateAuthenticatorCode(app, secret, periodCount * TOTP_PERIOD_MS);

  expect((await verifyInNewSession(member, code)).status).toBe(expected);
});

test('of 8 simultaneous wrong codes from different sessions, 5 are checked', async () => {
  const { member } = await createEnrolledMember();

  expect(await verifyConcurrently(member, WRONG_CODE, 8)).toEqual([
    401, 401, 401, 401, 401, 429, 429, 429,
  ]);
});

test('a lockout refuses the right code for 15 minutes', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();
  await verifyConcurrently(member, WRONG_CODE, 5);

  expect((await verifyInNewSession(member, recoveryCodes[0])).body.error).toBe('locked');
  app.clock.advanceTime(15 * MINUTE_MS);
  expect((await verifyInNewSession(member, recoveryCodes[0])).status).toBe(200);
});

test('the second lockout lasts 30 minutes', async () => {
  const { member } = await createEnrolledMember();
  await verifyConcurrently(member, WRONG_CODE, 5);
  app.clock.advanceTime(15 * MINUTE_MS);
  await verifyConcurrently(member, WRONG_CODE, 5);

  const { body } = await verifyInNewSession(member, WRONG_CODE);

  expect(Math.ceil(body.retry_after_seconds / 60)).toBe(30);
});

test('renewing the recovery codes voids the earlier ones', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();

  const renewed = await member.call(secondFactorEndpoints.renewRecoveryCodes, {
    code: recoveryCodes[0],
  });

  expect((await verifyInNewSession(member, recoveryCodes[1])).status).toBe(401);
  expect((await verifyInNewSession(member, renewed.recovery_codes[0])).status).toBe(200);
});

test('removing the second factor needs a right code', async () => {
  const { member } = await createEnrolledMember();

  expect(
    (await member.request(secondFactorEndpoints.removeSecondFactor, { code: WRONG_CODE })).status,
  ).toBe(401);
  expect((await member.call(secondFactorEndpoints.getSecondFactor)).is_enrolled).toBe(true);
});

test('removing the second factor ends a session that never gave its code', async () => {
  const { member, recoveryCodes } = await createEnrolledMember();
  const pendingSession = await signIn(app, member.email);

  await member.call(secondFactorEndpoints.removeSecondFactor, { code: recoveryCodes[0] });

  expect((await pendingSession.request(authEndpoints.getCurrentUser)).status).toBe(401);
});

test('a member is notified when the second factor is turned on', async () => {
  const { member } = await createEnrolledMember();

  expect((await readNotifications(app, member))[0].title).toBe('Two-step sign-in is on');
});
