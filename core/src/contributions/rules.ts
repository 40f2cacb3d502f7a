import type { Refusal } from '../api/refusal';
import { getTotalReceived, type Position } from '../funds/position';
import { checkFundActive } from '../funds/rules';
import type { FundStatus } from '../funds/schemas';
import { MAX_FUND_MINOR, type Minor } from '../money/minor';

export function checkContribution(
  fund: Position & { status: FundStatus },
  amount: Minor,
): Refusal | undefined {
  if (getTotalReceived(fund) + amount > MAX_FUND_MINOR) return { error: 'fund_limit_reached' };
  return checkFundActive(fund);
}
