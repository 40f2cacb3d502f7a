import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import { redactError } from '../redact-error';
import type { Services } from '../services';
import type { Job } from './job';

const WORKER_CONCURRENCY = 4;

const errorLogger = new Logger(() => (level: string, message) => {
  if (level === 'error') console.error(message);
});

/** The queue logs a job's error and stores it in the job's row. */
async function runJob(job: Job, services: Services, payload: unknown): Promise<void> {
  try {
    await job.run(services, payload);
  } catch (error) {
    throw redactError(error);
  }
}

function buildRunnerOptions(pool: Pool, services: Services, jobs: readonly Job[]): RunnerOptions {
  return {
    pgPool: pool,
    logger: errorLogger,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => runJob(job, services, payload)]),
    ),
  };
}

export async function startWorker(
  pool: Pool,
  services: Services,
  jobs: readonly Job[],
): Promise<{ stop(): Promise<void> }> {
  const cronItems = jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));
  const runner = await run({
    ...buildRunnerOptions(pool, services, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });

  return {
    /** Completes the jobs in flight. Afterwards `pool` can be ended. */
    async stop(): Promise<void> {
      await runner.stop();
      // The runner does not await the query that completes a job, and `pool.end` discards a query
      // that still waits for its connection. The job would then run again.
      while (pool.waitingCount > 0) await setTimeout(10);
    },
  };
}

/** Runs every job that is due, including those that the jobs enqueue, and then returns. */
export function runDueJobs(pool: Pool, services: Services, jobs: readonly Job[]): Promise<void> {
  return runOnce({
    ...buildRunnerOptions(pool, services, jobs),
    // Only with batching does the runner await the queries that release its jobs. `startWorker`
    // does not batch, because one failed batch would stop its runner for good.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
