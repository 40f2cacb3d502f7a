import { checkOccasionOpen } from '@philanthropy/core/occasions/rules';
import { recordActivity, type ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getNow } from '../../services';
import { getOccasion } from './queries';

/**
 * Every change to guests or capacity requires this lock. Count seats in a later statement: the
 * snapshot of this one is taken before the lock is granted.
 */
export async function lockOccasion(transaction: Transaction, occasionId: string): Promise<void> {
  await transaction
    .selectFrom('occasions')
    .select('id')
    .where('id', '=', occasionId)
    .forNoKeyUpdate()
    .execute();
}

/** Gives the free seats to the first approved users on the waitlist, and returns their IDs. */
async function assignFreeSeats(
  transaction: Transaction,
  context: ActorContext,
  occasionId: string,
): Promise<string[]> {
  const occasion = await getOccasion(transaction, occasionId);
  if (occasion.seats_left === 0 || checkOccasionOpen(occasion, getNow(context))) return [];

  const firstWaitingUsers = transaction
    .selectFrom('guests')
    .innerJoin('users', 'users.id', 'guests.user_id')
    .select('user_id')
    .where('occasion_id', '=', occasionId)
    .where('answer', '=', 'waitlist')
    .where('users.status', '=', 'approved')
    .orderBy('guests.sequence')
    .limit(occasion.seats_left);
  const seatedGuests = await transaction
    .updateTable('guests')
    .set({ answer: 'yes' })
    .where('occasion_id', '=', occasionId)
    .where('user_id', 'in', firstWaitingUsers)
    .returning('user_id')
    .execute();
  return seatedGuests.map((guest) => guest.user_id);
}

/** Fills free seats from the waitlist and notifies the seated users, except `answeringUserId`. */
export async function advanceWaitlist(
  transaction: Transaction,
  context: ActorContext,
  occasionId: string,
  answeringUserId?: string,
): Promise<void> {
  const seatedUserIds = await assignFreeSeats(transaction, context, occasionId);
  const user_ids = seatedUserIds.filter((userId) => userId !== answeringUserId);
  if (user_ids.length === 0) return;
  await recordActivity(transaction, context, {
    kind: 'occasion.guests_seated',
    subjectId: occasionId,
    details: { user_ids },
    shouldAnnounce: true,
  });
}
