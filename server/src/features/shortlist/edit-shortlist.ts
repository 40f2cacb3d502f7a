import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import type { Transaction } from '../../db/connect';
import { getNow, type FundContext } from '../../services';

async function saveNote(
  transaction: Transaction,
  context: FundContext,
  nonprofitId: string,
  body: string,
): Promise<void> {
  const key = { fund_id: context.fundId, nonprofit_id: nonprofitId, author_id: context.caller.id };
  if (body === '') {
    await transaction
      .deleteFrom('shortlist_notes')
      .where((builder) => builder.and(key))
      .execute();
    return;
  }
  const content = { body, updated_at: getNow(context) };
  await transaction
    .insertInto('shortlist_notes')
    .values({ ...key, ...content })
    .onConflict((conflict) =>
      conflict.columns(['nonprofit_id', 'fund_id', 'author_id']).doUpdateSet(content),
    )
    .execute();
}

export function saveShortlistEntry(
  context: FundContext,
  { nonprofit_id, note }: InputOf<typeof shortlistEndpoints.saveShortlistEntry>,
): Promise<void> {
  const { db, caller, fundId } = context;
  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('nonprofits')
      .select('id')
      .where('id', '=', nonprofit_id)
      .where('vetted_on', 'is not', null)
      .executeTakeFirstOrThrow(createNotFoundError);
    // The no-op update locks an existing entry against removal until the note is saved.
    await transaction
      .insertInto('shortlist_entries')
      .values({ fund_id: fundId, nonprofit_id, added_by: caller.id, added_at: getNow(context) })
      .onConflict((conflict) =>
        conflict.columns(['nonprofit_id', 'fund_id']).doUpdateSet({ fund_id: fundId }),
      )
      .execute();
    if (note !== undefined) await saveNote(transaction, context, nonprofit_id, note);
  });
}

export async function removeShortlistEntry(
  { db, fundId }: FundContext,
  { nonprofit_id }: { nonprofit_id: string },
): Promise<void> {
  await db
    .deleteFrom('shortlist_entries')
    .where('fund_id', '=', fundId)
    .where('nonprofit_id', '=', nonprofit_id)
    .execute();
}
