import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { Transaction } from '../../db/connect';

export type LockedPool = Pick<Pool, 'id' | 'status' | 'currency' | 'campaign_id'>;

/**
 * Pledges and grants share the lock, and closing or editing takes it exclusively. Lock the pool
 * before any fund: the opposite order would deadlock with closing.
 */
export function lockPool(
  transaction: Transaction,
  poolId: string,
  mode: 'shared' | 'exclusive',
): Promise<LockedPool> {
  const query = transaction
    .selectFrom('pools')
    .select(['id', 'status', 'currency', 'campaign_id'])
    .where('id', '=', poolId);
  const lockingQuery = mode === 'shared' ? query.forShare() : query.forNoKeyUpdate();
  return lockingQuery.executeTakeFirstOrThrow(createNotFoundError);
}
