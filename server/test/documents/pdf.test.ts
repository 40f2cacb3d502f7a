import { expect, test } from 'vitest';
import { createParagraph, type PdfBlock } from '../../src/documents/pdf-blocks';
import { createTable } from '../../src/documents/pdf-table';
import { renderPdf } from '../../src/documents/render-pdf';
import { splitVisualOrder } from '../../src/documents/split-visual-order';
import { readPdf } from '../support/read-pdf';

function renderBlock(block: PdfBlock): Promise<Buffer> {
  return renderPdf({ title: 'Okafor Fund', metadata: { title: 'Report' }, blocks: [block] });
}

async function readBlock(block: PdfBlock) {
  return readPdf(await renderBlock(block));
}

function createTextTable(rows: Iterable<string>): PdfBlock {
  return createTable({ columns: [{ header: 'Recipient', getValue: (row) => row }], rows });
}

const manyRows = Array.from({ length: 200 }, (_, index) => `Row ${index}.`);

test('the metadata holds nothing from the text', async () => {
  const { metadata } = await readBlock(createParagraph('Okafor'));
  expect(metadata.Title).toBe('Report');
  expect(JSON.stringify(metadata)).not.toContain('Okafor');
});

test.each([
  'Fundação Ṣàngó',
  'Фонд Надія',
  '希望工程',
  '臺灣兒童',
  'こども食堂',
  '희망재단',
  'مؤسسة',
])('the name %s can be read back', async (name) => {
  expect((await readBlock(createParagraph(name))).text).toContain(name);
});

test('no supported script prints the missing glyph', async () => {
  const names = 'Ọ̀ṣun קרן Հույս আশা शिक्षा ተስፋ იმედი આશા ਆਸ សង្ឃឹម கல்வி ఆశ มูลนิธิ 🌱';
  // The missing glyph is extracted as NUL.
  expect((await readBlock(createParagraph(names))).text).not.toContain('\0');
});

test('right-to-left words are ordered from the right within left-to-right text', () => {
  expect(splitVisualOrder('To مؤسسة الأمل.')).toEqual(['To', ' ', 'الأمل', ' ', 'مؤسسة', '.']);
});

test('a long table keeps every row', async () => {
  const { text } = await readBlock(createTextTable(manyRows));
  expect(text.match(/Row \d+\./g)).toEqual(manyRows);
});

test('a long table repeats its header on each page', async () => {
  const { text, pageCount } = await readBlock(createTextTable(manyRows));
  expect(pageCount).toBeGreaterThan(1);
  expect(text.match(/Recipient/g)).toHaveLength(pageCount);
});

test('a row taller than a page loses no text', async () => {
  const { text } = await readBlock(createTextTable(['word '.repeat(3000)]));
  expect(text.match(/word/g)).toHaveLength(3000);
});

test('an amount wider than its column stays whole', async () => {
  const amount = '9,999,999,999,999.99';
  const columns = [{ header: 'Sum', width: 50, align: 'right' as const, getValue: String }];
  expect((await readBlock(createTable({ columns, rows: [amount] }))).text).toContain(amount);
});

test('the event loop runs while a long table is rendered', async () => {
  const events: string[] = [];
  function* generateRows() {
    setImmediate(() => events.push('other work'));
    yield* manyRows;
    events.push('last row');
  }
  await renderBlock(createTextTable(generateRows()));
  expect(events).toEqual(['other work', 'last row']);
});

test('accented Latin letters and ligature pairs can be read back', async () => {
  const names = 'Office affluent École Łódź Şişli Čačak Øresund Straße Ħamrun “Zoë’s” €5';
  expect((await readBlock(createParagraph(names))).text).toContain(names);
});

test('a document holds nothing from one that was rendered before it', async () => {
  const creationTimeOrFileId = /D:\d+Z|\/ID \[.*\]/g;
  async function renderContent(text: string) {
    const bytes = await renderBlock(createParagraph(text));
    return bytes.toString('latin1').replace(creationTimeOrFileId, '');
  }
  const expectedContent = await renderContent('Anonymous donor');

  await renderContent('Åsa Ångström-Nørgaard');

  expect(await renderContent('Anonymous donor')).toBe(expectedContent);
});
