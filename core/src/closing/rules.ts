import type { Refusal } from '../api/refusal';
import type { Position } from '../funds/position';
import { getMinimumGrant } from '../grants/rules';

/** A closing grant gives away a remainder that is too small to recommend, once nothing is open. */
export function checkClosingGrant(fund: Position & { currency: string }): Refusal | undefined {
  const hasOpenAmounts = fund.pledged_minor + fund.reserved_minor + fund.approved_minor > 0;
  const isRemainder =
    fund.available_minor > 0 && fund.available_minor < getMinimumGrant(fund.currency);
  return isRemainder && !hasOpenAmounts ? undefined : { error: 'closing_grant_unavailable' };
}
