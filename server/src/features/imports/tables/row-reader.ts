import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import type { ImportProblem } from '@philanthropy/core/imports/schemas';
import { cleanCell } from '../cells/parse-text-cell';
import type { SourceRow } from '../files/read-rows';
import { CellError, type ProblemList } from '../problems';
import { findSource, getColumnName, type Table } from './table';

type CellParser<Value> = (text: string) => Value;

export function buildCellProblem(
  table: Table,
  row: number,
  field: ImportFieldName,
  message: string,
): ImportProblem {
  const index = findSource(table, field)?.column_index;
  return { row, column: index === undefined ? null : getColumnName(table, index), field, message };
}

/** Reads the fields of one row. A cell that does not parse is listed as a problem and reads as undefined. */
export class RowReader {
  hasProblem = false;

  constructor(
    readonly source: SourceRow,
    private readonly table: Table,
    private readonly problems: ProblemList,
  ) {}

  readOptional<Value>(field: ImportFieldName, parseCell: CellParser<Value>): Value | undefined {
    return this.readField(field, (text) => (text === '' ? undefined : parseCell(text)));
  }

  readRequired<Value>(field: ImportFieldName, parseCell: CellParser<Value>): Value | undefined {
    return this.readField(field, (text) => {
      if (text === '') throw new CellError('This is required, and the cell is empty.');
      return parseCell(text);
    });
  }

  addProblem(
    field: ImportFieldName,
    { message, option }: Pick<CellError, 'message' | 'option'>,
  ): void {
    this.hasProblem = true;
    const problem = buildCellProblem(this.table, this.source.number, field, message);
    // Without a column, the value is the same for all rows, so its problem is listed once.
    this.problems.add(
      problem.column === null
        ? { ...problem, row: null, option: option ?? 'mappings' }
        : { ...problem, option },
    );
  }

  private readField<Value>(
    field: ImportFieldName,
    parseCell: CellParser<Value>,
  ): Value | undefined {
    const source = findSource(this.table, field);
    if (!source) return undefined;
    const cell =
      source.column_index === undefined ? '' : (this.source.cells[source.column_index] ?? '');
    try {
      return parseCell(cleanCell(cell) || cleanCell(source.value ?? ''));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addProblem(field, error);
      return undefined;
    }
  }
}
