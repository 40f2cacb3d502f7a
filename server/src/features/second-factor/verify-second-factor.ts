import type { Transaction } from '../../db/connect';
import type { Caller, CallerContext } from '../../services';
import { runWithCode } from './run-with-code';

export async function markSessionVerified(transaction: Transaction, caller: Caller): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ is_second_factor_verified: true })
    .where('id', '=', caller.sessionId)
    .execute();
}

export function verifySecondFactor(
  context: CallerContext,
  { code }: { code: string },
): Promise<void> {
  return runWithCode(context, { code }, (transaction) =>
    markSessionVerified(transaction, context.caller),
  );
}
