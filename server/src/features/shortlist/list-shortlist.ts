import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type {
  shortlistEndpoints,
  ShortlistEntry,
  ShortlistNote,
} from '@philanthropy/core/shortlist/endpoints';
import { fetchPage } from '../../db/fetch-page';
import type { FundContext } from '../../services';
import { selectNonprofitSummaries } from '../nonprofits/queries';

async function listNotes(
  { db, caller, fundId }: FundContext,
  nonprofitIds: string[],
): Promise<(ShortlistNote & { nonprofit_id: string })[]> {
  if (nonprofitIds.length === 0) return [];
  const notes = await db
    .selectFrom('shortlist_notes as notes')
    .innerJoin('users', 'users.id', 'notes.author_id')
    .selectAll('notes')
    .select('users.display_name as author_name')
    .where('notes.fund_id', '=', fundId)
    .where('notes.nonprofit_id', 'in', nonprofitIds)
    .orderBy('notes.updated_at')
    .execute();
  return notes.map((note) => ({ ...note, is_mine: note.author_id === caller.id }));
}

export async function listShortlist(
  context: FundContext,
  input: InputOf<typeof shortlistEndpoints.listShortlist>,
): Promise<Page<ShortlistEntry>> {
  let query = selectNonprofitSummaries(context)
    .innerJoin('shortlist_entries as entries', 'entries.nonprofit_id', 'nonprofits.id')
    .select((builder) =>
      builder
        .selectFrom('users')
        .select('display_name')
        .whereRef('users.id', '=', 'entries.added_by')
        .as('added_by_name'),
    )
    .where('entries.fund_id', '=', context.fundId);
  if (input.nonprofit_id) query = query.where('entries.nonprofit_id', '=', input.nonprofit_id);

  const { items, next_cursor } = await fetchPage(query, input, {
    direction: 'desc',
    keys: { 'entries.sequence': 'integer' },
  });
  const notes = await listNotes(
    context,
    items.map((entry) => entry.id),
  );
  return {
    items: items.map((entry) => ({
      ...entry,
      notes: notes.filter((note) => note.nonprofit_id === entry.id),
    })),
    next_cursor,
  };
}
