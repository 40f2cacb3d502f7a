import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { createMember } from '../server/test/support/account-factories';
import {
  createDelegate,
  createFund,
  createNonprofit,
} from '../server/test/support/giving-factories';
import { expect, PHONE, test } from './support/fixtures';

test('a delegate shortlists a nonprofit with a note, which the owner reads', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app);
  const { id } = await createNonprofit(app);
  const delegate = await openApp(
    await createDelegate(app, fund, 'recommend'),
    `/discover?id=${id}`,
  );

  await delegate.pressButton('Add to shortlist');
  await delegate.pressButton('Add a note');
  await delegate.fillField('Note', 'I met their director.');
  await delegate.pressDialogButton('Save note');
  await expect(delegate.getButton('Edit your note')).toBeVisible();

  const owner = await openApp(fund.owner, '/favorites');
  await owner.openTab('Fund’s shortlist');
  await owner.openRow('I met their director.');
  await owner.pressButton('Remove from shortlist');
  await owner.pressDialogButton('Remove');
  await expect(owner.getText('Nothing on the shortlist yet')).toBeVisible();
});

test('a member suggests a nonprofit, staff merge it with a duplicate, and the member hears', async ({
  app,
  openApp,
}) => {
  const { name } = await createNonprofit(app, { name: 'Harbour Swim Club' });
  const account = await createMember(app);
  const member = await openApp(account, '/discover');

  await member.page.getByRole('searchbox').fill('Harbour Swimming Club');
  await member.pressButton('Suggest a nonprofit');
  await member.chooseOption('Registered in', 'Ghana');
  await expect(member.getGroup('Is it one of these?')).toContainText(name);
  await member.chooseOption('Main cause', 'Sport');
  await member.fillField('What should we know?', 'I learned to swim there.');
  await member.pressButton('Send suggestion');
  await expect(member.getGroup('Your suggestions')).toContainText('Being vetted');

  const staff = await openApp(app.staff, '/staff/suggestions');
  await staff.openRow('Harbour Swimming Club');
  await expect(staff.getGroup('Suggested by')).toContainText('I learned to swim there.');
  await staff.pressButton(`Merge into ${name}`);
  await staff.pressDialogButton('Merge');
  await expect(staff.getText('No one is waiting')).toBeVisible();

  await expect
    .poll(() => app.mailer.listMail(account.email).at(-1)?.text)
    .toContain(`${name} is eligible for grants.`);
});

test('on a phone, Discover opens with matches that say why, above the full list', async ({
  app,
  openApp,
}) => {
  const fund = await createFund(app, { focus_causes: ['sport'] });
  await createNonprofit(app, { name: 'Accra Reads', causes: ['education'] });
  await createNonprofit(app, { name: 'Dakar Track Club', causes: ['sport'] });
  await app.staff.call(libraryEndpoints.createResource, {
    kind: 'guide',
    title: 'Funding coaches',
    body: 'Start small.',
    causes: ['sport'],
    published: true,
  });
  const member = await openApp(fund.owner, '/discover', PHONE);

  const matches = member.getGroup('For your mission').getByRole('button');
  await expect(matches).toHaveText([
    /Dakar Track Club.*Sport is one of your causes/,
    /Funding coaches.*Sport is one of your causes/,
  ]);
  await expect(member.rows.filter({ hasText: 'Accra Reads' })).toBeInViewport();

  await matches.last().click();
  await expect(member.getHeading('Funding coaches')).toBeVisible();
});
