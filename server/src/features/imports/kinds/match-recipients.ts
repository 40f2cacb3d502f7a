import { sql } from 'kysely';
import { addRowProblem, type ImportRun } from '../importer';
import { findSource } from '../tables/table';
import { AMBIGUOUS_NONPROFIT_MESSAGE, matchNonprofits } from './match-nonprofits';

// Lists of grants hold made-up identifiers, so only a register's number outweighs a different name.
const IS_REGISTER_NUMBER = sql`registration_key ~ '^[a-z]{0,5}[0-9]{6,}(rr[0-9]{4})?$'`;

function addMissingCountryProblem(run: ImportRun, rowNumber: number): void {
  const message = 'This recipient isn’t in the directory yet, so it needs a country.';
  if (findSource(run.table, 'country')) return addRowProblem(run, rowNumber, 'country', message);
  run.problems.add({
    row: rowNumber,
    column: null,
    message: `${message} Choose the country’s column, or one value for all rows.`,
    option: 'mappings',
    field: 'country',
  });
}

/** A row without a registration ID takes the one that the file gives its name, if there is exactly one. */
async function fillRegistrationIds({ transaction }: ImportRun): Promise<void> {
  await sql`
    UPDATE import_rows staged
    SET registration_id = identified.registration_id, search_text = identified.search_text
    FROM (
      SELECT name, country, min(registration_id) AS registration_id, min(search_text) AS search_text
      FROM import_rows WHERE registration_id IS NOT NULL
      GROUP BY name, country HAVING count(DISTINCT registration_id) = 1
    ) identified
    WHERE staged.registration_id IS NULL
      AND (staged.name, staged.country) = (identified.name, identified.country)
  `.execute(transaction);
}

/** Creates the temporary table `import_new_recipients` for the new grants, and returns its row count. */
export async function matchRecipients(run: ImportRun): Promise<number> {
  const { transaction } = run;
  await fillRegistrationIds(run);
  await matchNonprofits(run, IS_REGISTER_NUMBER);

  const { rows } = await sql<{ row_number: number; is_ambiguous: boolean | null }>`
    SELECT row_number, is_ambiguous FROM import_new_rows JOIN import_matches USING (row_number)
    WHERE is_ambiguous OR (nonprofit_id IS NULL AND country IS NULL) ORDER BY row_number
  `.execute(transaction);
  for (const { row_number, is_ambiguous } of rows) {
    if (is_ambiguous) addRowProblem(run, row_number, 'nonprofit_name', AMBIGUOUS_NONPROFIT_MESSAGE);
    else addMissingCountryProblem(run, row_number);
  }

  await sql`
    CREATE TEMPORARY TABLE import_new_recipients ON COMMIT DROP AS
    SELECT first_row_number, gen_random_uuid() AS new_recipient_id, array_agg(DISTINCT cause) AS causes
    FROM import_new_rows JOIN import_matches USING (row_number)
    WHERE nonprofit_id IS NULL GROUP BY first_row_number
  `.execute(transaction);
  const { recipient_count } = await transaction
    .selectNoFrom(sql<number>`(SELECT count(*) FROM import_new_recipients)`.as('recipient_count'))
    .executeTakeFirstOrThrow();
  return recipient_count;
}

/** They wait for vetting: a past grant says nothing about eligibility today. */
export async function insertRecipients({ transaction }: ImportRun): Promise<void> {
  await sql`
    INSERT INTO nonprofits (id, name, registration_id, search_text, country, region, causes)
    SELECT new_recipient_id, name, registration_id, search_text, country, default_region, causes
    FROM import_new_recipients JOIN import_rows ON row_number = first_row_number
  `.execute(transaction);
}
