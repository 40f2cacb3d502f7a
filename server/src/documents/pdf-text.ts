import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { LineBreaker } from 'linebreak';
import { FONTS, selectBaseFont, splitFontRuns, splitGraphemes, type FontRun } from './pdf-fonts';
import { splitVisualOrder } from './split-visual-order';

export interface TextStyle {
  font: string;
  size: number;
  lineHeight: number;
  color: string;
  options?: Pick<PDFKit.Mixins.TextOptions, 'characterSpacing' | 'features'>;
}

const { ink, muted, accent, brass } = LIGHT_PALETTE;
const { regular, semibold, serif } = FONTS;
const tracked = { characterSpacing: 0.5 };

export const TEXT_STYLES = {
  title: { font: serif, size: 28, lineHeight: 34, color: ink },
  figure: { font: serif, size: 22, lineHeight: 28, color: accent },
  heading: { font: serif, size: 16, lineHeight: 22, color: ink },
  issuer: { font: serif, size: 13, lineHeight: 18, color: accent },
  eyebrow: { font: semibold, size: 8.5, lineHeight: 14, color: brass, options: tracked },
  body: { font: regular, size: 10, lineHeight: 15.5, color: ink },
  mutedBody: { font: regular, size: 9.5, lineHeight: 15.5, color: muted },
  cell: { font: regular, size: 9, lineHeight: 13, color: ink },
  strongCell: { font: semibold, size: 9, lineHeight: 13, color: ink },
  columnHeader: { font: semibold, size: 8, lineHeight: 13, color: muted },
  caption: { font: regular, size: 8, lineHeight: 13, color: muted },
} satisfies Record<string, TextStyle>;

export interface TextLine {
  style: TextStyle;
  /** From left to right. */
  runs: (FontRun & { width: number })[];
  width: number;
}

export function measureLine(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): TextLine {
  const runs = splitVisualOrder(text)
    .flatMap((piece) => splitFontRuns(piece, style.font))
    .map((run) => ({
      text: run.text,
      font: run.font,
      width: pdf.font(run.font, style.size).widthOfString(run.text, style.options),
    }));
  return { style, runs, width: runs.reduce((total, run) => total + run.width, 0) };
}

function splitWords(paragraph: string): string[] {
  const breaker = new LineBreaker(paragraph);
  const words: string[] = [];
  let startIndex = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push(paragraph.slice(startIndex, next.position));
    startIndex = next.position;
  }
  return words;
}

function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measure: (text: string) => TextLine,
): TextLine[] {
  const singleLine = measure(paragraph);
  if (singleLine.width <= maxWidth) return [singleLine];

  const pieces = splitWords(paragraph).flatMap((word) =>
    measure(word).width > maxWidth ? splitGraphemes(word) : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const pieceWidth = measure(piece).width;
    if (line && lineWidth + pieceWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += pieceWidth;
  }
  return [...lines, line].map((text) => measure(text.trimEnd()));
}

/** PDFKit's own wrapping knows one font a call and no right-to-left text. */
export function wrapText(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
): TextLine[] {
  // Decided for the whole text, so that the lines of one title share a typeface.
  const font = selectBaseFont(text, style.font);
  const lineStyle = font === style.font ? style : { ...style, font };
  return text
    .normalize()
    .split('\n')
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '))
    .flatMap((paragraph) =>
      wrapParagraph(paragraph, maxWidth, (part) => measureLine(pdf, part, lineStyle)),
    );
}

/** Sets `text` on one line, smaller if need be. An amount is never split across lines. */
export function fitText(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
): TextLine {
  const line = measureLine(pdf, text, style);
  if (line.width <= maxWidth) return line;
  return measureLine(pdf, text, { ...style, size: (style.size * maxWidth) / line.width });
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  { style, runs }: TextLine,
  left: number,
  baseline: number,
): void {
  const options = { lineBreak: false, baseline: 'alphabetic', ...style.options } as const;
  let runLeft = left;
  pdf.fillColor(style.color);
  for (const run of runs) {
    pdf.font(run.font, style.size).text(run.text, runLeft, baseline, options);
    runLeft += run.width;
  }
}
