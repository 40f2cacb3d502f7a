import type { PersonalData } from '../feature';
import { selectSchedules } from './queries';

/** A schedule is its fund's record: only the owner downloads it, and it outlives its author. */
export const schedulePersonalData: PersonalData = {
  async exportData(db, userId) {
    const scheduled_grants = await selectSchedules(db)
      .clearSelect()
      .select(['nonprofits.name as nonprofit_name', 'amount_minor', 'currency', 'purpose'])
      .select(['recognition', 'dedication', 'frequency', 'starts_on', 'grant_schedules.status'])
      .where('funds.owner_id', '=', userId)
      .orderBy('grant_schedules.sequence')
      .execute();
    return { scheduled_grants };
  },
};
