import { nonprofitInputFields } from '@philanthropy/core/nonprofits/schemas';
import { sql } from 'kysely';
import { listCauses } from '../../causes/queries';
import { canonicalizeRegion } from '../../nonprofits/regions';
import { createCauseListParser, parseBoolean } from '../cells/parse-choice-cell';
import { createTextParser, parseEmail, splitList, validateCell } from '../cells/parse-text-cell';
import { addRowProblem, type Importer, type ImportRun } from '../importer';
import {
  AMBIGUOUS_NONPROFIT_MESSAGE,
  IDENTITY_COLUMNS,
  matchNonprofits,
  readIdentity,
} from './match-nonprofits';
import { planNonprofitWrites } from './plan-nonprofit-writes';

const parseRegion = createTextParser(nonprofitInputFields.region);
const parseDescription = createTextParser(nonprofitInputFields.description);
const parseImpactNotes = createTextParser(nonprofitInputFields.impact_notes);

function parseThemes(text: string): string[] | undefined {
  return validateCell(nonprofitInputFields.themes, splitList(text));
}

async function addIdentityProblems(run: ImportRun): Promise<void> {
  const { rows } = await sql<{ row_number: number; first_row_number: number | null }>`
    SELECT row_number, NULL AS first_row_number FROM import_matches WHERE is_ambiguous
    UNION ALL
    SELECT repeated.row_number, first_row_number
    FROM import_matches
    JOIN import_rows repeated USING (row_number)
    JOIN import_rows original ON original.row_number = first_row_number
    WHERE NOT is_first
      AND (repeated.eligible, repeated.unidentified_cells)
        IS DISTINCT FROM (original.eligible, original.unidentified_cells)
    ORDER BY 1
  `.execute(run.transaction);

  for (const { row_number, first_row_number } of rows) {
    const message = first_row_number
      ? `Row ${first_row_number} has the same name and other details. Delete one, or give each its own registration number.`
      : AMBIGUOUS_NONPROFIT_MESSAGE;
    addRowProblem(run, row_number, 'name', message);
  }
}

export async function createNonprofitImporter(run: ImportRun): Promise<Importer> {
  const parseCauseList = createCauseListParser(await listCauses(run.transaction));
  const parseCauses = (text: string): string[] =>
    validateCell(nonprofitInputFields.causes, parseCauseList(text));

  return {
    stagingColumns: `${IDENTITY_COLUMNS}, eligible boolean, causes text[], region text, themes text[],
      description text, impact_notes text, contact_email text, unidentified_cells text`,

    parseRow(row) {
      const identity = readIdentity(row, 'name');
      if (!identity.country && !row.hasProblem)
        row.addProblem('country', { message: 'Give the country.' });
      return Object.assign(identity, {
        eligible: row.readOptional('eligible', parseBoolean),
        causes: row.readOptional('causes', parseCauses),
        region: row.readOptional('region', (text) => parseRegion(canonicalizeRegion(text))),
        themes: row.readOptional('themes', parseThemes),
        description: row.readOptional('description', parseDescription),
        impact_notes: row.readOptional('impact_notes', parseImpactNotes),
        contact_email: row.readOptional('contact_email', parseEmail),
        // Without an ID, only another cell, such as the city, can show that two namesakes differ.
        unidentified_cells: identity.registration_id
          ? undefined
          : JSON.stringify(row.source.cells).toLowerCase(),
      });
    },

    async buildPlan(stagedCount) {
      await matchNonprofits(run, sql`true`);
      await addIdentityProblems(run);
      return planNonprofitWrites(run, stagedCount);
    },
  };
}
