import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import { setUpGroup } from '../server/test/community/set-up-group';
import { createMember } from '../server/test/support/account-factories';
import { createReply } from '../server/test/support/community-factories';
import type { AppPage } from './support/app-page';
import { expect, PHONE, test } from './support/fixtures';

function getPost(member: AppPage, text: string) {
  return member.page.getByRole('article').filter({ hasText: text, visible: true });
}

async function choosePostOption(member: AppPage, postText: string, option: string) {
  await getPost(member, postText).getByRole('button', { name: 'Post options' }).click();
  await member.pressDialogButton(option);
}

test('staff make a group, where a member posts plain text and deletes it', async ({
  app,
  openApp,
}) => {
  const account = await createMember(app, { display_name: 'Ada Author' });
  const staff = await openApp(app.staff, '/staff/groups');
  await staff.pressButton('New group');
  await staff.fillField('Name', 'Youth sport');
  await staff.chooseOption('Members', ['Ada Author']);
  await staff.pressButton('Create group');
  await expect(staff.getGroup('Members')).toContainText('Ada Author');

  const member = await openApp(account, '/community');
  await member.openRow('Youth sport');
  await member.fillField(
    'New thread',
    '<b>Read</b> https://example.test/report and javascript:void(0)',
  );
  await member.pressButton('Post');
  await expect(getPost(member, '<b>Read</b>').getByRole('link')).toHaveText([
    'https://example.test/report',
  ]);

  await choosePostOption(member, '<b>Read</b>', 'Delete this post');
  await member.pressDialogButton('Delete');
  await expect(member.getText('No threads yet')).toBeVisible();
});

test('a reply to a long thread is sent and shown in the space above a phone keyboard', async ({
  app,
  openApp,
}) => {
  const { author, reader, post } = await setUpGroup(app);
  for (let index = 1; index <= 12; index += 1) await createReply(author, post, `Reply ${index}`);
  const member = await openApp(reader, '/community', PHONE);
  await expect(member.page.getByRole('tab', { name: 'Groups' })).toHaveText('Groups13');
  await member.openRow('Youth sport');
  await member.pressButton('12 replies');
  await member.page.setViewportSize({ width: 375, height: 367 });

  await member.fillField('Your reply', 'We pay two coaches.');
  await expect(member.getButton('Post')).toBeInViewport({ ratio: 1 });
  await member.pressButton('Post');

  await expect(getPost(member, 'We pay two coaches.')).toBeInViewport();
  await member.pressButton('Back');
  await expect(member.getButton('13 replies')).toBeVisible();
  await member.pressButton('Back');
  await expect(member.page.getByRole('tab', { name: 'Groups' })).toHaveText('Groups');
});

test('a member reports a post and blocks its author, and staff hide the post', async ({
  app,
  openApp,
}) => {
  const { reader, group, post } = await setUpGroup(app);
  const member = await openApp(reader, `/community?id=${group.id}`);
  await choosePostOption(member, post.body, 'Report this post');
  await member.fillField('What’s wrong?', 'Off topic');
  await member.pressDialogButton('Send report');
  await choosePostOption(member, post.body, 'Block this person');
  await member.pressDialogButton('Block');
  await expect(getPost(member, 'From someone you’ve blocked')).toBeVisible();

  const staff = await openApp(app.staff, '/staff/moderation');
  await staff.openRow(post.body);
  await expect(staff.getGroup('Reports')).toContainText('Off topic');
  await staff.pressButton('Hide post');
  await expect(staff.getButton('Restore post')).toBeVisible();

  await member.pressButton('Blocked');
  await member.pressDialogButton('Unblock Ada Author');
  await expect(getPost(member, 'Removed')).toBeVisible();
});

test('staff propose an introduction, and the name shows once both accept', async ({
  app,
  openApp,
}) => {
  const athlete = await createMember(app, { display_name: 'Ada Athlete' });
  const singer = await createMember(app, { display_name: 'Sol Singer', sector: 'Music' });
  const staff = await openApp(app.staff, '/staff/introductions');
  await staff.pressButton('New introduction');
  await staff.chooseOption('First member', 'Ada Athlete');
  await staff.chooseOption('Second member', 'Sol Singer');
  await staff.fillField('Note', 'You both fund coaches.');
  await staff.pressButton('Propose introduction');
  await expect(staff.getGroup('Answers')).toBeVisible();
  const { items } = await singer.call(introductionEndpoints.listMyIntroductions);
  await singer.call(introductionEndpoints.acceptIntroduction, { id: items[0].id });

  const member = await openApp(athlete, '/community');
  await member.openTab('Introductions');
  await member.openRow('A member in Music');
  await member.pressButton('Accept');
  await member.pressDialogButton('Accept');

  await expect(member.getHeading('Sol Singer')).toBeVisible();
  await expect(member.getGroup('E-mail')).toContainText(singer.email);
});

test('switching Community off closes it in an app that is already open', async ({
  app,
  openApp,
}) => {
  const { reader } = await setUpGroup(app);
  const member = await openApp(reader, '/community');
  await expect(member.rows).toHaveCount(1);

  const staff = await openApp(app.staff, '/staff/features');
  await staff.page.getByRole('switch', { name: 'Community' }).click();
  await expect(staff.page.getByRole('link', { name: 'Community' })).toBeHidden();
  await member.openRow('Youth sport');

  await expect(member.getText('Community is closed for now')).toBeVisible();
});
