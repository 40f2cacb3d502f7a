import { contributionInputFields } from '@philanthropy/core/contributions/endpoints';
import { checkContribution } from '@philanthropy/core/contributions/rules';
import { sql } from 'kysely';
import { createTextParser } from '../cells/parse-text-cell';
import { addRowProblem, type Importer, type ImportRun } from '../importer';
import { planMoneyWrites } from './plan-money-writes';
import { createMoneyReader, MONEY_COLUMNS } from './read-money-row';

const parseDonorName = createTextParser(contributionInputFields.donor_name);
const parseNote = createTextParser(contributionInputFields.note);

async function insertContributions({ transaction, actor, now }: ImportRun): Promise<void> {
  await sql`
    INSERT INTO contributions (id, fund_id, amount_minor, received_on, note, donor_name, recorded_by, recorded_at)
    SELECT record_id, fund_id, amount_minor, day, coalesce(staged.note, ''),
      coalesce(staged.donor_name, owners.display_name), ${actor.caller?.id ?? null}, ${now}
    FROM import_new_rows staged
    JOIN funds ON funds.id = fund_id JOIN users owners ON owners.id = funds.owner_id
    ORDER BY day, row_number
  `.execute(transaction);
}

export async function createContributionImporter(run: ImportRun): Promise<Importer> {
  const readMoney = await createMoneyReader(run, 'received_on');
  return {
    stagingColumns: `${MONEY_COLUMNS}, donor_name text, note text`,

    parseRow(row) {
      const donor_name = row.readOptional('donor_name', parseDonorName);
      return {
        ...readMoney(row, donor_name ?? ''),
        donor_name,
        note: row.readOptional('note', parseNote),
      };
    },

    buildPlan: (stagedCount) =>
      planMoneyWrites(run, stagedCount, {
        kind: 'contributions',
        movement: 'receiveContribution',
        activity: 'import.contributions_added',
        checkFundTotal(fund, amount, firstRowNumber) {
          if (!checkContribution(fund, amount)) return;
          addRowProblem(
            run,
            firstRowNumber,
            'amount',
            'These contributions exceed the largest total that a fund can receive.',
          );
        },
        insertRecords: () => insertContributions(run),
      }),
  };
}
