import type { PersonalData } from '../feature';

export const suggestionPersonalData: PersonalData = {
  async exportData(db, userId) {
    return {
      nonprofit_suggestions: await db
        .selectFrom('nonprofit_suggestions')
        .select(['name', 'website', 'note', 'status', 'created_at'])
        .where('user_id', '=', userId)
        .orderBy('sequence')
        .execute(),
    };
  },
  async eraseData(transaction, { caller }) {
    await transaction
      .deleteFrom('nonprofit_suggestions')
      .where('user_id', '=', caller.id)
      .execute();
  },
};
