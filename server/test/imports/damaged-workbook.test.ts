import { expect, test } from 'vitest';
import { inspectFile } from '../../src/features/imports/files/inspect-file';
import { buildWorkbook } from '../support/import-factories';

const ZIP_SIGNATURE_LENGTH = 4;

const workbook = buildWorkbook({
  Gifts: [
    ['Date', 'Amount'],
    [{ stored: '45322', isDate: true }, { stored: '1250.75' }],
  ],
});

test('a workbook with a flipped bit in any byte is read unchanged, or refused', async () => {
  const readTexts = new Set<string>();

  for (let index = ZIP_SIGNATURE_LENGTH; index < workbook.length; index++) {
    const damagedWorkbook = workbook.with(index, workbook[index] ^ (1 << (index % 8)));
    const inspection = await inspectFile(damagedWorkbook);
    if ('sheets' in inspection) readTexts.add(inspection.sheets.map(({ bytes }) => bytes).join());
  }

  expect([...readTexts]).toEqual(['Date,Amount\r\n2024-01-31,1250.75']);
});
