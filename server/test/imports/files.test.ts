import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createFund } from '../support/giving-factories';
import { buildWorkbook, importFile, type TestImportOptions } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const fund = await createFund(app, { currency: 'EUR' });

const HEADER = 'Date,Amount,Donor';
const ROWS = ['2024-01-31,1250.50,Zoë Brontë', '2024-02-03,276.40,"Okafor, Ada"'];
await importFile(app, 'contributions', [HEADER, ...ROWS], { fundId: fund.id });

function checkFile(content: string[] | Uint8Array, options?: TestImportOptions) {
  return importFile(app, 'contributions', content, {
    fundId: fund.id,
    shouldCommit: false,
    ...options,
  });
}

const WORKBOOK_ROWS = [
  HEADER.split(','),
  [{ stored: '45322', isDate: true }, { stored: '1250.5' }, 'Zoë Brontë'],
  [{ stored: '45325', isDate: true }, { stored: '276.39999999999998' }, 'Okafor, Ada'],
];

const VARIANTS = {
  'semicolons and decimal commas': [
    'Date;Amount;Donor',
    '31.01.2024;1.250,50 €;Zoë Brontë',
    '03.02.2024;276,4;Okafor, Ada',
  ],
  'tabs and capitals': [
    'DONOR:\tAMOUNT (EUR)\tDATE',
    'ZOË BRONTË\t1,250.50\t1/31/2024',
    'Okafor, Ada\t276.4\t2/3/2024',
  ],
  'a title and empty rows': [
    'Gifts, 2024',
    'Date:,2024-03-01',
    '',
    HEADER,
    ROWS[0],
    ',,',
    '  ',
    ROWS[1],
    '',
  ],
  'a repeated header': [HEADER, ROWS[0], HEADER, ROWS[1]],
  'a space after each comma': [
    'Date, Amount, Donor',
    '2024-01-31, 1250.50, Zoë Brontë',
    '2024-02-03, 276.40, "Okafor, Ada"',
  ],
  'a comma after each data row': [HEADER, ...ROWS.map((row) => `${row},`)],
  'mixed line ends': [`${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}\r`],
  'Windows-1252': Buffer.from([HEADER, ...ROWS].join('\r\n'), 'latin1'),
  'UTF-16': Buffer.from(`\ufeff${[HEADER, ...ROWS].join('\r\n')}`, 'utf16le'),
  'a workbook with a cover sheet': buildWorkbook({ Cover: [['Our gifts']], Gifts: WORKBOOK_ROWS }),
};

test.each(Object.entries(VARIANTS))(
  '%s gives the same records as a clean file',
  async (_name, content) => {
    expect(await checkFile(content)).toMatchObject({
      problems: [],
      rows: 2,
      unchanged: 2,
      totals: { EUR: 1526_90 },
    });
  },
);

test('a file without a header is read by position', async () => {
  const mappings = [
    { field: 'received_on', column: '1' },
    { field: 'amount', column: '2' },
    { field: 'donor_name', column: '3' },
  ];
  expect(await checkFile(ROWS, { mappings })).toMatchObject({
    problems: [],
    rows: 2,
    unchanged: 2,
  });
});

test('a record is not taken for a header because of its words', async () => {
  const mappings = [
    { field: 'received_on', column: '1' },
    { field: 'amount', column: '2' },
  ];
  expect(
    await checkFile(['2024-01-31,5,Gift,Donation', '2024-01-31,6,,'], { mappings }),
  ).toMatchObject({ totals: { EUR: 11_00 } });
});

test('rows keep their numbers across chunks that end inside quoted line breaks', async () => {
  const rows = Array.from({ length: 9000 }, () => '2024-01-31,1.00,"Line one\r\nline ""two"""\r');
  const report = await checkFile(['Date,Amount,Note\r', ...rows, '2024-01-31,x,']);
  expect(report).toMatchObject({
    totals: { EUR: 9000_00 },
    problems: [{ row: 9002, column: 'Amount' }],
  });
});

