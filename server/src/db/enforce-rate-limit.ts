import { RefusalError } from '@philanthropy/core/api/refusal';
import { sql } from 'kysely';
import { getNow, getSecondsUntil, type Services } from '../services';
import type { Database } from './connect';

export interface RateLimit {
  key: string;
  maxRequests: number;
  windowMs: number;
}

/** Counts one request in PostgreSQL, so the limit holds across servers. Throws `rate_limited`. */
export async function enforceRateLimit(
  db: Database,
  services: Pick<Services, 'clock'>,
  { key, maxRequests, windowMs }: RateLimit,
): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${getNow(services)}`;
  const counter = await db
    .insertInto('rate_limits')
    .values({ key, request_count: 1, expires_at: getNow(services, windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        request_count: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.request_count + 1 END`,
        expires_at: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning(['request_count', 'expires_at'])
    .executeTakeFirstOrThrow();

  if (counter.request_count > maxRequests) {
    throw new RefusalError({
      error: 'rate_limited',
      retry_after_seconds: getSecondsUntil(services, counter.expires_at),
    });
  }
}
