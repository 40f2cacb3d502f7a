import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/connect';
import type { PageBounds } from '../../db/fetch-page';
import type { Placeholders } from '../../db/prepare-query';

export type SearchCriteria = {
  isVetted?: boolean;
  /** The LIKE patterns for the term at the start of a name, and for the term further on. */
  prefixPattern?: string;
  infixPattern?: string;
  cause?: string;
  theme?: string;
  country?: string;
  region?: string;
};

/** Beyond this many rows, a walk costs more than sorting the matches that would fill its page. */
const WALK_LENGTH = sql<number>`(
  SELECT sqrt(1000 * greatest(reltuples, 1000))::integer
  FROM pg_class WHERE oid = 'nonprofits'::regclass
)`;
const WALK_TO_SAMPLE_RATIO = sql.lit(17);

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
  { isAfterCursor, rowLimit }: PageBounds,
): Expression<string[]> {
  const { isVetted, prefixPattern, infixPattern } = criteria;
  let visibleRows = db.selectFrom('nonprofits').selectAll().where(isAfterCursor);
  if (isVetted !== undefined) {
    visibleRows = visibleRows.where('vetted_on', isVetted ? 'is not' : 'is', null);
  }
  const passesFilters = buildFilterCondition(criteria);
  const hasTerm = prefixPattern
    ? sql`(search_text LIKE ${infixPattern} OR search_text LIKE ${prefixPattern})`
    : sql`true`;

  const selectFirstIds = (source: Expression<unknown>) =>
    sql`(SELECT id FROM ${source} ORDER BY search_text, id LIMIT ${rowLimit})`;
  const walkRows = (rowCount: Expression<number>) =>
    sql`${visibleRows.orderBy('search_text').orderBy('id').limit(rowCount)} walked
      WHERE ${passesFilters} AND ${hasTerm}`;

  const minSampleMatches = sql`${rowLimit}::bigint / ${WALK_TO_SAMPLE_RATIO}`;
  const isCommon = sql`(
    SELECT count(*) = ${minSampleMatches} FROM (
      SELECT FROM ${walkRows(sql`${WALK_LENGTH} / ${WALK_TO_SAMPLE_RATIO}`)} LIMIT ${minSampleMatches}
    ) sample
  )`;
  // Null unless the walk fills the page.
  const walkedIds = sql`(
    SELECT array_agg(id) FROM ${selectFirstIds(walkRows(WALK_LENGTH))} page
    WHERE ${isCommon} HAVING count(*) = ${rowLimit}
  )`;

  // OFFSET 0 keeps the planner from walking the name order for a condition.
  const filteredRows = visibleRows.where(passesFilters);
  const matchSets =
    prefixPattern && infixPattern
      ? [
          filteredRows.where('search_text', 'like', prefixPattern),
          filteredRows
            .where(sql<string>`substr(search_text, 2)`, 'like', infixPattern)
            .offset(sql.lit(0)),
        ]
      : [filteredRows.offset(sql.lit(0))];
  const sortedIds = matchSets.map((matches) => selectFirstIds(sql`${matches} matches`));

  return sql`coalesce(${walkedIds}, ARRAY(${sql.join(sortedIds, sql` UNION ALL `)}))`;
}
