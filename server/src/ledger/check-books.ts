import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { LedgerAccount } from '../db/tables';
import { findTotalDifferences } from './check-totals';

interface AccountDifference {
  fund_id: string;
  account: LedgerAccount;
  /** Recomputed from contributions, grants and pledges. */
  records_minor: Minor;
  /** Summed from the ledger's movements. */
  ledger_minor: Minor;
  /** The running figure on the fund. */
  position_minor: Minor;
}

/** The undrawn part of each open pledge is pledged, and is not available. */
const PLEDGE_ENTRIES = sql`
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

/** What each record adds to each account. It restates the money rules without the ledger. */
const RECORD_ENTRIES = sql`
  SELECT fund_id, 'available' AS account, amount_minor AS amount FROM contributions
  UNION ALL
  SELECT fund_id, 'available', -amount_minor FROM contributions
  WHERE id IN (SELECT contribution_id FROM contribution_reversals)
  UNION ALL
  SELECT fund_id, 'available', amount_minor FROM grant_returns
  UNION ALL
  SELECT fund_id, 'paid', -amount_minor FROM grant_returns
  UNION ALL
  SELECT fund_id, 'available', -amount_minor FROM grants WHERE status NOT IN ('declined', 'cancelled')
  UNION ALL
  SELECT fund_id, 'reserved', amount_minor FROM grants WHERE status IN ('awaiting_owner', 'submitted')
  UNION ALL
  ${PLEDGE_ENTRIES}
  UNION ALL
  SELECT fund_id, status::text, amount_minor FROM grants WHERE status IN ('approved', 'paid')
`;

const LEDGER_ENTRIES = sql`
  SELECT fund_id, to_account::text AS account, amount_minor AS amount FROM ledger_movements
  UNION ALL
  SELECT fund_id, from_account::text, -amount_minor FROM ledger_movements
`;

async function findAccountDifferences(db: Database): Promise<string[]> {
  const { rows } = await sql<AccountDifference>`
    WITH records AS (
      SELECT fund_id, account, sum(amount) AS total FROM (${RECORD_ENTRIES}) entries GROUP BY 1, 2
    ), ledger AS (
      SELECT fund_id, account, sum(amount) AS total FROM (${LEDGER_ENTRIES}) entries GROUP BY 1, 2
    ), positions AS (
      SELECT id AS fund_id, account, total
      FROM funds, LATERAL (VALUES
        ('available', available_minor), ('pledged', pledged_minor), ('reserved', reserved_minor),
        ('approved', approved_minor), ('paid', paid_minor)
      ) AS entry (account, total)
    ), compared AS (
      SELECT fund_id, account,
        coalesce(records.total, 0)::bigint AS records_minor,
        coalesce(ledger.total, 0)::bigint AS ledger_minor,
        positions.total AS position_minor
      FROM positions
      LEFT JOIN records USING (fund_id, account)
      LEFT JOIN ledger USING (fund_id, account)
    )
    SELECT * FROM compared
    WHERE records_minor <> position_minor OR ledger_minor <> position_minor
    ORDER BY fund_id, account
  `.execute(db);
  return rows.map(
    ({ fund_id, account, records_minor, ledger_minor, position_minor }) =>
      `Fund ${fund_id}, ${account}: records ${records_minor}, ledger ${ledger_minor}, position ${position_minor} (minor units)`,
  );
}

/** Each comparison is one statement, so it reads one snapshot and can run beside live traffic. */
export async function findBookDifferences(db: Database): Promise<string[]> {
  return [...(await findAccountDifferences(db)), ...(await findTotalDifferences(db))];
}