describe('a format that stays ambiguous', () => {
  test('is one problem for a column of dates', async () => {
    const report = await checkFile([HEADER, '01/02/2024,5,', '03/04/2024,5,']);
    expect(report.problems).toMatchObject([{ row: 2, column: 'Date', option: 'date_order' }]);
  });

  test.each([
    ['Date,Amount', '2024-01-31,1.250'],
    ['Date;Amount', '2024-01-31;1,250'],
  ])('is a problem for the amount in %s / %s', async (...lines) => {
    expect((await checkFile(lines)).problems).toMatchObject([
      { row: 2, option: 'decimal_separator' },
    ]);
  });

  test('is settled by its option', async () => {
    const report = await checkFile([HEADER, '01/02/2024,1.250,'], {
      date_order: 'dmy',
      decimal_separator: ',',
    });
    expect(report).toMatchObject({ problems: [], totals: { EUR: 1250_00 } });
  });

  test('is a problem for two sheets that both fit', async () => {
    const report = await checkFile(buildWorkbook({ First: WORKBOOK_ROWS, Second: WORKBOOK_ROWS }));
    expect(report.problems).toMatchObject([{ option: 'sheet' }]);
  });
});

test.each([
  ['both date orders', [HEADER, '31/01/2024,5,', '01/31/2024,5,'], 3, 'day first'],
  ['an unquoted thousands comma', [HEADER, ROWS[0], '2024-01-31,1,250.50,'], 3, 'has 4 cells'],
  ['an unclosed quotation mark', [HEADER, '2024-01-31,5,"Ada', ROWS[0]], 2, 'quotation mark'],
  ['a totals row', [HEADER, ...ROWS, 'Total,1526.90,'], 4, 'row of totals'],
  ['a record above the header', [ROWS[0], HEADER, ROWS[1]], 1, 'above the header'],
  ['a NUL', [HEADER, ...ROWS, '2024-01-31,5,Ada\0'], 4, 'control character'],
  ['two amount columns', ['Date,Amount,Amount', '2024-01-31,5,6'], null, 'Several columns'],
  [
    'amounts in thousands',
    ['Date,Amount (€000)', '2024-01-31,5'],
    null,
    'No column matches “Amount”',
  ],
  ['another currency in the header', ['Date,Amount (USD)', '2024-01-31,5'], null, 'fund is in EUR'],
  ['no data rows', [HEADER], null, 'no rows'],
  ['no bytes', [], null, 'no rows'],
  ['binary content', Buffer.alloc(600, 1), null, 'isn’t a text file'],
  [
    'an archive that is no workbook',
    zipSync({ 'a.xml': Buffer.from('<a/>') }),
    null,
    'can’t be read',
  ],
])('a file with %s is a problem', async (_name, content, row, reason) => {
  expect((await checkFile(content)).problems).toMatchObject([
    { row, message: expect.stringContaining(reason) },
  ]);
});

test('a workbook that unpacks to more than the cap is refused', async () => {
  const workbook = zipSync(
    { 'xl/sharedStrings.xml': new Uint8Array(101 * 1024 * 1024) },
    { level: 0 },
  );
  expect((await checkFile(workbook)).problems[0].message).toContain('unpacks to more than 100 MB');
});

test('a file with more than 2,000,000 rows is refused', async () => {
  const report = await checkFile([HEADER, '5\n'.repeat(2_000_001)]);
  expect(report.problems[0].message).toContain('more than 2,000,000 rows');
});

test('no sequence of odd fragments makes the importer throw', async () => {
  const fragments = fc.constantFrom(
    ',',
    ';',
    '"',
    '\n',
    '\r',
    '\0',
    '-',
    '9'.repeat(30),
    '1.5',
    '2024-01-31',
    '31/02/24',
    '€',
    '😀',
    'Total',
    HEADER,
  );
  const property = fc.asyncProperty(
    fc.array(fragments, { maxLength: 40, size: 'max' }),
    async (parts) => {
      const report = await checkFile([HEADER, ...ROWS, parts.join('')]);
      expect(report.problem_count > 0 || report.created + report.unchanged === report.rows).toBe(
        true,
      );
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 40 });
});
