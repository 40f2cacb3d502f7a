import { randomUUID } from 'node:crypto';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember, createStaff } from '../support/account-factories';
import { createNonprofit } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let member;
let name;
beforeEach(async () => {
  member = await createMember(app, { display_name: 'Ada' });
  name = `Harbour Swim ${randomUUID()}`;
});

function suggestNonprofit(input = {}, account = member) {
  return account.request(suggestionEndpoints.suggestNonprofit, {
    name,
    country: 'GH',
    cause: 'sport',
    ...input,
  });
}

async function searchByName(account = app.staff) {
  return (await account.call(nonprofitEndpoints.searchNonprofits, { q: name })).items;
}

async function listQueuedNonprofits() {
  const { items } = await app.staff.call(suggestionEndpoints.listSuggestionQueue, { limit: 100 });
  return items.filter((nonprofit) => nonprofit.name.includes(name));
}

async function vetNonprofit(eligible) {
  const [{ id }] = await searchByName();
  return app.staff.call(nonprofitEndpoints.updateNonprofit, { id, eligible });
}

async function mergeInto(target) {
  const [{ id }] = await listQueuedNonprofits();
  return app.staff.request(suggestionEndpoints.mergeSuggestions, { id, target_id: target.id });
}

async function listResultNotifications(account = member) {
  return (await readNotifications(app, account)).filter(({ title }) => title.includes('suggested'));
}

test('a suggestion joins the vetting queue', async () => {
  await suggestNonprofit();

  const { items } = await app.staff.call(nonprofitEndpoints.searchNonprofits, {
    q: name,
    vetted: false,
  });
  expect(items).toMatchObject([
    { name, region: 'West Africa', causes: ['sport'], eligible: false },
  ]);
});

test('members do not find a suggested nonprofit before it is vetted', async () => {
  await suggestNonprofit();

  expect(await searchByName(await createMember(app))).toEqual([]);
});

test('staff see who suggested it, with the note', async () => {
  await suggestNonprofit({ note: 'My coach works there.', website: 'swim.example.org' });
  const [{ id }] = await listQueuedNonprofits();

  expect(
    (await app.staff.call(suggestionEndpoints.listNonprofitSuggestions, { id })).items,
  ).toMatchObject([
    { member_name: 'Ada', note: 'My coach works there.', website: 'swim.example.org' },
  ]);
});

test('a member lists only their own suggestions', async () => {
  await suggestNonprofit();
  await suggestNonprofit({ name: `Other ${name}` }, await createMember(app));

  expect((await member.call(suggestionEndpoints.listMySuggestions)).items).toMatchObject([
    { name, status: 'pending', nonprofit_id: null },
  ]);
});

test('a nonprofit that is already eligible is refused, with its ID', async () => {
  const { id } = await createNonprofit(app, { name: `The ${name}` });

  expect((await suggestNonprofit({ name: name.toUpperCase() })).body).toEqual({
    error: 'nonprofit_already_listed',
    nonprofit_id: id,
  });
});

test('a suggestion with the registration ID of an unvetted nonprofit adds no record', async () => {
  const { id } = await createNonprofit(app, {
    name: `${name} Inc`,
    registration_id: '123456789',
    eligible: undefined,
  });

  await suggestNonprofit({ registration_id: '12-3456789' });

  expect(await listQueuedNonprofits()).toMatchObject([{ id }]);
});

test.each([
  ['country', { country: 'KE' }],
  ['registration ID', { registration_id: 'B-2' }],
])('the same name with another %s is a new nonprofit', async (_, input) => {
  await createNonprofit(app, { name, registration_id: randomUUID() });

  await suggestNonprofit(input);

  expect(await searchByName()).toHaveLength(2);
});

test('two suggestions of one nonprofit make one row in the queue', async () => {
  await suggestNonprofit();
  await suggestNonprofit({}, await createMember(app));

  expect(await listQueuedNonprofits()).toHaveLength(1);
});

