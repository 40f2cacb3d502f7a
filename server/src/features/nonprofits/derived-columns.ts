import { addMonths, type Day } from '@philanthropy/core/calendar/day';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';

// Decomposition can multiply the length of a name, and a btree entry holds about 2,700 bytes.
const MAX_SEARCH_TEXT_CHARACTERS = 600;

/** The tab sorts before any character of a name, and no normalized search term can span it. */
export function buildSearchText(name: string, registrationId: string | null): string {
  const text = `${normalizeForSearch(name)}\t${normalizeForSearch(registrationId ?? '')}`;
  return text.slice(0, MAX_SEARCH_TEXT_CHARACTERS);
}

export function buildVettingColumns(
  isEligible: boolean,
  today: Day,
  validityMonths: number,
): { vetted_on: Day; eligible_until: Day | null } {
  return {
    vetted_on: today,
    eligible_until: isEligible ? addMonths(today, validityMonths) : null,
  };
}
