import { once } from 'node:events';
import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { openLatinFont } from './open-latin-font';
import { CONTENT_WIDTH, PAGE, PageWriter, type PdfBlock } from './page-writer';
import { FONTS } from './pdf-fonts';
import { drawLine, measureLine, TEXT_STYLES, wrapText } from './pdf-text';

export interface PdfDocument {
  /** The letterhead: who issues the document. */
  issuer?: string | null;
  /** A small line above the title. */
  eyebrow?: string;
  title: string;
  subtitle?: string;
  /** Printed on every page, beside the page number. At most three lines are kept. */
  footer?: string;
  /** Printed across every page, such as `VOID`. */
  watermark?: string;
  /** All that the file's properties say about its content. Nothing is derived from the text. */
  metadata: { title: string; author?: string; subject?: string };
  blocks: readonly PdfBlock[];
}

const FOOTER_BASELINE = 800;
const MAX_FOOTER_LINES = 3;

function drawFooter(pdf: PDFKit.PDFDocument, footer: string, pageNumber: number): void {
  const { caption } = TEXT_STYLES;
  const lines = wrapText(pdf, footer, caption, CONTENT_WIDTH - 60).slice(0, MAX_FOOTER_LINES);
  for (const [index, line] of lines.entries()) {
    drawLine(pdf, line, PAGE.margin, FOOTER_BASELINE + index * caption.lineHeight);
  }
  const pageLabel = measureLine(pdf, `Page ${pageNumber}`, caption);
  drawLine(pdf, pageLabel, PAGE.width - PAGE.margin - pageLabel.width, FOOTER_BASELINE);
}

function drawWatermark(pdf: PDFKit.PDFDocument, text: string): void {
  const style = { ...TEXT_STYLES.strongCell, size: 150, color: LIGHT_PALETTE.danger };
  const line = measureLine(pdf, text, style);
  pdf.save();
  pdf.translate(PAGE.width / 2, PAGE.height / 2);
  pdf.rotate(-35).fillOpacity(0.12);
  drawLine(pdf, line, -line.width / 2, 0);
  pdf.restore();
}

async function drawTitle(writer: PageWriter, document: PdfDocument): Promise<void> {
  if (document.issuer) {
    await writer.drawText(document.issuer, TEXT_STYLES.issuer);
    writer.addSpace(8);
  }
  writer.drawRule(LIGHT_PALETTE.brass);
  writer.addSpace(28);
  if (document.eyebrow) await writer.drawText(document.eyebrow, TEXT_STYLES.eyebrow);
  await writer.drawText(document.title, TEXT_STYLES.title);
  if (document.subtitle) await writer.drawText(document.subtitle, TEXT_STYLES.mutedBody);
  writer.addSpace(24);
}

/** Typesets a document page by page. Other requests are served between pages. */
export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  // Loading PDFKit at first use keeps the server's start-up short.
  const { default: PdfKitDocument } = await import('pdfkit');
  const { title, author, subject } = document.metadata;
  const pdf = new PdfKitDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    autoFirstPage: false,
    fontLayoutCache: false,
    lang: 'en',
    displayTitle: true,
    info: { Title: title, ...(author && { Author: author }), ...(subject && { Subject: subject }) },
  });
  for (const path of Object.values(FONTS)) pdf.registerFont(path, await openLatinFont(path));

  // A compressed page is a slice of a much larger buffer, which the copy releases.
  const chunks: Buffer[] = [];
  pdf.on('data', (chunk: Buffer) => chunks.push(Buffer.from(chunk)));

  let pageCount = 0;
  pdf.on('pageAdded', () => {
    pageCount++;
    if (document.watermark) drawWatermark(pdf, document.watermark);
    drawFooter(pdf, document.footer ?? '', pageCount);
  });
  pdf.addPage();

  const writer = new PageWriter(pdf);
  await drawTitle(writer, document);
  for (const drawBlock of document.blocks) await drawBlock(writer);
  pdf.end();
  await once(pdf, 'end');
  return Buffer.concat(chunks);
}