test('vetting takes the suggestion off the queue', async () => {
  await suggestNonprofit();

  await vetNonprofit(false);

  expect(await listQueuedNonprofits()).toEqual([]);
});

test.each([
  [true, 'is eligible for grants.'],
  [false, 'isn’t eligible for grants at the moment.'],
])('the member hears the result when eligible is %s', async (eligible, predicate) => {
  await suggestNonprofit();

  const { id } = await vetNonprofit(eligible);

  expect(await listResultNotifications()).toMatchObject([
    { body: `${name} ${predicate}`, path: `/discover?id=${id}` },
  ]);
});

test('a member who suggested it twice hears once', async () => {
  await suggestNonprofit();
  await suggestNonprofit();

  await vetNonprofit(true);

  expect(await listResultNotifications()).toHaveLength(1);
});

test('a later vetting is not announced again', async () => {
  await suggestNonprofit();
  await vetNonprofit(true);

  await vetNonprofit(true);

  expect(await listResultNotifications()).toHaveLength(1);
});

test('merging removes the record that the suggestion created', async () => {
  const target = await createNonprofit(app, { name: `${name} Trust` });
  await suggestNonprofit();

  await mergeInto(target);

  expect(await searchByName()).toMatchObject([{ id: target.id }]);
});

test('merging keeps a record that was on file before the suggestion', async () => {
  await createNonprofit(app, { name, eligible: undefined });
  await suggestNonprofit();

  await mergeInto(await createNonprofit(app, { name: `${name} Trust` }));

  expect(await searchByName()).toHaveLength(2);
});

test('merging into an eligible nonprofit tells the member at once', async () => {
  const target = await createNonprofit(app, { name: `${name} Trust` });
  await suggestNonprofit();

  await mergeInto(target);

  expect(await listResultNotifications()).toMatchObject([{ path: `/discover?id=${target.id}` }]);
});

test('merging into an unvetted nonprofit queues that one', async () => {
  const target = await createNonprofit(app, { name: `${name} Trust`, eligible: undefined });
  await suggestNonprofit();

  await mergeInto(target);

  expect(await listQueuedNonprofits()).toMatchObject([{ id: target.id }]);
});

test('merging into an unknown nonprofit is not found', async () => {
  await suggestNonprofit();

  expect((await mergeInto({ id: randomUUID() })).status).toBe(404);
});

test('an unknown cause is refused', async () => {
  expect((await suggestNonprofit({ cause: 'yachting' })).body.fields).toHaveProperty('cause');
});

test('an auditor cannot suggest', async () => {
  expect((await suggestNonprofit({}, await createStaff(app, { role: 'auditor' }))).status).toBe(
    403,
  );
});

test('the 21st suggestion in a day is refused', async () => {
  for (let count = 0; count < 20; count++) await suggestNonprofit();

  expect((await suggestNonprofit()).status).toBe(429);
});

function importEligibility(answer) {
  return importFile(app, 'nonprofits', [
    'Name,Country,Eligible,Description',
    `${name},GH,${answer},Lessons`,
  ]);
}

test.each([
  ['yes', 'eligible'],
  ['no', 'not_eligible'],
  ['', 'pending'],
])('an import with eligible "%s" leaves the suggestion %s', async (answer, status) => {
  await suggestNonprofit();
  await importEligibility(answer);

  expect((await member.call(suggestionEndpoints.listMySuggestions)).items).toMatchObject([
    { status },
  ]);
});

test('the result of an import reaches the inbox, and is not mailed', async () => {
  await suggestNonprofit();
  await app.runJobs();
  const mailCount = app.mailer.messages.length;
  await importEligibility('yes');

  expect(await listResultNotifications()).toMatchObject([
    { body: `${name} is eligible for grants.` },
  ]);
  expect(app.mailer.messages).toHaveLength(mailCount);
});
