import { expect, test } from 'vitest';
import { addMonths, getDayInTimeZone, isDay } from '../../src/calendar/day';
import { formatDay } from '../../src/calendar/format-day';
import { getPeriodRange } from '../../src/calendar/period';

test.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-13-01', false],
  ['2025-1-1', false],
  ['0000-01-01', false],
])('isDay(%s) is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

test.each([
  ['2025-01-31', 1, '2025-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2025-03-31', -4, '2024-11-30'],
])('%s plus %i months is %s', (day, monthCount, expected) => {
  expect(addMonths(day, monthCount)).toBe(expected);
});

test.each([
  ['America/Los_Angeles', '2025-12-31'],
  ['Pacific/Auckland', '2026-01-01'],
])('one instant in %s is on %s', (timeZone, expected) => {
  expect(getDayInTimeZone(new Date('2025-12-31T20:00:00Z'), timeZone)).toBe(expected);
});

test('a quarter follows the calendar', () => {
  expect(getPeriodRange({ year: 2024, quarter: 4 })).toEqual({
    firstDay: '2024-10-01',
    lastDay: '2024-12-31',
  });
});

test('formatDay keeps the day', () => {
  expect(formatDay('2025-12-31')).toBe('31 Dec 2025');
});
