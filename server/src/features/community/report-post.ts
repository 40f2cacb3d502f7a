import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { recordActivity } from '../../activity/record-activity';
import { getNow, type CallerContext } from '../../services';
import { getOtherAuthorId } from './get-other-author-id';
import { lockPost } from './moderation';

export async function reportPost(
  context: CallerContext,
  { id, reason }: InputOf<typeof communityEndpoints.reportPost>,
): Promise<void> {
  await getOtherAuthorId(context, id);

  await context.db.transaction().execute(async (transaction) => {
    const post = await lockPost(transaction, id);
    if (post.body === null) throw createNotFoundError();

    const newReport = await transaction
      .insertInto('post_reports')
      .values({ post_id: id, reporter_id: context.caller.id, reason, created_at: getNow(context) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!newReport) return;

    await transaction
      .updateTable('posts')
      .set({ has_open_report: true })
      .where('id', '=', id)
      .execute();
    await recordActivity(transaction, context, {
      kind: 'post.reported',
      subjectId: id,
      shouldAnnounce: !post.has_open_report,
    });
  });
}
