import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { drawLine, wrapText, type TextLine, type TextStyle } from './pdf-text';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 56, contentBottom: 770 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

const BASELINE_RATIO = 0.74;
const MAX_UNBROKEN_HEIGHT = 160;

export interface Cell {
  lines: TextLine[];
  /** From the left margin. */
  offset: number;
  width: number;
  align?: 'right';
}

/** A part of a document. It draws itself at the writer's position. */
export type PdfBlock = (writer: PageWriter) => Promise<void>;

/** Writes rows from top to bottom. A full page is flushed, so memory does not grow with length. */
export class PageWriter {
  top = PAGE.margin;
  /** Draws what a table repeats at the top of each page. */
  drawContinuation?: () => Promise<void>;

  constructor(readonly pdf: PDFKit.PDFDocument) {}

  addSpace(height: number): void {
    this.top += height;
  }

  /** Starts a new page unless `height` fits on this one. */
  async reserveHeight(height: number): Promise<void> {
    if (this.top + height <= PAGE.contentBottom) return;
    await yieldToEventLoop();
    this.pdf.addPage();
    this.top = PAGE.margin;
    await this.drawContinuation?.();
  }

  /** A row moves to the next page whole, unless it is very tall. */
  async drawRow(cells: readonly Cell[], padding = 0): Promise<void> {
    const lineCount = Math.max(...cells.map((cell) => cell.lines.length));
    const lineHeight = Math.max(...cells.map((cell) => cell.lines[0]?.style.lineHeight ?? 0));
    await this.reserveHeight(Math.min(lineCount * lineHeight + 2 * padding, MAX_UNBROKEN_HEIGHT));

    this.addSpace(padding);
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      await this.reserveHeight(lineHeight);
      const baseline = this.top + lineHeight * BASELINE_RATIO;
      for (const { lines, offset, width, align } of cells) {
        const line = lines[lineIndex];
        if (!line) continue;
        const indent = align === 'right' ? width - line.width : 0;
        drawLine(this.pdf, line, PAGE.margin + offset + indent, baseline);
      }
      this.addSpace(lineHeight);
    }
    this.addSpace(padding);
  }

  async drawText(text: string, style: TextStyle): Promise<void> {
    const lines = wrapText(this.pdf, text, style, CONTENT_WIDTH);
    await this.drawRow([{ lines, offset: 0, width: CONTENT_WIDTH }]);
  }

  drawRule(color = LIGHT_PALETTE.hairline): void {
    this.pdf.rect(PAGE.margin, this.top, CONTENT_WIDTH, 0.5).fill(color);
  }
}
