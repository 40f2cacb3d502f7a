import type { InputOf } from '@philanthropy/core/api/endpoint';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { canApply } from '@philanthropy/core/members/lifecycle';
import type { User } from '@philanthropy/core/members/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { recordActivity } from '../../activity/record-activity';
import { getNow, type CallerContext } from '../../services';
import { lockUser } from './queries';

export function submitApplication(
  context: CallerContext,
  profile: InputOf<typeof memberEndpoints.submitApplication>,
): Promise<User> {
  return context.db.transaction().execute(async (transaction) => {
    const { id, status } = await lockUser(transaction, context.caller.id);
    if (!canApply(status)) throw new RefusalError({ error: 'invalid_transition', status });

    await recordActivity(transaction, context, { kind: 'application.submitted', subjectId: id });
    return transaction
      .updateTable('users')
      .set({
        ...profile,
        search_name: normalizeForSearch(profile.display_name),
        status: 'pending',
        status_reason: null,
        applied_at: getNow(context),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
