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
