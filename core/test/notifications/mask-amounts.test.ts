import { expect, test } from 'vitest';
import { CURRENCY_CODES } from '../../src/money/currencies';
import { formatAmount } from '../../src/money/format-amount';
import { toMinor } from '../../src/money/minor';
import { maskAmounts } from '../../src/notifications/mask-amounts';

test.each([7, 500, 123_456, -98_765_432])(
  'no digit of %i minor units survives, in any currency',
  (amount) => {
    const leaks = CURRENCY_CODES.map((currency) =>
      maskAmounts(`A grant of ${formatAmount(toMinor(amount), currency)}.`, '•'),
    ).filter((text) => /\d/.test(text));

    expect(leaks).toEqual([]);
  },
);

test.each([
  ['It received $1,500.00, on time.', 'It received •, on time.'],
  ['Typed 500,000 for 50000.', 'Typed • for •.'],
  ['On 31 Dec 2026, for 120 pupils.', 'On 31 Dec 2026, for 120 pupils.'],
])('"%s" is masked as "%s"', (text, expected) => {
  expect(maskAmounts(text, '•')).toBe(expected);
});
