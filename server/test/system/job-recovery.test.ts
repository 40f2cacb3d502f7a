import { beforeEach, expect, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/job';
import { enqueueMail } from '../../src/jobs/send-mail';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let recipientCount = 0;

async function enqueueNotice(): Promise<string> {
  const to = `recipient${++recipientCount}@example.test`;
  await enqueueMail(app.db, app, { to, subject: 'A notice', text: 'A notice.' });
  return to;
}

/** Puts the queued jobs in the state that a crash or an outage leaves, and runs the recovery. */
async function recoverJobs(assignments: string): Promise<void> {
  await app.pool.query(`UPDATE graphile_worker._private_jobs SET ${assignments}`);
  await enqueueJob(app.db, { name: 'recover-jobs' }, {});
  await app.runJobs();
}

async function countJobs(condition: string): Promise<number> {
  return (await app.pool.query(`SELECT FROM graphile_worker.jobs WHERE ${condition}`)).rows.length;
}

beforeEach(async () => {
  await app.pool.query('DELETE FROM graphile_worker._private_jobs');
});

test('mail that a killed server held is sent after two minutes', async () => {
  const recipient = await enqueueNotice();

  await recoverJobs("locked_by = 'killed-server', locked_at = now() - interval '121 seconds'");

  expect(app.mailer.listMail(recipient)).toHaveLength(1);
});

test('mail that another server is still sending is not sent again', async () => {
  const recipient = await enqueueNotice();

  await recoverJobs("locked_by = 'busy-server', locked_at = now() - interval '30 seconds'");

  expect(app.mailer.listMail(recipient)).toEqual([]);
});

test('a long import keeps its lock', async () => {
  await enqueueJob(app.db, { name: 'run-upload' }, {});

  await recoverJobs("locked_by = 'busy-server', locked_at = now() - interval '20 minutes'");

  expect(await countJobs("locked_by = 'busy-server'")).toBe(1);
});

test.each([
  ['2 days', '1 minute', 0],
  ['4 days', '5 hours', 1],
])('after failing for %s, the mails delayed beyond %s number %i', async (age, delay, expected) => {
  await enqueueNotice();

  await recoverJobs(`
    last_error = 'SMTP delivery failed', run_at = now() + interval '6 hours',
    created_at = now() - interval '${age}'`);

  expect(await countJobs(`run_at > now() + interval '${delay}'`)).toBe(expected);
});
