import { DAY_MS } from '@philanthropy/core/calendar/day';
import type { Pool } from 'pg';
import { jobs } from '../../src/features/features';
import { runDueJobs } from '../../src/jobs/worker';
import type { RunningServer } from '../../test/support/account-factories';
import { seedBooks } from './books';
import { seedCommunity } from './community';
import { seedDelegates } from './delegates';
import { HISTORY_DAYS, type Demo } from './demo';
import { seedDiscovery } from './discovery';
import { createDemoFunds } from './funds';
import { seedGiving } from './giving';
import { seedGoals } from './goals';
import { seedImports } from './imports';
import { limitInboxHistory, markOlderNotificationsRead } from './inboxes';
import { seedLibrary } from './library';
import { seedNonprofits } from './nonprofits';
import { seedOccasions } from './occasions';
import { seedOutcomes } from './outcomes';
import { createDemoPeople, seedApplications, seedAuditor } from './people';
import { seedPools } from './pools';
import { createRandom } from './random';
import { seedSchedules } from './schedules';
import { seedSignOff } from './sign-off';

const SEEDERS: readonly ((demo: Demo) => void)[] = [
  seedApplications,
  seedAuditor,
  seedNonprofits,
  seedGiving,
  seedPools,
  seedSchedules,
  seedSignOff,
  seedBooks,
  seedGoals,
  seedLibrary,
  seedOccasions,
  seedDelegates,
  limitInboxHistory,
  seedOutcomes,
  seedDiscovery,
  seedCommunity,
  seedImports,
];

/** Fills an empty database with invented content, through the API. */
export async function seedDemo(app: RunningServer, pool: Pool): Promise<void> {
  const steps: { daysAgo: number; run: () => Promise<unknown> }[] = [];
  const setClock = (daysAgo: number): void =>
    app.clock.setTime(new Date(Date.now() - daysAgo * DAY_MS));

  setClock(HISTORY_DAYS + 10);
  const { staff, people } = await createDemoPeople(app);
  const demo: Demo = {
    ...app,
    staff,
    people,
    funds: await createDemoFunds({ ...app, staff }, people),
    recipients: [],
    paidGrants: [],
    random: createRandom(20_240_611),
    scheduleStep(daysAgo, run) {
      steps.push({ daysAgo, run });
      steps.sort((left, right) => right.daysAgo - left.daysAgo);
    },
  };

  for (const seed of SEEDERS) seed(demo);
  for (let step = steps.shift(); step; step = steps.shift()) {
    setClock(step.daysAgo);
    await step.run();
  }

  setClock(0);
  await runDueJobs(pool, app, jobs);
  await markOlderNotificationsRead(app);
  app.mailer.messages.length = 0;
  await app.db.deleteFrom('sessions').execute();
}
