import { DAY_MS } from '@philanthropy/core/calendar/day';
import type { Job } from '../../jobs/job';
import { getNow } from '../../services';

export const deleteExpiredRowsJob: Job = {
  name: 'delete-expired-rows',
  cron: '17 * * * *',
  async run(services) {
    const { db } = services;
    const cutoff = getNow(services, -DAY_MS);
    await db.deleteFrom('sessions').where('expires_at', '<', cutoff).execute();
    await db.deleteFrom('rate_limits').where('expires_at', '<', cutoff).execute();
    await db.deleteFrom('sign_in_codes').where('created_at', '<', cutoff).execute();
    await db.deleteFrom('sign_in_attempts').where('updated_at', '<', cutoff).execute();
  },
};
