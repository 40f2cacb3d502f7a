import type { Refusal } from '../api/refusal';
import type { Position } from '../funds/position';
import { getMinimumGrant } from '../grants/rules';

export function hasOpenAmounts(position: Position): boolean {
  return position.pledged_minor + position.reserved_minor + position.approved_minor > 0;
}

/** A closing grant gives away a remainder that is too small to recommend, once nothing is open. */
export function checkClosingGrant(fund: Position & { currency: string }): Refusal | undefined {
  const isRemainder =
    fund.available_minor > 0 && fund.available_minor < getMinimumGrant(fund.currency);
  return isRemainder && !hasOpenAmounts(fund) ? undefined : { error: 'closing_grant_unavailable' };
}

export function checkFundCanClose(position: Position): Refusal | undefined {
  const isEmpty = position.available_minor === 0 && !hasOpenAmounts(position);
  return isEmpty ? undefined : { error: 'fund_not_empty' };
}
