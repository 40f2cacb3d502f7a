import type { Grant } from '@philanthropy/core/grants/schemas';
import type { CallerContext } from '../../services';
import { transitionGrant, type GrantChange } from './transition-grant';

export function cancelGrant(context: CallerContext, { id }: { id: string }): Promise<Grant> {
  const change: GrantChange = { grantId: id, transition: 'cancel' };
  return context.db
    .transaction()
    .execute((transaction) => transitionGrant(transaction, context, change));
}
