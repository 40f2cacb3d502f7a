import type { Day } from './day';

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** `31 Dec 2026`, in every device time zone. */
export function formatDay(day: Day, locale = 'en-GB'): string {
  const formatter =
    formatterCache.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  formatterCache.set(locale, formatter);
  return formatter.format(new Date(day));
}
