import type { MoneyKind } from '@philanthropy/core/imports/fields';
import { sql } from 'kysely';
import { addRowProblem, type ImportRun } from '../importer';

async function addKeyProblems(run: ImportRun, kind: MoneyKind): Promise<void> {
  const { rows } = await sql<{ row_number: number; first_row_number: number }>`
    SELECT row_number, first_row_number
    FROM (
      SELECT *, min(row_number) OVER (PARTITION BY fund_id, source_id) AS first_row_number
      FROM import_rows WHERE source_id IS NOT NULL
    ) staged
    LEFT JOIN import_keys known
      ON (known.fund_id, known.kind, known.source_id) = (staged.fund_id, ${kind}, staged.source_id)
    WHERE row_number > first_row_number OR (known.amount_minor, known.day) <> (staged.amount_minor, staged.day)
    ORDER BY row_number
  `.execute(run.transaction);

  for (const { row_number, first_row_number } of rows) {
    const message =
      row_number > first_row_number
        ? `Row ${first_row_number} has the same identifier. Give each row its own, or leave the row identifier out.`
        : 'This identifier was imported before, with another amount or day.';
    addRowProblem(run, row_number, 'id', message);
  }
}

/**
 * Creates the temporary table `import_new_rows`: the staged rows that were not imported before,
 * each with a `record_id`. Rows without an identifier are compared by count, so where the file has
 * a gift three times and the books have it twice, one is new.
 */
export async function matchMoneyRows(run: ImportRun, kind: MoneyKind): Promise<void> {
  await addKeyProblems(run, kind);
  await sql`
    CREATE TEMPORARY TABLE import_new_rows ON COMMIT DROP AS
    WITH known AS NOT MATERIALIZED (
      SELECT * FROM import_keys WHERE kind = ${kind} AND fund_id IN (SELECT fund_id FROM import_rows)
    ), unclaimed AS (
      SELECT fund_id, amount_minor, day, party_hash, count(*) AS known_count FROM known
      WHERE NOT EXISTS (SELECT FROM import_rows WHERE fund_id = known.fund_id AND source_id = known.source_id)
      GROUP BY 1, 2, 3, 4
    ), new_row_numbers AS (
      SELECT row_number FROM import_rows staged
      WHERE source_id IS NOT NULL
        AND NOT EXISTS (
          SELECT FROM import_keys WHERE (fund_id, kind, source_id) = (staged.fund_id, ${kind}, staged.source_id))
      UNION ALL
      SELECT row_number FROM (
        SELECT row_number, known_count,
          rank() OVER (PARTITION BY fund_id, amount_minor, day, party_hash ORDER BY row_number) AS occurrence
        FROM import_rows LEFT JOIN unclaimed USING (fund_id, amount_minor, day, party_hash)
        WHERE source_id IS NULL
      ) counted
      WHERE occurrence > coalesce(known_count, 0)
    )
    SELECT gen_random_uuid() AS record_id, * FROM import_rows JOIN new_row_numbers USING (row_number)
  `.execute(run.transaction);
  await sql`CREATE INDEX ON import_new_rows (fund_id, row_number); ANALYZE import_new_rows`.execute(
    run.transaction,
  );
}

export async function storeImportKeys({ transaction }: ImportRun, kind: MoneyKind): Promise<void> {
  await sql`
    INSERT INTO import_keys (record_id, fund_id, kind, source_id, amount_minor, day, party_hash)
    SELECT record_id, fund_id, ${kind}, source_id, amount_minor, day, party_hash FROM import_new_rows
  `.execute(transaction);
}
