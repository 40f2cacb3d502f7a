import { getDayInTimeZone } from '../calendar/day';
import type { OccasionTimes } from './schemas';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

/** `Thu, 4 Mar 2027, 19:00 – 22:00` in `time_zone`. An end on another day carries its date. */
export function formatOccasionTimes(times: OccasionTimes, locale = 'en-GB'): string {
  const timeZone = times.time_zone;
  const start = new Date(times.starts_at);
  const end = new Date(times.ends_at);
  const fullFormatter = new Intl.DateTimeFormat(locale, {
    timeZone,
    ...DAY_FORMAT,
    ...TIME_FORMAT,
  });
  const isSameDay = getDayInTimeZone(start, timeZone) === getDayInTimeZone(end, timeZone);
  const endFormatter = isSameDay
    ? new Intl.DateTimeFormat(locale, { timeZone, ...TIME_FORMAT })
    : fullFormatter;
  return `${fullFormatter.format(start)} – ${endFormatter.format(end)}`;
}
