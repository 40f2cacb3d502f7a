import { addDays } from '@philanthropy/core/calendar/day';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { statementEndpoints } from '@philanthropy/core/statements/endpoints';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createReturn, createReversal } from '../support/books-factories';
import { createContribution, createFund, createGrant } from '../support/giving-factories';
import { importFile } from '../support/import-factories';
import { readPdf } from '../support/read-pdf';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const { getStatementCsv, getStatementPdf } = statementEndpoints;

const fund = await createFund(app);
await createContribution(app, fund, 5000_00, '2023-12-31');
await createReversal(app, await createContribution(app, fund, 300_00, '2024-03-31'), '2024-04-02');
const paidGrant = await createGrant(app, fund, {
  amount_minor: 1234_56,
  status: 'paid',
  paid_on: '2024-01-01',
});
await createReturn(app, paidGrant, 34_56, '2024-06-30');
await createGrant(app, fund, { amount_minor: 200_00, status: 'approved' });
await createGrant(app, fund, { amount_minor: 100_00 });

async function readRows(starts_on, ends_on, owner = fund.owner) {
  const csv = await owner.call(getStatementCsv, { starts_on, ends_on });
  const { data } = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true });
  return data.map((row) => [row.Date, row.Type, row.Amount, row.Balance]);
}

async function readPdfText(starts_on, ends_on) {
  return (await readPdf(await fund.owner.call(getStatementPdf, { starts_on, ends_on }))).text;
}

test('a statement lists each movement by its bank date, with a running balance', async () => {
  expect(await readRows('2024-01-01', '2024-06-30')).toEqual([
    ['2024-01-01', 'Opening balance', '', '5000.00'],
    ['2024-01-01', 'Grant paid', '-1234.56', '3765.44'],
    ['2024-03-31', 'Contribution', '300.00', '4065.44'],
    ['2024-04-02', 'Contribution reversed', '-300.00', '3765.44'],
    ['2024-06-30', 'Payment returned', '34.56', '3800.00'],
    ['2024-06-30', 'Closing balance', '', '3800.00'],
  ]);
});

test.each([
  ['2023-12-30', '0.00'],
  ['2023-12-31', '5000.00'],
  ['2024-03-31', '4065.44'],
  ['2024-06-29', '3765.44'],
  ['2998-12-31', '3800.00'],
])('the closing balance of %s, %s, is the next opening balance', async (day, expected) => {
  const earlierRows = await readRows('1900-01-01', day);
  const laterRows = await readRows(addDays(day, 1), '2999-12-31');

  expect([earlierRows.at(-1).at(-1), laterRows[0].at(-1)]).toEqual([expected, expected]);
});

test('a correction puts right the period of the original entry', async () => {
  const yenFund = await createFund(app, { currency: 'JPY' });
  const { id, received_on } = await createContribution(app, yenFund, 500_000, '2024-02-10');
  await app.staff.call(contributionEndpoints.correctContribution, {
    id,
    received_on,
    amount_minor: 50_000,
    reason: 'Mistyped.',
  });

  expect((await readRows('2024-02-01', '2024-02-29', yenFund.owner)).slice(1)).toEqual([
    ['2024-02-10', 'Contribution', '500000', '500000'],
    ['2024-02-10', 'Contribution reversed', '-500000', '0'],
    ['2024-02-10', 'Contribution', '50000', '50000'],
    ['2024-02-29', 'Closing balance', '', '50000'],
  ]);
});

test('the PDF summary leads from the opening to the closing balance', async () => {
  expect(await readPdfText('2024-01-01', '2024-03-31')).toContain(
    'Opening balance 5,000.00 Contributions 300.00 Grants paid -1,234.56 Closing balance 4,065.44',
  );
});

test("a PDF that reaches today reconciles with the app's balance", async () => {
  expect(await readPdfText('2024-01-01', '2999-12-31')).toContain(
    'Grants of 200.00 are approved and not yet paid. After them, the balance is 3,600.00.',
  );
});

test('the last day cannot be before the first', async () => {
  const days = { starts_on: '2024-02-01', ends_on: '2024-01-31' };

  expect((await fund.owner.request(getStatementPdf, days)).body.fields).toHaveProperty('ends_on');
});

test("someone else's statement is not found", async () => {
  const stranger = await createMember(app);
  const input = { fund_id: fund.id, starts_on: '2024-01-01', ends_on: '2024-12-31' };

  expect((await stranger.request(getStatementCsv, input)).status).toBe(404);
});

test('imported contributions and grants appear on their bank dates', async () => {
  const { id: fundId, owner } = await createFund(app);
  await importFile(app, 'contributions', ['Date,Amount', '2018-04-13,250.00'], { fundId });
  await importFile(
    app,
    'grants',
    ['Date,Amount,Recipient,Country', '2019-02-20,40.00,Harbour Light,US'],
    { fundId },
  );

  expect(await readRows('2019-01-01', '2019-12-31', owner)).toEqual([
    ['2019-01-01', 'Opening balance', '', '250.00'],
    ['2019-02-20', 'Grant paid', '-40.00', '210.00'],
    ['2019-12-31', 'Closing balance', '', '210.00'],
  ]);
});
