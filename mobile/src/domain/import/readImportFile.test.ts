import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readImportFile } from './readImportFile';
import { readSampleBytes } from '../../../test/runImport';

function buildWorkbook(changeSheetXml) {
  const files = unzipSync(new Uint8Array(readSampleBytes('sheet-per-brand.xlsx')));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync(
    { ...files, [path]: strToU8(changeSheetXml(strFromU8(files[path]))) },
    { level: 1 },
  );
}

it.each([
  ['unsupportedFormat', 'paints.ODS', () => Buffer.from('PK')],
  ['tooLarge', 'large.csv', () => new Uint8Array(10_000_001)],
  ['tooLargeExpanded', 'expanding.xlsx', () => buildWorkbook(xml => xml + ' '.repeat(50_000_000))],
  [
    'tooManyRows',
    'sparse.xlsx',
    () => buildWorkbook(xml => xml.replace('r="B2"', 'r="XFD1048576"')),
  ],
])('rejects with reason=%s for %s', async (expectedReason, fileName, createBytes) => {
  await expect(readImportFile(fileName, createBytes())).rejects.toThrow(
    `reason=${expectedReason},`,
  );
});
