import { expect, test } from 'vitest';
import { DEFAULT_IMAGE_OPTIONS, selectImageContent } from '../../src/reports/image-content';

const anonymousOutcome = { summary: 'Hidden Harbour opened a ward.', is_anonymous: true };
const publicOutcome = { summary: 'The $5,000 bought a piano.', is_anonymous: false };
const report = {
  fund_name: 'Open Field Fund',
  currency: 'USD',
  top_recipients: ['Hidden Harbour', 'Open Arts'],
  top_public_recipients: ['Open Arts'],
  outcomes: [anonymousOutcome, publicOutcome],
};

function selectContent(options = {}) {
  return selectImageContent(report, { ...DEFAULT_IMAGE_OPTIONS, ...options });
}

test('by default, anonymous grants contribute neither a recipient nor an outcome', () => {
  expect(selectContent()).toMatchObject({ recipients: ['Open Arts'], outcomes: [publicOutcome] });
});

test('the member can include the recipients of anonymous grants', () => {
  expect(selectContent({ includesAnonymousRecipients: true })).toMatchObject({
    recipients: report.top_recipients,
    outcomes: report.outcomes,
  });
});

test('leaving out recipients overrides the choice about anonymous ones', () => {
  const content = selectContent({ includesRecipients: false, includesAnonymousRecipients: true });

  expect(content).toMatchObject({ recipients: [], outcomes: [] });
});

test('leaving out amounts drops an outcome that quotes one', () => {
  expect(selectContent({ includesAmounts: false }).outcomes).toEqual([]);
});

test('the fund name can be left out', () => {
  expect(selectContent({ includesFundName: false }).fundName).toBeNull();
});
