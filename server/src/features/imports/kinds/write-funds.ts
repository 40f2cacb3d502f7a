import { sql } from 'kysely';
import { recordActivity } from '../../../activity/record-activity';
import type { ImportRun } from '../importer';

/** Creates the funds of the staged rows `rowNumbers`, and makes their owners members. */
export async function writeFunds(
  { transaction, actor, now }: ImportRun,
  rowNumbers: number[],
): Promise<void> {
  const newRows = sql`(SELECT * FROM import_rows WHERE row_number = ANY(${rowNumbers})) staged`;
  // A profile that the person has already written stays.
  const members = await sql<{ id: string }>`
    INSERT INTO users (email, display_name, search_name, member_type, sector, region, status, created_at)
    SELECT owner_email, owner_name, owner_search_name, coalesce(member_type, 'individual'),
      coalesce(sector, ''), coalesce(region, ''), 'approved', ${now}
    FROM ${newRows} ORDER BY row_number
    ON CONFLICT (email) DO UPDATE SET status = 'approved',
      display_name = coalesce(nullif(users.display_name, ''), excluded.display_name),
      search_name = coalesce(nullif(users.search_name, ''), excluded.search_name),
      member_type = coalesce(users.member_type, excluded.member_type),
      sector = coalesce(nullif(users.sector, ''), excluded.sector),
      region = coalesce(nullif(users.region, ''), excluded.region)
    WHERE users.status <> 'approved' OR users.display_name = ''
    RETURNING id
  `.execute(transaction);
  const funds = await sql<{ fund_id: string }>`
    WITH created AS (
      INSERT INTO funds (owner_id, name, search_name, mission, focus_causes, currency, status, created_at)
      SELECT users.id, name, staged.search_name, coalesce(mission, ''), coalesce(focus_causes, '{}'),
        currency, 'active', ${now}
      FROM ${newRows} JOIN users ON users.email = owner_email ORDER BY row_number
      RETURNING id, owner_id, created_at
    )
    INSERT INTO fund_access (fund_id, user_id, role, created_at)
    SELECT id, owner_id, 'owner', created_at FROM created RETURNING fund_id
  `.execute(transaction);

  for (const { id } of members.rows) {
    await recordActivity(transaction, actor, { kind: 'import.member_added', subjectId: id });
  }
  for (const { fund_id } of funds.rows) {
    await recordActivity(transaction, actor, {
      kind: 'import.fund_added',
      subjectId: fund_id,
      fundId: fund_id,
    });
  }
}
