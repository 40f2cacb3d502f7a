import type { Timestamp } from '@philanthropy/core/calendar/day';
import { getPeriodRange, type Period } from '@philanthropy/core/calendar/period';
import type { Minor } from '@philanthropy/core/money/minor';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql, type RawBuilder } from 'kysely';
import type { Operand } from './prepare-query';

/** The sum of an amount column. The cast routes it through the guarded bigint parser. */
export function sumAmounts(column: string): RawBuilder<Minor> {
  return sql<Minor>`coalesce(sum(${sql.ref(column)}), 0)::bigint`;
}

/** Makes `%` and `_` in `text` plain characters of a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** A LIKE pattern for normalized text that contains `term`. */
export function buildContainsPattern(term: string): string {
  return `%${escapeLikePattern(normalizeForSearch(term))}%`;
}

export function isInPeriod(dayColumn: string, period: Period): RawBuilder<boolean> {
  const { firstDay, lastDay } = getPeriodRange(period);
  return sql<boolean>`${sql.ref(dayColumn)} BETWEEN ${firstDay} AND ${lastDay}`;
}

export function isInYear(dayColumn: string, year: Operand<number>): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(dayColumn)} BETWEEN make_date(${year}, 1, 1) AND make_date(${year}, 12, 31)`;
}

/** A timestamp in the API's form, for a row that PostgreSQL turns into JSON. */
export function formatTimestamp(column: string): RawBuilder<Timestamp> {
  return sql<Timestamp>`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
