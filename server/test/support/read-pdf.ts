import { extractText, getDocumentProxy, getMeta } from 'unpdf';

export interface PdfContent {
  /** All pages, with each run of white space as one space. */
  text: string;
  pageCount: number;
  /** The file's properties, such as `Title` and `Author`. */
  metadata: Record<string, unknown>;
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text, totalPages } = await extractText(pdf);
  const { info } = await getMeta(pdf);
  return { text: text.join(' ').replace(/\s+/g, ' '), pageCount: totalPages, metadata: info };
}
