import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { createMember } from '../../server/test/support/account-factories';
import { createEvent, createGuests } from '../../server/test/support/programme-factories';
import { expect, test } from '../support/fixtures';

test('a third yes for two seats is recorded as waitlist', async ({ app, openApp }) => {
  const { id, title } = await createEvent(app, { capacity: 2 });
  await createGuests(app, { id }, 2);
  const account = await createMember(app);
  const member = await openApp(account, '/events');

  await member.openRow(title);
  await member.pressButton(/^Yes/);

  await expect(member.getText('You’re number 1 on the waitlist.')).toBeVisible();
  expect((await account.call(eventEndpoints.getEvent, { id })).my_answer).toBe('waitlist');
});
