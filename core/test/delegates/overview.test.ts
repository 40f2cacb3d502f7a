import { expect, test } from 'vitest';
import { groupByCurrency, listAttentionItems } from '../../src/delegates/overview';
import { toMinor } from '../../src/money/minor';

test.each([
  ['active', -1, ['overdrawn']],
  ['active', 0, ['low_available']],
  ['active', 99_99, ['low_available']],
  ['active', 100_00, []],
  ['pending', 0, ['pending']],
  ['closed', 0, []],
] as const)(
  'a fund that is %s with %i minor units available has the attention items %j',
  (status, available, expected) => {
    const items = listAttentionItems(
      { status, currency: 'USD', available_minor: toMinor(available) },
      undefined,
    );

    expect(items.map(({ kind }) => kind)).toEqual(expected);
  },
);

test('grants that wait for sign-off come before declined ones', () => {
  const fund = { status: 'active', currency: 'USD', available_minor: toMinor(500_00) } as const;

  expect(listAttentionItems(fund, { awaiting_owner_count: 2, recently_declined_count: 1 })).toEqual(
    [
      { kind: 'awaiting_owner', grantCount: 2 },
      { kind: 'recently_declined', grantCount: 1 },
    ],
  );
});

test('funds are grouped by currency', () => {
  const groups = groupByCurrency([{ currency: 'USD' }, { currency: 'GBP' }, { currency: 'USD' }]);

  expect(groups.map(({ currency, funds }) => [currency, funds.length])).toEqual([
    ['GBP', 1],
    ['USD', 2],
  ]);
});
