import { createFieldRefusal, type Refusal } from '../api/refusal';
import { DAY_MS, getYear, type Timestamp } from '../calendar/day';
import { formatCount } from '../text/format-count';
import type { Occasion } from './schemas';

export const MAX_DURATION_DAYS = 31;
const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

export function checkTimes({
  starts_at,
  ends_at,
}: Pick<Occasion, 'starts_at' | 'ends_at'>): Refusal | undefined {
  const year = getYear(starts_at);
  if (year < MIN_YEAR || year > MAX_YEAR) {
    return createFieldRefusal('starts_at', `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
  const durationMs = Date.parse(ends_at) - Date.parse(starts_at);
  if (durationMs <= 0) return createFieldRefusal('ends_at', 'The end must be after the start.');
  if (durationMs > MAX_DURATION_DAYS * DAY_MS) {
    return createFieldRefusal('ends_at', `It can last at most ${MAX_DURATION_DAYS} days.`);
  }
  return undefined;
}

/** A smaller capacity never takes a seat away from a guest. */
export function checkCapacity(capacity: number, takenSeatCount: number): Refusal | undefined {
  if (capacity >= takenSeatCount) return undefined;
  return createFieldRefusal(
    'capacity',
    `Guests already hold ${formatCount(takenSeatCount, 'seat')}. Remove a guest first.`,
  );
}

/** Answers and invitations are accepted until the occasion ends or is cancelled. */
export function checkOccasionOpen(
  { is_cancelled, ends_at }: Pick<Occasion, 'is_cancelled' | 'ends_at'>,
  now: Timestamp,
): Refusal | undefined {
  if (is_cancelled) return { error: 'occasion_cancelled' };
  return ends_at <= now ? { error: 'occasion_ended' } : undefined;
}
