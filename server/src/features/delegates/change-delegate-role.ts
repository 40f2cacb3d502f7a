import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Delegate, delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import type { FundContext } from '../../services';
import { lockOwnedFund } from './lock-owned-fund';
import { getDelegate } from './queries';
import { recordDelegateActivity } from './record-delegate-activity';

export function changeDelegateRole(
  context: FundContext,
  { id, role }: InputOf<typeof delegateEndpoints.changeDelegateRole>,
): Promise<Delegate> {
  return context.db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    const delegate = await getDelegate(transaction, id);
    if (delegate.role === role) return delegate;

    const changedDelegate = { ...delegate, role };
    await transaction.updateTable('fund_access').set({ role }).where('id', '=', id).execute();
    await recordDelegateActivity(transaction, context, 'delegate.role_changed', changedDelegate);
    return changedDelegate;
  });
}
