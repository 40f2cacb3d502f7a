/**
 * No single plan serves every search of a large register. Walking the name order fills a page at
 * once for a common term, but reads the whole table for a rare one. Sorting the matches from the
 * trigram index does the reverse. The planner cannot estimate a substring's frequency, and its wrong
 * choice takes seconds. So the statement chooses as it runs:
 *
 * 1. It counts the matches in a short sample of the name order.
 * 2. If they are frequent, it walks at most WALK_LENGTH rows.
 * 3. Unless that filled the page, it sorts the matches from the index.
 */
import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/connect';
import type { PageBounds } from '../../db/fetch-page';
import type { Placeholders } from '../../db/prepare-query';

export type SearchCriteria = {
  isVetted?: boolean;
  /** Normalized. A name matches if it starts with `term`, or is LIKE `pattern`. */
  term?: string;
  pattern?: string;
  /** For a pattern without a trigram, the trigram index is slower than reading the table. */
  hasTrigram?: boolean;
  cause?: string;
  theme?: string;
  country?: string;
  region?: string;
};

export const FILTER_NAMES = ['cause', 'theme', 'country', 'region'] as const;

/** Beyond this many rows, a walk costs more than sorting the matches that would fill its page. */
const WALK_LENGTH = sql<number>`(
  SELECT sqrt(500 * greatest(reltuples, 2000))::integer
  FROM pg_class WHERE oid = 'nonprofits'::regclass
)`;
const WALK_TO_SAMPLE_RATIO = sql.lit(25);
const LAST_CHARACTER = sql`chr(1114111)`;

function buildFilterCondition({ cause, theme, country, region }: Placeholders<SearchCriteria>) {
  const conditions = [
    sql`true`,
    cause && sql`causes @> ARRAY[${cause}]`,
    theme && sql`themes @> ARRAY[${theme}]`,
    country && sql`country = ${country}`,
    region && sql`region = ${region}`,
  ];
  return sql<boolean>`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
}

function buildSearch(db: Database, criteria: Placeholders<SearchCriteria>, bounds: PageBounds) {
  let visibleRows = db.selectFrom('nonprofits').selectAll().where(bounds.isAfterCursor);
  if (criteria.isVetted !== undefined) {
    visibleRows = visibleRows.where('vetted_on', criteria.isVetted ? 'is not' : 'is', null);
  }
  return {
    visibleRows,
    passesFilters: buildFilterCondition(criteria),
    hasTrigram: criteria.hasTrigram,
    // As subqueries, these values cannot affect the plan, so PostgreSQL keeps one plan for all terms.
    term: criteria.term && sql`(SELECT ${criteria.term}::text)`,
    pattern: sql`(SELECT ${criteria.pattern}::text)`,
    rowLimit: sql`(SELECT ${bounds.rowLimit}::bigint)`,
  };
}

type Search = ReturnType<typeof buildSearch>;

function selectFirstKeys({ rowLimit }: Search, source: Expression<unknown>): Expression<unknown> {
  return sql`(SELECT search_text, id FROM ${source} ORDER BY search_text, id LIMIT ${rowLimit})`;
}

/** Steps 1 and 2. The result is null unless the walk fills the page. */
function selectWalkedIds(search: Search): Expression<string[] | null> {
  const { visibleRows, passesFilters, term, pattern, rowLimit } = search;
  // The operator ^@ means "starts with".
  const hasTerm = term ? sql`(search_text LIKE ${pattern} OR search_text ^@ ${term})` : sql`true`;
  const walkRows = (rowCount: Expression<number>) =>
    sql`${visibleRows.orderBy('search_text').orderBy('id').limit(rowCount)} walked
      WHERE ${passesFilters} AND ${hasTerm}`;

  const sampleMatches = walkRows(sql`${WALK_LENGTH} / ${WALK_TO_SAMPLE_RATIO}`);
  const minMatchCount = sql`greatest(1, ${rowLimit} / ${WALK_TO_SAMPLE_RATIO})`;
  const isCommon = sql`(
    SELECT count(*) = ${minMatchCount} FROM (SELECT FROM ${sampleMatches} LIMIT ${minMatchCount}) sample
  )`;
  return sql`(
    SELECT array_agg(id) FROM ${selectFirstKeys(search, walkRows(WALK_LENGTH))} page
    WHERE ${isCommon} HAVING count(*) = ${rowLimit}
  )`;
}

/** Step 3. Names that start with the term are adjacent in the name order, so they need no sorting. */
function selectSortedIds(search: Search): Expression<string[]> {
  const { visibleRows, passesFilters, term, pattern, hasTrigram } = search;
  const filteredRows = visibleRows.where(passesFilters);
  const searchedText = hasTrigram ? sql`substr(search_text, 2)` : sql`search_text`;
  // OFFSET 0 keeps the planner from walking the name order for a condition.
  const matchSets = term
    ? [
        filteredRows.where(
          sql<boolean>`search_text BETWEEN ${term} AND ${term} || ${LAST_CHARACTER}`,
        ),
        filteredRows.where(sql<boolean>`${searchedText} LIKE ${pattern}`).offset(sql.lit(0)),
      ]
    : [filteredRows.offset(sql.lit(0))];

  const firstMatches = matchSets.map((matches) => selectFirstKeys(search, sql`${matches} matches`));
  const candidates = sql`(${sql.join(firstMatches, sql` UNION `)}) candidates`;
  return sql`ARRAY(SELECT id FROM ${selectFirstKeys(search, candidates)} page)`;
}

/** An array of the IDs of the page's rows. */
export function selectPageIds(
  db: Database,
  criteria: Placeholders<SearchCriteria>,
  bounds: PageBounds,
): Expression<string[]> {
  const search = buildSearch(db, criteria, bounds);
  if (!criteria.term && !FILTER_NAMES.some((name) => criteria[name])) {
    const firstKeys = selectFirstKeys(search, sql`${search.visibleRows} visible`);
    return sql`ARRAY(SELECT id FROM ${firstKeys} page)`;
  }
  // coalesce evaluates its second argument only where the first is null.
  return sql`coalesce(${selectWalkedIds(search)}, ${selectSortedIds(search)})`;
}
