export const IMPORT_LIMITS = { maxMegabytes: 10, maxRowCount: 20_000 };

type ImportErrorReason =
  | 'unreadable'
  | 'workbook'
  | 'notUtf8'
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'unclosedQuote'
  | 'backupFile';

/** Input that is rejected as a whole. `lineNumber` is 1-based and set for `unclosedQuote`. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    readonly lineNumber?: number,
  ) {
    super(`Import input rejected: reason=${reason}${lineNumber ? `, line=${lineNumber}` : ''}`);
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.maxMegabytes * 1_000_000) throw new ImportError('tooLarge');
}

export function assertRowCount(rowCount: number): void {
  if (rowCount === 0) throw new ImportError('empty');
  if (rowCount > IMPORT_LIMITS.maxRowCount) throw new ImportError('tooManyRows');
}
