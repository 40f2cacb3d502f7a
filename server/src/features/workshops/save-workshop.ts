import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Workshop, workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import type { CallerContext } from '../../services';
import { insertOccasion, updateOccasion } from '../occasions/save-occasion';
import { getWorkshop, lockWorkshop } from './queries';

export async function createWorkshop(
  context: CallerContext,
  { series, join_url, ...occasion }: InputOf<typeof workshopEndpoints.createWorkshop>,
): Promise<Workshop> {
  const workshopId = await createOnce(context, async (transaction, id) => {
    await insertOccasion(transaction, context, id, occasion);
    await transaction.insertInto('workshops').values({ id, series, join_url }).execute();
    await recordActivity(transaction, context, { kind: 'workshop.created', subjectId: id });
  });
  return getWorkshop(context, { id: workshopId });
}

export async function updateWorkshop(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof workshopEndpoints.updateWorkshop>,
): Promise<Workshop> {
  await applyEdit(context, changes, async (transaction) => {
    const current = await lockWorkshop(transaction, context.caller, id);
    const { isRescheduled } = await updateOccasion(transaction, context, current, changes);
    const { series = current.series, join_url } = changes;
    await transaction
      .updateTable('workshops')
      .set({ series, join_url })
      .where('id', '=', id)
      .execute();
    const hasNewLink = join_url !== undefined && join_url !== current.join_url;
    return {
      kind: 'workshop.updated',
      subjectId: id,
      shouldAnnounce: isRescheduled || hasNewLink,
    };
  });
  return getWorkshop(context, { id });
}
