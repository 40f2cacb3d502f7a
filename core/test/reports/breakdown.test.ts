import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumMinor } from '../../src/money/minor';
import { formatShare } from '../../src/money/share';
import { buildCauseSlices, formatChange } from '../../src/reports/breakdown';

function buildCauses(slugs: string[]) {
  return slugs.map((cause, index) => ({ cause, total_minor: 1000 - index }));
}

function listSliceCauses(slugs: string[]) {
  return buildCauseSlices(buildCauses(slugs)).map((slice) => slice.cause);
}

test('causes after the fifth become one slice', () => {
  expect(listSliceCauses([...'abcdefg'])).toEqual([...'abcde', 'other']);
});

test('the cause "other" comes last and only once', () => {
  expect(listSliceCauses(['other', ...'abcdef'])).toEqual([...'abcde', 'other']);
});

test('the slices add up to the total', () => {
  const sumTotals = (rows) => sumMinor(rows.map((row) => row.total_minor));
  const causeLists = fc.shuffledSubarray(['other', ...'abcdefgh']).map(buildCauses);
  fc.assert(
    fc.property(causeLists, (causes) => sumTotals(buildCauseSlices(causes)) === sumTotals(causes)),
    { seed: 1 },
  );
});

test('a share rounds half up', () => {
  expect(formatShare(115, 10_000)).toBe('1.2%');
});

test.each([
  [800, 900, '+12.5%'],
  [800, 700, '−12.5%'],
  [800, 800, '0.0%'],
  [800, 0, '−100.0%'],
  [0, 800, '—'],
])('the change from %i to %i is %s', (previousTotal, total_minor, expected) => {
  expect(formatChange({ total_minor, previous: { total_minor: previousTotal } })).toBe(expected);
});
