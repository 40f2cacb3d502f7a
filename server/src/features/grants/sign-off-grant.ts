import type { Grant } from '@philanthropy/core/grants/schemas';
import type { CallerContext } from '../../services';
import { transitionGrant, type GrantChange } from './transition-grant';

export function signOffGrant(context: CallerContext, { id }: { id: string }): Promise<Grant> {
  const change: GrantChange = { grantId: id, transition: 'signOff' };
  return context.db
    .transaction()
    .execute((transaction) => transitionGrant(transaction, context, change));
}
