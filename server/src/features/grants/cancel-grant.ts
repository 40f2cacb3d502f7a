import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { getCancelTransitionName } from '@philanthropy/core/grants/lifecycle';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { CallerContext } from '../../services';
import { lockGrant, transitionGrant } from './transition-grant';

export function cancelGrant(
  context: CallerContext,
  { id, reason }: InputOf<typeof grantEndpoints.cancelGrant>,
): Promise<Grant> {
  return context.db.transaction().execute(async (transaction) => {
    const { grant } = await lockGrant(transaction, id);
    const transition = getCancelTransitionName(grant.status);
    return transitionGrant(transaction, context, { grantId: id, transition, reason });
  });
}
