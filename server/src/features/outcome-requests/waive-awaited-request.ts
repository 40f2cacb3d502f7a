import type { Transaction } from '../../db/connect';

/** Keeps the grant's outcome request, if it has one that is awaited, from becoming overdue. */
export async function waiveAwaitedRequest(
  transaction: Transaction,
  grantId: string,
): Promise<void> {
  await transaction
    .updateTable('outcome_requests')
    .set({ status: 'waived' })
    .where('grant_id', '=', grantId)
    .where('status', '=', 'awaiting')
    .execute();
}
