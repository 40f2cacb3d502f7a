import { HOUR_MS, MINUTE_MS } from '@philanthropy/core/calendar/day';
import { UPLOAD_LIFETIME_HOURS } from '@philanthropy/core/imports/schemas';
import type { Job } from '../../jobs/job';
import { getNow } from '../../services';

const HEARTBEAT_TIMEOUT_MS = 10 * MINUTE_MS;

/** Fails the runs whose server has stopped, and deletes the uploads that nobody imported. */
export const expireUploadsJob: Job = {
  name: 'expire-uploads',
  cron: '*/10 * * * *',
  async run(services) {
    await services.db
      .updateTable('imports')
      .set({ status: 'failed' })
      .where('status', 'in', ['checking', 'importing'])
      .where('updated_at', '<', getNow(services, -HEARTBEAT_TIMEOUT_MS))
      .execute();
    await services.db
      .deleteFrom('imports')
      .where('status', 'in', ['checked', 'failed'])
      .where('created_at', '<', getNow(services, -UPLOAD_LIFETIME_HOURS * HOUR_MS))
      .execute();
  },
};
