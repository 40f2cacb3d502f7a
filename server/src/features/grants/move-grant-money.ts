import type { GrantTransitionName } from '@philanthropy/core/grants/lifecycle';
import { toMinor, ZERO_MINOR, type Minor } from '@philanthropy/core/money/minor';
import type { Transaction } from '../../db/connect';
import type { LockedFund, MoneyRecord, MovementKind } from '../../ledger/lock-fund';

/** Moves `pledgePart` of the grant by `pledgeKind`, and the remainder by `availableKind`. */
async function moveSplitAmount(
  fund: LockedFund,
  { id, amount_minor }: MoneyRecord,
  pledgePart: Minor,
  { pledgeKind, availableKind }: Record<'pledgeKind' | 'availableKind', MovementKind>,
): Promise<void> {
  const remainder = toMinor(amount_minor - pledgePart);
  if (pledgePart > 0) await fund.moveMoney(pledgeKind, [{ id, amount_minor: pledgePart }]);
  if (remainder > 0) await fund.moveMoney(availableKind, [{ id, amount_minor: remainder }]);
}

/** Holds a new grant's amount: `drawnAmount` from the fund's pledge, the rest from available. */
export function reserveGrantMoney(
  fund: LockedFund,
  grant: MoneyRecord,
  drawnAmount: Minor,
): Promise<void> {
  return moveSplitAmount(fund, grant, drawnAmount, {
    pledgeKind: 'drawPledge',
    availableKind: 'reserveGrant',
  });
}

/** What the grant drew goes back to its pledge, unless that has ended. The rest is available. */
async function releaseGrantMoney(
  transaction: Transaction,
  fund: LockedFund,
  grant: MoneyRecord,
): Promise<void> {
  const openDraw = await transaction
    .selectFrom('grants')
    .innerJoin('pool_pledges', 'pool_pledges.id', 'grants.pledge_id')
    .select('grants.drawn_minor')
    .where('grants.id', '=', grant.id)
    .where('pool_pledges.ended_at', 'is', null)
    .executeTakeFirst();
  await moveSplitAmount(fund, grant, openDraw?.drawn_minor ?? ZERO_MINOR, {
    pledgeKind: 'restorePledge',
    availableKind: 'releaseGrant',
  });
}

/** Makes the movements that belong to a status change of `grant`. */
export function moveGrantMoney(
  transaction: Transaction,
  fund: LockedFund,
  grant: MoneyRecord,
  transitionName: GrantTransitionName,
): Promise<void> {
  switch (transitionName) {
    case 'signOff':
      // The amount has been reserved since the delegate's recommendation.
      return Promise.resolve();
    case 'approve':
      return fund.moveMoney('approveGrant', [grant]);
    case 'withdrawApproval':
      return fund.moveMoney('withdrawApproval', [grant]);
    case 'pay':
      return fund.moveMoney('payGrant', [grant]);
    case 'decline':
    case 'cancel':
    case 'cancelBeforeSignOff':
      return releaseGrantMoney(transaction, fund, grant);
  }
}
