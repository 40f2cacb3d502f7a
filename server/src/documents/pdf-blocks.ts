import { CONTENT_WIDTH, type PdfBlock } from './page-writer';
import { fitText, TEXT_STYLES, wrapText, type TextStyle } from './pdf-text';

export type { PdfBlock };

export const BLOCK_GAP = 14;

// A heading stays on the page of the first rows below it.
const HEADING_WITH_CONTENT_HEIGHT = 120;
const FACT_LABEL_WIDTH = 150;
const GUTTER = 16;

export function createHeading(text: string): PdfBlock {
  return async (writer) => {
    writer.addSpace(10);
    await writer.reserveHeight(HEADING_WITH_CONTENT_HEIGHT);
    await writer.drawText(text, TEXT_STYLES.heading);
    writer.addSpace(4);
  };
}

export function createParagraph(text: string, { tone }: { tone?: 'muted' } = {}): PdfBlock {
  return async (writer) => {
    await writer.drawText(text, tone === 'muted' ? TEXT_STYLES.mutedBody : TEXT_STYLES.body);
    writer.addSpace(BLOCK_GAP);
  };
}

/** Labelled values between hairlines. A fact without a value is left out. */
export function createFacts(
  facts: readonly { label: string; value: string | null | undefined }[],
): PdfBlock {
  return async (writer) => {
    const createCell = (text: string, style: TextStyle, offset: number, width: number) => ({
      lines: wrapText(writer.pdf, text, style, width),
      offset,
      width,
    });

    writer.drawRule();
    for (const { label, value } of facts) {
      if (!value) continue;
      const cells = [
        createCell(label, TEXT_STYLES.mutedBody, 0, FACT_LABEL_WIDTH - GUTTER),
        createCell(value, TEXT_STYLES.body, FACT_LABEL_WIDTH, CONTENT_WIDTH - FACT_LABEL_WIDTH),
      ];
      await writer.drawRow(cells, 6);
      writer.drawRule();
    }
    writer.addSpace(BLOCK_GAP);
  };
}

/** Large labelled numbers, side by side. The first is the main one, and gets twice the width. */
export function createFigures(figures: readonly { label: string; value: string }[]): PdfBlock {
  return async (writer) => {
    const unitWidth = CONTENT_WIDTH / (figures.length + 1);
    const createCells = (key: 'label' | 'value', style: TextStyle) =>
      figures.map((figure, index) => {
        const width = (index === 0 ? 2 : 1) * unitWidth - GUTTER;
        const offset = index === 0 ? 0 : (index + 1) * unitWidth;
        return { lines: [fitText(writer.pdf, figure[key], style, width)], offset, width };
      });

    await writer.reserveHeight(TEXT_STYLES.mutedBody.lineHeight + TEXT_STYLES.figure.lineHeight);
    await writer.drawRow(createCells('label', TEXT_STYLES.mutedBody));
    await writer.drawRow(createCells('value', TEXT_STYLES.figure));
    writer.addSpace(BLOCK_GAP);
  };
}
