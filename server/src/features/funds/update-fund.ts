import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { applyEdit } from '../../activity/apply-edit';
import type { FundContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { lockOwnedFund } from './lock-owned-fund';
import { getFund } from './queries';

export async function updateFund(
  context: FundContext,
  { id, ...changes }: InputOf<typeof fundEndpoints.updateFund>,
): Promise<Fund> {
  await requireKnownCauses(context.db, 'focus_causes', changes.focus_causes);

  await applyEdit(context, changes, async (transaction) => {
    await lockOwnedFund(transaction, context);
    await transaction
      .updateTable('funds')
      .set({ ...changes, search_name: changes.name && normalizeForSearch(changes.name) })
      .where('id', '=', id)
      .execute();
    return { kind: 'fund.updated', subjectId: id, fundId: id };
  });
  return getFund(context, id);
}
