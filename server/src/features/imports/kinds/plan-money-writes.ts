import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import { checkFundActive } from '@philanthropy/core/funds/rules';
import type { MoneyKind } from '@philanthropy/core/imports/fields';
import { MAX_FUND_MINOR, toMinor, type Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import { recordActivity } from '../../../activity/record-activity';
import {
  lockFund,
  type LockedFund,
  type MoneyRecord,
  type MovementKind,
} from '../../../ledger/lock-fund';
import { addRowProblem, type ImportPlan, type ImportRun } from '../importer';
import { FileError } from '../problems';
import { matchMoneyRows, storeImportKeys } from './match-money-rows';

const MOVEMENT_BATCH_SIZE = 20_000;

interface MoneyRules {
  kind: MoneyKind;
  movement: MovementKind;
  activity: ActivityKind;
  /** Adds a problem where `fund` cannot take new rows that total `amount`. */
  checkFundTotal(fund: LockedFund, amount: Minor, firstRowNumber: number): Promise<void> | void;
  /** Inserts the records of `import_new_rows`. */
  insertRecords(): Promise<void>;
}

interface FundTotal {
  fund_id: string;
  first_row_number: number;
  record_count: number;
  amount_minor: Minor;
}

async function sumByCurrency(
  { transaction }: ImportRun,
  tableName: string,
): Promise<Record<string, Minor>> {
  const { rows } = await sql<{ currency: string; total: string }>`
    SELECT currency, sum(staged.amount_minor) AS total
    FROM ${sql.table(tableName)} staged JOIN funds ON funds.id = fund_id GROUP BY 1 ORDER BY 1
  `.execute(transaction);
  if (rows.some(({ total }) => Number(total) > MAX_FUND_MINOR)) {
    throw new FileError('The amounts add up to more than one import can hold.');
  }
  return Object.fromEntries(rows.map(({ currency, total }) => [currency, toMinor(Number(total))]));
}

async function moveFundMoney(
  { transaction }: ImportRun,
  fund: LockedFund,
  movement: MovementKind,
): Promise<void> {
  let lastRowNumber: number | undefined = 0;
  while (lastRowNumber !== undefined) {
    const { rows }: { rows: (MoneyRecord & { row_number: number })[] } = await sql<
      MoneyRecord & { row_number: number }
    >`
      SELECT record_id AS id, amount_minor, row_number FROM import_new_rows
      WHERE fund_id = ${fund.id} AND row_number > ${lastRowNumber} ORDER BY row_number LIMIT ${MOVEMENT_BATCH_SIZE}
    `.execute(transaction);
    await fund.moveMoney(movement, rows);
    lastRowNumber = rows[MOVEMENT_BATCH_SIZE - 1]?.row_number;
  }
}

export async function planMoneyWrites(
  run: ImportRun,
  stagedCount: number,
  rules: MoneyRules,
): Promise<ImportPlan> {
  const { transaction } = run;
  const totals = await sumByCurrency(run, 'import_rows');
  await matchMoneyRows(run, rules.kind);

  // Funds are locked in ID order, as everywhere else, so that two writers cannot deadlock.
  const { rows: fundTotals } = await sql<FundTotal>`
    SELECT fund_id, min(row_number) AS first_row_number, count(*) AS record_count,
      sum(amount_minor)::bigint AS amount_minor
    FROM import_new_rows GROUP BY fund_id ORDER BY fund_id
  `.execute(transaction);
  const changes: (FundTotal & { fund: LockedFund })[] = [];
  for (const total of fundTotals) {
    const fund = await lockFund(transaction, total.fund_id);
    if (checkFundActive(fund))
      addRowProblem(run, total.first_row_number, 'fund_name', 'This row’s fund isn’t active.');
    else await rules.checkFundTotal(fund, total.amount_minor, total.first_row_number);
    changes.push({ ...total, fund });
  }

  const created = fundTotals.reduce((count, total) => count + total.record_count, 0);
  return {
    figures: {
      created,
      unchanged: stagedCount - created,
      totals,
      created_totals: await sumByCurrency(run, 'import_new_rows'),
    },
    async writeRecords() {
      await rules.insertRecords();
      await storeImportKeys(run, rules.kind);
      for (const { fund, amount_minor, record_count } of changes) {
        await moveFundMoney(run, fund, rules.movement);
        await recordActivity(transaction, run.actor, {
          kind: rules.activity,
          subjectId: fund.id,
          fundId: fund.id,
          details: { amount_minor, record_count },
        });
      }
    },
  };
}
