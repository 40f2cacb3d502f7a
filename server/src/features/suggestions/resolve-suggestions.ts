import type { Transaction } from '../../db/connect';

/** Gives the pending suggestions of `nonprofitId` their result, which takes them off the queue. */
export async function resolveSuggestions(
  transaction: Transaction,
  nonprofitId: string,
  isEligible: boolean,
): Promise<void> {
  await transaction
    .updateTable('nonprofit_suggestions')
    .set({ status: isEligible ? 'eligible' : 'not_eligible' })
    .where('nonprofit_id', '=', nonprofitId)
    .where('status', '=', 'pending')
    .execute();
}
