import type { Transaction } from '../db/connect';
import type { CallerContext } from '../services';
import { recordActivity, type NewActivity } from './record-activity';

/**
 * For a PATCH. Runs `saveChanges` in a transaction, and records the activity that it returns with
 * the names of the fields in `changes`. Does nothing if `changes` is empty.
 */
export async function applyEdit(
  context: CallerContext,
  changes: object,
  saveChanges: (transaction: Transaction) => Promise<NewActivity>,
): Promise<void> {
  const fields = Object.keys(changes);
  if (fields.length === 0) return;
  await context.db.transaction().execute(async (transaction) => {
    const activity = await saveChanges(transaction);
    await recordActivity(transaction, context, { details: { fields }, ...activity });
  });
}
