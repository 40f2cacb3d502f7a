import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getCurrencyDecimals } from '../../src/money/currencies';
import {
  formatAmount,
  formatGroupedAmount,
  formatPlainAmount,
} from '../../src/money/format-amount';
import { MAX_FUND_MINOR, MAX_RECORD_MINOR, toMinor } from '../../src/money/minor';
import { parseAmount } from '../../src/money/parse-amount';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };
const currencies = fc.constantFrom('USD', 'JPY', 'KWD', 'EUR');

describe('parseAmount', () => {
  test.each([
    ['128.14', 'USD', '.', 12814],
    ['128,14', 'EUR', ',', 12814],
    ['128.14', 'EUR', ',', 12814],
    ['1,500.00', 'USD', '.', 150000],
    ['1.500', 'EUR', ',', 150000],
    ['1 500,5', 'EUR', ',', 150050],
    ['1,00,000', 'INR', '.', 10000000],
    [' $250 ', 'USD', '.', 25000],
    ['.5', 'USD', '.', 50],
    ['1,500', 'JPY', '.', 1500],
    ['1.234', 'KWD', '.', 1234],
  ])('reads %j in %s with the separator %j as %i', (text, currency, separator, expected) => {
    expect(parseAmount(text, currency, separator)).toEqual({ amount: expected });
  });

  test.each([
    ['1.005', 'USD', '.', 'too_many_decimals'],
    ['1,500', 'EUR', ',', 'too_many_decimals'],
    ['100.5', 'JPY', '.', 'too_many_decimals'],
    ['1,50', 'USD', '.', 'not_a_number'],
    ['1e3', 'USD', '.', 'not_a_number'],
    ['1.2.3', 'USD', '.', 'not_a_number'],
    ['', 'USD', '.', 'not_a_number'],
    ['-5', 'USD', '.', 'negative'],
    ['100000000000.01', 'USD', '.', 'too_large'],
  ])('refuses %j in %s with the separator %j as %s', (text, currency, separator, expected) => {
    expect(parseAmount(text, currency, separator)).toEqual({ problem: expected });
  });

  test.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  ])('reads back every amount as %s writes it', (locale, separator) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_RECORD_MINOR }), currencies, (amount, currency) => {
        expect(
          parseAmount(formatGroupedAmount(amount, currency, locale), currency, separator),
        ).toEqual({ amount });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatting', () => {
  test('keeps every digit up to the limit of a fund', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: MAX_FUND_MINOR }),
        currencies,
        (amount, currency) => {
          expect(formatPlainAmount(amount, currency).replace('.', '')).toBe(String(amount));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('writes the sign, the symbol and the groups', () => {
    expect(formatAmount(-19130953, 'GBP')).toBe('-£191,309.53');
  });

  test.each([
    ['JPY', 0],
    ['USD', 2],
    ['KWD', 3],
    ['MGA', 2],
    ['IQD', 3],
  ])('%s has %i decimals, as in ISO 4217', (currency, expected) => {
    expect(getCurrencyDecimals(currency)).toBe(expected);
  });
});

test.each([10.7, Number.NaN, 2 ** 53])('toMinor rejects %d', (value) => {
  expect(() => toMinor(value)).toThrow(RangeError);
});
