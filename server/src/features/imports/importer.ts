import type { Day, Timestamp } from '@philanthropy/core/calendar/day';
import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import type { ImportReport } from '@philanthropy/core/imports/schemas';
import type { ActorContext } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { ProblemList } from './problems';
import { buildCellProblem, type RowReader } from './tables/row-reader';
import type { ColumnFormats } from './tables/survey-table';
import type { Table } from './tables/table';

/** One dry run or commit. */
export interface ImportRun {
  transaction: Transaction;
  actor: ActorContext;
  now: Timestamp;
  today: Day;
  table: Table;
  formats: ColumnFormats;
  problems: ProblemList;
}

/** What a commit would do. */
export interface ImportPlan {
  figures: Pick<ImportReport, 'created' | 'unchanged'> &
    Partial<Pick<ImportReport, 'updated' | 'related_created' | 'totals' | 'created_totals'>>;
  /** Called only for a commit without problems. */
  writeRecords(): Promise<void>;
}

/** The part of an import that depends on its kind. */
export interface Importer {
  /** The SQL column definitions of the temporary table `import_rows`, besides `row_number`. */
  stagingColumns: string;
  /** Returns the values of `stagingColumns`. They are ignored where the row has a problem. */
  parseRow(row: RowReader): object;
  /** Compares the staged rows with the database, and adds the problems that span rows. */
  buildPlan(stagedCount: number): Promise<ImportPlan>;
}

export function addRowProblem(
  run: ImportRun,
  rowNumber: number,
  field: ImportFieldName,
  message: string,
): void {
  run.problems.add(buildCellProblem(run.table, rowNumber, field, message));
}
