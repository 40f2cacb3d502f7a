import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { expect, test } from 'vitest';
import { ANNOUNCE_ACTIVITY_JOB_NAME } from '../../src/activity/announcer';
import { enqueueJob } from '../../src/jobs/job';
import { createMember, type Account } from '../support/account-factories';
import { removeDelegate } from '../support/delegate-steps';
import { createContribution, createDelegate, createFund } from '../support/giving-factories';
import { runJobsDuringMailOutage } from '../support/mail-outage';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const CONTRIBUTION_TITLE = 'A contribution has arrived';

async function readContributionMail(account: Account) {
  await app.runJobs();
  return app.mailer.listMail(account.email).filter(({ subject }) => subject === CONTRIBUTION_TITLE);
}

test('a mail holds the text of the notification and a link to it', async () => {
  const { owner } = await createFund(app, { balanceMinor: 1000_00 });
  const [{ id, body }] = await readNotifications(app, owner);

  const [mail] = await readContributionMail(owner);

  expect(mail.text).toContain(
    `${body}\n\nOpen it in the app:\nhttps://members.example.test/notification?id=${id}\n`,
  );
});

test('every channel is on by default', async () => {
  const member = await createMember(app);

  const { categories } = await member.call(notificationEndpoints.getPreferences);

  expect(categories.map(({ email, push }) => email && push)).toEqual(Array(6).fill(true));
});

test('a preference changes one channel of one category', async () => {
  const member = await createMember(app);

  const { categories } = await member.call(notificationEndpoints.updatePreference, {
    category: 'fund',
    email: false,
  });

  expect(categories.filter(({ email, push }) => !email || !push)).toEqual([
    { category: 'fund', email: false, push: true },
  ]);
});

test('with e-mail off, a notification reaches only the inbox', async () => {
  const fund = await createFund(app);
  await fund.owner.call(notificationEndpoints.updatePreference, { category: 'fund', email: false });
  await createContribution(app, fund, 1000_00);

  expect(await readContributionMail(fund.owner)).toEqual([]);
  expect((await readNotifications(app, fund.owner))[0].title).toBe(CONTRIBUTION_TITLE);
});

test('e-mail can be switched back on', async () => {
  const fund = await createFund(app);
  await fund.owner.call(notificationEndpoints.updatePreference, { category: 'fund', email: false });
  await fund.owner.call(notificationEndpoints.updatePreference, { category: 'fund', email: true });
  await createContribution(app, fund, 1000_00);

  expect(await readContributionMail(fund.owner)).toHaveLength(1);
});

test('mail delayed by an outage arrives afterwards, once', async () => {
  const { owner } = await createFund(app, { balanceMinor: 1000_00 });
  await runJobsDuringMailOutage(app);
  expect(app.mailer.listMail(owner.email)).toEqual([]);

  expect(await readContributionMail(owner)).toHaveLength(1);
});

test('the inbox fills during a mail outage', async () => {
  const { owner } = await createFund(app, { balanceMinor: 1000_00 });
  await runJobsDuringMailOutage(app);

  expect(await owner.call(notificationEndpoints.getUnreadCount)).toEqual({ unread_count: 3 });
});

test('a delegate removed during an outage does not get the delayed mail', async () => {
  const fund = await createFund(app);
  const delegate = await createDelegate(app, fund, 'view');
  await createContribution(app, fund, 1000_00);
  await runJobsDuringMailOutage(app);
  await removeDelegate(fund, delegate);

  expect(await readContributionMail(delegate)).toEqual([]);
});

test('a suspended owner gets no mail about the fund', async () => {
  const fund = await createFund(app);
  await app.staff.call(memberEndpoints.setUserStatus, { id: fund.owner.id, status: 'suspended' });
  await createContribution(app, fund, 1000_00);

  expect(await readContributionMail(fund.owner)).toEqual([]);
});

test('announcing an activity again sends nothing twice', async () => {
  const fund = await createFund(app);
  const contribution = await createContribution(app, fund, 1000_00);
  const activity = await app.db
    .selectFrom('activity')
    .select('id')
    .where('subject_id', '=', contribution.id)
    .executeTakeFirstOrThrow();
  await enqueueJob(app.db, { name: ANNOUNCE_ACTIVITY_JOB_NAME }, { activity_id: activity.id });

  expect(await readContributionMail(fund.owner)).toHaveLength(1);
});
