import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { sumBy } from 'es-toolkit';
import { strFromU8, type UnzipFileInfo, type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import {
  assertByteCount,
  assertRowCount,
  INPUT_LIMITS,
  InputError,
} from '../paintText/layout/InputError';
import { LEADING_ROW_COUNT, type Sheet } from '../paintText/layout/splitRows';

const UNSUPPORTED_EXTENSION = /\.(xlsb?|ods|numbers|pdf|docx?|rtf|zip|jpe?g|png|heic)$/i;
/** A filled cell beyond column ZZ or row 29,999. The reader would allocate all cells before it. */
const DISTANT_CELL_PATTERN = /\br="(?:[A-Z]{3}\d+|[A-Z]+(?:[3-9]\d{4}|\d{6,}))"[^>/]*>/;

function unzipWorkbook(bytes: Uint8Array): Unzipped {
  let remainingByteCount = INPUT_LIMITS.maxExpandedMegabytes * 1_000_000;
  /** fflate calls this before it expands each entry. Pictures are not expanded. */
  function reserveEntry({ name, originalSize }: UnzipFileInfo): boolean {
    if (!/\.(xml|rels)$/.test(name)) return false;
    remainingByteCount -= originalSize;
    if (remainingByteCount < 0) throw new InputError('tooLargeExpanded');
    return true;
  }
  return unzipSync(bytes, { filter: reserveEntry });
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '').trim();
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const files = unzipWorkbook(bytes);
  if (Object.values(files).some(file => DISTANT_CELL_PATTERN.test(strFromU8(file))))
    throw new InputError('tooManyRows');
  // The reader inflates a large entry in a Web Worker, which Hermes lacks, so it gets none to inflate.
  const sheets = await readWorkbook(zipSync(files, { level: 0 }));
  assertRowCount(sumBy(sheets, ({ data }) => data.length) - LEADING_ROW_COUNT);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    delimiter: '\t',
    rows: data.map(row => row.map(formatCell)),
  }));
}

/** Resolves with the sheets of a workbook, or else with the file's text. Rejects with InputError. */
export async function readImportFile(
  fileName: string,
  bytes: Uint8Array,
): Promise<string | Sheet[]> {
  assertByteCount(bytes.length);
  if (UNSUPPORTED_EXTENSION.test(fileName)) throw new InputError('unsupportedFormat');
  if (/\.xls[xm]$/i.test(fileName)) return readSheets(bytes);
  return legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined);
}
