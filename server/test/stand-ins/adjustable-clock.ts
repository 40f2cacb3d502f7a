import type { Clock } from '../../src/adapters/clock';

/** Runs with the system clock, at an offset that the caller sets. */
export interface AdjustableClock extends Clock {
  setTime(instant: Date | string): void;
  advanceTime(durationMs: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
