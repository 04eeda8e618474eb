import type { PaintMatcher } from './matching/createPaintMatcher';
import { matchPaintEntries } from './matchPaintEntries';
import type { PaintImportRow } from './matchPaintEntries';
import { hasRequiredColumns, type TableLayout } from './parsing/columns';
import { assertByteCount, ImportError } from './parsing/ImportError';
import { parseLooseList } from './parsing/parseLooseList';
import { parseTable } from './parsing/parseTable';
import type { Row } from './parsing/parseTable';
import { readModelEntries } from './parsing/readModelEntries';
import type { ModelEntry } from './parsing/readModelEntries';
import { readPaintEntries } from './parsing/readPaintEntries';
import { suggestLayout } from './parsing/suggestLayout';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface ImportTable {
  rows: readonly Row[];
  layout: TableLayout;
}

export type ImportContent =
  /** table is null for a loose list. */
  | { kind: 'paints'; rows: PaintImportRow[]; table: ImportTable | null }
  | { kind: 'models'; entries: ModelEntry[]; table: ImportTable }
  /** No usable header was found, so table.layout is a suggestion that the user has to confirm. */
  | { kind: 'unassignedTable'; table: ImportTable };

const BACKUP_FILE_START = /^\s*\{\s*"formatVersion"/;

export function* readTable(table: ImportTable, matcher: PaintMatcher): SlicedTask<ImportContent> {
  const { rows, layout } = table;
  if (layout.kind === 'models') {
    return { kind: 'models', entries: yield* readModelEntries(rows, layout), table };
  }
  const entries = yield* readPaintEntries(rows, layout);
  return { kind: 'paints', rows: yield* matchPaintEntries(entries, matcher), table };
}

/** Parses and matches a file's text or pasted text. Throws ImportError for unusable input. */
export function* readImport(rawText: string, matcher: PaintMatcher): SlicedTask<ImportContent> {
  assertByteCount(rawText.length);
  if (BACKUP_FILE_START.test(rawText)) throw new ImportError('backupFile');
  const text = rawText.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const table = yield* parseTable(text);
  if (!table) {
    const entries = yield* parseLooseList(text, matcher);
    return { kind: 'paints', rows: yield* matchPaintEntries(entries, matcher), table: null };
  }
  const { rows, layout } = table;
  if (layout && hasRequiredColumns(layout)) return yield* readTable({ rows, layout }, matcher);
  return {
    kind: 'unassignedTable',
    table: { rows, layout: layout ?? suggestLayout(rows, matcher.isBrand) },
  };
}
