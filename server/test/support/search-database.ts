import { sql } from 'kysely';
import type { Database } from '../../src/db/connect';

/** Lists each `table.column`, in the job queue too, where some row contains `text` in any case. */
export async function findColumnsContaining(db: Database, text: string): Promise<string[]> {
  const tables = (await db.introspection.getTables()).filter((table) => !table.isView);
  const searches = tables.map(
    ({ schema, name }) => sql`
      SELECT ${name} || '.' || cell.key AS column_name
      FROM ${sql.table(`${schema}.${name}`)} AS table_row, jsonb_each_text(to_jsonb(table_row)) AS cell
      WHERE strpos(lower(cell.value), lower(${text})) > 0`,
  );
  const { rows } = await sql<{ column_name: string }>`${sql.join(searches, sql` UNION `)}`.execute(
    db,
  );
  return rows.map((row) => row.column_name).sort();
}
