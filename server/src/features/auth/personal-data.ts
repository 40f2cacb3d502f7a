import type { PersonalData } from '../feature';

export const sessionPersonalData: PersonalData = {
  async exportData(db, userId) {
    const signed_in_devices = await db
      .selectFrom('sessions')
      .select(['device_name', 'created_at', 'expires_at'])
      .where('user_id', '=', userId)
      .orderBy('created_at')
      .execute();
    return { signed_in_devices };
  },

  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('rate_limits').where('key', 'like', `%:${caller.id}`).execute();
    await transaction.deleteFrom('idempotency_keys').where('user_id', '=', caller.id).execute();
  },
};
