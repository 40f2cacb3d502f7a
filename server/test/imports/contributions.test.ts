import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createDelegate, createFund, readFund, type OwnedFund } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const HEADER = 'Date,Amount,ID';
const GIFT = '2024-01-31,500.00,';

let fund: OwnedFund;
beforeEach(async () => {
  fund = await createFund(app);
});

function importGifts(...rows: string[]) {
  return importFile(app, 'contributions', [HEADER, ...rows], { fundId: fund.id });
}

async function readBalance() {
  return (await readFund(fund)).balance_minor;
}

test('a contribution without a donor is from the owner', async () => {
  await importGifts(GIFT);
  const { items } = await fund.owner.call(contributionEndpoints.listContributions);
  expect(items).toMatchObject([
    {
      amount_minor: 500_00,
      received_on: '2024-01-31',
      donor_name: (await readFund(fund)).owner_name,
    },
  ]);
});

test('a dry run writes nothing', async () => {
  await importFile(app, 'contributions', [HEADER, GIFT], { fundId: fund.id, shouldCommit: false });
  expect(await readBalance()).toBe(0);
});

test('one bad row prevents every write', async () => {
  await importGifts(GIFT, '2024-01-31,(20.00),');
  expect(await readBalance()).toBe(0);
});

test('every problem is listed by row and column', async () => {
  const report = await importGifts('2999-01-01,x,', '', GIFT, ',5,');
  expect(report.problems).toMatchObject([
    { row: 2, column: 'Amount' },
    { row: 2, column: 'Date' },
    { row: 5, column: 'Date' },
  ]);
});

test('two identical rows are two gifts, and the same file again adds nothing', async () => {
  await importGifts(GIFT, GIFT);
  expect(await importGifts(GIFT, GIFT)).toMatchObject({ created: 0, unchanged: 2 });
  expect(await readBalance()).toBe(1000_00);
});

test('a later export adds only its further rows', async () => {
  await importGifts(GIFT, GIFT);
  expect(await importGifts(GIFT, GIFT, GIFT)).toMatchObject({
    created: 1,
    created_totals: { USD: 500_00 },
  });
});

test('simultaneous imports of one file add it once', async () => {
  await Promise.all([importGifts(GIFT), importGifts(GIFT), importGifts(GIFT)]);
  expect(await readBalance()).toBe(500_00);
});

test('a new identifier is a new gift, even with the same amount and day', async () => {
  await importGifts(`${GIFT}007`);
  expect(await importGifts(`${GIFT}007`, `${GIFT}7`)).toMatchObject({ created: 1, unchanged: 1 });
});

test('the same file without its identifiers adds nothing', async () => {
  await importGifts(`${GIFT}A1`);
  expect(await importGifts(GIFT)).toMatchObject({ created: 0, unchanged: 1 });
});

test.each(['2024-01-31,600.00,A1', '2024-02-01,500.00,A1'])(
  'a known identifier in %s is a problem',
  async (row) => {
    await importGifts(`${GIFT}A1`);
    expect((await importGifts(row)).problems).toMatchObject([{ row: 2, column: 'ID' }]);
  },
);

test('an identifier twice in one file is a problem', async () => {
  expect((await importGifts(`${GIFT}A1`, `${GIFT}A1`)).problems).toMatchObject([
    { row: 3, column: 'ID' },
  ]);
});

test('rows name their funds, and each currency has its own total', async () => {
  await createFund(app, { name: 'Kyōto Fund', currency: 'JPY' });
  const report = await importFile(app, 'contributions', [
    'Fund,Owner email,Date,Amount',
    'kyoto fund,,2024-01-31,500',
    `,${fund.owner.email},2024-01-31,500`,
  ]);
  expect(report).toMatchObject({ created: 2, totals: { JPY: 500, USD: 500_00 } });
});

test('a name that two funds share is a problem', async () => {
  await createFund(app);
  const report = await importFile(app, 'contributions', [
    'Fund,Date,Amount',
    'Open Field Fund,2024-01-31,5',
  ]);
  expect(report.problems[0].message).toContain('Several funds match');
});

test('a row that names another fund than the chosen one is a problem', async () => {
  await createFund(app, { name: 'Harbour Fund' });
  const report = await importFile(
    app,
    'contributions',
    ['Fund,Date,Amount', 'Harbour Fund,2024-01-31,5'],
    { fundId: fund.id },
  );
  expect(report.problems).toMatchObject([{ row: 2, column: 'Fund' }]);
});

test('a fund_id column is not overridden by the chosen fund', async () => {
  const lines = ['fund_id,Date,Amount', `${(await createFund(app)).id},2024-01-31,5`];
  const report = await importFile(app, 'contributions', lines, { fundId: fund.id });
  expect(report.problems).toMatchObject([{ row: 2, column: 'fund_id' }]);
});

test('staff cannot import into a fund that they advise', async () => {
  await createDelegate(app, fund, 'view', app.staff);
  expect((await importGifts(GIFT)).problems[0].message).toContain('You own or advise this fund');
});

test('a closed fund takes no import', async () => {
  await app.staff.call(fundEndpoints.setFundStatus, { id: fund.id, status: 'closed' });
  expect((await importGifts(GIFT)).problems[0].message).toContain('isn’t active');
});

test('an import sends no mail', async () => {
  await app.runJobs();
  const mailCount = app.mailer.messages.length;
  await importGifts(GIFT);
  await app.runJobs();
  expect(app.mailer.messages).toHaveLength(mailCount);
});
