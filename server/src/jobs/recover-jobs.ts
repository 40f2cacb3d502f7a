import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { Job } from './job';

const JOB_TIMEOUT = '2 minutes';
const MAX_RETRY_DELAY = '1 minute';
/** After this, a failing job falls back to the queue's own delay of about six hours. */
const FAST_RETRY_PERIOD = '3 days';

/** The queue can unlock only all jobs of a server, so one that is still running can run twice. */
async function unlockTimedOutJobs(db: Database, exemptJobNames: string[]): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - ${JOB_TIMEOUT}::interval
        AND task_identifier <> ALL(${exemptJobNames}::text[])))
  `.execute(db);
}

async function capRetryDelays(db: Database): Promise<void> {
  const latestRunAt = sql`now() + ${MAX_RETRY_DELAY}::interval`;
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE last_error IS NOT NULL AND run_at > ${latestRunAt}
          AND created_at > now() - ${FAST_RETRY_PERIOD}::interval),
      run_at => ${latestRunAt})
  `.execute(db);
}

/**
 * graphile-worker keeps the jobs of a killed server locked for four hours, and backs off to six
 * hours between attempts. Neither is configurable, so this job shortens both to minutes.
 */
export function createRecoveryJob(jobs: readonly Job[]): Job {
  const exemptJobNames = jobs.filter((job) => job.isLongRunning).map((job) => job.name);
  return {
    name: 'recover-jobs',
    cron: '* * * * *',
    async run({ db }) {
      await unlockTimedOutJobs(db, exemptJobNames);
      await capRetryDelays(db);
    },
  };
}
