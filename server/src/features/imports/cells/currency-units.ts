import { CURRENCY_CODES } from '@philanthropy/core/money/currencies';
import { CellError, quoteText } from '../problems';

const unitsByCurrency = new Map<string, Set<string>>();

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

function isUnitOf(unit: string, currency: string): boolean {
  return getUnits(currency).has(unit.normalize('NFKC').toUpperCase().replace(/[\s.]/g, ''));
}

/** True for any currency's code or symbol, and for the letters that stand for `localCurrency`, such as kr. */
export function isCurrencyUnit(unit: string, localCurrency: string): boolean {
  return (
    /^\p{L}{0,3}\p{Sc}$/u.test(unit) ||
    CURRENCY_CODES.includes(unit.toUpperCase()) ||
    isUnitOf(unit, localCurrency)
  );
}

/** Throws unless `unit` is the code or a sign of `currency`. */
export function requireCurrency(unit: string, currency: string): void {
  if (isUnitOf(unit, currency)) return;
  throw new CellError(
    `This is in ${quoteText(unit)}, and the fund is in ${currency}. Currencies are never converted.`,
  );
}
