import { buffer } from 'node:stream/consumers';
import { toMinor } from '@philanthropy/core/money/minor';
import { expect, test } from 'vitest';
import { createCsv, toCsvAmount, type CsvAmount } from '../../src/documents/csv';

type Value = string | CsvAmount;

async function writeCsv(values: Iterable<Value> | AsyncIterable<Value>): Promise<string> {
  const csv = createCsv([{ header: 'Value', getValue: (value: Value) => value }], values);
  return (await buffer(csv)).toString();
}

async function writeCell(value: Value): Promise<string | undefined> {
  return (await writeCsv([value])).split('\r\n')[1];
}

test('a file without rows has a BOM and the header', async () => {
  expect(await writeCsv([])).toBe('\uFEFFValue\r\n');
});

test.each(['=1+1', '+1', '-5.00', '@SUM(A1)'])('the text %s is not a formula', async (text) => {
  expect(await writeCell(text)).toBe(`'${text}`);
});

test('text with a line break stays one cell', async () => {
  expect(await writeCell('first\n=1+1')).toBe('"first\n=1+1"');
});

test.each([
  [-500, 'GBP', '-5.00'],
  [999_999_999_999_999, 'GBP', '9999999999999.99'],
  [1500, 'JPY', '1500'],
  [1500, 'KWD', '1.500'],
])('%i minor units of %s are the number %s', async (amount, currency, expected) => {
  expect(await writeCell(toCsvAmount(toMinor(amount), currency))).toBe(expected);
});

test('a failing row source fails the stream', async () => {
  async function* generateRows() {
    yield 'first';
    throw new Error('connection lost');
  }
  await expect(writeCsv(generateRows())).rejects.toThrow('connection lost');
});
