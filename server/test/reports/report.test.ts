import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createReturn } from '../support/books-factories';
import {
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { createOutcome, createPaidGrant } from '../support/report-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
app.clock.setTime('2026-11-15T12:00:00Z');

let fund;
beforeEach(async () => {
  fund = await createFund(app, { balanceMinor: 20_000_00 });
});

function payGrant(amountMinor, paidOn, options?) {
  return createPaidGrant(app, fund, amountMinor, paidOn, options);
}

function readReport(year, quarter?) {
  return fund.owner.call(reportEndpoints.getReport, { year, quarter });
}

test('only paid grants count', async () => {
  await createGrant(app, fund);
  await createGrant(app, fund, { status: 'approved' });
  await payGrant(128_14, '2026-02-01');

  expect(await readReport(2026)).toMatchObject({ total_minor: 128_14, grant_count: 1 });
});

test('a period without grants has zeros and empty lists', async () => {
  expect(await readReport(1900, 1)).toMatchObject({
    total_minor: 0,
    grant_count: 0,
    returned_minor: 0,
    by_cause: [],
    by_interval: [0, 0, 0],
    outcomes: [],
    as_of: '2026-11-15',
  });
});

test('a year runs from its first day to its last, split by calendar quarter', async () => {
  await payGrant(100_00, '2024-12-31');
  await payGrant(200_00, '2025-01-01');
  await payGrant(400_00, '2025-03-31');
  await payGrant(800_00, '2025-04-01');
  await payGrant(1600_00, '2025-12-31');
  await payGrant(3200_00, '2026-01-01');

  expect((await readReport(2025)).by_interval).toEqual([600_00, 800_00, 0, 1600_00]);
});

test('a quarter is split by month', async () => {
  await payGrant(100_00, '2026-07-01');
  await payGrant(200_00, '2026-09-30');

  expect((await readReport(2026, 3)).by_interval).toEqual([100_00, 0, 200_00]);
});

test('the period before Q1 is Q4 of the year before', async () => {
  await payGrant(100_00, '2025-09-30');
  await payGrant(200_00, '2025-10-01');

  expect((await readReport(2026, 1)).previous).toEqual({ total_minor: 200_00, grant_count: 1 });
});

test('each grant counts under its one cause, largest cause first', async () => {
  await payGrant(300_00, '2026-01-05', { cause: 'arts' });
  await payGrant(200_00, '2026-01-05');
  await payGrant(200_00, '2026-06-05');

  expect((await readReport(2026)).by_cause).toEqual([
    { cause: 'education', total_minor: 400_00 },
    { cause: 'arts', total_minor: 300_00 },
  ]);
});

test('a nonprofit with two grants counts once', async () => {
  const { nonprofit_id } = await payGrant(100_00, '2026-01-05');
  await payGrant(100_00, '2026-06-05', { nonprofit_id });

  expect(await readReport(2026)).toMatchObject({ grant_count: 2, nonprofit_count: 1 });
});

test('editing a nonprofit does not move its grants to another cause or region', async () => {
  const { nonprofit_id: id } = await payGrant(500_00, '2026-01-05');

  await app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id,
    causes: ['health'],
    region: 'East Asia',
  });

  expect(await readReport(2026)).toMatchObject({
    by_cause: [{ cause: 'education', total_minor: 500_00 }],
    by_region: [{ region: 'West Africa', total_minor: 500_00 }],
  });
});

test('a return shows in its own quarter and leaves the quarter of payment unchanged', async () => {
  await createReturn(app, await payGrant(500_00, '2026-02-01'), 500_00, '2026-05-01');

  expect(await readReport(2026, 1)).toMatchObject({ total_minor: 500_00, returned_minor: 0 });
  expect(await readReport(2026, 2)).toMatchObject({ total_minor: 0, returned_minor: 500_00 });
});

test('an outcome belongs to the period in which it was reported', async () => {
  const { id } = await createOutcome(app, await payGrant(500_00, '2026-02-01'), '2026-08-01');

  expect(await readReport(2026, 1)).toMatchObject({ outcomes: [], outcome_count: 0 });
  expect(await readReport(2026, 3)).toMatchObject({ outcomes: [{ id }], outcome_count: 1 });
});

test('an outcome says whether its grant is anonymous', async () => {
  await createOutcome(app, await payGrant(500_00, '2026-02-01'), '2026-08-02');
  await createOutcome(
    app,
    await payGrant(500_00, '2026-02-01', { recognition: 'fund' }),
    '2026-08-01',
  );

  expect((await readReport(2026)).outcomes).toMatchObject([
    { is_anonymous: true },
    { is_anonymous: false },
  ]);
});

test('anonymous grants affect neither the public recipients nor their order', async () => {
  const [hidden, mixed, named] = await Promise.all(
    ['Hidden', 'Mixed', 'Named'].map((name) => createNonprofit(app, { name })),
  );
  await payGrant(900_00, '2026-02-01', { nonprofit_id: hidden.id });
  await payGrant(700_00, '2026-02-01', { nonprofit_id: mixed.id });
  await payGrant(100_00, '2026-02-01', { nonprofit_id: mixed.id, recognition: 'fund' });
  await payGrant(200_00, '2026-02-01', { nonprofit_id: named.id, recognition: 'named' });

  expect(await readReport(2026)).toMatchObject({
    top_recipients: ['Hidden', 'Mixed', 'Named'],
    top_public_recipients: ['Named', 'Mixed'],
  });
});

test('the grants of a report page from the latest', async () => {
  await payGrant(100_00, '2026-04-01');
  const earlier = await payGrant(100_00, '2026-01-01');
  const later = await payGrant(100_00, '2026-03-01');
  const input = { year: 2026, quarter: 1, limit: 1 };

  const firstPage = await fund.owner.call(reportEndpoints.listReportedGrants, input);
  const lastPage = await fund.owner.call(reportEndpoints.listReportedGrants, {
    ...input,
    cursor: firstPage.next_cursor,
  });

  expect(firstPage.items).toMatchObject([{ id: later.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: earlier.id }], next_cursor: null });
});

test.each(Object.values(reportEndpoints))('$path is open to a view delegate', async (endpoint) => {
  const delegate = await createDelegate(app, fund, 'view');

  expect((await delegate.request(endpoint, { year: 2026 })).status).toBe(200);
});

test.each(Object.values(reportEndpoints))('$path is a 404 to another member', async (endpoint) => {
  const member = await createMember(app);

  expect((await member.request(endpoint, { fund_id: fund.id, year: 2026 })).status).toBe(404);
});

test.each([
  [{}, 'year'],
  [{ year: 99_999 }, 'year'],
  [{ year: 2026, quarter: 0 }, 'quarter'],
  [{ year: 2026, quarter: 5 }, 'quarter'],
])('the input %j is refused at %s', async (input, fieldName) => {
  expect(await fund.owner.request(reportEndpoints.getReport, input)).toMatchObject({
    status: 400,
    body: { fields: { [fieldName]: expect.any(String) } },
  });
});
