import { vi } from 'vitest';
import type { TestApp } from './start-test-app';

async function countBlockedConnections({ pool }: TestApp): Promise<number> {
  const { rows } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Locks `funds` until `releaseLocks`, so that a test decides which writes overlap, and in what order. */
export async function holdFundLocks(app: TestApp, funds: { id: string }[]) {
  const client = await app.pool.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM funds WHERE id = ANY($1) FOR NO KEY UPDATE', [
    funds.map(({ id }) => id),
  ]);

  return {
    async waitUntilBlocked(connectionCount: number): Promise<void> {
      await vi.waitUntil(async () => (await countBlockedConnections(app)) >= connectionCount, {
        timeout: 30_000,
      });
    },
    async releaseLocks(): Promise<void> {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
