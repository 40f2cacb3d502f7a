import { createMember } from '../../server/test/support/account-factories';
import { expect, test } from '../support/fixtures';

test('a new fund is pending, and Home shows its setup status', async ({ app, openApp }) => {
  const member = await openApp(await createMember(app));

  await member.pressButton('Set up your fund');
  await member.fillField('Fund name', 'Second Wind Fund');
  await member.fillField('Mission', 'Keep girls in sport.');
  await member.chooseOption('Focus causes', ['Sport', 'Education']);
  await member.pressButton('Create fund');

  await expect(member.getHeading('Second Wind Fund')).toBeVisible();
  await expect(member.getHeading('Your fund is being reviewed')).toBeVisible();
  await expect(member.getText(/^Pending$/)).toBeVisible();
});
