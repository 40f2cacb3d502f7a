import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { CONTENT_WIDTH, PAGE, type Cell, type PageWriter, type PdfBlock } from './page-writer';
import { BLOCK_GAP, createParagraph } from './pdf-blocks';
import { fitText, TEXT_STYLES, wrapText, type TextStyle } from './pdf-text';

export interface PdfColumn<Row> {
  header: string;
  /** In points. Columns without one share what is left of `CONTENT_WIDTH`. */
  width?: number;
  /** For numbers, which are set in tabular figures and never wrap. */
  align?: 'right';
  getValue(row: Row): string;
  /** A muted second line. */
  getDetail?(row: Row): string | null;
  /** A bar across `fraction` of the column. */
  getBar?(row: Row): { fraction: number; color: string };
}

export interface PdfTable<Row> {
  columns: readonly PdfColumn<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
  /** A last row in bold, with a text for each column. */
  totals?: readonly string[];
  /** Replaces a table that has no rows. */
  emptyText?: string;
}

type PositionedColumn<Row> = PdfColumn<Row> & Omit<Cell, 'lines'>;

const COLUMN_GAP = 8;
const ROW_PADDING = 5;
const BAR_HEIGHT = 6;

function positionColumns<Row>(columns: readonly PdfColumn<Row>[]): PositionedColumn<Row>[] {
  const fixedWidth = columns.reduce((total, column) => total + (column.width ?? 0), 0);
  const freeWidth = CONTENT_WIDTH - fixedWidth - COLUMN_GAP * (columns.length - 1);
  const sharedWidth = freeWidth / columns.filter((column) => !column.width).length;
  let nextOffset = 0;
  return columns.map((column) => {
    const positioned = { ...column, offset: nextOffset, width: column.width ?? sharedWidth };
    nextOffset += positioned.width + COLUMN_GAP;
    return positioned;
  });
}

function createCell(
  { pdf }: PageWriter,
  { offset, width, align }: Omit<Cell, 'lines'>,
  text: string,
  style: TextStyle,
): Cell {
  const lines =
    align === 'right'
      ? [fitText(pdf, text, { options: { features: ['tnum'] }, ...style }, width)]
      : wrapText(pdf, text, style, width);
  return { lines, offset, width, align };
}

async function drawBodyRow<Row>(
  writer: PageWriter,
  columns: PositionedColumn<Row>[],
  row: Row,
): Promise<void> {
  const cells = columns.map((column) => {
    const cell = createCell(writer, column, column.getValue(row), TEXT_STYLES.cell);
    const detail = column.getDetail?.(row);
    if (detail) cell.lines.push(...wrapText(writer.pdf, detail, TEXT_STYLES.caption, column.width));
    return cell;
  });
  await writer.drawRow(cells, ROW_PADDING);
  writer.drawRule();

  const barTop = writer.top - ROW_PADDING - (TEXT_STYLES.cell.lineHeight + BAR_HEIGHT) / 2;
  for (const column of columns) {
    const bar = column.getBar?.(row);
    if (!bar) continue;
    const barWidth = column.width * bar.fraction;
    writer.pdf.rect(PAGE.margin + column.offset, barTop, barWidth, BAR_HEIGHT).fill(bar.color);
  }
}

/** A table of any length. Its header repeats on each page, and its rows are read one at a time. */
export function createTable<Row>({ rows, totals, emptyText, ...table }: PdfTable<Row>): PdfBlock {
  const columns = positionColumns(table.columns);

  return async (writer) => {
    async function drawHeader(): Promise<void> {
      const cells = columns.map((column) =>
        createCell(writer, column, column.header, TEXT_STYLES.columnHeader),
      );
      await writer.drawRow(cells, ROW_PADDING);
      writer.drawRule(LIGHT_PALETTE.ink);
    }

    let rowCount = 0;
    for await (const row of rows) {
      if (rowCount === 0) {
        await drawHeader();
        writer.drawContinuation = drawHeader;
      }
      await drawBodyRow(writer, columns, row);
      rowCount++;
    }

    if (rowCount === 0) {
      if (emptyText) return createParagraph(emptyText, { tone: 'muted' })(writer);
      await drawHeader();
    }
    if (totals) {
      const cells = columns.map((column, index) =>
        createCell(writer, column, totals[index] ?? '', TEXT_STYLES.strongCell),
      );
      await writer.drawRow(cells, ROW_PADDING);
    }
    writer.drawContinuation = undefined;
    writer.addSpace(BLOCK_GAP);
  };
}
