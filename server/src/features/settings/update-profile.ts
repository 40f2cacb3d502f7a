import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { User } from '@philanthropy/core/members/schemas';
import type { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { applyEdit } from '../../activity/apply-edit';
import type { CallerContext } from '../../services';
import { getUser } from '../members/queries';

export async function updateProfile(
  context: CallerContext,
  changes: InputOf<typeof settingsEndpoints.updateProfile>,
): Promise<User> {
  const userId = context.caller.id;
  const search_name = changes.display_name && normalizeForSearch(changes.display_name);
  await applyEdit(context, changes, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ ...changes, search_name })
      .where('id', '=', userId)
      .execute();
    return { kind: 'member.profile_updated', subjectId: userId };
  });
  return getUser(context.db, userId);
}
