import { CURRENCY_CODES } from '@philanthropy/core/money/currencies';
import type { Option } from '@/ui/option';

// Hermes has no Intl.DisplayNames, so the most used currencies are named here and listed first.
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  GBP: 'Pound sterling',
  EUR: 'Euro',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
  JPY: 'Japanese yen',
};

export const CURRENCY_OPTIONS: readonly Option[] = [
  ...new Set([...Object.keys(CURRENCY_NAMES), ...CURRENCY_CODES]),
].map((code) => ({
  value: code,
  label: CURRENCY_NAMES[code] ? `${code} · ${CURRENCY_NAMES[code]}` : code,
}));
