import type { InputOf } from '@philanthropy/core/api/endpoint';
import {
  createFieldRefusal,
  createNotFoundError,
  RefusalError,
} from '@philanthropy/core/api/refusal';
import type { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getToday, type CallerContext } from '../../services';
import { isEligibleOn } from '../nonprofits/queries';
import { resolveSuggestions } from './resolve-suggestions';

/** Deletes the nonprofit unless it has been vetted or an import has given it a grant. */
async function deleteUnusedNonprofit(transaction: Transaction, nonprofitId: string): Promise<void> {
  const unusedNonprofit = await transaction
    .selectFrom('nonprofits')
    .select('id')
    .where('id', '=', nonprofitId)
    .where('vetted_on', 'is', null)
    .where(sql<boolean>`NOT EXISTS (SELECT FROM grants WHERE nonprofit_id = nonprofits.id)`)
    .executeTakeFirst();
  if (!unusedNonprofit) return;
  await transaction.deleteFrom('favorites').where('nonprofit_id', '=', nonprofitId).execute();
  await transaction.deleteFrom('nonprofits').where('id', '=', nonprofitId).execute();
}

export function mergeSuggestions(
  context: CallerContext,
  { id, target_id }: InputOf<typeof suggestionEndpoints.mergeSuggestions>,
): Promise<void> {
  if (id === target_id) {
    throw new RefusalError(createFieldRefusal('target_id', 'Choose another nonprofit.'));
  }

  return context.db.transaction().execute(async (transaction) => {
    const lockedNonprofits = await transaction
      .selectFrom('nonprofits')
      .select(['id', isEligibleOn(getToday(context)).as('eligible')])
      .where('id', 'in', [id, target_id])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const target = lockedNonprofits.find((nonprofit) => nonprofit.id === target_id);
    if (!target) throw createNotFoundError();

    const suggestions = await transaction
      .selectFrom('nonprofit_suggestions')
      .select(['id', 'has_created_nonprofit'])
      .where('nonprofit_id', '=', id)
      .where('status', '=', 'pending')
      .execute();
    if (suggestions.length === 0) throw createNotFoundError();

    await transaction
      .updateTable('nonprofit_suggestions')
      .set({ nonprofit_id: target_id, has_created_nonprofit: false })
      .where(
        'id',
        'in',
        suggestions.map((suggestion) => suggestion.id),
      )
      .execute();
    if (suggestions.some((suggestion) => suggestion.has_created_nonprofit)) {
      await deleteUnusedNonprofit(transaction, id);
    }
    await recordActivity(transaction, context, {
      kind: 'suggestion.merged',
      subjectId: target_id,
      details: { duplicate_id: id },
    });
    if (target.eligible) {
      await resolveSuggestions(transaction, context, { nonprofitId: target_id, eligible: true });
    }
  });
}
