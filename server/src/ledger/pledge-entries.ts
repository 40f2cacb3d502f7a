import { sql } from 'kysely';

/** For check-books: the undrawn part of each open pledge is pledged, and is not available. */
export const PLEDGE_ENTRIES = sql`
  SELECT pool_pledges.fund_id, entry.account, entry.amount
  FROM pool_pledges
  JOIN (
    SELECT pledge_id, amount_minor FROM pledge_amounts
    UNION ALL
    SELECT pledge_id, -drawn_minor FROM grants
    WHERE pledge_id IS NOT NULL AND status NOT IN ('declined', 'cancelled')
  ) changes ON changes.pledge_id = pool_pledges.id,
  LATERAL (
    VALUES ('pledged', changes.amount_minor), ('available', -changes.amount_minor)
  ) AS entry (account, amount)
  WHERE pool_pledges.ended_at IS NULL
`;
