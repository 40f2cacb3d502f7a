import { DAY_MS, type Timestamp } from '../calendar/day';
import type { Minor } from '../money/minor';

export const REVIEW_FLAGS = [
  'first_grant_ever',
  'first_grant_from_fund',
  'likely_duplicate',
  'large_amount',
  'new_delegate',
] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

/** Shorter than any month, so that a monthly grant is not a duplicate of the one before. */
export const DUPLICATE_WINDOW_DAYS = 21;
export const NEW_DELEGATE_DAYS = 30;
export const RECENT_GRANT_COUNT = 20;
const MIN_GRANTS_FOR_MEDIAN = 3;
const LARGE_AMOUNT_FACTOR = 5;

export interface ReviewFacts {
  amount: Minor;
  submittedAt: Timestamp;
  /** These two count other grants to the nonprofit that are approved or paid. */
  hasGrantFromAnyFund: boolean;
  hasGrantFromThisFund: boolean;
  hasSimilarGrant: boolean;
  /** Of the fund's latest other grants that are approved or paid. */
  recentAmounts: Minor[];
  /** What counts as large for a fund with too few grants to compare with. */
  defaultLargeAmount: Minor;
  /** Undefined unless a delegate recommended the grant. */
  delegateSince?: Timestamp;
}

function getLargeAmount({ recentAmounts, defaultLargeAmount }: ReviewFacts): number {
  const sortedAmounts = [...recentAmounts].sort((left, right) => left - right);
  const median = sortedAmounts[Math.floor(sortedAmounts.length / 2)];
  return median && sortedAmounts.length >= MIN_GRANTS_FOR_MEDIAN
    ? median * LARGE_AMOUNT_FACTOR
    : defaultLargeAmount;
}

function isNewDelegate({ submittedAt, delegateSince }: ReviewFacts): boolean {
  return (
    delegateSince !== undefined &&
    Date.parse(submittedAt) - Date.parse(delegateSince) < NEW_DELEGATE_DAYS * DAY_MS
  );
}

export function listReviewFlags(facts: ReviewFacts): ReviewFlag[] {
  const isRaised: Record<ReviewFlag, boolean> = {
    first_grant_ever: !facts.hasGrantFromAnyFund,
    first_grant_from_fund: facts.hasGrantFromAnyFund && !facts.hasGrantFromThisFund,
    likely_duplicate: facts.hasSimilarGrant,
    large_amount: facts.amount >= getLargeAmount(facts),
    new_delegate: isNewDelegate(facts),
  };
  return REVIEW_FLAGS.filter((flag) => isRaised[flag]);
}
