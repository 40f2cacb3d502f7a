import { randomUUID } from 'node:crypto';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createDelegate, createFund, createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);

let fund;
let delegate;
beforeEach(async () => {
  fund = await createFund(app, { owner: await createMember(app, { display_name: 'Ada' }) });
  delegate = await createDelegate(
    app,
    fund,
    'recommend',
    await createMember(app, { display_name: 'Ben' }),
  );
});

function saveEntry(account, input = {}) {
  return account.request(shortlistEndpoints.saveShortlistEntry, {
    fund_id: fund.id,
    nonprofit_id: nonprofit.id,
    ...input,
  });
}

async function listEntries(account = fund.owner) {
  return (await account.call(shortlistEndpoints.listShortlist)).items;
}

test('the owner sees what a delegate shortlisted', async () => {
  await saveEntry(delegate);

  expect(await listEntries()).toMatchObject([
    { id: nonprofit.id, added_by_name: 'Ben', notes: [] },
  ]);
});

test('two people keep a note each on one entry', async () => {
  await saveEntry(delegate, { note: 'Met their director.' });
  await saveEntry(fund.owner, { note: 'Let’s visit.' });

  expect(await listEntries()).toMatchObject([
    {
      notes: [
        { author_name: 'Ben', body: 'Met their director.', is_mine: false },
        { author_name: 'Ada', body: 'Let’s visit.', is_mine: true },
      ],
    },
  ]);
});

test.each([
  ['a new note replaces', 'Second', ['Second']],
  ['an empty note removes', '', []],
  ['saving without a note keeps', undefined, ['First']],
])('%s the earlier note', async (_, note, expected) => {
  await saveEntry(delegate, { note: 'First' });
  await saveEntry(delegate, { note });

  expect((await listEntries())[0].notes.map(({ body }) => body)).toEqual(expected);
});

test('removing an entry removes its notes', async () => {
  await saveEntry(delegate, { note: 'First' });

  await fund.owner.call(shortlistEndpoints.removeShortlistEntry, { nonprofit_id: nonprofit.id });
  await saveEntry(fund.owner);

  expect(await listEntries()).toMatchObject([{ added_by_name: 'Ada', notes: [] }]);
});

test('a view delegate reads the shortlist', async () => {
  await saveEntry(fund.owner);

  expect(await listEntries(await createDelegate(app, fund, 'view'))).toHaveLength(1);
});

test('a view delegate cannot add to the shortlist', async () => {
  expect((await saveEntry(await createDelegate(app, fund, 'view'))).status).toBe(403);
});

test.each([
  ['another member', () => createMember(app)],
  ['staff', () => app.staff],
])('the shortlist is not found for %s', async (_, getAccount) => {
  const account = await getAccount();

  expect(
    (await account.request(shortlistEndpoints.listShortlist, { fund_id: fund.id })).status,
  ).toBe(404);
});

test('another fund that shortlists the same nonprofit sees none of the notes', async () => {
  await saveEntry(fund.owner, { note: 'Private' });
  const otherFund = await createFund(app);

  await saveEntry(otherFund.owner, { fund_id: otherFund.id });

  expect(await listEntries(otherFund.owner)).toMatchObject([{ notes: [] }]);
});

test.each([
  ['an unknown', () => ({ id: randomUUID() })],
  ['an unvetted', () => createNonprofit(app, { eligible: undefined })],
])('%s nonprofit is not found', async (_, getNonprofit) => {
  const { id } = await getNonprofit();

  expect((await saveEntry(fund.owner, { nonprofit_id: id })).status).toBe(404);
});

test('deleting an account erases its notes and keeps its entries', async () => {
  await saveEntry(delegate, { note: 'Private' });

  await delegate.call(leavingEndpoints.deleteAccount, { email: delegate.email });

  expect(await listEntries()).toMatchObject([{ added_by_name: null, notes: [] }]);
});
