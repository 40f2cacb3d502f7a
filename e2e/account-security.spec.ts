import { extractCode } from '../server/test/stand-ins/mailbox';
import { createMember } from '../server/test/support/account-factories';
import { generateAuthenticatorCode, TOTP_PERIOD_MS } from '../server/test/support/authenticator';
import type { TestApp } from '../server/test/support/start-test-app';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/journeys';

async function enrolAuthenticator(app: TestApp, user: AppPage) {
  await user.pressButton('Set up authenticator');
  const secret = (await user.page.getByTestId('authenticator-key').innerText()).replaceAll(' ', '');
  await user.fillField('Authenticator code', generateAuthenticatorCode(app, secret));
  await user.pressButton('Turn on');
  const recoveryCodes = (await user.page.getByTestId('recovery-codes').innerText()).split('\n');
  await user.pressButton('I’ve saved them');
  return { secret, recoveryCodes };
}

test.describe('where staff need a second factor', () => {
  test.use({ appOptions: { config: { staffSecondFactor: 'required' } } });

  test('staff enrol at their first sign-in, and use a recovery code at the next', async ({
    app,
    openApp,
  }) => {
    const staff = await openApp(null, '/staff');
    await signInWithCode(app, staff, app.staff.email);
    const { recoveryCodes } = await enrolAuthenticator(app, staff);
    await expect(staff.getHeading('Console')).toBeVisible();

    await staff.openSection('Settings');
    await staff.pressButton('Sign out');
    await signInWithCode(app, staff, app.staff.email);
    await staff.pressButton('Use a recovery code');
    await staff.fillField('Recovery code', recoveryCodes[0]);
    await staff.pressButton('Continue');

    await expect(staff.getHeading('Console')).toBeVisible();
  });
});

test('a member changes their address, turns on two-step sign-in, and signs in with both', async ({
  app,
  openApp,
}) => {
  const newEmail = 'moved@example.test';
  const member = await openApp(await createMember(app), '/settings?id=security');
  await member.pressButton('Change address');
  await member.fillField('New e-mail address', newEmail);
  await member.pressDialogButton('Send code');
  await expect.poll(() => app.mailer.listMail(newEmail)).toHaveLength(1);
  await member.fillField('Code', extractCode(app.mailer.listMail(newEmail)[0]));
  await member.pressDialogButton('Confirm address');
  const { secret } = await enrolAuthenticator(app, member);

  await member.pressButton('Sign out');
  await signInWithCode(app, member, newEmail);
  await member.fillField(
    'Authenticator code',
    generateAuthenticatorCode(app, secret, TOTP_PERIOD_MS),
  );
  await member.pressButton('Continue');

  await expect(member.getButton('Set up your fund')).toBeVisible();
});
