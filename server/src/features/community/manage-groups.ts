import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Group } from '@philanthropy/core/community/schemas';
import type { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { getNow, type CallerContext } from '../../services';
import { requireApprovedUsers } from '../members/require-approved-users';
import { getGroup, lockGroup } from './group-queries';
import { deleteMembership } from './membership';

type Endpoints = typeof communityStaffEndpoints;

async function insertMembers(
  transaction: Transaction,
  context: CallerContext,
  { id, member_ids }: InputOf<Endpoints['addGroupMembers']>,
): Promise<void> {
  const { last_post_sequence } = await lockGroup(transaction, id);
  await requireApprovedUsers(transaction, 'member_ids', member_ids);

  const newMembers = await transaction
    .insertInto('group_members')
    .values(
      member_ids.map((user_id) => ({
        group_id: id,
        user_id,
        joined_post_sequence: last_post_sequence,
        read_post_sequence: last_post_sequence,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('user_id')
    .execute();
  if (newMembers.length === 0) return;

  await recordActivity(transaction, context, {
    kind: 'group.members_added',
    subjectId: id,
    details: { user_ids: newMembers.map((member) => member.user_id) },
    shouldAnnounce: true,
  });
}

export async function createGroup(
  context: CallerContext,
  { member_ids, ...group }: InputOf<Endpoints['createGroup']>,
): Promise<Group> {
  const groupId = await createOnce(context, async (transaction, id) => {
    await transaction
      .insertInto('groups')
      .values({ ...group, id, created_at: getNow(context) })
      .execute();
    await recordActivity(transaction, context, { kind: 'group.created', subjectId: id });
    if (member_ids.length > 0) await insertMembers(transaction, context, { id, member_ids });
  });
  return getGroup(context.db, groupId);
}

export async function updateGroup(
  context: CallerContext,
  { id, ...changes }: InputOf<Endpoints['updateGroup']>,
): Promise<Group> {
  await applyEdit(context, changes, async (transaction) => {
    await lockGroup(transaction, id);
    await transaction.updateTable('groups').set(changes).where('id', '=', id).execute();
    return { kind: 'group.updated', subjectId: id };
  });
  return getGroup(context.db, id);
}

export function deleteGroup(context: CallerContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await lockGroup(transaction, id);
    await transaction.deleteFrom('groups').where('id', '=', id).execute();
    await recordActivity(transaction, context, { kind: 'group.deleted', subjectId: id });
  });
}

export function addGroupMembers(
  context: CallerContext,
  input: InputOf<Endpoints['addGroupMembers']>,
): Promise<Group> {
  return context.db.transaction().execute(async (transaction) => {
    await insertMembers(transaction, context, input);
    return getGroup(transaction, input.id);
  });
}

export function removeGroupMember(
  context: CallerContext,
  { id, user_id }: InputOf<Endpoints['removeGroupMember']>,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await deleteMembership(transaction, user_id, id);
    await recordActivity(transaction, context, {
      kind: 'group.member_removed',
      subjectId: id,
      details: { user_id },
    });
  });
}
