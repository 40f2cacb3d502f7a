import type { PersonalData } from '../feature';
import { advanceWaitlist, lockOccasion } from './seats';

export const guestPersonalData: PersonalData = {
  async exportData(db, userId) {
    const events_and_workshops = await db
      .selectFrom('guests')
      .innerJoin('occasions', 'occasions.id', 'guests.occasion_id')
      .select(['title', 'starts_at', 'is_invited', 'answer', 'answered_at'])
      .where('user_id', '=', userId)
      .orderBy('starts_at')
      .execute();
    return { events_and_workshops };
  },

  async eraseData(transaction, context) {
    // Locking in ID order keeps two simultaneous deletions from deadlocking.
    const guests = await transaction
      .selectFrom('guests')
      .select(['occasion_id', 'user_id'])
      .where('user_id', '=', context.caller.id)
      .orderBy('occasion_id')
      .execute();
    for (const guest of guests) {
      await lockOccasion(transaction, guest.occasion_id);
      await transaction
        .deleteFrom('guests')
        .where((where) => where.and(guest))
        .execute();
      await advanceWaitlist(transaction, context, guest.occasion_id);
    }
  },
};
