import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createRandom } from '../../dev/demo/random';
import { enqueueJob } from '../../src/jobs/job';
import { sumAmounts } from '../model/formulas';
import { createFund, createNonprofit, readFund } from '../support/giving-factories';
import { createPool } from '../support/pool-factories';
import { runAdminCommand } from '../support/processes';
import { setUpTestApp } from '../support/set-up-test-app';
import { startCluster } from './cluster';
import { runRandomOperation, type AcknowledgedRecord, type Workload } from './workload';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATIONS ?? 800);
const IS_SHORT_RUN = process.env.FAULT_OPERATIONS === undefined;
const SEED = Number(process.env.FAULT_SEED ?? 1);
const CLIENT_COUNT = 16;
const FUND_COUNT = 8;
const OPERATIONS_PER_FAULT_ROUND = 2000;
const TIMEOUT_MS = IS_SHORT_RUN ? 120_000 : 600_000 + OPERATION_COUNT * 100;

const app = await setUpTestApp();
const funds = await Promise.all(Array.from({ length: FUND_COUNT }, () => createFund(app)));
const cluster = await startCluster(app.databaseUrl);
afterAll(cluster.stop);

const workload: Workload = {
  cluster,
  funds,
  random: createRandom(SEED),
  staff: app.staff,
  nonprofitId: (await createNonprofit(app)).id,
  poolId: (await createPool(app)).id,
  contributions: [],
  pledges: [],
  grants: [],
  returns: [],
};

const faultRound = [
  cluster.cutDatabaseConnections,
  () => cluster.setMailServerUp(false),
  cluster.cutDatabaseConnections,
  cluster.killAndReplaceServer,
  async () => {
    // Mail runs after other jobs, so under load its first attempt can come late.
    await vi.waitUntil(() => cluster.failureCounts.refusedMail > 0, { timeout: TIMEOUT_MS });
    cluster.setMailServerUp(true);
  },
];

async function queryRows(statement: string) {
  return (await app.pool.query(statement)).rows;
}

