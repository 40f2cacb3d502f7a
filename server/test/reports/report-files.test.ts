import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createReturn } from '../support/books-factories';
import { createFund, createNonprofit } from '../support/giving-factories';
import { readPdf } from '../support/read-pdf';
import { createOutcome, createPaidGrant } from '../support/report-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
app.clock.setTime('2026-11-15T12:00:00Z');
const fund = await createFund(app, { name: 'Okafor Family Fund', balanceMinor: 20_000_00 });
const nonprofit = await createNonprofit(app, { name: 'Fundação Ṣàngó' });
const grant = await createPaidGrant(app, fund, 1234_56, '2026-02-01', {
  nonprofit_id: nonprofit.id,
  purpose: '=SUM(A1:A9)',
});
await createPaidGrant(app, fund, 500_00, '2026-03-01');
await createPaidGrant(app, fund, 1000_00, '2025-12-31');
await createReturn(app, grant, 200_00, '2026-05-01');
await createOutcome(app, grant, '2026-08-01', { metric_value: 1200, metric_label: 'lessons' });

const csv = await fund.owner.request(reportEndpoints.getReportCsv, { year: 2026 });
const csvRows = Papa.parse(String(csv.body), { header: true, skipEmptyLines: true }).data;
const pdf = await readPdf(await fund.owner.call(reportEndpoints.getReportPdf, { year: 2026 }));

test('the CSV has a row for each grant of the period', () => {
  expect(csvRows).toMatchObject([
    {
      'Paid on': '2026-02-01',
      Recipient: 'Fundação Ṣàngó',
      Amount: '1234.56',
      'As of': '2026-11-15',
    },
    { 'Paid on': '2026-03-01', Recipient: 'Riverbend Youth Arts', Amount: '500.00' },
  ]);
});

test('the CSV shows what came back from each grant', () => {
  expect(csvRows.map((row) => row['Returned since'])).toEqual(['200.00', '0.00']);
});

test('a purpose in the CSV is not a formula', () => {
  expect(csvRows[0].Purpose).toBe("'=SUM(A1:A9)");
});

test('the file name has the period and no name', () => {
  expect(csv.headers['content-disposition']).toBe(
    'attachment; filename="giving-report-2026-as-of-2026-11-15.csv"',
  );
});

test.each([
  ['its day', 'as of 15 Nov 2026'],
  ['the total and the counts', '$1,734.56 2 2'],
  ['the change', 'Change on 2025 +73.5% so far'],
  ['the returns', 'Returned in this period $200.00'],
  ['the causes', 'Education 100.0% 1,734.56'],
  ['the regions', 'West Africa 100.0% 1,734.56'],
  ['the grants', '1 Mar 2026 Riverbend Youth Arts Education 500.00'],
  ['the outcomes', 'Forty pupils finished the course. 1,200 lessons'],
])('the PDF shows %s', (_, expected) => {
  expect(pdf.text).toContain(expected);
});

test('the metadata of the PDF does not name the fund', () => {
  expect(JSON.stringify(pdf.metadata)).not.toContain('Okafor');
});

test('the PDF of a period without grants says so', async () => {
  const bytes = await fund.owner.call(reportEndpoints.getReportPdf, { year: 2026, quarter: 4 });

  expect((await readPdf(bytes)).text).toContain('No grants in this period.');
});
