import type { PaintMatcher } from './matching/createPaintMatcher';
import { matchPaintEntries } from './matchPaintEntries';
import type { PaintImportRow } from './matchPaintEntries';
import type { TableLayout } from './parsing/columns';
import { assertByteCount, ImportError } from './parsing/ImportError';
import { parseLooseList } from './parsing/parseLooseList';
import { parseTable } from './parsing/parseTable';
import type { Row } from './parsing/parseTable';
import { readModelEntries } from './parsing/readModelEntries';
import type { ModelEntry } from './parsing/readModelEntries';
import { readPaintEntries } from './parsing/readPaintEntries';
import { suggestLayout } from './parsing/suggestLayout';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export type ImportContent =
  { kind: 'paints'; rows: PaintImportRow[] } | { kind: 'models'; entries: ModelEntry[] };

/** A table whose columns the user has to assign before readTable can read it. */
export interface UnassignedTable {
  kind: 'unassignedTable';
  rows: Row[];
  suggestedLayout: TableLayout;
}

const BACKUP_FILE_START = /^\s*\{\s*"formatVersion"/;

export function* readTable(
  rows: readonly Row[],
  layout: TableLayout,
  matcher: PaintMatcher,
): SlicedTask<ImportContent> {
  if (layout.kind === 'models') {
    return { kind: 'models', entries: yield* readModelEntries(rows, layout) };
  }
  const entries = yield* readPaintEntries(rows, layout);
  return { kind: 'paints', rows: yield* matchPaintEntries(entries, matcher) };
}

/** Parses and matches a file's text or pasted text. Throws ImportError for unusable input. */
export function* readImport(
  rawText: string,
  matcher: PaintMatcher,
): SlicedTask<ImportContent | UnassignedTable> {
  assertByteCount(rawText.length);
  if (BACKUP_FILE_START.test(rawText)) throw new ImportError('backupFile');
  const text = rawText.replace(/\r\n?/g, '\n');
  const table = yield* parseTable(text);
  if (!table) {
    const entries = yield* parseLooseList(text, matcher.brands);
    return { kind: 'paints', rows: yield* matchPaintEntries(entries, matcher) };
  }
  if (table.layout) return yield* readTable(table.rows, table.layout, matcher);
  const suggestedLayout = suggestLayout(table.rows, matcher.brands.isBrand);
  return { kind: 'unassignedTable', rows: table.rows, suggestedLayout };
}
