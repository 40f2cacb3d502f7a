import type { PersonalData } from '../feature';

/** Pledges are a fund's money records: only its owner downloads them, and none is erased. */
export const poolPersonalData: PersonalData = {
  async exportData(db, userId) {
    const pledges = await db
      .selectFrom('pledge_amounts')
      .innerJoin('pool_pledges', 'pool_pledges.id', 'pledge_amounts.pledge_id')
      .innerJoin('pools', 'pools.id', 'pool_pledges.pool_id')
      .innerJoin('funds', 'funds.id', 'pool_pledges.fund_id')
      .select([
        'pools.name as pool_name',
        'amount_minor',
        'pools.currency',
        'pledged_at',
        'ended_at',
      ])
      .where('funds.owner_id', '=', userId)
      .orderBy('pledged_at')
      .execute();
    return { pledges };
  },
};
