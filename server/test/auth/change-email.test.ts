import { emailChangeEndpoints } from '@philanthropy/core/auth/email-change-endpoints';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { expect, test } from 'vitest';
import { extractCode } from '../stand-ins/mailbox';
import { createMember, signIn } from '../support/account-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { requestEmailChange, confirmEmailChange } = emailChangeEndpoints;

async function requestCode(member, email) {
  await member.call(requestEmailChange, { email });
  await app.runJobs();
  return app.mailer.listMail(email).map(extractCode).findLast(Boolean);
}

async function changeEmail(member, email = `new.${member.email}`) {
  return member.request(confirmEmailChange, { email, code: await requestCode(member, email) });
}

test('the code from the new address moves the account to it', async () => {
  const member = await createMember(app);

  await changeEmail(member, 'moved@example.test');

  expect((await signIn(app, 'moved@example.test')).id).toBe(member.id);
  expect((await signIn(app, member.email)).id).not.toBe(member.id);
});

test('a wrong code changes nothing', async () => {
  const member = await createMember(app);

  const response = await member.request(confirmEmailChange, {
    email: 'other@example.test',
    code: '00000000',
  });

  expect(response.body).toEqual({ error: 'invalid_code' });
  expect((await member.call(authEndpoints.getCurrentUser)).email).toBe(member.email);
});

test('the old address is told, without the new one', async () => {
  const member = await createMember(app);

  await changeEmail(member, 'private@example.test');
  await app.runJobs();

  expect(app.mailer.listMail(member.email).at(-1)).toMatchObject({
    subject: 'Your e-mail address was changed',
    text: expect.not.stringContaining('private@'),
  });
});

test('the other sessions end', async () => {
  const member = await createMember(app);
  const otherSession = await signIn(app, member.email);

  await changeEmail(member);

  expect((await otherSession.request(authEndpoints.getCurrentUser)).status).toBe(401);
  expect((await member.request(authEndpoints.getCurrentUser)).status).toBe(200);
});

test('without the code, the address of a member answers like an unknown one', async () => {
  const [member, otherMember] = [await createMember(app), await createMember(app)];
  async function collectResponses(email) {
    const responses = [
      await member.request(requestEmailChange, { email }),
      await member.request(confirmEmailChange, { email, code: '00000000' }),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }

  expect(await collectResponses(otherMember.email)).toEqual(
    await collectResponses('unknown@example.test'),
  );
});

test('with the code, the address of another account is refused', async () => {
  const [member, otherMember] = [await createMember(app), await createMember(app)];

  expect((await changeEmail(member, otherMember.email)).body).toEqual({ error: 'email_in_use' });
});

test('a confirmation code signs no one in', async () => {
  const email = 'scoped@example.test';
  const code = await requestCode(await createMember(app), email);

  expect((await app.anonymous.request(authEndpoints.verifyCode, { email, code })).status).toBe(401);
});

test('a confirmation code works only for the member who asked for it', async () => {
  const email = 'contested@example.test';
  const code = await requestCode(await createMember(app), email);
  const otherMember = await createMember(app);

  expect((await otherMember.request(confirmEmailChange, { email, code })).status).toBe(401);
});

test('a member requests at most 10 codes an hour', async () => {
  const member = await createMember(app);
  for (let index = 0; index < 10; index += 1) {
    await member.call(requestEmailChange, { email: `address${index}@example.test` });
  }

  expect((await member.request(requestEmailChange, { email: 'last@example.test' })).status).toBe(
    429,
  );
});
