import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { WORD_PATTERN } from './correct-spelling';

/**
 * Adds the themes of vetted nonprofits to the theme filter, and the words of their names to the
 * spelling corrections. Without `nonprofitIds`, it reads every nonprofit.
 */
export async function publishVocabulary(
  db: Database,
  nonprofitIds?: readonly string[],
): Promise<void> {
  const isSelected = nonprofitIds ? sql`id = ANY(${nonprofitIds})` : sql`true`;
  const vettedNonprofits = sql`nonprofits WHERE vetted_on IS NOT NULL AND ${isSelected}`;
  await sql`
    INSERT INTO themes
    SELECT DISTINCT unnest(themes) FROM ${vettedNonprofits} ORDER BY 1
    ON CONFLICT DO NOTHING
  `.execute(db);
  // Splitting at spaces first leaves the slow regular expression only the distinct tokens.
  await sql`
    INSERT INTO nonprofit_words AS known
    SELECT match[1], sum(name_count)
    FROM (
      SELECT unnest(string_to_array(split_part(search_text, chr(9), 1), ' ')) AS token, count(*) AS name_count
      FROM ${vettedNonprofits} GROUP BY 1
    ) tokens, regexp_matches(token, ${WORD_PATTERN}, 'g') match
    GROUP BY 1 ORDER BY 1
    ON CONFLICT (word) DO UPDATE SET name_count = excluded.name_count
      WHERE excluded.name_count > known.name_count
  `.execute(db);
}
