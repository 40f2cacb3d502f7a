import { DAY_MS, getDayInTimeZone, type Day, type Timestamp } from './day';

/** A date and a time of day with no time zone. */
export interface LocalDateTime {
  day: Day;
  /** `HH:MM`, from 00:00 to 23:59. */
  time: string;
}

// Intl still reports these zones by the cities' former names.
const CURRENT_CITY_NAMES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

/** The standard spelling of an IANA time zone name, or undefined if `name` is not one. */
export function canonicalizeTimeZone(name: string): string | undefined {
  // Newer engines also accept an offset such as +01:00, which older devices cannot format.
  if (!/^[a-z]/i.test(name)) return undefined;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** `New York` for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return CURRENT_CITY_NAMES[city] ?? city;
}

export function getLocalDateTime(instant: Timestamp | number, timeZone: string): LocalDateTime {
  const date = new Date(instant);
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return { day: getDayInTimeZone(date, timeZone), time: formatter.format(date) };
}

function parseAsUtc({ day, time }: LocalDateTime): number {
  return Date.parse(`${day}T${time}:00Z`);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return parseAsUtc(getLocalDateTime(epochMs, timeZone)) - epochMs;
}

/**
 * The instants at which `timeZone` shows `local`, earliest first. There is none in the interval
 * that daylight saving skips, and there are two in the interval that it repeats.
 */
export function findInstants(local: LocalDateTime, timeZone: string): Timestamp[] {
  const localMs = parseAsUtc(local);
  const offsetsMs = new Set([
    getOffsetMs(localMs - DAY_MS, timeZone),
    getOffsetMs(localMs + DAY_MS, timeZone),
  ]);
  return [...offsetsMs]
    .filter((offsetMs) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => new Date(localMs - offsetMs).toISOString());
}
