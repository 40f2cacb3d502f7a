import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import type { ImportKind } from '@philanthropy/core/imports/fields';
import type { ImportOptions } from '@philanthropy/core/imports/schemas';
import { strToU8, zipSync } from 'fflate';
import { inspectFile } from '../../src/features/imports/files/inspect-file';
import { runImport } from '../../src/features/imports/run-import';
import type { TestApp } from './start-test-app';

type FileContent = string[] | Uint8Array;

export type TestImportOptions = ImportOptions & { fundId?: string; shouldCommit?: boolean };

function toBytes(content: FileContent): Buffer {
  return Array.isArray(content) ? Buffer.from(content.join('\n')) : Buffer.from(content);
}

/** Runs the importer as `app.staff`, and commits unless told otherwise. `content` is lines or bytes. */
export async function importFile(
  app: TestApp,
  kind: ImportKind,
  content: FileContent,
  testOptions: TestImportOptions = {},
) {
  const { fundId, shouldCommit = true, mappings = [], ...formats } = testOptions;
  const fundMappings = fundId ? [{ field: 'fund_id' as const, value: fundId }] : [];
  const options = { ...formats, mappings: [...fundMappings, ...mappings] };
  const bytes = toBytes(content);
  const request = { kind, bytes, inspection: await inspectFile(bytes), options, shouldCommit };
  return app.db
    .transaction()
    .execute((transaction) => runImport(transaction, { ...app, caller: app.staff }, request));
}

/** Uploads as `app.staff`, and returns the upload after its dry run. */
export async function uploadFile(app: TestApp, kind: ImportKind, content: FileContent) {
  const { id } = await app.staff.call(importEndpoints.uploadImport, {
    kind,
    file: toBytes(content),
  });
  await app.runJobs();
  return app.staff.call(importEndpoints.getImport, { id });
}

/** Text, or a number as a workbook stores it. */
type WorkbookCell = string | { stored: string; isDate?: boolean };

function buildCellXml(cell: WorkbookCell, address: string): string {
  return typeof cell === 'string'
    ? `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`
    : `<c r="${address}" s="${cell.isDate ? 1 : 0}"><v>${cell.stored}</v></c>`;
}

function buildSheetXml(rows: WorkbookCell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      buildCellXml(cell, `${'ABCDEFGHIJ'[index]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

export function buildWorkbook(rowsBySheet: Record<string, WorkbookCell[][]>): Uint8Array {
  const typeUrl = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(rowsBySheet);
  const sheets = names.map((name) => `<sheet name="${name}" r:id="${name}"/>`);
  const links = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${typeUrl}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${typeUrl}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}<Relationship Id="styles" Type="${typeUrl}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [`xl/worksheets/${name}.xml`, buildSheetXml(rowsBySheet[name])]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
    // The default is the current time, which would make a seeded test's bytes differ between runs.
    { mtime: '2024-01-31T12:00' },
  );
}
