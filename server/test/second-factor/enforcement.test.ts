import { randomUUID } from 'node:crypto';
import { getEndpointKey, getPathParameterNames } from '@philanthropy/core/api/endpoint';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { queueEndpoints } from '@philanthropy/core/queues/endpoints';
import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { expect, test } from 'vitest';
import { features } from '../../src/features/features';
import { authenticateToken } from '../../src/http/authenticate';
import { extractCode } from '../stand-ins/mailbox';
import { createApplicant, createStaff, signIn } from '../support/account-factories';
import { enrolSecondFactor, generateAuthenticatorCode } from '../support/authenticator';
import { runAdminCommand } from '../support/processes';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { staffSecondFactor: 'required' } });

const OPEN_WHILE_PENDING = [
  'GET /me',
  'GET /second-factor',
  'POST /auth/sign-out',
  'POST /second-factor/enrolment',
  'POST /second-factor/enrolment/confirm',
  'POST /second-factor/verify',
];

/** Calls every endpoint that takes a token, each with a new session of `email`. */
async function listAdmittedEndpoints(email) {
  const admittedKeys = [];
  for (const { endpoint } of features.flatMap((feature) => feature.routes)) {
    if (endpoint.access === 'anyone') continue;
    const input = Object.fromEntries(
      getPathParameterNames(endpoint).map((name) => [name, randomUUID()]),
    );
    const { status, body } = await (await signIn(app, email)).request(endpoint, input);
    if (status !== 403 || body.error !== 'second_factor_required')
      admittedKeys.push(getEndpointKey(endpoint));
  }
  return admittedKeys.sort();
}

async function getState(account) {
  return (await account.call(authEndpoints.getCurrentUser)).second_factor;
}

test.each(['staff', 'auditor'])(
  'until %s enrol, their token opens only the second-factor calls',
  async (role) => {
    const { email } = await createStaff(app, { role });

    expect(await listAdmittedEndpoints(email)).toEqual(OPEN_WHILE_PENDING);
  },
);

test('until a new session gives its code, its token opens only the second-factor calls', async () => {
  const user = await createApplicant(app);
  await enrolSecondFactor(app, user);

  expect(await listAdmittedEndpoints(user.email)).toEqual(OPEN_WHILE_PENDING);
});

test('a user who is not staff needs no second factor', async () => {
  expect(await getState(await createApplicant(app))).toBe('off');
});

test('POST /auth/verify returns a token and the user, with the second-factor state', async () => {
  const { email } = await createStaff(app);
  await app.anonymous.call(authEndpoints.requestCode, { email });
  await app.runJobs();
  const code = app.mailer.listMail(email).map(extractCode).find(Boolean);

  expect(await app.anonymous.call(authEndpoints.verifyCode, { email, code })).toMatchObject({
    token: expect.any(String),
    user: { role: 'staff', second_factor: 'enrolment_required' },
  });
});

test('enrolling opens the console to the enrolling session', async () => {
  const staff = await createStaff(app);

  await enrolSecondFactor(app, staff);

  expect((await staff.request(queueEndpoints.getQueueCounts)).status).toBe(200);
});

test('a session that has not given its code cannot replace the authenticator', async () => {
  const staff = await createStaff(app);
  await enrolSecondFactor(app, staff);
  const pendingSession = await signIn(app, staff.email);

  expect((await pendingSession.request(secondFactorEndpoints.startEnrolment)).body).toEqual({
    error: 'already_exists',
  });
});

test('staff who remove their authenticator must enrol again', async () => {
  const staff = await createStaff(app);
  const { secret } = await enrolSecondFactor(app, staff);

  await staff.call(secondFactorEndpoints.removeSecondFactor, {
    code: generateAuthenticatorCode(app, secret),
  });

  expect(await getState(staff)).toBe('enrolment_required');
});

test('reset-second-factor ends every session and leads to a new enrolment', async () => {
  const staff = await createStaff(app);
  await enrolSecondFactor(app, staff);

  const { exitCode } = await runAdminCommand(
    app.databaseUrl,
    'reset-second-factor',
    staff.email.toUpperCase(),
  );

  expect(exitCode).toBe(0);
  expect((await staff.request(authEndpoints.getCurrentUser)).status).toBe(401);
  expect(await getState(await signIn(app, staff.email))).toBe('enrolment_required');
});

test('reset-second-factor fails for an address without a second factor', async () => {
  expect(
    await runAdminCommand(app.databaseUrl, 'reset-second-factor', 'nobody@example.test'),
  ).toEqual({
    exitCode: 1,
    output: expect.stringContaining('No account with that EMAIL'),
  });
});

test('authentication takes one query', async () => {
  let queryCount = 0;
  const db = app.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCount += 1;
      return result;
    },
  });

  await authenticateToken({ ...app, db }, app.staff.token);

  expect(queryCount).toBe(1);
});
