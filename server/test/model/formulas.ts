import {
  CURRENCY_DECIMALS,
  type Currency,
  type Fund,
  type Grant,
  type GrantStatus,
  type Pledge,
  type Pool,
} from './records';

// These restate the money rules. Importing the product's own would make the comparison circular.

export const OPEN_STATUSES: GrantStatus[] = ['awaiting_owner', 'submitted', 'approved'];

export function sumAmounts(records: readonly { amount: number }[]): number {
  return records.reduce((total, { amount }) => total + amount, 0);
}

export function convertToMinor(majorAmount: number, currency: Currency): number {
  return majorAmount * 10 ** CURRENCY_DECIMALS[currency];
}

export function getMinimumGrant({ currency }: Fund): number {
  return convertToMinor(100, currency);
}

export function sumGrants(grants: readonly Grant[], ...statuses: GrantStatus[]): number {
  return sumAmounts(grants.filter(({ status }) => statuses.includes(status)));
}

export function getNetPaid(grants: readonly Grant[]): number {
  return sumGrants(grants, 'paid') - sumAmounts(grants.flatMap(({ returns }) => returns));
}

export function getBalance({ contributions, grants }: Fund): number {
  const received = sumAmounts(contributions.filter(({ reversedOn }) => !reversedOn));
  return received - sumGrants(grants, 'approved') - getNetPaid(grants);
}

export function findOpenPledge(fund: Fund, pool: Pool | undefined): Pledge | undefined {
  return fund.pledges.find((pledge) => pledge.isOpen && pledge.pool === pool);
}

export function getUnfulfilled(pledge: Pledge | undefined): number {
  if (!pledge?.isOpen) return 0;
  const draws = pledge.fund.grants
    .filter(({ status }) => status !== 'declined' && status !== 'cancelled')
    .flatMap(({ draw }) => (draw?.pledge === pledge ? [draw] : []));
  return pledge.amount - sumAmounts(draws);
}

export function getPledged({ pledges }: Fund): number {
  return pledges.reduce((total, pledge) => total + getUnfulfilled(pledge), 0);
}

export function getReserved({ grants }: Fund): number {
  return sumGrants(grants, 'awaiting_owner', 'submitted');
}

export function getAvailable(fund: Fund): number {
  return getBalance(fund) - getReserved(fund) - getPledged(fund);
}

/** The checks that are repeated at sign-off, approval and payment. */
export function canAdvance({ fund, nonprofit }: Grant): boolean {
  return nonprofit.isEligible && getAvailable(fund) >= 0;
}

/** Rounds half up to one decimal. */
export function getSharePercent(part: number, total: number): number | null {
  if (total === 0) return null;
  return Number((BigInt(part) * 2000n + BigInt(total)) / (BigInt(total) * 2n)) / 10;
}

/** Money that entered or left the bank, signed. */
export function listBankMovements({ contributions, grants }: Fund) {
  const movements: { day: string; amount: number }[] = [];
  for (const { amount, receivedOn, reversedOn } of contributions) {
    movements.push({ day: receivedOn, amount });
    if (reversedOn) movements.push({ day: reversedOn, amount: -amount });
  }
  for (const { amount, paidOn, returns } of grants) {
    if (paidOn) movements.push({ day: paidOn, amount: -amount });
    movements.push(...returns.map((item) => ({ day: item.returnedOn, amount: item.amount })));
  }
  return movements;
}
