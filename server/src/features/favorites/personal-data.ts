import type { PersonalData } from '../feature';

export const favoritePersonalData: PersonalData = {
  async exportData(db, userId) {
    const favorites = await db
      .selectFrom('favorites')
      .innerJoin('nonprofits', 'nonprofits.id', 'favorites.nonprofit_id')
      .select(['nonprofits.name as nonprofit_name', 'favorites.created_at'])
      .where('user_id', '=', userId)
      .orderBy('favorites.sequence')
      .execute();
    return { favorites };
  },

  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('favorites').where('user_id', '=', caller.id).execute();
  },
};
