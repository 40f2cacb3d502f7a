import { expect, test } from 'vitest';
import { getDueDayAfter, getDueDayOnResume } from '../../src/schedules/due-days';

test.each([
  ['monthly', '2031-01-31', '2031-01-31', '2031-02-28'],
  ['monthly', '2032-01-31', '2032-01-31', '2032-02-29'],
  ['monthly', '2031-01-31', '2031-02-28', '2031-03-31'],
  ['quarterly', '2031-11-30', '2031-11-30', '2032-02-29'],
  ['yearly', '2032-02-29', '2032-02-29', '2033-02-28'],
  ['yearly', '2032-02-29', '2035-02-28', '2036-02-29'],
  ['once', '2031-05-01', '2031-05-01', null],
] as const)('%s from %s: after %s comes %s', (frequency, starts_on, day, expected) => {
  expect(getDueDayAfter({ frequency, starts_on }, day)).toBe(expected);
});

test.each([
  ['monthly', '2031-02-15', '2031-01-15', '2031-02-15'],
  ['monthly', '2031-02-15', '2031-04-15', '2031-04-15'],
  ['monthly', '2031-02-15', '2031-04-16', '2031-05-15'],
  ['once', '2031-01-15', '2031-04-16', '2031-04-16'],
] as const)(
  '%s, paused with %s due and resumed on %s, is due on %s',
  (frequency, pausedDueDay, today, expected) => {
    expect(getDueDayOnResume({ frequency, starts_on: '2031-01-15' }, pausedDueDay, today)).toBe(
      expected,
    );
  },
);
