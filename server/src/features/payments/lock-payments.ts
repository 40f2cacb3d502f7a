import {
  createFieldRefusal,
  createNotFoundError,
  RefusalError,
} from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import type { InferResult } from 'kysely';
import type { Transaction } from '../../db/connect';
import { lockFunds } from '../../ledger/lock-fund';
import { selectRunItems } from './run-queries';

export async function lockFundsOfGrants(
  transaction: Transaction,
  grantIds: string[],
): Promise<void> {
  const grants = await transaction
    .selectFrom('grants')
    .select('fund_id')
    .where('id', 'in', grantIds)
    .execute();
  await lockFunds(transaction, grants);
}

/**
 * Locks the run `id` and returns the items that `grant_ids` names, by default all held ones.
 * Throws unless there is at least one, and each is held.
 */
export async function lockHeldItems(
  transaction: Transaction,
  { id, grant_ids }: { id: string; grant_ids?: string[] },
  today: Day,
): Promise<InferResult<ReturnType<typeof selectRunItems>>> {
  await transaction
    .selectFrom('payment_runs')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);

  const allItems = await selectRunItems(transaction, id, today).execute();
  const items = allItems.filter((item) => grant_ids?.includes(item.id) ?? item.status === 'held');
  if (grant_ids && items.length < grant_ids.length) {
    throw new RefusalError(createFieldRefusal('grant_ids', 'Choose grants of this payment run.'));
  }
  if (items.length === 0 || items.some((item) => item.status !== 'held')) {
    throw new RefusalError({ error: 'invalid_transition', status: 'settled' });
  }
  return items;
}
