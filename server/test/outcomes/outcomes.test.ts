import { randomUUID } from 'node:crypto';
import { addDays } from '@philanthropy/core/calendar/day';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { getToday } from '../../src/services';
import { createStaff } from '../support/account-factories';
import { createDelegate, createFund, createGrant } from '../support/giving-factories';
import { readNotifications } from '../support/read-notifications';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const CONTENT = { summary: 'Forty pupils finished the course.', reported_on: '2025-03-04' };

let fund;
let grant;
beforeEach(async () => {
  fund = await createFund(app, { balanceMinor: 2000_00 });
  grant = await createGrant(app, fund, { status: 'paid' });
});

function recordOutcome(input = {}, headers = {}) {
  return app.staff.request(
    outcomeEndpoints.recordOutcome,
    { id: grant.id, ...CONTENT, ...input },
    headers,
  );
}

async function listOutcomes(input = {}) {
  return (await fund.owner.call(outcomeEndpoints.listOutcomes, input)).items;
}

test('a recorded outcome carries its grant, recipient and metric', async () => {
  expect(await recordOutcome({ metric_label: 'hectares', metric_value: 12.75 })).toMatchObject({
    status: 201,
    body: {
      ...CONTENT,
      grant_id: grant.id,
      nonprofit_name: grant.nonprofit_name,
      metric_label: 'hectares',
      metric_value: 12.75,
      source: 'staff',
    },
  });
});

test('an unpaid grant takes no outcome', async () => {
  const { id } = await createGrant(app, fund, { status: 'approved' });

  expect(await recordOutcome({ id })).toMatchObject({
    status: 409,
    body: { error: 'grant_not_paid' },
  });
});

test('an unknown grant is not found', async () => {
  expect((await recordOutcome({ id: randomUUID() })).status).toBe(404);
});

test('a future day is refused', async () => {
  const { body } = await recordOutcome({ reported_on: addDays(getToday(app), 2) });

  expect(body.fields).toEqual({ reported_on: 'Choose today or an earlier day.' });
});

test('an auditor cannot record an outcome', async () => {
  const auditor = await createStaff(app, { role: 'auditor' });

  expect(
    (await auditor.request(outcomeEndpoints.recordOutcome, { id: grant.id, ...CONTENT })).status,
  ).toBe(403);
});

test('a retry with the same key records one outcome', async () => {
  await recordOutcome({}, { 'idempotency-key': grant.id });
  await recordOutcome({}, { 'idempotency-key': grant.id });

  expect(await listOutcomes()).toHaveLength(1);
});

test('outcomes are listed by day reported, latest first', async () => {
  for (const reported_on of ['2025-02-01', '2025-03-01', '2025-01-01'])
    await recordOutcome({ reported_on });

  expect((await listOutcomes()).map((outcome) => outcome.reported_on)).toEqual([
    '2025-03-01',
    '2025-02-01',
    '2025-01-01',
  ]);
});

test('the list can be limited to one grant', async () => {
  const otherGrant = await createGrant(app, fund, { status: 'paid' });
  await recordOutcome();
  await recordOutcome({ id: otherGrant.id });

  expect(await listOutcomes({ grant_id: otherGrant.id })).toMatchObject([
    { grant_id: otherGrant.id },
  ]);
});

test('the grant filter does not reach another fund', async () => {
  await recordOutcome();
  const { owner } = await createFund(app);

  expect((await owner.call(outcomeEndpoints.listOutcomes, { grant_id: grant.id })).items).toEqual(
    [],
  );
});

test('a correction replaces the whole outcome', async () => {
  const { body } = await recordOutcome({ metric_label: 'pupils', metric_value: 40 });

  await app.staff.call(outcomeEndpoints.updateOutcome, {
    ...CONTENT,
    id: body.id,
    summary: 'Corrected.',
  });

  expect(await listOutcomes()).toMatchObject([
    { summary: 'Corrected.', metric_label: null, metric_value: null },
  ]);
});

test('a removed outcome leaves the list', async () => {
  const { body } = await recordOutcome();

  await app.staff.call(outcomeEndpoints.deleteOutcome, { id: body.id });

  expect(await listOutcomes()).toEqual([]);
});

test('a delegate is notified of an outcome, with a link to the grant', async () => {
  const delegate = await createDelegate(app, fund, 'view');
  await recordOutcome();

  expect((await readNotifications(app, delegate))[0]).toMatchObject({
    title: 'A grant has a new outcome',
    body: expect.stringContaining(CONTENT.summary),
    path: `/fund?id=${grant.id}`,
  });
});
