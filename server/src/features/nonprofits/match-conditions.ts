import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql, type Expression } from 'kysely';
import { escapeLikePattern } from '../../db/expressions';
import type { Operand, Placeholders } from '../../db/prepare-query';

export type SearchCriteria = {
  isVetted?: boolean;
  /** Normalized. A name matches if it starts with `term`, or is LIKE `pattern`. */
  term?: string;
  pattern?: string;
  /** A pattern without a trigram is looked up by its symbols. */
  hasTrigram?: boolean;
  cause?: string;
  theme?: string;
  country?: string;
  region?: string;
};

export const FILTER_NAMES = ['cause', 'theme', 'country', 'region'] as const;

// Such a term has a trigram only at the start of a word. Scripts without spaces are not restricted.
const WORD_START_TERM = /^[a-z\d]{1,2}$/;
const TRIGRAM_TEXT = /[\p{L}\d]{3}| [\p{L}\d]/u;
const LAST_CHARACTER = sql`chr(1114111)`;

/** As in the predicate of the index nonprofits_search_sample. */
const SAMPLE_INTERVAL = sql.lit(256);
const IS_SAMPLED = sql`uuid_hash(id) % ${SAMPLE_INTERVAL} = 0`;

export function buildTermCriteria(q: string): SearchCriteria {
  const term = normalizeForSearch(q);
  if (!term) return {};
  const infix = WORD_START_TERM.test(term) ? ` ${term}` : term;
  return { term, pattern: `%${escapeLikePattern(infix)}%`, hasTrigram: TRIGRAM_TEXT.test(infix) };
}

export function buildFilterCondition(criteria: Placeholders<SearchCriteria>): Expression<boolean> {
  const { cause, theme, country, region } = criteria;
  const conditions = [
    sql`true`,
    cause && sql`causes @> ARRAY[${cause}]`,
    theme && sql`themes @> ARRAY[${theme}]`,
    country && sql`country = ${country}`,
    region && sql`region = ${region}`,
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
}

export interface TermConditions {
  /** Served by the name order. */
  isPrefix: Expression<boolean>;
  /** Served by the search index. It excludes the rows of `isPrefix`. */
  isInfix: Expression<boolean>;
  /** Either of the two, in a form that no index serves. */
  isMatch: Expression<boolean>;
}

export function buildTermConditions(
  criteria: SearchCriteria | Placeholders<SearchCriteria>,
): TermConditions | undefined {
  if (!criteria.term) return undefined;
  // As subqueries, these values cannot affect the plan, so PostgreSQL keeps one plan for all terms.
  const term = sql`(SELECT ${criteria.term}::text)`;
  const pattern = sql`(SELECT ${criteria.pattern}::text)`;
  const startsWithTerm = sql`search_text ^@ ${term}`;
  const hasPattern = sql`search_text LIKE ${pattern}`;
  const hasIndexedPattern = criteria.hasTrigram
    ? sql`substr(search_text, 2) LIKE ${pattern}`
    : sql`list_symbol_grams(search_text) @> list_symbol_grams(${term}) AND ${hasPattern}`;
  return {
    isPrefix: sql`search_text BETWEEN ${term} AND ${term} || ${LAST_CHARACTER}`,
    isInfix: sql`(${hasIndexedPattern} AND NOT ${startsWithTerm})`,
    isMatch: sql`(${hasPattern} OR ${startsWithTerm})`,
  };
}

/** Estimates from a sample whether about `rowCount` nonprofits or more meet `indexedCondition`. */
export function estimateIsCommon(
  indexedCondition: Expression<boolean>,
  rowCount: Operand<number>,
): Expression<boolean> {
  return sql`EXISTS (
    SELECT FROM nonprofits WHERE ${IS_SAMPLED} AND ${indexedCondition}
    OFFSET ${rowCount} / ${SAMPLE_INTERVAL}
  )`;
}
