import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { AFFIRMATION } from '@philanthropy/core/grants/recognition';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { createOnce } from '../../db/create-once';
import { enforceFlag } from '../../db/flags';
import type { FundContext } from '../../services';
import { getGrant } from './queries';
import { submitGrant } from './submit-grant';

export async function recommendGrant(
  context: FundContext,
  input: InputOf<typeof grantEndpoints.recommendGrant>,
): Promise<Grant> {
  let newGrant: Grant | undefined;
  const grantId = await createOnce(context, async (transaction, id) => {
    if (input.pool_id || input.campaign_id) await enforceFlag(transaction, 'pools');
    newGrant = await submitGrant(transaction, context, {
      ...input,
      id,
      fund_id: context.fundId,
      recommended_by: context.caller.id,
      affirmation: AFFIRMATION,
    });
  });
  return newGrant?.id === grantId ? newGrant : getGrant(context.db, grantId);
}
