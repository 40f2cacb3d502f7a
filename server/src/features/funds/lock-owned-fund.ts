import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Transaction } from '../../db/connect';
import { lockFund, type LockedFund } from '../../ledger/lock-fund';
import type { FundContext } from '../../services';

/** Checks the ownership again under the lock, since a hand-over can commit after the access check. */
export async function lockOwnedFund(
  transaction: Transaction,
  { caller, fundId }: FundContext,
): Promise<LockedFund> {
  const fund = await lockFund(transaction, fundId);
  if (fund.owner_id !== caller.id) throw new RefusalError({ error: 'forbidden' });
  return fund;
}
