import { randomUUID } from 'node:crypto';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { CallerContext } from '../services';
import { awaitTogether } from './combine-queries';
import type { Database, Transaction } from './connect';
import { prepareQuery, type Placeholders } from './prepare-query';
import type { IdempotencyKeys } from './tables';

type KeyRow = Record<keyof IdempotencyKeys, string>;

/** Fails for a key that is stored. For one that a concurrent copy is storing, it waits first. */
const insertKey = prepareQuery(
  (db, row: Placeholders<KeyRow>) => db.insertInto('idempotency_keys').values(row),
  { isCombinable: true },
);

function findStoredKey(db: Database, { user_id, endpoint, key }: KeyRow) {
  return db
    .selectFrom('idempotency_keys')
    .select(['input_hash', 'record_id'])
    .where((builder) => builder.and({ user_id, endpoint, key }))
    .executeTakeFirst();
}

/**
 * Runs `createRecord` in a transaction and returns the record's ID. A request that repeats an
 * Idempotency-Key is rolled back and gets the first request's ID, even if a rule now refuses it.
 */
export async function createOnce(
  { db, caller, idempotency }: CallerContext,
  createRecord: (transaction: Transaction, recordId: string) => Promise<void>,
): Promise<string> {
  const recordId = randomUUID();
  if (!idempotency) {
    await db.transaction().execute((transaction) => createRecord(transaction, recordId));
    return recordId;
  }

  const keyRow: KeyRow = {
    user_id: caller.id,
    endpoint: idempotency.endpoint,
    key: idempotency.key,
    input_hash: idempotency.inputHash,
    record_id: recordId,
  };
  try {
    await db
      .transaction()
      .execute((transaction) =>
        awaitTogether([createRecord(transaction, recordId), insertKey(transaction, keyRow)]),
      );
    return recordId;
  } catch (error) {
    const storedKey = await findStoredKey(db, keyRow);
    if (!storedKey) throw error;
    if (storedKey.input_hash !== keyRow.input_hash)
      throw new RefusalError({ error: 'idempotency_mismatch' });
    return storedKey.record_id;
  }
}
