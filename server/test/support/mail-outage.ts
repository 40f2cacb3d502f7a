import { vi } from 'vitest';
import type { TestApp } from './start-test-app';

/** Runs the queued jobs while every delivery fails, and then makes their retries due. */
export async function runJobsDuringMailOutage(app: TestApp): Promise<void> {
  const spies = [
    vi.spyOn(app.mailer, 'sendMail').mockRejectedValue(new Error('SMTP delivery failed')),
    vi.spyOn(console, 'error').mockImplementation(() => undefined),
  ];
  await app.runJobs();
  for (const spy of spies) spy.mockRestore();

  await app.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );
}
