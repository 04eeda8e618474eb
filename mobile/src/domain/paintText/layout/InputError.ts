export const INPUT_LIMITS = {
  maxMegabytes: 10,
  maxExpandedMegabytes: 50,
  maxRowCount: 20_000,
  maxLineLength: 2000,
};

const EXCERPT_LENGTH = 30;

type InputErrorReason =
  | 'unreadable'
  | 'unsupportedFormat'
  | 'tooLarge'
  | 'tooLargeExpanded'
  | 'tooManyRows'
  | 'lineTooLong'
  | 'empty'
  | 'notPaints'
  | 'unclosedQuote'
  | 'backupFile';

/** A file or a pasted text that is rejected as a whole. lineNumber is 1-based. */
export class InputError extends Error {
  constructor(
    readonly reason: InputErrorReason,
    readonly details: { lineNumber?: number; excerpt?: string } = {},
  ) {
    super(`Input rejected: reason=${reason}, details=${JSON.stringify(details)}`);
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > INPUT_LIMITS.maxMegabytes * 1_000_000) throw new InputError('tooLarge');
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > INPUT_LIMITS.maxRowCount) throw new InputError('tooManyRows');
}

export function assertLineLength(text: string): void {
  if (text.length > INPUT_LIMITS.maxLineLength) {
    throw new InputError('lineTooLong', { excerpt: text.slice(0, EXCERPT_LENGTH) });
  }
}
