import type { FundRole } from '../api/access';
import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Transition } from '../api/transition';
import type { Day } from '../calendar/day';
import type { Minor } from '../money/minor';
import type { Fund, FundStatus } from './schemas';

/** The status changes that staff can make. */
export const FUND_TRANSITIONS: readonly Transition<FundStatus>[] = [
  { from: 'pending', to: 'active', activity: 'fund.activated' },
  { from: 'pending', to: 'declined', activity: 'fund.declined', reasonField: 'reason' },
  { from: 'active', to: 'closed', activity: 'fund.closed' },
];

export function isFundOpen(fund: { status: FundStatus }): boolean {
  return fund.status === 'pending' || fund.status === 'active';
}

export function checkFundActive(fund: { status: FundStatus }): Refusal | undefined {
  return fund.status === 'active' ? undefined : { error: 'fund_not_active' };
}

/** What the money rules need to know about a fund. */
export type FundFacts = Pick<Fund, 'status' | 'currency' | 'available_minor'>;

export function checkAvailable(
  { available_minor, currency }: Omit<FundFacts, 'status'>,
  amount: Minor,
): Refusal | undefined {
  return amount > available_minor
    ? { error: 'insufficient_available', available_minor, currency }
    : undefined;
}

/** Staff cannot approve, pay or credit a fund in which they hold a role. */
export function checkConflictOfInterest(staffFundRole: FundRole | null): Refusal | undefined {
  return staffFundRole === null ? undefined : { error: 'forbidden', reason: 'own_fund' };
}

/** A bank date (`received_on`, `paid_on`) is today or earlier. */
export function checkBankDay(fieldName: string, day: Day, today: Day): Refusal | undefined {
  return day > today ? createFieldRefusal(fieldName, 'Choose today or an earlier day.') : undefined;
}

/** The caller's open fund, else their latest own one, else the only one that they advise. */
export function pickDefaultFund<F extends { my_role: FundRole | null; status: FundStatus }>(
  fundsNewestFirst: readonly F[],
): F | undefined {
  const ownFunds = fundsNewestFirst.filter((fund) => fund.my_role === 'owner');
  const onlyFund = fundsNewestFirst.length === 1 ? fundsNewestFirst[0] : undefined;
  return ownFunds.find(isFundOpen) ?? ownFunds[0] ?? onlyFund;
}
