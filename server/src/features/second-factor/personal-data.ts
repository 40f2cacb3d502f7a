import type { PersonalData } from '../feature';

export const secondFactorPersonalData: PersonalData = {
  async exportData(db, userId) {
    const factor = await db
      .selectFrom('second_factors')
      .select('confirmed_at')
      .where('user_id', '=', userId)
      .executeTakeFirst();
    return { two_step_sign_in: { turned_on_at: factor?.confirmed_at ?? null } };
  },

  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('second_factors').where('user_id', '=', caller.id).execute();
  },
};
