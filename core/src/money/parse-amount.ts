import { getCurrencyDecimals } from './currencies';
import { MAX_RECORD_MINOR, toMinor, type Minor } from './minor';

export type DecimalSeparator = '.' | ',';
export type AmountProblem = 'not_a_number' | 'negative' | 'too_many_decimals' | 'too_large';
export type ParsedAmount = { amount: Minor; problem?: never } | { problem: AmountProblem };

// Groups of three, or of two and then three as in India, split by one repeated separator.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;
const PLAIN_DIGITS = /^\d*$/;

function splitAmount(text: string, separator: DecimalSeparator): [string, string] | undefined {
  const [whole = '', fraction = '', ...extraParts] = text.split(separator);
  const isValid =
    extraParts.length === 0 &&
    whole + fraction !== '' &&
    PLAIN_DIGITS.test(fraction) &&
    (PLAIN_DIGITS.test(whole) || GROUPED_DIGITS.test(whole));
  return isValid ? [whole.replace(/\D/g, ''), fraction] : undefined;
}

/** Parses `text` in major units digit by digit, so no floating-point rounding can occur. */
export function parseAmount(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator,
): ParsedAmount {
  const digits = text.replace(/\p{Sc}/gu, '').trim();
  if (/^[-−–(]|[-−–]$/.test(digits)) return { problem: 'negative' };

  // Some keypads offer only a point. It is a decimal point wherever it cannot be a group separator.
  const parts = splitAmount(digits, decimalSeparator) ?? splitAmount(digits, '.');
  if (!parts) return { problem: 'not_a_number' };

  const [whole, fraction] = parts;
  const decimals = getCurrencyDecimals(currency);
  if (fraction.length > decimals) return { problem: 'too_many_decimals' };

  const amount = Number(whole + fraction.padEnd(decimals, '0'));
  return amount > MAX_RECORD_MINOR ? { problem: 'too_large' } : { amount: toMinor(amount) };
}

/** Parses a non-negative number that is not money, with the same separators as an amount. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const parts = splitAmount(text.trim(), decimalSeparator);
  return parts && Number(`0${parts.join('.')}`);
}
