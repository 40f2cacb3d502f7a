import { editableFundFields } from '@philanthropy/core/funds/schemas';
import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import { MEMBER_TYPES, profileFields } from '@philanthropy/core/members/schemas';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql } from 'kysely';
import { listCauses } from '../../causes/queries';
import {
  createCauseListParser,
  createChoiceParser,
  parseCurrency,
} from '../cells/parse-choice-cell';
import { createTextParser, parseEmail, validateCell } from '../cells/parse-text-cell';
import { addRowProblem, type Importer, type ImportPlan, type ImportRun } from '../importer';
import { writeFunds } from './write-funds';

const parseFundName = createTextParser(editableFundFields.name);
const parseMission = createTextParser(editableFundFields.mission);
const parseOwnerName = createTextParser(profileFields.display_name);
const parseSector = createTextParser(profileFields.sector);
const parseRegion = createTextParser(profileFields.region);
const parseMemberType = createChoiceParser(
  MEMBER_TYPES.map((type) => [type]),
  `one of ${MEMBER_TYPES.join(', ')}.`,
);

const CONFLICTS = {
  repeated_owner: [
    'owner_email',
    'An earlier row has the same owner, and a member has one open fund.',
  ],
  other_currency: ['currency', 'This fund already exists, in another currency.'],
  own_fund: ['owner_email', 'This would be your own fund, so a colleague has to import it.'],
  inactive_owner: ['owner_email', 'This person was declined or is suspended.'],
  other_open_fund: ['name', 'This member already has an open fund, under another name.'],
} satisfies Record<string, [ImportFieldName, string]>;

interface RowOutcome {
  row_number: number;
  outcome: 'created' | 'unchanged' | keyof typeof CONFLICTS;
  is_new_member: boolean;
}

/** With the funds that were handed over, or an earlier file would set them up a second time. */
const EVER_OWNED_FUND_IDS = sql`
  SELECT id FROM funds WHERE owner_id = users.id
  UNION ALL
  SELECT fund_id FROM activity
  WHERE kind = 'fund.handed_over' AND details ->> 'previous_owner_id' = users.id::text
`;

async function classifyRows({ transaction, actor }: ImportRun): Promise<RowOutcome[]> {
  // Setting up a fund takes the same lock, so no owner can open another one meanwhile.
  await sql`
    SELECT FROM users WHERE email IN (SELECT owner_email FROM import_rows) ORDER BY id FOR NO KEY UPDATE
  `.execute(transaction);
  const { rows } = await sql<RowOutcome>`
    SELECT row_number, users.status IS DISTINCT FROM 'approved' AS is_new_member,
      CASE
        WHEN row_number > min(row_number) OVER (PARTITION BY owner_email) THEN 'repeated_owner'
        WHEN owned.has_same_currency THEN 'unchanged'
        WHEN NOT owned.has_same_currency THEN 'other_currency'
        WHEN users.id = ${actor.caller?.id ?? null} THEN 'own_fund'
        WHEN users.status NOT IN ('new', 'pending', 'approved') THEN 'inactive_owner'
        WHEN owned.has_open_fund THEN 'other_open_fund'
        ELSE 'created'
      END AS outcome
    FROM import_rows staged LEFT JOIN users ON users.email = owner_email,
    LATERAL (
      SELECT bool_or(funds.currency = staged.currency) FILTER (WHERE funds.search_name = staged.search_name)
          AS has_same_currency,
        bool_or(funds.status IN ('pending', 'active') AND funds.owner_id = users.id) AS has_open_fund
      FROM funds WHERE funds.id IN (${EVER_OWNED_FUND_IDS}) AND funds.status <> 'declined'
    ) owned
    ORDER BY row_number
  `.execute(transaction);
  return rows;
}

async function planFunds(run: ImportRun): Promise<ImportPlan> {
  const rows = await classifyRows(run);
  for (const { row_number, outcome } of rows) {
    if (outcome === 'created' || outcome === 'unchanged') continue;
    const [field, message] = CONFLICTS[outcome];
    addRowProblem(run, row_number, field, message);
  }
  const newRows = rows.filter((row) => row.outcome === 'created');
  return {
    figures: {
      created: newRows.length,
      unchanged: rows.filter((row) => row.outcome === 'unchanged').length,
      related_created: newRows.filter((row) => row.is_new_member).length,
    },
    writeRecords: () =>
      writeFunds(
        run,
        newRows.map((row) => row.row_number),
      ),
  };
}

export async function createFundImporter(run: ImportRun): Promise<Importer> {
  const parseCauseList = createCauseListParser(await listCauses(run.transaction));
  return {
    stagingColumns: `name text, search_name text, owner_name text, owner_search_name text, owner_email text,
      currency text, mission text, focus_causes text[], member_type member_type, sector text, region text`,

    parseRow(row) {
      const name = row.readRequired('name', parseFundName) ?? '';
      const owner_name = row.readRequired('owner_name', parseOwnerName) ?? '';
      return {
        name,
        search_name: normalizeForSearch(name),
        owner_name,
        owner_search_name: normalizeForSearch(owner_name),
        owner_email: row.readRequired('owner_email', parseEmail),
        currency: row.readRequired('currency', parseCurrency),
        mission: row.readOptional('mission', parseMission),
        focus_causes: row.readOptional('focus_causes', (text) =>
          validateCell(editableFundFields.focus_causes, parseCauseList(text)),
        ),
        member_type: row.readOptional('member_type', parseMemberType),
        sector: row.readOptional('sector', parseSector),
        region: row.readOptional('region', parseRegion),
      };
    },

    buildPlan: () => planFunds(run),
  };
}