/** The faults are spread evenly over the operations, and no client pauses for one. */
async function runWorkloadWithFaults(): Promise<void> {
  const length = Math.ceil(OPERATION_COUNT / OPERATIONS_PER_FAULT_ROUND);
  const pendingFaults = Array.from({ length }, () => faultRound).flat();
  const faultInterval = Math.floor(OPERATION_COUNT / (pendingFaults.length + 1));
  const injections: unknown[] = [];
  let startedCount = 0;

  async function runClient(): Promise<void> {
    while (startedCount < OPERATION_COUNT) {
      startedCount += 1;
      if (startedCount % faultInterval === 0) injections.push(pendingFaults.shift()?.());
      await runRandomOperation(workload);
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  await Promise.all(injections);
}

/** Stands in for the minutes that pass before a lock times out. A long run waits for them. */
async function skipRecoveryDelay(): Promise<void> {
  await app.pool.query(`
    UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '3 minutes'
    WHERE locked_at < now() - interval '5 seconds'`);
  await app.pool.query(
    'UPDATE graphile_worker._private_jobs SET run_at = now() WHERE run_at > now()',
  );
  await enqueueJob(app.db, { name: 'recover-jobs' }, {});
}

async function countPendingJobs(): Promise<number> {
  if (IS_SHORT_RUN) await skipRecoveryDelay();
  const statement = "SELECT FROM graphile_worker.jobs WHERE task_identifier <> 'recover-jobs'";
  return (await queryRows(statement)).length;
}

beforeAll(runWorkloadWithFaults, TIMEOUT_MS);

beforeAll(async () => {
  const options = { timeout: TIMEOUT_MS, interval: 500 };
  await vi.waitUntil(async () => (await countPendingJobs()) === 0, options);
}, TIMEOUT_MS);

afterAll(async () => {
  if (IS_SHORT_RUN) return;
  const [counts] = await queryRows(`
    SELECT (SELECT count(*) FROM ledger_movements) AS movements,
      (SELECT count(*) FROM notifications) AS notifications`);
  console.log({ ...cluster.failureCounts, ...counts, deliveredMails: cluster.messages.length });
});

test.each(['lostConnection', 'serverError', 'refusedMail'] as const)(
  'the faults caused a failure of kind %s',
  (kind) => {
    expect(cluster.failureCounts[kind]).toBeGreaterThan(0);
  },
);

test('no server exited by itself', () => {
  expect(cluster.countRunningServers()).toBe(2);
});

test.each([
  ['contributions', workload.contributions],
  ['grants', workload.grants],
  ['grant_returns', workload.returns],
])('%s holds exactly the acknowledged records', async (table, records) => {
  const rows = await queryRows(`SELECT id, amount_minor FROM ${table}`);

  expect(records).not.toEqual([]);
  expect(rows.map((row) => `${row.id} ${row.amount_minor}`).sort()).toEqual(
    records.map(({ id, amount }) => `${id} ${amount}`).sort(),
  );
});

test('the pledges hold exactly the acknowledged amounts', async () => {
  const rows = await queryRows('SELECT pledge_id, amount_minor FROM pledge_amounts');

  expect(rows.map((row) => `${row.pledge_id} ${row.amount_minor}`).sort()).toEqual(
    workload.pledges.map(({ id, amount }) => `${id} ${amount}`).sort(),
  );
});

test('each acknowledged status change happened exactly once', async () => {
  const rows = await queryRows(`
    SELECT subject_id, kind FROM activity
    WHERE kind IN ('grant.submitted', 'grant.approved', 'grant.paid', 'grant.cancelled')`);

  const expected = workload.grants.flatMap(({ id, statuses }) =>
    [...statuses].map((status) => `${id} grant.${status}`),
  );
  expect(rows.map((row) => `${row.subject_id} ${row.kind}`).sort()).toEqual(expected.sort());
});

test('each balance follows from the acknowledged writes', async () => {
  const approvedGrants = workload.grants.filter(({ statuses }) => statuses.has('approved'));

  for (const fund of funds) {
    const sumForFund = (records: AcknowledgedRecord[]) =>
      sumAmounts(records.filter((record) => record.fund === fund));
    expect((await readFund(fund)).balance_minor).toBe(
      sumForFund(workload.contributions) -
        sumForFund(approvedGrants) +
        sumForFund(workload.returns),
    );
  }
});

test('no fund was overdrawn at any point', async () => {
  const [{ lowest_minor }] = await queryRows(`
    SELECT min(available_minor)::bigint AS lowest_minor FROM (
      SELECT sum(CASE to_account WHEN 'available' THEN amount_minor ELSE -amount_minor END)
        OVER (PARTITION BY fund_id ORDER BY sequence) AS available_minor
      FROM ledger_movements WHERE 'available' IN (from_account, to_account)
    ) history`);

  expect(lowest_minor).toBeGreaterThanOrEqual(0);
});

test('no transaction deadlocked', async () => {
  expect(
    await queryRows('SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()'),
  ).toEqual([{ deadlocks: 0 }]);
});

test('each contribution has exactly one notification', async () => {
  const rows = await queryRows(`
    SELECT subject_id FROM notifications JOIN activity ON activity.id = activity_id
    WHERE kind = 'contribution.recorded'`);

  expect(rows.map((row) => row.subject_id).sort()).toEqual(
    workload.contributions.map(({ id }) => id).sort(),
  );
});

test('the mail of every notification arrived', async () => {
  const notifications = await queryRows(
    'SELECT notifications.id, email FROM notifications JOIN users ON users.id = user_id',
  );
  const recipientsById = new Map(
    cluster.messages.map(({ to, text }) => {
      // Quoted-printable wraps a long line with "=", and writes "=" itself as "=3D".
      const unwrappedText = text.replaceAll('=\r\n', '');
      return [unwrappedText.match(/notification\?id=3D([\w-]{36})/)?.[1], to];
    }),
  );

  expect(notifications.filter(({ id, email }) => recipientsById.get(id) !== email)).toEqual([]);
});

test('check-books finds no difference', async () => {
  expect((await runAdminCommand(app.databaseUrl, 'check-books')).exitCode).toBe(0);
});
