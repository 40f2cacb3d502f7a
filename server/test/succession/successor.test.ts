import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createDelegate, createFund } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function createFundWithSuccessor() {
  const fund = await createFund(app);
  const successor = await createMember(app);
  const { id, owner } = fund;
  await owner.call(successionEndpoints.nameSuccessor, {
    id,
    name: 'Nia Heir',
    email: successor.email,
  });
  return { fund, id, owner, successor };
}

test('the owner does not learn whether the successor is a member', async () => {
  const { id, owner } = await createFundWithSuccessor();

  expect(await owner.call(successionEndpoints.getSuccession, { id })).toMatchObject({
    successor: { name: 'Nia Heir', member_id: null },
  });
});

test('staff see which member the successor is', async () => {
  const { id, successor } = await createFundWithSuccessor();

  expect(
    (await app.staff.call(successionEndpoints.getSuccession, { id })).successor.member_id,
  ).toBe(successor.id);
});

test('a delegate cannot read the plan', async () => {
  const { fund, id } = await createFundWithSuccessor();
  const delegate = await createDelegate(app, fund, 'recommend');

  expect((await delegate.request(successionEndpoints.getSuccession, { id })).status).toBe(403);
});

test('naming another successor replaces the first', async () => {
  const { id, owner } = await createFundWithSuccessor();
  const successor = { name: 'Kofi Heir', email: 'kofi@example.test', wishes: 'From 2040.' };

  expect(await owner.call(successionEndpoints.nameSuccessor, { id, ...successor })).toMatchObject({
    successor,
  });
});

test('a successor can be removed', async () => {
  const { id, owner } = await createFundWithSuccessor();
  await owner.call(successionEndpoints.removeSuccessor, { id });

  expect(await owner.call(successionEndpoints.getSuccession, { id })).toEqual({ successor: null });
});

test('the owner is mailed about a change of plan, even with e-mail switched off', async () => {
  const { id, owner } = await createFund(app);
  await owner.call(notificationEndpoints.updatePreference, { category: 'account', email: false });
  await owner.call(successionEndpoints.nameSuccessor, {
    id,
    name: 'Nia',
    email: 'nia@example.test',
  });
  await app.runJobs();

  expect(app.mailer.listMail(owner.email).at(-1).subject).toBe('Your succession plan changed');
});

test('the successor is not told', async () => {
  const { successor } = await createFundWithSuccessor();

  expect(await readNotifications(app, successor)).toMatchObject([
    { title: 'Your application was approved' },
  ]);
});
