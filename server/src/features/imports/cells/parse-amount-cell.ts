import * as schema from '@philanthropy/core/api/schema';
import { CURRENCY_CODES, getCurrencyDecimals } from '@philanthropy/core/money/currencies';
import type { Minor } from '@philanthropy/core/money/minor';
import {
  parseAmount,
  parseDecimal,
  type AmountProblem,
  type DecimalSeparator,
} from '@philanthropy/core/money/parse-amount';
import { CellError, quoteText } from '../problems';
import { validateCell } from './parse-text-cell';

const SEPARATORS = ['.', ','] as const;
const MAX_AMOUNT_LENGTH = 50;
const NEGATIVE_MARK = /[\p{Pd}−]|\(.*\d.*\)|<.*\d.*>|(?<![a-z])dr\b/iu;
const UNIT_AND_NUMBER = /^([^\d.,]*)([\d.,](?:[\d.,'’\s]*\d)?)(\D*)$/;

const PROBLEM_PHRASES: Record<AmountProblem, string> = {
  not_a_number: 'isn’t an amount.',
  negative: 'is negative. Record a refund as a reversal or a returned payment.',
  too_many_decimals: 'has more decimals than the fund’s currency.',
  too_large: 'is more than one record can hold.',
};

const amountSchema = schema.amount();
const unitsByCurrency = new Map<string, Set<string>>();

function splitAmountCell(text: string): { units: string[]; digits: string } {
  const match =
    text.length > MAX_AMOUNT_LENGTH ? null : text.normalize('NFKC').match(UNIT_AND_NUMBER);
  const [, prefix = '', digits = '', suffix = ''] = match ?? [];
  return { units: [prefix.trim(), suffix.trim()].filter(Boolean), digits };
}

function listPossibleSeparators(digits: string): DecimalSeparator[] {
  return SEPARATORS.filter((separator) => parseDecimal(digits, separator) !== undefined);
}

/** The decimal separator that `text` proves. `1.234` and `1234` prove none. */
export function detectDecimalSeparator(text: string): DecimalSeparator | undefined {
  const separators = listPossibleSeparators(splitAmountCell(text).digits);
  return separators.length === 1 ? separators[0] : undefined;
}

function getSymbol(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const parts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay,
  }).formatToParts(1);
  return (parts.find((part) => part.type === 'currency')?.value ?? currency).toUpperCase();
}

/** For CAD: `CAD`, `$`, `C$` and `CA$`. */
function getUnits(currency: string): Set<string> {
  let units = unitsByCurrency.get(currency);
  if (!units) {
    const sign = getSymbol(currency, 'narrowSymbol');
    units = new Set([
      currency,
      getSymbol(currency, 'symbol'),
      ...[0, 1, 2, 3].map((length) => currency.slice(0, length) + sign),
    ]);
    unitsByCurrency.set(currency, units);
  }
  return units;
}

/** Throws unless `unit` is the code or a sign of `currency`. */
export function requireCurrency(unit: string, currency: string): void {
  if (getUnits(currency).has(unit.toUpperCase().replaceAll(' ', ''))) return;
  throw new CellError(
    `This is in ${quoteText(unit)}, and the fund is in ${currency}. Currencies are never converted.`,
  );
}

function createAmountError(text: string, problem: AmountProblem): CellError {
  return new CellError(`${quoteText(text)} ${PROBLEM_PHRASES[problem]}`);
}

function chooseSeparator(
  text: string,
  digits: string,
  columnSeparator: DecimalSeparator | undefined,
): DecimalSeparator {
  const [separator, otherSeparator] = listPossibleSeparators(digits);
  if (!separator) throw createAmountError(text, 'not_a_number');
  if (columnSeparator && !otherSeparator && separator !== columnSeparator) {
    throw new CellError(
      `${quoteText(text)} doesn’t use a decimal ${columnSeparator === '.' ? 'point' : 'comma'}, as the rest of the column does.`,
    );
  }
  if (!columnSeparator && otherSeparator && /[.,]/.test(digits)) {
    throw new CellError(
      `In amounts such as ${quoteText(text)}, the mark could separate thousands or decimals. Choose the decimal separator.`,
      'decimal_separator',
    );
  }
  return columnSeparator ?? separator;
}

/** Parses major units. `columnSeparator` is undefined where nothing has settled it. */
export function parseAmountCell(
  text: string,
  currency: string,
  columnSeparator: DecimalSeparator | undefined,
): Minor {
  if (/\de[+-]?\d+$/i.test(text)) {
    throw new CellError(
      `${quoteText(text)} is in scientific notation, which can drop digits. Format the column as numbers.`,
    );
  }
  if (/\d/.test(text) && NEGATIVE_MARK.test(text.slice(0, MAX_AMOUNT_LENGTH)))
    throw createAmountError(text, 'negative');

  const { units, digits } = splitAmountCell(text);
  for (const unit of units) {
    const isCurrency =
      /\p{Sc}/u.test(unit) ||
      CURRENCY_CODES.includes(unit.toUpperCase()) ||
      getUnits(currency).has(unit.toUpperCase());
    if (!isCurrency) throw createAmountError(text, 'not_a_number');
    requireCurrency(unit, currency);
  }

  const separator = chooseSeparator(text, digits, columnSeparator);
  // Exports pad decimals, as in 500.00 yen. Exactly three zeros could be a group of thousands.
  const [whole = '', fraction = ''] = digits.split(separator);
  const isPadded = fraction.length > getCurrencyDecimals(currency) && fraction.length !== 3;
  const result = parseAmount(
    isPadded ? whole + separator + fraction.replace(/0+$/, '') : digits,
    currency,
    separator,
  );
  if (result.problem) throw createAmountError(text, result.problem);
  return validateCell(amountSchema, result.amount);
}

export function parseMinorAmountCell(text: string): Minor {
  if (!/^-?\d+$/.test(text)) throw new CellError(`${quoteText(text)} isn’t a whole number.`);
  return validateCell(amountSchema, Number(text));
}
