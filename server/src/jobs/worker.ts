import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Services } from '../services';
import type { Job } from './job';

const WORKER_CONCURRENCY = 4;

const errorLogger = new Logger(() => (level: string, message) => {
  if (level === 'error') console.error(message);
});

function buildRunnerOptions(pool: Pool, services: Services, jobs: readonly Job[]): RunnerOptions {
  return {
    pgPool: pool,
    logger: errorLogger,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
  };
}

export function startWorker(pool: Pool, services: Services, jobs: readonly Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));
  return run({
    ...buildRunnerOptions(pool, services, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs every job that is due, including those that the jobs enqueue, and then returns. */
export function runDueJobs(pool: Pool, services: Services, jobs: readonly Job[]): Promise<void> {
  return runOnce(buildRunnerOptions(pool, services, jobs));
}
