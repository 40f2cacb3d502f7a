import * as schema from '@philanthropy/core/api/schema';
import type { Restriction } from '@philanthropy/core/grants/schemas';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import type { LockedFund } from '../../../ledger/lock-fund';
import { listCauses } from '../../causes/queries';
import { createCauseListParser, createChoiceParser } from '../cells/parse-choice-cell';
import { createTextParser } from '../cells/parse-text-cell';
import { addRowProblem, type Importer, type ImportRun } from '../importer';
import { DEFAULT_CAUSE, IDENTITY_COLUMNS, readIdentity } from './match-nonprofits';
import { insertRecipients, matchRecipients } from './match-recipients';
import { planMoneyWrites } from './plan-money-writes';
import { createMoneyReader, MONEY_COLUMNS } from './read-money-row';

// A past grant is exempt from today's limit. This one is the capacity of a spreadsheet's cell.
const parsePurpose = createTextParser(schema.text({ max: 32_767 }));

const parseRestriction = createChoiceParser<Restriction>(
  [
    ['general', 'unrestricted', 'general support', 'core'],
    ['project', 'restricted', 'specific project', 'a specific project'],
  ],
  'general or project.',
);

const parsePaidStatus = createChoiceParser(
  [['paid', 'complete', 'completed', 'cleared', 'disbursed', 'sent']],
  'a paid grant’s status. Only paid grants are imported.',
);

/** The problem is put at the row where the fund's money runs out. */
async function checkBalance(run: ImportRun, fund: LockedFund, amount: Minor): Promise<void> {
  if (amount <= fund.available_minor) return;
  const { row_number } = await run.transaction
    .selectNoFrom(
      sql<number>`(
        SELECT min(row_number) FROM (
          SELECT row_number, sum(amount_minor) OVER (ORDER BY row_number) AS running_total
          FROM import_new_rows WHERE fund_id = ${fund.id}
        ) summed WHERE running_total > ${fund.available_minor}
      )`.as('row_number'),
    )
    .executeTakeFirstOrThrow();
  const [total, available] = [amount, fund.available_minor].map((minor) =>
    formatAmount(minor, fund.currency),
  );
  addRowProblem(
    run,
    row_number,
    'amount',
    `This fund’s new grants total ${total}, and it has ${available} available. Import its contributions first.`,
  );
}

async function insertGrants(run: ImportRun): Promise<void> {
  await insertRecipients(run);
  // Noon in UTC falls on the day paid in nearly every time zone.
  await sql`
    INSERT INTO grants (id, fund_id, nonprofit_id, amount_minor, purpose, restriction, cause, status,
      submitted_at, submitted_on, paid_on)
    SELECT record_id, fund_id, coalesce(nonprofit_id, new_recipient_id), amount_minor, purpose, restriction,
      cause, 'paid', (day + time '12:00') AT TIME ZONE 'UTC', day, day
    FROM import_new_rows JOIN import_matches USING (row_number)
    LEFT JOIN import_new_recipients USING (first_row_number)
    ORDER BY day, row_number
  `.execute(run.transaction);
}

export async function createGrantImporter(run: ImportRun): Promise<Importer> {
  const readMoney = await createMoneyReader(run, 'paid_on');
  const parseCauseList = createCauseListParser(await listCauses(run.transaction));
  return {
    stagingColumns: `${MONEY_COLUMNS}, ${IDENTITY_COLUMNS}, purpose text, cause text, restriction grant_restriction`,

    parseRow(row) {
      const identity = readIdentity(row, 'nonprofit_name');
      row.readOptional('status', parsePaidStatus);
      return {
        ...identity,
        ...readMoney(row, identity.name),
        purpose: row.readOptional('purpose', parsePurpose) ?? '',
        cause: row.readOptional('cause', parseCauseList)?.[0] ?? DEFAULT_CAUSE,
        restriction: row.readOptional('restriction', parseRestriction) ?? 'general',
      };
    },

    async buildPlan(stagedCount) {
      const plan = await planMoneyWrites(run, stagedCount, {
        kind: 'grants',
        movement: 'importPaidGrant',
        activity: 'import.grants_added',
        checkFundTotal: (fund, amount) => checkBalance(run, fund, amount),
        insertRecords: () => insertGrants(run),
      });
      return { ...plan, figures: { ...plan.figures, related_created: await matchRecipients(run) } };
    },
  };
}
