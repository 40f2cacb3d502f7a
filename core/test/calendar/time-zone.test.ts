import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/calendar/day';
import {
  canonicalizeTimeZone,
  findInstants,
  getLocalDateTime,
  getTimeZoneCity,
} from '../../src/calendar/time-zone';

test.each([
  ['Europe/London', '2027-01-15', '19:00', ['2027-01-15T19:00']],
  ['Europe/London', '2027-07-15', '00:00', ['2027-07-14T23:00']],
  ['Asia/Kathmandu', '2027-07-15', '09:00', ['2027-07-15T03:15']],
  ['Pacific/Kiritimati', '2027-01-01', '08:00', ['2026-12-31T18:00']],
  // Clocks go forward.
  ['America/New_York', '2025-03-09', '01:59', ['2025-03-09T06:59']],
  ['America/New_York', '2025-03-09', '02:30', []],
  ['America/New_York', '2025-03-09', '03:00', ['2025-03-09T07:00']],
  ['America/Santiago', '2024-09-08', '00:00', []],
  ['Australia/Lord_Howe', '2025-10-05', '02:15', []],
  // Clocks go back.
  ['America/New_York', '2025-11-02', '01:30', ['2025-11-02T05:30', '2025-11-02T06:30']],
  ['America/New_York', '2025-11-02', '02:00', ['2025-11-02T07:00']],
  ['Pacific/Auckland', '2025-04-06', '02:30', ['2025-04-05T13:30', '2025-04-05T14:30']],
])('%s shows %s %s at %j UTC', (timeZone, day, time, expected) => {
  expect(findInstants({ day, time }, timeZone)).toEqual(expected.map((text) => `${text}:00.000Z`));
});

test('every instant is found from its own local time, in every time zone', () => {
  const epochMinutes = fc.integer({
    min: Date.UTC(2020, 0) / MINUTE_MS,
    max: Date.UTC(2035, 0) / MINUTE_MS,
  });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  fc.assert(
    fc.property(epochMinutes, timeZones, (epochMinute, timeZone) => {
      const instant = new Date(epochMinute * MINUTE_MS).toISOString();
      expect(findInstants(getLocalDateTime(instant, timeZone), timeZone)).toContain(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a time zone gets its standard letter case', () => {
  expect(canonicalizeTimeZone('europe/LONDON')).toBe('Europe/London');
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Europe/Kiev', 'Kyiv'],
  ['UTC', 'UTC'],
])('%s is shown as %s', (timeZone, expected) => {
  expect(getTimeZoneCity(timeZone)).toBe(expected);
});
