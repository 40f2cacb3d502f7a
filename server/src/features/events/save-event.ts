import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import type { CallerContext } from '../../services';
import { insertOccasion, updateOccasion } from '../occasions/save-occasion';
import { getEvent, lockEvent } from './queries';

export async function createEvent(
  context: CallerContext,
  input: InputOf<typeof eventEndpoints.createEvent>,
): Promise<MemberEvent> {
  const { kind, city, venue, invite_only } = input;
  const eventId = await createOnce(context, async (transaction, id) => {
    await insertOccasion(transaction, context, id, input);
    await transaction.insertInto('events').values({ id, kind, city, venue, invite_only }).execute();
    await recordActivity(transaction, context, { kind: 'event.created', subjectId: id });
  });
  return getEvent(context, { id: eventId });
}

export async function updateEvent(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof eventEndpoints.updateEvent>,
): Promise<MemberEvent> {
  await applyEdit(context, changes, async (transaction) => {
    const current = await lockEvent(transaction, context.caller, id);
    const { isRescheduled } = await updateOccasion(transaction, context, current, changes);
    const { kind, city, venue, invite_only } = { ...current, ...changes };
    await transaction
      .updateTable('events')
      .set({ kind, city, venue, invite_only })
      .where('id', '=', id)
      .execute();

    if (invite_only && !current.invite_only) {
      // Those who answered the open event would otherwise hold seats that they cannot see.
      await transaction
        .updateTable('guests')
        .set({ is_invited: true })
        .where('occasion_id', '=', id)
        .execute();
    }
    return {
      kind: 'event.updated',
      subjectId: id,
      shouldAnnounce: isRescheduled || city !== current.city || venue !== current.venue,
    };
  });
  return getEvent(context, { id });
}
