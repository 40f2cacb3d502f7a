import { sql } from 'kysely';
import type { Transaction } from '../../db/connect';

/** Adds the themes of those `nonprofitIds` that are vetted to the theme filter. */
export async function publishThemes(
  transaction: Transaction,
  nonprofitIds: readonly string[],
): Promise<void> {
  await sql`
    INSERT INTO themes
    SELECT DISTINCT unnest(themes) FROM nonprofits
    WHERE id = ANY(${nonprofitIds}) AND vetted_on IS NOT NULL ORDER BY 1
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}
