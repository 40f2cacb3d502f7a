import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import {
  createGrantWithContact,
  extractReportingLink,
} from '../server/test/support/outcome-factories';
import { readPdf } from '../server/test/support/read-pdf';
import { expect, PHONE, test } from './support/fixtures';

test('staff record an outcome, and the member reads it beside the grant letter', async ({
  app,
  openApp,
}) => {
  const { fund, grant } = await createGrantWithContact(app);
  const staff = await openApp(app.staff, `/staff/grants?id=${grant.id}`);

  await staff.pressButton('Record outcome');
  await staff.fillField('What changed', 'Every pupil finished the course.');
  await staff.fillField('Key figure', '1,200');
  await staff.pressDialogButton('Save outcome');
  await expect(staff.dialog.getByRole('alert')).toHaveText('Say what the figure counts.');
  await staff.fillField('What the figure counts', 'lessons');
  await staff.pressDialogButton('Save outcome');
  await expect(staff.getText('Outcome saved.')).toBeVisible();

  const member = await openApp(fund.owner, `/fund?id=${grant.id}`);
  await expect(member.getGroup('Outcomes')).toContainText(/1,200\s*lessons/);
  const [download] = await Promise.all([
    member.page.waitForEvent('download'),
    member.pressButton('Grant letter'),
  ]);
  const letter = await readPdf(await readFile(await download.path()));
  expect(letter.text).toContain('A donor who wishes to remain anonymous');
});

test('a late nonprofit is asked again, reports with no account, and reaches the member’s feed', async ({
  app,
  openApp,
}) => {
  app.clock.setTime(new Date(Date.now() - 200 * DAY_MS));
  const { fund, grant, contactEmail } = await createGrantWithContact(app);
  const listLinks = () =>
    app.mailer.listMail(contactEmail).map((mail) => extractReportingLink(mail).href);
  await expect.poll(listLinks).toHaveLength(1);
  app.clock.setTime(new Date());

  const staff = await openApp(app.staff, '/staff/outcomes');
  await staff.openTab('Overdue');
  await staff.openRow(grant.nonprofit_name);
  await staff.pressButton('Ask again');
  await staff.pressDialogButton('Send');
  await expect.poll(listLinks).toHaveLength(2);
  const [replacedLink, currentLink] = listLinks();

  const nonprofit = await openApp(null, replacedLink, PHONE);
  await expect(nonprofit.getHeading('This link no longer works')).toBeVisible();
  await nonprofit.page.goto(currentLink);
  await expect(nonprofit.getText('A donor who wishes to remain anonymous')).toBeVisible();
  await nonprofit.page.reload();
  await nonprofit.fillField('What changed', 'We opened a second classroom.');
  await nonprofit.pressButton('Send report');
  await expect(nonprofit.getHeading('Thank you')).toBeVisible();

  await staff.page.reload();
  await staff.pressButton('Publish');
  await expect(staff.getText('Outcome published.')).toBeVisible();

  const member = await openApp(fund.owner);
  await expect(member.getText('We opened a second classroom.')).toBeVisible();
});
