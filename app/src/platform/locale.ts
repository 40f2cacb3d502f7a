import type { Day, Timestamp } from '@philanthropy/core/calendar/day';
import { formatDay } from '@philanthropy/core/calendar/format-day';
import type { DecimalSeparator } from '@philanthropy/core/money/parse-amount';
import { getLocales } from 'expo-localization';

const [locale] = getLocales();

export const DEVICE_LOCALE = locale.languageTag;
export const DECIMAL_SEPARATOR: DecimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';

export function formatLocalDay(day: Day): string {
  return formatDay(day, DEVICE_LOCALE);
}

/** In the device's time zone. */
export function formatLocalTimestamp(instant: Timestamp | number): string {
  return new Date(instant).toLocaleString(DEVICE_LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
