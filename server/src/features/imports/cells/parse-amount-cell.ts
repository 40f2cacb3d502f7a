import * as schema from '@philanthropy/core/api/schema';
import type { Minor } from '@philanthropy/core/money/minor';
import {
  parseAmount,
  parseDecimal,
  type AmountProblem,
  type DecimalSeparator,
} from '@philanthropy/core/money/parse-amount';
import { CellError, quoteText } from '../problems';
import { isCurrencyUnit, requireCurrency } from './currency-units';
import { validateCell } from './parse-text-cell';
import { roundStoredNumber } from './round-stored-number';

const SEPARATORS = ['.', ','] as const;
const MAX_AMOUNT_LENGTH = 50;
const NEGATIVE_MARK = /[\p{Pd}−]|\(.*\d.*\)|<.*\d.*>|(?<![a-z])dr\b/iu;
// A point after a letter belongs to the unit, as in kr.50.
const UNIT_AND_NUMBER = /^((?:[^\d.,]|(?<=\p{L})\.)*)([\d.,](?:[\d.,'’\s]*\d)?)(\D*)$/u;

const PROBLEM_PHRASES: Record<AmountProblem, string> = {
  not_a_number: 'isn’t an amount.',
  negative: 'is negative. Record a refund as a reversal or a returned payment.',
  too_many_decimals: 'has more decimals than the fund’s currency.',
  too_large: 'is more than one record can hold.',
};

const amountSchema = schema.amount();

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

/** Removes the padding of 500.00 yen, and floating-point noise. */
function trimDecimals(digits: string, separator: DecimalSeparator): string {
  const [whole = '', fraction = ''] = digits.split(separator);
  // Three zeros stay, to be refused: they could be a group of thousands.
  if (fraction.length === 0 || fraction.length === 3) return digits;
  return roundStoredNumber(`${whole.replace(/\D/g, '')}.${fraction}`).replace('.', separator);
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
    if (!isCurrencyUnit(unit, currency)) throw createAmountError(text, 'not_a_number');
    requireCurrency(unit, currency);
  }

  const separator = chooseSeparator(text, digits, columnSeparator);
  const result = parseAmount(trimDecimals(digits, separator), currency, separator);
  if (result.problem) throw createAmountError(text, result.problem);
  return validateCell(amountSchema, result.amount);
}

export function parseMinorAmountCell(text: string): Minor {
  if (!/^-?\d+$/.test(text)) throw new CellError(`${quoteText(text)} isn’t a whole number.`);
  return validateCell(amountSchema, Number(text));
}
