import type { OutputOf } from '@philanthropy/core/api/endpoint';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Group, MyGroup } from '@philanthropy/core/community/schemas';
import type { communitySummaryEndpoint } from '@philanthropy/core/community/summary-endpoint';
import type { User } from '@philanthropy/core/members/schemas';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { CallerContext, Services } from '../../services';
import { countUnansweredIntroductions } from '../introductions/queries';
import { countUnreadPosts } from './visibility';

function selectGroups(db: Database) {
  return db
    .selectFrom('groups')
    .select(['groups.id', 'groups.name', 'groups.topic'])
    .select(
      sql<number>`(SELECT count(*) FROM group_members WHERE group_id = groups.id)`.as(
        'member_count',
      ),
    );
}

function selectMyGroups({ db, caller }: CallerContext) {
  const isUnread = sql`unread.group_id = groups.id AND unread.sequence > membership.read_post_sequence`;
  return selectGroups(db)
    .innerJoin('group_members as membership', 'membership.group_id', 'groups.id')
    .select(countUnreadPosts(caller.id, isUnread).as('unread_count'))
    .where('membership.user_id', '=', caller.id);
}

/** Serializes the posts of a group, so that they commit in the order of their sequence. */
export function lockGroup(
  transaction: Transaction,
  groupId: string,
): Promise<{ last_post_sequence: number }> {
  return transaction
    .selectFrom('groups')
    .select('last_post_sequence')
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function getGroup(db: Database, groupId: string): Promise<Group> {
  return selectGroups(db)
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listGroups({ db }: Services, page: PageInput): Promise<Page<Group>> {
  return fetchPage(selectGroups(db), page, {
    direction: 'desc',
    keys: { 'groups.sequence': 'integer' },
  });
}

export async function listGroupMembers(
  { db }: Services,
  { id, ...page }: PageInput & { id: string },
): Promise<Page<User>> {
  const group = await getGroup(db, id);
  const query = db
    .selectFrom('group_members')
    .innerJoin('users', 'users.id', 'group_members.user_id')
    .selectAll('users')
    .where('group_members.group_id', '=', group.id);
  return fetchPage(query, page, {
    direction: 'desc',
    keys: { 'group_members.sequence': 'integer' },
  });
}

export function getMyGroup(context: CallerContext, { id }: { id: string }): Promise<MyGroup> {
  return selectMyGroups(context)
    .where('groups.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listMyGroups(context: CallerContext, page: PageInput): Promise<Page<MyGroup>> {
  return fetchPage(selectMyGroups(context), page, {
    direction: 'asc',
    keys: { 'groups.name': 'text', 'groups.id': 'uuid' },
  });
}

export function getCommunitySummary(
  context: CallerContext,
): Promise<OutputOf<typeof communitySummaryEndpoint>> {
  return context.db
    .selectFrom(selectMyGroups(context).as('my_groups'))
    .select([
      sql<number>`coalesce(sum(unread_count), 0)::integer`.as('unread_count'),
      countUnansweredIntroductions(context.caller.id).as('introduction_count'),
    ])
    .executeTakeFirstOrThrow();
}
