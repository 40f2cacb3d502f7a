import { addDays } from '@philanthropy/core/calendar/day';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { expect, test } from 'vitest';
import { connectDatabase } from '../../src/db/connect';
import { runDueSchedulesJob } from '../../src/features/schedules/run-due-schedules';
import { enqueueJob } from '../../src/jobs/job';
import { runDueJobs } from '../../src/jobs/worker';
import { createFund } from '../support/giving-factories';
import { createSchedule } from '../support/schedule-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

/** Each worker has its own connection pool, and there is one job for each. */
async function runWorkers(connections) {
  await Promise.all(connections.map(({ db }) => enqueueJob(db, runDueSchedulesJob, {})));
  await Promise.all(
    connections.map(({ db, pool }) => runDueJobs(pool, { ...app, db }, [runDueSchedulesJob])),
  );
}

test(
  'two workers make each grant of a year once, across a summer of downtime',
  { timeout: 120_000 },
  async ({ onTestFinished }) => {
    app.clock.setTime('2031-01-01T12:00:00Z');
    const fund = await createFund(app, { balanceMinor: 100_000_00 });
    for (const [frequency, starts_on] of [
      ['monthly', '2031-01-31'],
      ['quarterly', '2031-01-31'],
      ['yearly', '2031-02-28'],
      ['once', '2031-07-04'],
    ]) {
      await createSchedule(app, fund, { frequency, starts_on, purpose: frequency });
    }
    const connections = [connectDatabase(app.databaseUrl, 3), connectDatabase(app.databaseUrl, 3)];
    onTestFinished(() => Promise.all(connections.map(({ pool }) => pool.end())));

    for (let day = '2031-01-01'; day <= '2031-12-31'; day = addDays(day, 1)) {
      const isDowntime = day >= '2031-06-20' && day < '2031-09-02';
      app.clock.setTime(`${day}T12:00:00Z`);
      if (!isDowntime) await runWorkers(connections);
    }

    const { items } = await fund.owner.call(grantEndpoints.listGrants);
    const daysByFrequency = { monthly: [], quarterly: [], yearly: [], once: [] };
    for (const { purpose, submitted_on } of items)
      daysByFrequency[purpose].unshift(submitted_on.slice(5));
    expect(daysByFrequency).toEqual({
      monthly: [
        '01-31',
        '02-28',
        '03-31',
        '04-30',
        '05-31',
        '09-02',
        '09-02',
        '09-02',
        '09-30',
        '10-31',
        '11-30',
        '12-31',
      ],
      quarterly: ['01-31', '04-30', '09-02', '10-31'],
      yearly: ['02-28'],
      once: ['09-02'],
    });
  },
);
