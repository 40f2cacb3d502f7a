import * as isoCurrencies from 'dinero.js/currencies';
import { toMinor, type Minor } from './minor';

// dinero.js counts MGA and MRU in fifths, where ISO 4217 gives them two decimals.
const decimalsByCurrency = new Map<string, number>(
  Object.values(isoCurrencies).map(({ code, base, exponent }) => [
    code,
    base === 10 ? exponent : 2,
  ]),
);

export const CURRENCY_CODES: readonly string[] = [...decimalsByCurrency.keys()];

export function getCurrencyDecimals(currency: string): number {
  const decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) throw new RangeError(`currency ${currency} is not in ISO 4217`);
  return decimals;
}

/** Converts a whole number of major units, such as a configured threshold. */
export function convertMajorToMinor(wholeMajor: number, currency: string): Minor {
  return toMinor(wholeMajor * 10 ** getCurrencyDecimals(currency));
}
