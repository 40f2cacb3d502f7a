import { expect, test } from 'vitest';
import { describeGrantToRecipient, type DisclosedTerms } from '../../src/grants/recognition';
import { toMinor } from '../../src/money/minor';

const TERMS: DisclosedTerms = {
  credited_as: null,
  amount_minor: toMinor(500_00),
  currency: 'USD',
  purpose: 'Saturday classes',
  restriction: 'general',
  dedication: 'For Mum',
};

test('an anonymous grant shows its terms and no donor', () => {
  expect(describeGrantToRecipient(TERMS)).toEqual([
    { label: 'From', text: 'A donor who wishes to remain anonymous' },
    { label: 'Amount', text: '$500.00' },
    { label: 'Purpose', text: 'Saturday classes' },
    { label: 'To be used', text: 'Wherever it is needed most' },
    { label: 'Dedication', text: 'For Mum' },
  ]);
});

test('a purpose or dedication that mentions a pledge is withheld', () => {
  const lines = describeGrantToRecipient({
    ...TERMS,
    purpose: 'My Pledge',
    dedication: 'As pledged',
  });

  expect(lines.map(({ label }) => label)).toEqual(['From', 'Amount', 'To be used']);
});
