import type { Transaction } from '../../db/connect';

/**
 * For a handover, since the new owner has not chosen to be named. Call it before locking the fund:
 * a due schedule is locked before its fund too.
 */
export async function anonymizeSchedules(transaction: Transaction, fundId: string): Promise<void> {
  await transaction
    .updateTable('grant_schedules')
    .set({ recognition: 'anonymous' })
    .where('fund_id', '=', fundId)
    .where('status', '<>', 'ended')
    .execute();
}
