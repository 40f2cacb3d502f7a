import type { Refusal } from '../api/refusal';
import { checkAvailable, checkFundActive, type FundFacts } from '../funds/rules';
import type { Minor } from '../money/minor';
import type { Pool } from './schemas';

type PoolFacts = Pick<Pool, 'status' | 'currency'>;

export function checkPoolOpen(pool: Pick<Pool, 'status'>): Refusal | undefined {
  return pool.status === 'open' ? undefined : { error: 'pool_closed' };
}

/** Whether `fund` can pledge to `pool` or grant through it, whatever the amount. */
export function checkPoolAcceptsFund(pool: PoolFacts, fund: FundFacts): Refusal | undefined {
  const currencyRefusal: Refusal | undefined =
    pool.currency === fund.currency
      ? undefined
      : { error: 'currency_mismatch', currency: pool.currency };
  return checkPoolOpen(pool) ?? currencyRefusal ?? checkFundActive(fund);
}

export function checkPledge(pool: PoolFacts, fund: FundFacts, amount: Minor): Refusal | undefined {
  return checkPoolAcceptsFund(pool, fund) ?? checkAvailable(fund, amount);
}
