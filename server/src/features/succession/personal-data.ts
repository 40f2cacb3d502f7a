import type { PersonalData } from '../feature';

export const successionPersonalData: PersonalData = {
  async exportData(db, userId) {
    const named_successors = await db
      .selectFrom('fund_successors')
      .innerJoin('funds', 'funds.id', 'fund_successors.fund_id')
      .selectAll('fund_successors')
      .where('funds.owner_id', '=', userId)
      .execute();
    return { named_successors };
  },

  // A plan that names the caller stays: it is its owner's own record, and no account is linked to it.
  async eraseData(transaction, { caller }) {
    await transaction
      .deleteFrom('fund_successors')
      .using('funds')
      .whereRef('funds.id', '=', 'fund_successors.fund_id')
      .where('funds.owner_id', '=', caller.id)
      .execute();
  },
};
