import { readFile } from 'node:fs/promises';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { createMember } from '../server/test/support/account-factories';
import type { AppPage } from './support/app-page';
import { expect, PHONE, test } from './support/fixtures';

async function downloadText(appPage: AppPage, buttonName: string) {
  const download = appPage.page.waitForEvent('download');
  await appPage.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

async function fillStart({ page }: AppPage, day: string, time: string) {
  await page.getByLabel('Start date').fill(day);
  await page.getByLabel('Start time').fill(time);
}

test('an event runs from invitation through the waitlist to cancellation', async ({
  app,
  openApp,
}) => {
  const firstGuest = await createMember(app, { display_name: 'Ada First' });
  const secondGuest = await createMember(app, { display_name: 'Bo Second' });
  const staff = await openApp(app.staff, '/staff/events');

  await test.step('staff add the event in its local time and invite two members', async () => {
    await staff.pressButton('New event');
    await staff.fillField('Title', 'Harbour dinner');
    await staff.fillField('City', 'New York');
    await staff.fillField('Seats', '1');
    await staff.chooseOption('Time zone', 'New York');
    await fillStart(staff, '2040-03-11', '02:30');
    await staff.pressButton('Add event');
    await expect(staff.getText('The clocks go forward in New York')).toBeVisible();
    await fillStart(staff, '2040-03-11', '19:00');
    await staff.pressButton('Add event');
    await staff.pressButton('Invite');
    await staff.chooseOption('Members', ['Ada First', 'Bo Second']);
    await staff.pressDialogButton('Send invitations');
    await expect(staff.getText('Invitations sent.')).toBeVisible();
  });

  const id = new URL(staff.page.url()).searchParams.get('id');
  const member = await openApp(firstGuest, '/', { ...PHONE, timezoneId: 'Asia/Tokyo' });

  await test.step('a member in Tokyo opens it from Home and accepts', async () => {
    await member.getGroup('Upcoming events').getByText('Harbour dinner').click();
    await expect(member.getGroup('New York time')).toContainText('Mar 11, 2040, 7:00 PM – 9:00 PM');
    await expect(member.getGroup('Your time')).toContainText('Mar 12, 2040, 8:00 AM – 10:00 AM');
    await member.pressButton('Yes, I’ll attend');
    await expect(member.getGroup('Seats')).toContainText('Every seat is taken');
    expect(await downloadText(member, 'Add to calendar')).toContain('DTSTART:20400311T230000Z');
  });

  await test.step('the seat that they give up goes to the waiting guest', async () => {
    await secondGuest.call(eventEndpoints.answerEvent, { id, answer: 'yes' });
    await member.pressButton('No, I can’t attend');
    await Promise.all([
      member.page.waitForResponse(/rsvp/),
      member.pressDialogButton('Give up my place'),
    ]);
    expect(await downloadText(staff, 'Export guest list')).toContain(
      `${secondGuest.email},Attending`,
    );
  });

  await test.step('staff move the event and then cancel it', async () => {
    await staff.pressButton('Edit');
    await fillStart(staff, '2040-03-01', '18:00');
    await staff.pressDialogButton('Save');
    await expect(staff.getGroup('New York time')).toContainText('Mar 1, 2040, 6:00 PM – 9:00 PM');
    await staff.pressButton('Cancel event');
    await staff.pressDialogButton('Cancel event');
    await expect(staff.rows).toContainText(['Cancelled']);
  });
});

test('a workshop shows its joining link only while the member is registered', async ({
  app,
  openApp,
}) => {
  const joinUrl = `${app.url}/api/health`;
  const staff = await openApp(app.staff, '/staff/workshops');
  await staff.pressButton('New workshop');
  await staff.fillField('Title', 'Writing a mission');
  await staff.fillField('Series', 'First year');
  await staff.fillField('Joining link', joinUrl);
  await staff.fillField('Seats', '5');
  await fillStart(staff, '2040-05-01', '17:00');
  await staff.pressButton('Add workshop');
  await expect(staff.rows).toContainText(['0 of 5']);

  const member = await openApp(await createMember(app), '/learn');
  await member.openTab('Workshops');
  await member.getGroup('First year').getByText('Writing a mission').click();
  await member.pressButton('Register');
  const meetingPage = member.page.context().waitForEvent('page');
  await member.pressButton('Join workshop');
  await expect(await meetingPage).toHaveURL(joinUrl);

  await member.pressButton('Cancel registration');
  await expect(member.getButton('Register')).toBeVisible();
  await expect(member.detailPane).not.toContainText(joinUrl);
});
