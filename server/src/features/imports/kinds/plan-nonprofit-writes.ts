import { UNKNOWN_COUNTRY_CODE } from '@philanthropy/core/geography/countries';
import { sql, type RawBuilder } from 'kysely';
import { buildVettingColumns } from '../../nonprofits/derived-columns';
import { publishVocabulary } from '../../nonprofits/publish-vocabulary';
import { getOrganisation } from '../../organisation/queries';
import type { ImportPlan, ImportRun } from '../importer';
import { DEFAULT_CAUSE } from './match-nonprofits';
import { resolveImportedSuggestions } from './resolve-imported-suggestions';

type Vetting = ReturnType<typeof buildVettingColumns>;

const MIN_CREATED_COUNT_TO_ANALYZE = 10_000;

/** The descriptive columns, each with the value that it has until somebody fills it. */
const UNFILLED_VALUES = {
  causes: sql`ARRAY[${sql.lit(DEFAULT_CAUSE)}]`,
  themes: sql`'{}'`,
  description: sql`''`,
  impact_notes: sql`''`,
  contact_email: sql`NULL`,
};

/**
 * The value of each column of a `known` nonprofit after importing its `staged` row. An empty cell
 * changes nothing. Once staff have added, edited or vetted a nonprofit, a file only fills blanks.
 */
function buildMergedColumns({
  vetted_on,
  eligible_until,
}: Vetting): Record<string, RawBuilder<unknown>> {
  const isDecisionNew = sql`staged.eligible IS NOT NULL AND (known.vetted_on IS NULL OR (
    curated.id IS NULL AND staged.eligible <> coalesce(known.eligible_until >= ${vetted_on}, false)))`;
  const isCountryUnknown = sql`known.country = ${UNKNOWN_COUNTRY_CODE}`;
  const isRenamed = sql`curated.id IS NULL AND staged.registration_id IS NOT NULL AND staged.name <> known.name`;

  function mergeColumn(
    column: string,
    condition: RawBuilder<unknown>,
    value: RawBuilder<unknown> = sql.ref(`staged.${column}`),
  ) {
    return [
      column,
      sql`CASE WHEN ${condition} THEN ${value} ELSE ${sql.ref(`known.${column}`)} END`,
    ] as const;
  }

  return Object.fromEntries([
    ...['name', 'registration_id', 'search_text'].map((column) => mergeColumn(column, isRenamed)),
    mergeColumn('country', isCountryUnknown),
    mergeColumn(
      'region',
      sql`${isCountryUnknown} OR (curated.id IS NULL AND staged.region IS NOT NULL)`,
      sql`coalesce(staged.region, staged.default_region)`,
    ),
    ...Object.entries(UNFILLED_VALUES).map(([column, unfilledValue]) =>
      mergeColumn(
        column,
        sql`${sql.ref(`staged.${column}`)} IS NOT NULL
          AND (curated.id IS NULL OR ${sql.ref(`known.${column}`)} IS NOT DISTINCT FROM ${unfilledValue})`,
      ),
    ),
    mergeColumn('vetted_on', isDecisionNew, sql`${vetted_on}::date`),
    mergeColumn(
      'eligible_until',
      isDecisionNew,
      sql`CASE WHEN staged.eligible THEN ${eligible_until}::date END`,
    ),
  ]);
}

async function insertNonprofits({ transaction }: ImportRun, vetting: Vetting): Promise<void> {
  // In name order, the rows fill the name index page by page.
  await sql`
    INSERT INTO nonprofits (name, registration_id, search_text, country, region, causes, themes,
      description, impact_notes, contact_email, vetted_on, eligible_until)
    SELECT name, registration_id, search_text, country, coalesce(region, default_region),
      coalesce(causes, ${UNFILLED_VALUES.causes}), coalesce(themes, '{}'), coalesce(description, ''),
      coalesce(impact_notes, ''), contact_email,
      CASE WHEN eligible IS NOT NULL THEN ${vetting.vetted_on}::date END,
      CASE WHEN eligible THEN ${vetting.eligible_until}::date END
    FROM import_rows JOIN import_matches USING (row_number)
    WHERE nonprofit_id IS NULL AND is_first
    ORDER BY search_text
  `.execute(transaction);
}

export async function planNonprofitWrites(
  run: ImportRun,
  stagedCount: number,
): Promise<ImportPlan> {
  const { transaction } = run;
  const { vetting_validity_months } = await getOrganisation(transaction);
  const vetting = buildVettingColumns(true, run.today, vetting_validity_months);
  const mergedColumns = buildMergedColumns(vetting);
  const columnNames = Object.keys(mergedColumns);
  const mergedValues = sql.join(Object.values(mergedColumns));
  const joinCurated = sql`
    LEFT JOIN (
      SELECT DISTINCT subject_id AS id FROM activity
      WHERE kind IN ('nonprofit.created', 'nonprofit.updated', 'nonprofit.vetted')
    ) curated ON curated.id = nonprofit_id`;

  await sql`
    CREATE TEMPORARY TABLE import_updates ON COMMIT DROP AS
    SELECT DISTINCT ON (nonprofit_id) nonprofit_id, row_number
    FROM import_matches JOIN import_rows staged USING (row_number)
    JOIN nonprofits known ON known.id = nonprofit_id ${joinCurated}
    WHERE is_first
      AND (${mergedValues}) IS DISTINCT FROM (${sql.join(columnNames.map((name) => sql.ref(`known.${name}`)))})
    ORDER BY nonprofit_id, row_number
  `.execute(transaction);
  const { created, updated } = await transaction
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM import_matches WHERE nonprofit_id IS NULL AND is_first)`.as(
        'created',
      ),
      sql<number>`(SELECT count(*) FROM import_updates)`.as('updated'),
    ])
    .executeTakeFirstOrThrow();

  return {
    figures: { created, updated, unchanged: stagedCount - created - updated },
    async writeRecords() {
      await insertNonprofits(run, vetting);
      // Locking first lets the update see an edit that staff saved since the plan was made.
      await sql`
        SELECT count(*) FROM (SELECT FROM nonprofits WHERE id IN (SELECT nonprofit_id FROM import_updates)
          ORDER BY id FOR NO KEY UPDATE) locked
      `.execute(transaction);
      await sql`
        UPDATE nonprofits known SET (${sql.join(columnNames.map((name) => sql.ref(name)))}) = (${mergedValues})
        FROM import_updates JOIN import_rows staged USING (row_number) ${joinCurated}
        WHERE known.id = nonprofit_id
      `.execute(transaction);
      await publishVocabulary(transaction);
      if (created >= MIN_CREATED_COUNT_TO_ANALYZE)
        await sql`ANALYZE nonprofits`.execute(transaction);
      await resolveImportedSuggestions(run);
    },
  };
}
