import { isFilled, type SourceRow } from '../files/read-rows';
import type { Table } from './table';

const TOTALS_LABEL = /^\s*(grand |sub-?)?totals?\s*:?\s*$/i;
const FIGURE = /^[\p{Sc}\s]*\d[\d,'\s]*(\.\d{3})*([.,]\d+)?[\p{Sc}\s]*$/u;

function isTotalsRow(cells: string[]): boolean {
  return (
    cells.some((cell) => TOTALS_LABEL.test(cell)) &&
    cells.filter(isFilled).every((cell) => TOTALS_LABEL.test(cell) || FIGURE.test(cell))
  );
}

/** Returns a check that gives the reason why a row's cells cannot be trusted, if there is one. */
export function createRowShapeCheck({
  headers,
  sampleRows,
}: Table): (row: SourceRow) => string | undefined {
  // Some exports end every data row, but not the header, with a delimiter.
  const maxCellCount = Math.max(
    headers.length,
    Math.min(...sampleRows.slice(0, 20).map((row) => row.cells.length)),
  );

  return ({ cells, hasBrokenQuotes }) => {
    if (hasBrokenQuotes)
      return 'A quotation mark is misplaced or isn’t closed, so the cells can’t be told apart.';
    if (cells.length > maxCellCount || cells.findLastIndex(isFilled) >= headers.length) {
      return `This row has ${cells.length} cells, and the table has ${headers.length} columns. A value that contains the separator needs quotation marks.`;
    }
    return isTotalsRow(cells) ? 'This is a row of totals. Delete it from the file.' : undefined;
  };
}
