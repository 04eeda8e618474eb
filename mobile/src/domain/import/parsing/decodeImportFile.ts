import { assertByteCount, ImportError } from './ImportError';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
}

export function decodeImportFile(fileName: string, bytes: Uint8Array): string {
  if (WORKBOOK_EXTENSION.test(fileName)) throw new ImportError('workbook');
  assertByteCount(bytes.length);
  const text = decodeUtf8(bytes);
  // NUL is valid UTF-8, but occurs only in binary and UTF-16 files.
  if (text.includes('\0')) throw new ImportError('notUtf8');
  return text;
}
