import type { InputOf } from '@philanthropy/core/api/endpoint';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { getNow, type CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { lockUser } from '../members/queries';
import { getFund, hasOpenFund } from './queries';

// Not a unique index: a reopened or inherited fund can leave one owner with two open funds.
async function requireNoOpenFund(transaction: Transaction, ownerId: string): Promise<void> {
  const owner = await lockUser(transaction, ownerId);
  if (owner.status === 'deleted') throw new RefusalError({ error: 'unauthorized' });
  if (await hasOpenFund(transaction, ownerId))
    throw new RefusalError({ error: 'fund_already_open' });
}

export async function createFund(
  context: CallerContext,
  input: InputOf<typeof fundEndpoints.createFund>,
): Promise<Fund> {
  const owner_id = context.caller.id;
  const created_at = getNow(context);
  await requireKnownCauses(context.db, 'focus_causes', input.focus_causes);

  const fundId = await createOnce(context, async (transaction, id) => {
    await requireNoOpenFund(transaction, owner_id);
    await transaction
      .insertInto('funds')
      .values({ ...input, id, search_name: normalizeForSearch(input.name), owner_id, created_at })
      .execute();
    await transaction
      .insertInto('fund_access')
      .values({ fund_id: id, user_id: owner_id, role: 'owner', created_at })
      .execute();
    await recordActivity(transaction, context, { kind: 'fund.created', subjectId: id, fundId: id });
  });
  return getFund(context, fundId);
}
