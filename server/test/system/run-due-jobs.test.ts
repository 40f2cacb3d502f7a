import { beforeAll, expect, test } from 'vitest';
import { enqueueMail } from '../../src/jobs/send-mail';
import { runJobsDuringMailOutage } from '../support/mail-outage';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

// Delays the query that releases a job, as a busy database does.
beforeAll(async () => {
  await app.pool.query(`
    CREATE FUNCTION delay_release() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(0.2); RETURN NULL; END';
    CREATE TRIGGER delay_release AFTER UPDATE OF last_error OR DELETE
      ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION delay_release()`);
});

function enqueueNotice(to: string) {
  return enqueueMail(app.db, app, { to, subject: 'A notice', text: 'A notice.' });
}

test('a completed job has left the queue when the run returns', async () => {
  await enqueueNotice('completed@example.test');

  await app.runJobs();

  expect((await app.pool.query('SELECT id FROM graphile_worker.jobs')).rows).toEqual([]);
});

test('a failed job can be retried as soon as the run returns', async () => {
  await enqueueNotice('retried@example.test');
  await runJobsDuringMailOutage(app);

  await app.runJobs();

  expect(app.mailer.listMail('retried@example.test')).toHaveLength(1);
});
