import { recordActivity, type ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';

interface Decision {
  nonprofitId: string;
  eligible: boolean;
  isImported?: boolean;
}

/** Takes the pending suggestions of a nonprofit off the queue, and tells whoever made them. */
export async function resolveSuggestions(
  transaction: Transaction,
  context: ActorContext,
  { nonprofitId, eligible, isImported }: Decision,
): Promise<void> {
  const suggestions = await transaction
    .updateTable('nonprofit_suggestions')
    .set({ status: eligible ? 'eligible' : 'not_eligible' })
    .where('nonprofit_id', '=', nonprofitId)
    .where('status', '=', 'pending')
    .returning('user_id')
    .execute();
  if (suggestions.length === 0) return;
  const user_ids = suggestions.map((suggestion) => suggestion.user_id);
  await recordActivity(transaction, context, {
    kind: 'suggestion.answered',
    subjectId: nonprofitId,
    details: { user_ids, eligible, is_imported: isImported },
    shouldAnnounce: true,
  });
}
