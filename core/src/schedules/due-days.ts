import { addDays, addMonths, type Day } from '../calendar/day';
import type { Schedule } from './schemas';

type Recurrence = Pick<Schedule, 'frequency' | 'starts_on'>;

const INTERVAL_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

/** The first due day after `day`, or null if there is none. */
export function getDueDayAfter({ frequency, starts_on }: Recurrence, day: Day): Day | null {
  if (frequency === 'once') return starts_on > day ? starts_on : null;

  // Each due day is counted from starts_on, so the 31st is clamped in February and not afterwards.
  let dueDay = starts_on;
  for (let index = 1; dueDay <= day; index++) {
    dueDay = addMonths(starts_on, index * INTERVAL_MONTHS[frequency]);
  }
  return dueDay;
}

/** Due days that passed during a pause are dropped. An overdue single grant is due `today`. */
export function getDueDayOnResume(recurrence: Recurrence, pausedDueDay: Day, today: Day): Day {
  if (pausedDueDay >= today) return pausedDueDay;
  return getDueDayAfter(recurrence, addDays(today, -1)) ?? today;
}
