import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Delegate, delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import type { FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';
import { endLapsedSchedules } from '../schedules/end-lapsed-schedules';
import { getDelegate } from './queries';
import { recordDelegateActivity } from './record-delegate-activity';

export async function changeDelegateRole(
  context: FundContext,
  { id, role }: InputOf<typeof delegateEndpoints.changeDelegateRole>,
): Promise<Delegate> {
  const savedDelegate = await context.db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    const delegate = await getDelegate(transaction, id);
    if (delegate.role === role) return delegate;

    const changedDelegate = { ...delegate, role };
    await transaction.updateTable('fund_access').set({ role }).where('id', '=', id).execute();
    await recordDelegateActivity(transaction, context, 'delegate.role_changed', changedDelegate);
    return changedDelegate;
  });
  // Left to the recurring job, schedules would survive a role that is lowered and soon raised again.
  await endLapsedSchedules(context, context.fundId);
  return savedDelegate;
}
