import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { User } from '@philanthropy/core/members/schemas';
import type { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { recordActivity } from '../../activity/record-activity';
import type { CallerContext } from '../../services';
import { getUser } from '../members/queries';

export function updateProfile(
  context: CallerContext,
  changes: InputOf<typeof settingsEndpoints.updateProfile>,
): Promise<User> {
  const userId = context.caller.id;
  const fields = Object.keys(changes);
  if (fields.length === 0) return getUser(context.db, userId);

  const search_name = changes.display_name && normalizeForSearch(changes.display_name);
  return context.db.transaction().execute(async (transaction) => {
    await recordActivity(transaction, context, {
      kind: 'member.profile_updated',
      subjectId: userId,
      details: { fields },
    });
    return transaction
      .updateTable('users')
      .set({ ...changes, search_name })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
