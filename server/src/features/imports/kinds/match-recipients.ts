import {
  UNKNOWN_COUNTRY_CODE,
  UNKNOWN_LOCATION_NAME,
} from '@philanthropy/core/geography/countries';
import { sql } from 'kysely';
import { addRowProblem, type ImportRun } from '../importer';
import { AMBIGUOUS_NONPROFIT_MESSAGE, matchNonprofits } from './match-nonprofits';

// Lists of grants hold made-up identifiers, so only a register's number outweighs a different name.
const IS_REGISTER_NUMBER = sql`registration_key ~ '^[a-z]{0,5}[0-9]{6,}(rr[0-9]{4})?$'`;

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
      AND staged.name = identified.name AND staged.country IS NOT DISTINCT FROM identified.country
  `.execute(transaction);
}

/** Creates the temporary table `import_new_recipients` for the new grants, and returns its row count. */
export async function matchRecipients(run: ImportRun): Promise<number> {
  const { transaction } = run;
  await fillRegistrationIds(run);
  await matchNonprofits(run, IS_REGISTER_NUMBER);

  const { rows } = await sql<{ row_number: number }>`
    SELECT row_number FROM import_new_rows JOIN import_matches USING (row_number)
    WHERE is_ambiguous ORDER BY row_number
  `.execute(transaction);
  for (const { row_number } of rows) {
    addRowProblem(run, row_number, 'nonprofit_name', AMBIGUOUS_NONPROFIT_MESSAGE);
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
    SELECT new_recipient_id, name, registration_id, search_text,
      coalesce(country, ${UNKNOWN_COUNTRY_CODE}), coalesce(default_region, ${UNKNOWN_LOCATION_NAME}), causes
    FROM import_new_recipients JOIN import_rows ON row_number = first_row_number
  `.execute(transaction);
}
