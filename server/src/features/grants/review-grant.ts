import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { getToday, type CallerContext } from '../../services';
import { transitionGrant, type GrantChange } from './transition-grant';

type Review = InputOf<typeof grantEndpoints.reviewGrant>;

function toGrantChange(context: CallerContext, review: Review): GrantChange {
  const grantId = review.id;
  if (review.status === 'approved') return { grantId, transition: 'approve' };
  if (review.status === 'declined')
    return { grantId, transition: 'decline', reason: review.decline_reason };

  const today = getToday(context);
  const paidOn = review.paid_on ?? today;
  enforceRule(checkBankDay('paid_on', paidOn, today));
  return { grantId, transition: 'pay', paidOn };
}

export function reviewGrant(context: CallerContext, review: Review): Promise<Grant> {
  const change = toGrantChange(context, review);
  return context.db
    .transaction()
    .execute((transaction) => transitionGrant(transaction, context, change));
}

export function withdrawApproval(
  context: CallerContext,
  { id, reason }: InputOf<typeof grantEndpoints.withdrawApproval>,
): Promise<Grant> {
  const change: GrantChange = { grantId: id, transition: 'withdrawApproval', reason };
  return context.db
    .transaction()
    .execute((transaction) => transitionGrant(transaction, context, change));
}
