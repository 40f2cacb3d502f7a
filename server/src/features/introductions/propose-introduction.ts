import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type {
  Introduction,
  introductionEndpoints,
} from '@philanthropy/core/introductions/endpoints';
import { recordActivity } from '../../activity/record-activity';
import { getNow, type CallerContext } from '../../services';
import { requireApprovedUsers } from '../members/require-approved-users';
import { getIntroduction, hasBlockBetween } from './queries';

export function proposeIntroduction(
  context: CallerContext,
  input: InputOf<typeof introductionEndpoints.proposeIntroduction>,
): Promise<Introduction> {
  return context.db.transaction().execute(async (transaction) => {
    if (input.from_id === input.to_id) {
      throw new RefusalError(createFieldRefusal('to_id', 'Choose two different members.'));
    }
    await requireApprovedUsers(transaction, 'from_id', [input.from_id]);
    await requireApprovedUsers(transaction, 'to_id', [input.to_id]);
    if (await hasBlockBetween(transaction, input))
      throw new RefusalError({ error: 'cannot_introduce' });

    const { id } = await transaction
      .insertInto('introductions')
      .values({ ...input, created_at: getNow(context) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new RefusalError({ error: 'already_introduced' }));
    await recordActivity(transaction, context, {
      kind: 'introduction.proposed',
      subjectId: id,
      shouldAnnounce: true,
    });
    return getIntroduction(transaction, id);
  });
}
