import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import { checkOccasionOpen } from '@philanthropy/core/occasions/rules';
import { recordActivity } from '../../activity/record-activity';
import { getNow, type CallerContext } from '../../services';
import { requireApprovedUsers } from '../members/require-approved-users';
import { getEvent, lockEvent } from './queries';

export async function inviteGuests(
  context: CallerContext,
  { id, user_ids }: InputOf<typeof eventEndpoints.inviteGuests>,
): Promise<MemberEvent> {
  await context.db.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, context.caller, id);
    enforceRule(checkOccasionOpen(event, getNow(context)));
    await requireApprovedUsers(transaction, 'user_ids', user_ids);

    const newInvitees = await transaction
      .insertInto('guests')
      .values(user_ids.map((user_id) => ({ occasion_id: id, user_id, is_invited: true })))
      .onConflict((conflict) =>
        conflict
          .columns(['occasion_id', 'user_id'])
          .doUpdateSet({ is_invited: true })
          .where('guests.is_invited', '=', false),
      )
      .returning('user_id')
      .execute();
    if (newInvitees.length === 0) return;

    await recordActivity(transaction, context, {
      kind: 'event.invited',
      subjectId: id,
      details: { user_ids: newInvitees.map((guest) => guest.user_id) },
      shouldAnnounce: true,
    });
  });
  return getEvent(context, { id });
}
