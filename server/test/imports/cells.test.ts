import { formatGroupedAmount } from '@philanthropy/core/money/format-amount';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  detectDecimalSeparator,
  parseAmountCell,
} from '../../src/features/imports/cells/parse-amount-cell';
import { parseCountry } from '../../src/features/imports/cells/parse-country-cell';
import { parseDayCell } from '../../src/features/imports/cells/parse-day-cell';
import { parseRegistration } from '../../src/features/imports/cells/parse-registration-cell';

describe('an amount', () => {
  test.each([
    ['1234.5', 'GBP', 123450],
    ['£1,234.50', 'GBP', 123450],
    ['1.234,50 €', 'EUR', 123450],
    ['1\u202f234,5', 'EUR', 123450],
    ["CHF 1'234.50", 'CHF', 123450],
    ['US$ 1,000,000', 'USD', 100000000],
    ['500.00', 'JPY', 500],
    ['12.3400', 'USD', 1234],
    ['276,39999999999998', 'EUR', 27640],
    ['kr. 12,50', 'DKK', 1250],
    ['kr.50', 'DKK', 5000],
    ['0.125', 'KWD', 125],
  ])('%s in %s is %d minor units', (text, currency, expected) => {
    expect(parseAmountCell(text, currency, detectDecimalSeparator(text))).toBe(expected);
  });

  test.each(['-5', '−5', '5-', '(5.00)', '£-5', '-£5', '£(5.00)', '5.00 DR', '<5.00>'])(
    '%s is negative',
    (text) => {
      expect(() => parseAmountCell(text, 'GBP', '.')).toThrow('is negative');
    },
  );

  test.each([
    ['$5', 'the fund is in GBP'],
    ['5 EUR', 'the fund is in GBP'],
    ['5k', 'isn’t an amount'],
    ['about 5', 'isn’t an amount'],
    ['0.00', 'more than zero'],
    ['1.005', 'more decimals'],
    ['1.000', 'more decimals'],
    ['12,50', 'doesn’t use a decimal point'],
    ['1.2E+05', 'scientific notation'],
  ])('%s is refused in a column of pounds with decimal points', (text, reason) => {
    expect(() => parseAmountCell(text, 'GBP', '.')).toThrow(reason);
  });

  test('survives the number format of any locale', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    const property = fc.property(
      fc.integer({ min: 1, max: 10 ** 13 }),
      locales,
      (amount, locale) => {
        const text = formatGroupedAmount(amount, 'EUR', locale);
        expect(parseAmountCell(text, 'EUR', detectDecimalSeparator(text))).toBe(amount);
      },
    );
    fc.assert(property, { seed: 15, numRuns: 500 });
  });
});

describe('a day', () => {
  test.each([
    '2024-01-31',
    '2024/1/31',
    '20240131',
    '2024-01-31T23:30:00-05:00',
    '31/01/2024 00:00',
    '1/31/24 9:15 PM',
    '31.01.2024',
    '31-Jan-24',
    'Wednesday, January 31st, 2024',
    '45322',
  ])('%s is 31 January 2024', (text) => {
    expect(parseDayCell(text, undefined)).toBe('2024-01-31');
  });

  test.each(['30/02/2024', '2024-13-01', 'January 2024', '2024', 'soon'])(
    '%s is refused',
    (text) => {
      expect(() => parseDayCell(text, 'dmy')).toThrow('isn’t a date');
    },
  );
});

describe('a country', () => {
  test.each([
    ['gb', 'GB'],
    ['UK', 'GB'],
    ['England', 'GB'],
    ['U.S.A.', 'US'],
    ['THE NETHERLANDS', 'NL'],
    ['Côte d’Ivoire', 'CI'],
    ['TANZANIA', 'TZ'],
    ['KEN', 'KE'],
    ['NA', 'NA'],
  ])('%s is %s', (text, expected) => {
    expect(parseCountry(text)).toBe(expected);
  });

  test.each(['Congo', 'N/A', 'Atlantis', '-'])('%s is refused', (text) => {
    expect(() => parseCountry(text)).toThrow('country');
  });
});

describe('a registration ID', () => {
  test.each([
    ['000123456', '000123456'],
    ['="000123"', '000123'],
    ['GB-CHC-1000001', '1000001'],
    ['GB-COH-01234567', 'GB-COH-01234567'],
  ])('%s is stored as %s', (text, expected) => {
    expect(parseRegistration(text).id).toBe(expected);
  });

  test.each(['DUMMY01', 'n/a', '000000', '-', 'GB-UNKNOWN'])('%s is a placeholder', (text) => {
    expect(parseRegistration(text).id).toBeUndefined();
  });

  test('that a spreadsheet has rounded is refused', () => {
    expect(() => parseRegistration('8.3E+10')).toThrow('Format the column as text');
  });
});
