/**
 * No single plan serves every search of a large register. Walking the name order fills a page at
 * once for a common term, but reads the whole table for a rare one. Sorting the matches from the
 * search index does the reverse. The planner cannot estimate a substring's frequency, and its wrong
 * choice takes seconds. So the statement chooses as it runs:
 *
 * 1. It counts the matches in an index of a small random sample.
 * 2. If they are frequent, it walks at most WALK_LENGTH rows.
 * 3. Unless that filled the page, it sorts the matches from the search index.
 */
import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/connect';
import type { PageBounds } from '../../db/fetch-page';
import type { Placeholders } from '../../db/prepare-query';
import {
  buildFilterCondition,
  buildTermConditions,
  estimateIsCommon,
  FILTER_NAMES,
  type SearchCriteria,
} from './match-conditions';

const TABLE_ROW_COUNT = sql`(
  SELECT greatest(reltuples, 2000) FROM pg_class WHERE oid = 'nonprofits'::regclass
)`;
/** Fetching and sorting one page of matches costs as much as walking this many rows. */
const SORT_COST_IN_WALKED_ROWS = sql.lit(500);
/** Beyond this many rows, a walk costs more than sorting the matches that would fill its page. */
const WALK_LENGTH = sql<number>`sqrt(${TABLE_ROW_COUNT} * ${SORT_COST_IN_WALKED_ROWS})::integer`;
/** TABLE_ROW_COUNT / WALK_LENGTH */
const TABLE_TO_WALK_RATIO = sql`sqrt(${TABLE_ROW_COUNT} / ${SORT_COST_IN_WALKED_ROWS})::integer`;

function buildSearch(db: Database, criteria: Placeholders<SearchCriteria>, bounds: PageBounds) {
  let visibleRows = db.selectFrom('nonprofits').selectAll().where(bounds.isAfterCursor);
  if (criteria.isVetted !== undefined) {
    visibleRows = visibleRows.where('vetted_on', criteria.isVetted ? 'is not' : 'is', null);
  }
  return {
    visibleRows,
    passesFilters: buildFilterCondition(criteria),
    termConditions: buildTermConditions(criteria),
    // As a subquery, the page size cannot affect the plan.
    rowLimit: sql`(SELECT ${bounds.rowLimit}::bigint)`,
  };
}

type Search = ReturnType<typeof buildSearch>;

function selectFirstKeys({ rowLimit }: Search, source: Expression<unknown>): Expression<unknown> {
  return sql`(SELECT search_text, id FROM ${source} ORDER BY search_text, id LIMIT ${rowLimit})`;
}

/** Steps 1 and 2. The result is null unless the walk fills the page. */
function selectWalkedIds(search: Search): Expression<string[] | null> {
  const { visibleRows, passesFilters, termConditions, rowLimit } = search;
  const isCommon = estimateIsCommon(
    sql`${passesFilters} AND ${termConditions?.isInfix ?? sql`true`}`,
    sql`${rowLimit} * ${TABLE_TO_WALK_RATIO}`,
  );
  const walkedMatches = sql`${visibleRows.orderBy('search_text').orderBy('id').limit(WALK_LENGTH)} walked
    WHERE ${passesFilters} AND ${termConditions?.isMatch ?? sql`true`}`;
  return sql`(
    SELECT array_agg(id) FROM ${selectFirstKeys(search, walkedMatches)} page
    WHERE ${isCommon} HAVING count(*) = ${rowLimit}
  )`;
}

/** Step 3. Names that start with the term are adjacent in the name order, so they need no sorting. */
function selectSortedIds(search: Search): Expression<string[]> {
  const { visibleRows, passesFilters, termConditions } = search;
  const filteredRows = visibleRows.where(passesFilters);
  // OFFSET 0 keeps the planner from walking the name order for a condition.
  const matchSets = termConditions
    ? [
        filteredRows.where(termConditions.isPrefix),
        filteredRows.where(termConditions.isInfix).offset(sql.lit(0)),
      ]
    : [filteredRows.offset(sql.lit(0))];

  const firstMatches = matchSets.map((matches) => selectFirstKeys(search, sql`${matches} matches`));
  const candidates = sql`(${sql.join(firstMatches, sql` UNION ALL `)}) candidates`;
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
