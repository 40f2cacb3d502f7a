import { DAY_MS } from '@philanthropy/core/calendar/day';
import { recordActivity } from '../../activity/record-activity';
import type { Job } from '../../jobs/job';
import { getNow } from '../../services';

/** Reminds the guests of each occasion once, within a day of its start. */
export const remindGuestsJob: Job = {
  name: 'remind-guests',
  cron: '*/15 * * * *',
  run: (services) =>
    services.db.transaction().execute(async (transaction) => {
      const dueOccasions = await transaction
        .updateTable('occasions')
        .set({ is_reminder_sent: true })
        .where('starts_at', '>', getNow(services))
        .where('starts_at', '<=', getNow(services, DAY_MS))
        .where('is_reminder_sent', '=', false)
        .where('is_cancelled', '=', false)
        .returning('id')
        .execute();
      for (const { id } of dueOccasions) {
        await recordActivity(transaction, services, {
          kind: 'occasion.reminded',
          subjectId: id,
          shouldAnnounce: true,
        });
      }
    }),
};
