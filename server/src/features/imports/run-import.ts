import { listMissingFields, type ImportKind } from '@philanthropy/core/imports/fields';
import type { ImportOptions, ImportReport } from '@philanthropy/core/imports/schemas';
import { sql } from 'kysely';
import { recordActivity, type ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getNow, getToday, type Config } from '../../services';
import type { Inspection } from './files/inspect-file';
import type { ByteSource } from './files/read-rows';
import type { Importer, ImportPlan, ImportRun } from './importer';
import { createContributionImporter } from './kinds/import-contributions';
import { createFundImporter } from './kinds/import-funds';
import { createGrantImporter } from './kinds/import-grants';
import { createNonprofitImporter } from './kinds/import-nonprofits';
import { FileError, ProblemList } from './problems';
import { stageRows } from './stage-rows';
import { openTable } from './tables/open-table';
import { surveyTable } from './tables/survey-table';
import { describeLayout, type Table } from './tables/table';

const IMPORTER_FACTORIES: Record<ImportKind, (run: ImportRun) => Promise<Importer>> = {
  nonprofits: createNonprofitImporter,
  funds: createFundImporter,
  contributions: createContributionImporter,
  grants: createGrantImporter,
};

const IMPORT_LOCK_ID = 7_420_015;
const EMPTY_FIGURES = {
  rows: 0,
  created: 0,
  updated: 0,
  unchanged: 0,
  related_created: 0,
  totals: {},
  created_totals: {},
};

/** The progress at which every row is staged. Matching and writing take the rest. */
const STAGED_PERCENT = { dryRun: 90, commit: 50 };

export interface ImportRequest {
  kind: ImportKind;
  bytes: ByteSource;
  inspection: Inspection;
  options: ImportOptions;
  shouldCommit: boolean;
  /** It can throw to abort the run. */
  onProgress?: (percent: number) => void;
}

function addLayoutProblems(problems: ProblemList, kind: ImportKind, table: Table): void {
  if (table.skippedRecord) {
    const message = `This looks like a record, but it is above the header in row ${table.headerRow}. Move it, or choose the header row.`;
    problems.add({ row: table.skippedRecord.number, column: null, message, option: 'header_row' });
  }
  for (const problem of table.problems) problems.add(problem);
  for (const { name, label } of listMissingFields(kind, table.sources)) {
    const message =
      name === 'fund_id'
        ? 'The file doesn’t say which fund its rows belong to. Choose the fund.'
        : `No column matches “${label}”. Choose its column, or one value for all rows.`;
    problems.add({ row: null, column: null, message, option: 'mappings', field: name });
  }
}

async function importRows(
  run: ImportRun,
  request: ImportRequest,
  rowCount: number,
): Promise<ImportPlan['figures']> {
  const { transaction } = run;
  const { kind, shouldCommit, onProgress } = request;
  // Each statement sorts or hashes many rows.
  await sql`SET LOCAL work_mem = '64MB'`.execute(transaction);

  const importer = await IMPORTER_FACTORIES[kind](run);
  const stagedPercent = shouldCommit ? STAGED_PERCENT.commit : STAGED_PERCENT.dryRun;
  const stagedCount = await stageRows(run, importer, (readCount) =>
    onProgress?.(Math.floor((stagedPercent * readCount) / rowCount)),
  );

  // Commits run one at a time, so the second of two copies of a file sees the first one's records.
  if (shouldCommit) await sql`SELECT pg_advisory_xact_lock(${IMPORT_LOCK_ID})`.execute(transaction);
  const plan = await importer.buildPlan(stagedCount);

  if (shouldCommit && run.problems.count === 0) {
    await plan.writeRecords();
    const { created, updated, unchanged } = plan.figures;
    await recordActivity(transaction, run.actor, {
      kind: 'import.committed',
      details: { kind, created, updated, unchanged },
    });
  }
  return plan.figures;
}

/** The one path of the console and the command, for dry runs and commits. Any problem prevents every write. */
export async function runImport(
  transaction: Transaction,
  actor: ActorContext & { config: Pick<Config, 'timeZone'> },
  request: ImportRequest,
): Promise<ImportReport> {
  const { kind, options } = request;
  const problems = new ProblemList();
  const report: Omit<ImportReport, 'problems' | 'problem_count'> = { ...EMPTY_FIGURES };

  try {
    const table = await openTable(request.bytes, request.inspection, kind, options);
    const { rowCount, formats } = await surveyTable(table, options);
    report.rows = rowCount;
    report.layout = { ...describeLayout(table), ...formats };
    if (rowCount === 0) throw new FileError('The file has no rows to import.');

    addLayoutProblems(problems, kind, table);
    if (problems.count === 0) {
      const run = {
        transaction,
        actor,
        now: getNow(actor),
        today: getToday(actor),
        table,
        formats,
        problems,
      };
      Object.assign(report, await importRows(run, request, rowCount));
    }
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    problems.add({ row: null, column: null, message: error.message, option: error.option });
  }
  return { ...report, problem_count: problems.count, problems: problems.listByRow() };
}
