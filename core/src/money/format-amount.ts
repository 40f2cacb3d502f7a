import { getCurrencyDecimals } from './currencies';
import type { Minor } from './minor';

// Constructing an Intl.NumberFormat costs far more than using one.
const formatterCache = new Map<string, Intl.NumberFormat>();

function formatMinor(
  amount: Minor,
  currency: string,
  locale: string,
  style: 'currency' | 'decimal',
): string {
  const decimals = getCurrencyDecimals(currency);
  const cacheKey = `${locale} ${currency} ${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style,
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatterCache.set(cacheKey, formatter);
  // The quotient rounds back to the same digits for every amount up to MAX_FUND_MINOR.
  return formatter.format(amount / 10 ** decimals);
}

/** For screens and mail: `£1,234.56`. */
export function formatAmount(amount: Minor, currency: string, locale = 'en-US'): string {
  return formatMinor(amount, currency, locale, 'currency');
}

/** For PDF tables and amount inputs: `1,234.56`. */
export function formatGroupedAmount(amount: Minor, currency: string, locale = 'en-US'): string {
  return formatMinor(amount, currency, locale, 'decimal');
}

/** For CSV and other machine-read output: `1234.56`. */
export function formatPlainAmount(amount: Minor, currency: string): string {
  return formatGroupedAmount(amount, currency).replaceAll(',', '');
}
