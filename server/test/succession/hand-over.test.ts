import { auditEndpoints } from '@philanthropy/core/audit/endpoints';
import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { expect, test } from 'vitest';
import {
  createApplicant,
  createMember,
  createStaff,
  type Account,
} from '../support/account-factories';
import { inviteDelegate, listDelegates } from '../support/delegate-steps';
import {
  createDelegate,
  createFund,
  createGrant,
  type OwnedFund,
} from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const REASON = 'Signed instruction of 3 May.';

function requestHandOver(fund: OwnedFund, newOwner: Account, { staff = app.staff, ...input } = {}) {
  return staff.request(successionEndpoints.handOverFund, {
    id: fund.id,
    new_owner_id: newOwner.id,
    reason: REASON,
    ...input,
  });
}

async function getRole(account: Account, fund: OwnedFund) {
  const { items } = await account.call(fundEndpoints.listMyFunds, { fund_id: fund.id });
  return items[0]?.my_role ?? null;
}

test('the new owner gets the fund with its money as it stood', async () => {
  const fund = await createFund(app, { balanceMinor: 2000_00 });
  await createGrant(app, fund);
  const successor = await createMember(app);
  await requestHandOver(fund, successor);

  expect(await successor.call(fundEndpoints.getFund)).toMatchObject({
    owner_id: successor.id,
    my_role: 'owner',
    balance_minor: 2000_00,
    available_minor: 1500_00,
  });
});

test.each([
  [undefined, null],
  ['view', 'view'],
  ['recommend', 'recommend'],
])(
  'with previous_owner_role %s, the previous owner has the role %s',
  async (previous_owner_role, expected) => {
    const fund = await createFund(app);
    await requestHandOver(fund, await createMember(app), { previous_owner_role });

    expect(await getRole(fund.owner, fund)).toBe(expected);
  },
);

test('a delegate can take over, and the other delegates stay', async () => {
  const fund = await createFund(app);
  const successor = await createDelegate(app, fund, 'view');
  const manager = await createDelegate(app, fund, 'recommend');
  await requestHandOver(fund, successor);

  expect(await listDelegates({ ...fund, owner: successor })).toMatchObject([
    { user_id: manager.id },
  ]);
});

test('someone with a fund of their own can take over another', async () => {
  const fund = await createFund(app);
  const { owner: successor } = await createFund(app);
  await requestHandOver(fund, successor);

  expect(await getRole(successor, fund)).toBe('owner');
});

test('unanswered invitations end at a hand-over', async () => {
  const fund = await createFund(app);
  const invitee = await createMember(app);
  await inviteDelegate(fund, invitee.email);
  await requestHandOver(fund, await createMember(app));

  expect((await invitee.call(delegateEndpoints.listInvitations)).items).toEqual([]);
});

test('the new owner starts out anonymous', async () => {
  const fund = await createFund(app);
  await fund.owner.call(fundEndpoints.updateFund, { id: fund.id, default_recognition: 'named' });

  expect((await requestHandOver(fund, await createMember(app))).body.default_recognition).toBe(
    'anonymous',
  );
});

test('the new owner does not read the previous owner’s plan', async () => {
  const fund = await createFund(app);
  const successor = await createMember(app);
  await fund.owner.call(successionEndpoints.nameSuccessor, {
    id: fund.id,
    name: 'Other',
    email: 'other@example.test',
  });
  await requestHandOver(fund, successor);

  expect(await successor.call(successionEndpoints.getSuccession, { id: fund.id })).toEqual({
    successor: null,
  });
});

test('the audit log shows who handed the fund from whom to whom, and why', async () => {
  const fund = await createFund(app, {
    owner: await createMember(app, { display_name: 'Odile Owner' }),
  });
  const successor = await createMember(app, { display_name: 'Nia Heir' });
  await fund.owner.call(successionEndpoints.nameSuccessor, {
    id: fund.id,
    name: 'Nia',
    email: successor.email,
  });
  await requestHandOver(fund, successor);

  const { items } = await app.staff.call(auditEndpoints.listAuditEntries, {
    fund_id: fund.id,
    kind: 'fund.handed_over',
  });

  expect(items).toMatchObject([
    {
      actor_id: app.staff.id,
      reason: REASON,
      details: {
        previous_owner_id: 'Odile Owner',
        new_owner_id: 'Nia Heir',
        is_named_successor: 'true',
      },
    },
  ]);
});

test('both owners and the delegates are told', async () => {
  const fund = await createFund(app);
  const manager = await createDelegate(app, fund, 'view');
  const successor = await createMember(app);
  await requestHandOver(fund, successor);

  const titles = [];
  for (const account of [successor, fund.owner, manager])
    titles.push((await readNotifications(app, account))[0].title);

  expect(titles).toEqual([
    'A fund was handed over to you',
    'Your fund has a new owner',
    'A fund has a new owner',
  ]);
});

test('simultaneous hand-overs leave exactly one owner', async () => {
  const fund = await createFund(app);
  const candidates = [await createMember(app), await createMember(app), await createMember(app)];
  await Promise.all(candidates.map((candidate) => requestHandOver(fund, candidate)));

  const { owner_id } = await app.staff.call(fundEndpoints.getFund, { fund_id: fund.id });
  expect(
    await app.db
      .selectFrom('fund_access')
      .select(['user_id', 'role'])
      .where('fund_id', '=', fund.id)
      .execute(),
  ).toEqual([{ user_id: owner_id, role: 'owner' }]);
});

test.each([
  ['its owner', (fund: OwnedFund) => fund.owner],
  ['an applicant', () => createApplicant(app)],
  ['the member of staff who acts', () => app.staff],
])('a fund cannot be handed to %s', async (_description, getNewOwner) => {
  const fund = await createFund(app);

  expect((await requestHandOver(fund, await getNewOwner(fund))).body.fields).toHaveProperty(
    'new_owner_id',
  );
});

test('staff cannot hand over a fund that they advise', async () => {
  const fund = await createFund(app);
  const staff = await createDelegate(app, fund, 'view', await createStaff(app));

  expect((await requestHandOver(fund, await createMember(app), { staff })).body).toEqual({
    error: 'forbidden',
    reason: 'own_fund',
  });
});

test('an auditor cannot hand a fund over', async () => {
  const staff = await createStaff(app, { role: 'auditor' });

  expect(
    (await requestHandOver(await createFund(app), await createMember(app), { staff })).status,
  ).toBe(403);
});
