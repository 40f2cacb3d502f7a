import type { PersonalData } from '../feature';

export const shortlistPersonalData: PersonalData = {
  async exportData(db, userId) {
    return {
      shortlist_entries: await db
        .selectFrom('shortlist_entries as entries')
        .innerJoin('nonprofits', 'nonprofits.id', 'entries.nonprofit_id')
        .select(['nonprofits.name as nonprofit_name', 'entries.added_at'])
        .where('entries.added_by', '=', userId)
        .orderBy('entries.sequence')
        .execute(),
      shortlist_notes: await db
        .selectFrom('shortlist_notes as notes')
        .innerJoin('nonprofits', 'nonprofits.id', 'notes.nonprofit_id')
        .select(['nonprofits.name as nonprofit_name', 'notes.body', 'notes.updated_at'])
        .where('notes.author_id', '=', userId)
        .orderBy('notes.updated_at')
        .execute(),
    };
  },

  // An entry belongs to the fund, so it stays without the name of who added it.
  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('shortlist_notes').where('author_id', '=', caller.id).execute();
    await transaction
      .updateTable('shortlist_entries')
      .set({ added_by: null })
      .where('added_by', '=', caller.id)
      .execute();
  },
};
