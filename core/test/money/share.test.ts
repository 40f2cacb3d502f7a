import { expect, test } from 'vitest';
import { toMinor } from '../../src/money/minor';
import { getSharePercent } from '../../src/money/share';

test.each([
  [2500, 10_000, 25],
  [115, 10_000, 1.2],
  [114, 10_000, 1.1],
  [2, 3, 66.7],
  [0, 10_000, 0],
  [10_000, 10_000, 100],
  [115 * 10 ** 11 - 1, 10 ** 15, 1.1],
  [0, 0, null],
])('%i of %i is a share of %s percent', (part, whole, expected) => {
  expect(getSharePercent(toMinor(part), toMinor(whole))).toBe(expected);
});
