import { randomUUID } from 'node:crypto';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { CallerContext } from '../services';
import type { Transaction } from './connect';
import { prepareQuery, type Placeholders } from './prepare-query';
import type { IdempotencyKeys } from './tables';

/** Returns the row of the first request with this key. A concurrent copy waits on the primary key. */
const storeKey = prepareQuery((db, row: Placeholders<Record<keyof IdempotencyKeys, string>>) =>
  db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'endpoint', 'key']).doUpdateSet({ key: row.key }),
    )
    .returning(['input_hash', 'record_id']),
);

/**
 * Runs `createRecord` in a transaction and returns the record's ID. A request that repeats an
 * Idempotency-Key gets the first request's ID instead, before any rule is checked again.
 */
export function createOnce(
  { db, caller, idempotency }: CallerContext,
  createRecord: (transaction: Transaction, recordId: string) => Promise<void>,
): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const recordId = randomUUID();

    if (idempotency) {
      // A refusal rolls the key back.
      const [stored] = await storeKey(transaction, {
        user_id: caller.id,
        endpoint: idempotency.endpoint,
        key: idempotency.key,
        input_hash: idempotency.inputHash,
        record_id: recordId,
      });
      if (stored?.input_hash !== idempotency.inputHash)
        throw new RefusalError({ error: 'idempotency_mismatch' });
      if (stored.record_id !== recordId) return stored.record_id;
    }

    await createRecord(transaction, recordId);
    return recordId;
  });
}
