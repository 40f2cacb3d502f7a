import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { Services } from '../services';

/** A background job. It can run more than once for one payload, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** Makes the job recurring: a crontab pattern in UTC, enqueued once among all servers. */
  cron?: string;
  /** Exempts the job from the timeout after which its server is presumed dead. */
  isLongRunning?: boolean;
  run(services: Services, payload: Payload): Promise<void>;
}

// The largest value that the queue stores. It lasts for years of retries.
const MAX_ATTEMPTS = 32_767;

/** Enqueues in the caller's transaction. A lower `priority` runs first. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>,
  payload: Payload,
  priority = 0,
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPTS}, priority => ${priority})
  `.execute(db);
}
