import type { PersonalData } from '../feature';

/** Pledges are money records, so there is nothing to erase. */
export const poolPersonalData: PersonalData = {
  async exportData(db, userId) {
    const pledges = await db
      .selectFrom('pledge_amounts')
      .innerJoin('pool_pledges', 'pool_pledges.id', 'pledge_amounts.pledge_id')
      .innerJoin('pools', 'pools.id', 'pool_pledges.pool_id')
      .select(['pools.name as pool_name', 'amount_minor', 'currency', 'pledged_at', 'ended_at'])
      .where('pledged_by', '=', userId)
      .orderBy('pledged_at')
      .execute();
    return { pledges };
  },
};
