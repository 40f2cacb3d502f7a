import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import type { Delegate, delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { checkFundAdmitsPeople } from '@philanthropy/core/delegates/rules';
import { createOnce } from '../../db/create-once';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { getNow, type FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';
import { getDelegate } from './queries';
import { recordDelegateActivity } from './record-delegate-activity';

const MAX_INVITATIONS_PER_DAY = 50;

/** Never looks the address up in `users`, so neither the answer nor its timing reveals who is a member. */
export async function inviteDelegate(
  context: FundContext,
  { email, role }: InputOf<typeof delegateEndpoints.inviteDelegate>,
): Promise<Delegate> {
  const { caller, fundId } = context;
  if (email === caller.email)
    throw new RefusalError(createFieldRefusal('email', 'That’s your own address.'));

  const delegateId = await createOnce(context, async (transaction, id) => {
    enforceRule(checkFundAdmitsPeople(await lockOwnedFund(transaction, context)));
    await enforceRateLimit(transaction, context, {
      key: `invitations:${fundId}`,
      maxRequests: MAX_INVITATIONS_PER_DAY,
      windowMs: DAY_MS,
    });

    await transaction
      .insertInto('fund_access')
      .values({ id, fund_id: fundId, invited_email: email, role, created_at: getNow(context) })
      .onConflict((conflict) => conflict.columns(['fund_id', 'invited_email']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new RefusalError({ error: 'already_invited' }));

    const delegate = await getDelegate(transaction, id);
    await recordDelegateActivity(transaction, context, 'delegate.invited', delegate);
  });
  return getDelegate(context.db, delegateId);
}
