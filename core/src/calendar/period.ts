import { addDays, addMonths, type Day } from './day';

/** A calendar year, or one quarter (1 to 4) of it. */
export interface Period {
  year: number;
  quarter?: number;
}

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

export function getPeriodRange({ year, quarter }: Period): DayRange {
  const firstDay = addMonths(`${year}-01-01`, quarter ? (quarter - 1) * 3 : 0);
  return { firstDay, lastDay: addDays(addMonths(firstDay, quarter ? 3 : 12), -1) };
}

/** Returns undefined unless `yearText` is 1900 to 2999 and `quarterText` is absent or 1 to 4. */
export function parsePeriod(yearText = '', quarterText?: string): Period | undefined {
  if (!/^(19|2\d)\d\d$/.test(yearText)) return undefined;
  const year = Number(yearText);
  if (quarterText === undefined) return { year };
  return /^[1-4]$/.test(quarterText) ? { year, quarter: Number(quarterText) } : undefined;
}
