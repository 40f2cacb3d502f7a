import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

/** In normalized text, for JavaScript and PostgreSQL. The range holds digits and most punctuation. */
export const WORD_PATTERN = '[^ -@]{4,40}';

const MAX_WORD_COUNT = 6;
const MAX_EDIT_DISTANCE = 2;

/** `word` itself where a name has it, and otherwise the most frequent of the nearest words. */
async function findNearestWord(db: Database, word: string): Promise<string> {
  const words = db.selectFrom('nonprofit_words').select('word');
  const editDistance = sql<number>`levenshtein(word, ${word})`;
  const nearest =
    (await words.where('word', '=', word).executeTakeFirst()) ??
    (await words
      .where(sql<boolean>`word % ${word}`)
      .where(editDistance, '<=', MAX_EDIT_DISTANCE)
      .orderBy(editDistance)
      .orderBy('name_count', 'desc')
      .orderBy('word')
      .limit(1)
      .executeTakeFirst());
  return nearest?.word ?? word;
}

/** Returns `term` in the words of vetted nonprofits' names, or undefined where no word changes. */
export async function correctSpelling(db: Database, term: string): Promise<string | undefined> {
  const normalizedTerm = normalizeForSearch(term);
  const wordPattern = new RegExp(WORD_PATTERN, 'gu');
  const corrections = new Map<string, string>();
  for (const word of normalizedTerm.match(wordPattern)?.slice(0, MAX_WORD_COUNT) ?? []) {
    corrections.set(word, await findNearestWord(db, word));
  }
  const correctedTerm = normalizedTerm.replace(
    wordPattern,
    (word) => corrections.get(word) ?? word,
  );
  return correctedTerm === normalizedTerm ? undefined : correctedTerm;
}
