import { UNKNOWN_COUNTRY_CODE } from '@philanthropy/core/geography/countries';
import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import { nonprofitInputFields } from '@philanthropy/core/nonprofits/schemas';
import { sql, type RawBuilder } from 'kysely';
import { buildSearchText } from '../../nonprofits/derived-columns';
import { getDefaultRegion } from '../../nonprofits/regions';
import { parseCountry } from '../cells/parse-country-cell';
import { parseRegistration } from '../cells/parse-registration-cell';
import { createTextParser } from '../cells/parse-text-cell';
import type { ImportRun } from '../importer';
import type { RowReader } from '../tables/row-reader';

export const DEFAULT_CAUSE = 'other';
export const AMBIGUOUS_NONPROFIT_MESSAGE =
  'Several nonprofits have this name. Give the registration number and the country.';

export const IDENTITY_COLUMNS = `name text, registration_id text, country text COLLATE "C",
  default_region text, search_text text COLLATE "C"`;

const parseName = createTextParser(nonprofitInputFields.name);

/** The values of IDENTITY_COLUMNS. */
interface Identity {
  name: string;
  registration_id?: string;
  country?: string;
  default_region?: string;
  search_text: string;
}

export function readIdentity(row: RowReader, nameField: ImportFieldName): Identity {
  const name = row.readRequired(nameField, parseName) ?? '';
  const registration = row.readOptional('registration_id', parseRegistration);
  const country = row.readOptional('country', parseCountry) ?? registration?.country;
  return {
    name,
    registration_id: registration?.id,
    country,
    default_region: country && getDefaultRegion(country),
    search_text: buildSearchText(name, registration?.id ?? null),
  };
}

/** Both `import_rows` and `nonprofits` have the columns that these keys are computed from. */
const IDENTITY_KEYS = sql`
  country COLLATE "C" AS country,
  get_registration_key(search_text) AS registration_key,
  split_part(search_text, E'\t', 1) AS name_key
`;

/**
 * Creates the temporary table `import_matches`, with a row for each staged row:
 * - `first_row_number`: the first row with the same country, registration ID and name;
 * - `is_first`: whether this is that row;
 * - `nonprofit_id`: the existing nonprofit, if there is one;
 * - `is_ambiguous`: whether several nonprofits without a registration ID have the row's name.
 *
 * A match on the ID alone (a changed name) or the name alone (a row without an ID) counts only
 * where it is unique in both the file and the directory, so a shared ID never merges organisations.
 * `isIdTrusted` is a condition on `registration_key` that a match on the ID alone must also meet.
 */
export async function matchNonprofits(
  { transaction }: ImportRun,
  isIdTrusted: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE import_identities ON COMMIT DROP AS
    SELECT *,
      min(row_number) OVER (same_id RANGE CURRENT ROW) AS first_row_number,
      first_value(name_key) OVER whole_id = last_value(name_key) OVER whole_id AS has_one_name
    FROM (SELECT row_number, ${IDENTITY_KEYS} FROM import_rows) keyed
    WINDOW same_id AS (PARTITION BY registration_key, country ORDER BY name_key),
      whole_id AS (same_id RANGE BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING);
    ANALYZE import_identities;

    CREATE TEMPORARY TABLE import_matches ON COMMIT DROP AS
    WITH known AS NOT MATERIALIZED (
      SELECT id, ${IDENTITY_KEYS} FROM nonprofits
    ), candidates AS (
      SELECT row_number, id, staged.name_key = known.name_key AS is_exact,
        has_one_name AND ${isIdTrusted} AS is_plausible
      FROM import_identities staged JOIN known USING (registration_key)
      WHERE (staged.country = known.country) IS NOT FALSE
        OR (known.country = ${sql.lit(UNKNOWN_COUNTRY_CODE)} AND staged.name_key = known.name_key)
      UNION ALL
      SELECT row_number, id, known.registration_key IS NULL, true
      FROM import_identities staged JOIN known USING (name_key)
      WHERE staged.registration_key IS NULL AND (staged.country = known.country) IS NOT FALSE
    ), chosen AS (
      SELECT row_number, count(*) FILTER (WHERE is_exact) AS exact_count,
        coalesce(
          min(id::text) FILTER (WHERE is_exact),
          CASE WHEN count(*) = 1 THEN min(id::text) FILTER (WHERE is_plausible) END
        )::uuid AS nonprofit_id
      FROM candidates GROUP BY row_number
    )
    SELECT row_number, first_row_number, row_number = first_row_number AS is_first, nonprofit_id,
      registration_key IS NULL AND exact_count > 1 AS is_ambiguous
    FROM import_identities LEFT JOIN chosen USING (row_number);
    ANALYZE import_matches
  `.execute(transaction);
}
