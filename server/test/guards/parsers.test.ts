import { isDay } from '@philanthropy/core/calendar/day';
import type { ImportKind } from '@philanthropy/core/imports/fields';
import { MAX_RECORD_MINOR } from '@philanthropy/core/money/minor';
import { parseAmount } from '@philanthropy/core/money/parse-amount';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { parseAmountCell } from '../../src/features/imports/cells/parse-amount-cell';
import { parseDayCell } from '../../src/features/imports/cells/parse-day-cell';
import { CellError } from '../../src/features/imports/problems';
import { createFund } from '../support/giving-factories';
import { buildWorkbook, importFile } from '../support/import-factories';
import { setUpTestApp } from '../support/set-up-test-app';
import { BAD_VALUES, FUZZ_SCALE, FUZZ_SEED, listBoundaryTexts } from './bad-values';

const app = await setUpTestApp();
// The files name the fund, because its random ID would make their bytes differ between runs.
const FUND_NAME = 'Lantern Fund';
await createFund(app, { name: FUND_NAME, balanceMinor: 10 ** 12 });

const CELL_RUNS = { seed: FUZZ_SEED, numRuns: 2000 * FUZZ_SCALE };
const FILE_RUNS = { seed: FUZZ_SEED, numRuns: 20 * FUZZ_SCALE, endOnFailure: true };

/** Text that is close enough to a number or a date to get past a parser's first check. */
function createNearMisses(...fragments: string[]): fc.Arbitrary<string> {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 10 },
    { arbitrary: fc.stringMatching(/^\d{1,4}$/), weight: 10 },
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  return fc.array(fragment, { maxLength: 7 }).map((parts) => parts.join(''));
}

const amountTexts = createNearMisses(...'.,-()$€e\0\ud800 ’', '000', 'USD', '9'.repeat(16));
const dayTexts = createNearMisses(...'-/.,\0\ud800 ', '2024-', '-02-', '31/', 'Feb', 'T23:59Z');
const currencies = fc.constantFrom('USD', 'JPY', 'KWD');

function isRecordAmount(amount: number): boolean {
  return Number.isInteger(amount) && amount >= 0 && amount <= MAX_RECORD_MINOR;
}

/** True if `isResultValid` holds, or throws the error that becomes a problem in the report. */
function isValidOrRefused(isResultValid: () => boolean): boolean {
  try {
    return isResultValid();
  } catch (error) {
    return error instanceof CellError;
  }
}

test('a typed amount is read within the limits of a record, or refused', () => {
  fc.assert(
    fc.property(amountTexts, currencies, fc.constantFrom('.', ','), (text, currency, separator) => {
      const result = parseAmount(text, currency, separator);
      return result.problem !== undefined || isRecordAmount(result.amount);
    }),
    CELL_RUNS,
  );
});

test('an amount cell is read within the limits of a record, or refused', () => {
  const separators = fc.constantFrom('.', ',', undefined);
  fc.assert(
    fc.property(amountTexts, currencies, separators, (text, currency, separator) =>
      isValidOrRefused(() => isRecordAmount(parseAmountCell(text, currency, separator))),
    ),
    CELL_RUNS,
  );
});

test('a date cell is read as a real day, or refused', () => {
  fc.assert(
    fc.property(dayTexts, fc.constantFrom('dmy', 'mdy', undefined), (text, order) =>
      isValidOrRefused(() => isDay(parseDayCell(text, order))),
    ),
    CELL_RUNS,
  );
});

/** A header and a valid row. `#` stands for a number that makes the row a new one. */
const VALID_FILES: Record<ImportKind, [header: string, row: string]> = {
  nonprofits: [
    'name,country,registration_id,eligible,causes,region,themes,description,contact_email',
    'Club #,GH,R#,yes,arts,Volta,youth,Swimming,club@example.test',
  ],
  funds: [
    'name,owner_name,owner_email,currency,mission,focus_causes,member_type,sector,region',
    'Fund #,Noor,owner#@example.test,USD,Books,arts,family,Film,Europe',
  ],
  contributions: [
    'fund_id,amount,received_on,donor_name,note,currency,id',
    `${FUND_NAME},100.50,2024-03-15,Noor,Cheque,USD,#`,
  ],
  grants: [
    'fund_id,amount,paid_on,nonprofit_name,country,registration_id,purpose,cause,restriction,id',
    `${FUND_NAME},100.50,2024-03-15,Choir #,GH,G#,Music,arts,general,#`,
  ],
};

let generatedRowCount = 0;

function buildValidTable(kind: ImportKind): string[][] {
  const [header, row] = VALID_FILES[kind];
  return [header, row, row].map((line) =>
    line.replaceAll('#', String(++generatedRowCount)).split(','),
  );
}

async function countRecords(): Promise<unknown> {
  const tables = ['users', 'funds', 'nonprofits', 'contributions', 'grants', 'activity'];
  const counts = tables.map(
    (table) => sql`(SELECT count(*) FROM ${sql.table(table)}) AS ${sql.id(table)}`,
  );
  return (await sql`SELECT ${sql.join(counts)}`.execute(app.db)).rows;
}

async function expectAllOrNothing(kind: ImportKind, content: Uint8Array | string[]): Promise<void> {
  const countsBefore = await countRecords();
  const report = await importFile(app, kind, content);

  if (report.problem_count > 0) expect(await countRecords()).toEqual(countsBefore);
  else expect(report.created + report.updated + report.unchanged).toBe(report.rows);
}

test.each(Object.keys(VALID_FILES) as ImportKind[])(
  'a file of %s with a bad cell is imported whole or not at all',
  async (kind) => {
    const cells = fc.constantFrom(
      ...BAD_VALUES.map(String),
      ...[60, 100, 200, 300].flatMap(listBoundaryTexts),
    );
    const property = fc.asyncProperty(fc.noBias(fc.nat()), fc.noBias(cells), (index, cell) => {
      const table = buildValidTable(kind);
      const lastRow = table.at(-1) ?? [];
      lastRow[index % lastRow.length] = `"${cell.replaceAll('"', '""')}"`;
      return expectAllOrNothing(
        kind,
        table.map((row) => row.join()),
      );
    });

    await fc.assert(property, FILE_RUNS);
  },
);

test.each([
  ['CSV file', (table: string[][]) => Buffer.from(table.join('\n'))],
  ['workbook', (table: string[][]) => buildWorkbook({ Grants: table })],
])('a %s with damaged bytes is imported whole or not at all', async (_format, buildFile) => {
  const byteChanges = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(byteChanges, (changes) => {
    const bytes = buildFile(buildValidTable('grants'));
    for (const [index, byte] of changes) bytes[index % bytes.length] = byte;
    return expectAllOrNothing('grants', bytes);
  });

  await fc.assert(property, FILE_RUNS);
});
