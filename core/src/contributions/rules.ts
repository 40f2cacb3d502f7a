import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Day } from '../calendar/day';
import { getTotalReceived, type Position } from '../funds/position';
import { checkBankDay, checkFundActive } from '../funds/rules';
import type { FundStatus } from '../funds/schemas';
import { MAX_FUND_MINOR, type Minor } from '../money/minor';
import type { Contribution } from './endpoints';

export function checkContribution(
  fund: Position & { status: FundStatus },
  amount: Minor,
): Refusal | undefined {
  if (getTotalReceived(fund) + amount > MAX_FUND_MINOR) return { error: 'fund_limit_reached' };
  return checkFundActive(fund);
}

export function checkReversal(
  contribution: Pick<Contribution, 'received_on' | 'reversed_on'>,
  reversedOn: Day,
  today: Day,
): Refusal | undefined {
  if (contribution.reversed_on !== null) return { error: 'already_reversed' };
  if (reversedOn < contribution.received_on) {
    return createFieldRefusal('reversed_on', 'Choose the day it was received, or a later one.');
  }
  return checkBankDay('reversed_on', reversedOn, today);
}
