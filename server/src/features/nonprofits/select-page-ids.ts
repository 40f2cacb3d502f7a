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

/**
 * An array that includes the IDs of the page's rows. Walking the name order fills a page quickly
 * where matches are common, and sorting every match is quick where they are rare. The planner
 * cannot estimate a substring's frequency, so the statement samples it as it runs.
 */
export function selectPageIds(
  db: Database,
  criteria: Placeholders<SearchCriteria>,
  bounds: PageBounds,
): Expression<string[]> {
  const { isVetted, hasTrigram } = criteria;
  // As subqueries, these values cannot affect the plan, so PostgreSQL keeps one plan for all terms.
  const term = sql`(SELECT ${criteria.term}::text)`;
  const pattern = sql`(SELECT ${criteria.pattern}::text)`;
  const rowLimit = sql`(SELECT ${bounds.rowLimit}::bigint)`;

  let visibleRows = db.selectFrom('nonprofits').selectAll().where(bounds.isAfterCursor);
  if (isVetted !== undefined) {
    visibleRows = visibleRows.where('vetted_on', isVetted ? 'is not' : 'is', null);
  }
  const passesFilters = buildFilterCondition(criteria);
  const startsWithTerm = sql<boolean>`search_text BETWEEN ${term} AND ${term} || ${LAST_CHARACTER}`;
  const hasTerm = criteria.term
    ? sql`(search_text LIKE ${pattern} OR search_text ^@ ${term})`
    : sql`true`;

  const selectFirstKeys = (source: Expression<unknown>) =>
    sql`(SELECT search_text, id FROM ${source} ORDER BY search_text, id LIMIT ${rowLimit})`;
  if (!criteria.term && !FILTER_NAMES.some((name) => criteria[name])) {
    return sql`ARRAY(SELECT id FROM ${selectFirstKeys(sql`${visibleRows} visible`)} page)`;
  }

  const walkRows = (rowCount: Expression<number>) =>
    sql`${visibleRows.orderBy('search_text').orderBy('id').limit(rowCount)} walked
      WHERE ${passesFilters} AND ${hasTerm}`;

  const minSampleMatches = sql`${rowLimit} / ${WALK_TO_SAMPLE_RATIO}`;
  const isCommon = sql`(
    SELECT count(*) = ${minSampleMatches} FROM (
      SELECT FROM ${walkRows(sql`${WALK_LENGTH} / ${WALK_TO_SAMPLE_RATIO}`)} LIMIT ${minSampleMatches}
    ) sample
  )`;
  // Null unless the walk fills the page.
  const walkedIds = sql`(
    SELECT array_agg(id) FROM ${selectFirstKeys(walkRows(WALK_LENGTH))} page
    WHERE ${isCommon} HAVING count(*) = ${rowLimit}
  )`;

  // OFFSET 0 keeps the planner from walking the name order for a condition.
  const filteredRows = visibleRows.where(passesFilters);
  const searchedText = hasTrigram ? sql`substr(search_text, 2)` : sql`search_text`;
  const matchSets = criteria.term
    ? [
        filteredRows.where(startsWithTerm),
        filteredRows.where(sql<boolean>`${searchedText} LIKE ${pattern}`).offset(sql.lit(0)),
      ]
    : [filteredRows.offset(sql.lit(0))];
  const firstMatches = matchSets.map((matches) => selectFirstKeys(sql`${matches} matches`));
  const sortedKeys = selectFirstKeys(sql`(${sql.join(firstMatches, sql` UNION `)}) candidates`);

  return sql`coalesce(${walkedIds}, ARRAY(SELECT id FROM ${sortedKeys} page))`;
}
