import { sql } from 'kysely';
import { resolveSuggestions } from '../../suggestions/resolve-suggestions';
import type { ImportRun } from '../importer';

/** Answers the pending suggestions of the nonprofits whose eligibility the file has just set. */
export async function resolveImportedSuggestions({
  transaction,
  actor,
  today,
}: ImportRun): Promise<void> {
  const { rows } = await sql<{ id: string; eligible: boolean }>`
    SELECT known.id, staged.eligible
    FROM import_updates
      JOIN import_rows staged USING (row_number)
      JOIN nonprofits known ON known.id = nonprofit_id
    WHERE known.vetted_on = ${today} AND staged.eligible = (known.eligible_until IS NOT NULL)
      AND known.id IN (SELECT nonprofit_id FROM nonprofit_suggestions WHERE status = 'pending')
  `.execute(transaction);
  for (const { id, eligible } of rows) {
    await resolveSuggestions(transaction, actor, { nonprofitId: id, eligible, isImported: true });
  }
}
