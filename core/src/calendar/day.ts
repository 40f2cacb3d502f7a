/** A calendar day as `YYYY-MM-DD`. It has no time zone, and compares correctly as text. */
export type Day = string;

/** An instant in ISO 8601. */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function toUtcDay(epochMs: number): Day {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** True for a day that exists, in the years 1900 to 2999. */
export function isDay(text: string): boolean {
  const epochMs = Date.parse(text);
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(epochMs) && toUtcDay(epochMs) === text
  );
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function getQuarter(day: Day): number {
  return Math.ceil(Number(day.slice(5, 7)) / 3);
}

export function addDays(day: Day, dayCount: number): Day {
  return toUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 or 29 February. */
export function addMonths(day: Day, monthCount: number): Day {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  return toUtcDay(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

const dayFormatterCache = new Map<string, Intl.DateTimeFormat>();

export function getDayInTimeZone(instant: Date, timeZone: string): Day {
  const formatter =
    dayFormatterCache.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormatterCache.set(timeZone, formatter);
  // Hermes on iOS has no formatToParts, so the MM/DD/YYYY text is reordered.
  return formatter.format(instant).replace(/(\d\d)\/(\d\d)\/(\d{4})/, '$3-$1-$2');
}
