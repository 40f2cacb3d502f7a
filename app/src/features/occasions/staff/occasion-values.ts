import { isDay, type Timestamp } from '@philanthropy/core/calendar/day';
import {
  findInstants,
  getLocalDateTime,
  type LocalDateTime,
} from '@philanthropy/core/calendar/time-zone';
import type { Occasion } from '@philanthropy/core/occasions/schemas';
import type { Confirmation } from '@/ui/use-confirmation';

/** A date and a time as entered. Either can be empty. */
export interface DateTimeValue extends LocalDateTime {
  /** The instant being edited. It is kept while its local time is unchanged, as that can be ambiguous. */
  savedInstant?: Timestamp;
}

export interface TimeValues {
  starts_at: DateTimeValue;
  /** An empty `day` means the day of the start. */
  ends_at: DateTimeValue;
  time_zone: string;
}

export type OccasionValues = TimeValues &
  Pick<Occasion, 'id' | 'title' | 'description' | 'capacity'>;

export const EMPTY_DATE_TIME: DateTimeValue = { day: '', time: '' };

export function isDateTimeComplete({ day, time }: LocalDateTime): boolean {
  return isDay(day) && /^\d\d:\d\d$/.test(time);
}

export function buildEmptyTimeValues(time_zone: string): TimeValues {
  return { starts_at: EMPTY_DATE_TIME, ends_at: EMPTY_DATE_TIME, time_zone };
}

export function toOccasionValues(occasion: Occasion): OccasionValues {
  const { id, title, description, capacity, time_zone } = occasion;
  const start = getLocalDateTime(occasion.starts_at, time_zone);
  const end = getLocalDateTime(occasion.ends_at, time_zone);
  return {
    id,
    title,
    description,
    capacity,
    time_zone,
    starts_at: { ...start, savedInstant: occasion.starts_at },
    ends_at: {
      day: end.day === start.day ? '' : end.day,
      time: end.time,
      savedInstant: occasion.ends_at,
    },
  };
}

/** A `value` that names no instant is returned unchanged, and the schema refuses it at its field. */
function resolveInstant(value: DateTimeValue, timeZone: string): Timestamp | DateTimeValue {
  if (!isDateTimeComplete(value)) return value;
  if (value.savedInstant) {
    const saved = getLocalDateTime(value.savedInstant, timeZone);
    if (saved.day === value.day && saved.time === value.time) return value.savedInstant;
  }
  return findInstants(value, timeZone)[0] ?? value;
}

export function buildOccasionInput(values: TimeValues): object {
  const { starts_at: start, ends_at: end, time_zone } = values;
  const hasEnd = end.day !== '' || end.time !== '';
  return {
    ...values,
    starts_at: resolveInstant(start, time_zone),
    ends_at: hasEnd ? resolveInstant({ ...end, day: end.day || start.day }, time_zone) : undefined,
  };
}

export function getPastStartConfirmation(input: {
  starts_at: Timestamp;
}): Confirmation | undefined {
  if (Date.parse(input.starts_at) > Date.now()) return undefined;
  return {
    title: 'This starts in the past',
    message: 'Check the date. Members can’t answer once it has ended.',
    confirmLabel: 'Add it anyway',
  };
}
