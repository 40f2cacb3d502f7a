import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Block } from '@philanthropy/core/community/schemas';
import { fetchPage } from '../../db/fetch-page';
import { getNow, type CallerContext } from '../../services';
import { getOtherAuthorId } from './get-other-author-id';

function selectBlocks({ db, caller }: CallerContext) {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['blocks.id', 'users.display_name'])
    .where('blocks.blocker_id', '=', caller.id);
}

export async function blockAuthor(
  context: CallerContext,
  { post_id }: { post_id: string },
): Promise<Block> {
  const blocked_id = await getOtherAuthorId(context, post_id);
  await context.db
    .insertInto('blocks')
    .values({ blocker_id: context.caller.id, blocked_id, created_at: getNow(context) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return selectBlocks(context)
    .where('blocks.blocked_id', '=', blocked_id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listBlocks(context: CallerContext, page: PageInput): Promise<Page<Block>> {
  return fetchPage(selectBlocks(context), page, {
    direction: 'desc',
    keys: { 'blocks.sequence': 'integer' },
  });
}

export async function removeBlock(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('id', '=', id)
    .where('blocker_id', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
